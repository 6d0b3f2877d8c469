import type { detail as english } from '../en/detail';

export const detail: typeof english = {
  title: 'Controle',
  numbered: '{{type}} #{{number}}',
  share: 'Delen',
  shareFailed: 'Delen is niet gelukt. Probeer het opnieuw.',
  vote: { confirm: 'Bevestig', gone: 'Is weg' },
  voted: { confirm: 'Bevestigd', gone: 'Afgemeld' },
  confirms: 'Bevestigd',
  goneVotes: 'Afgemeld',
  distance: 'Afstand',
  place: {
    title: 'Locatie',
    road: 'Weg',
    street: 'Straat',
    hectometre: 'Hectometerpaal',
    direction: 'Richting',
    town: 'In of bij',
    province: 'Provincie',
    length: 'Lengte',
  },
  limit: {
    title: 'Maximumsnelheid',
    always: 'Hele dag',
    day: 'Overdag, 06:00–19:00',
    night: '’s Nachts, 19:00–06:00',
  },
  description: 'Toelichting',
  origin: {
    report: 'Melding',
    camera: 'Bron',
    reporter: 'Gemeld door',
    reportedAt: 'Tijdstip',
    addedAt: 'Toegevoegd',
    confirmedAt: 'Laatst bevestigd',
    expiresAt: 'Verloopt',
    data: 'Gegevens',
    openStreetMap: '© OpenStreetMap-bijdragers (ODbL)',
    anonymous: 'Een spotter',
    hidden: 'Verborgen',
  },
  status: {
    pending: {
      title: 'Onbevestigd',
      text: 'Geeft pas een waarschuwing als twee spotters of een moderator de melding bevestigen.',
    },
    expired: {
      title: 'Deze controle is verlopen',
      text: 'Al 3 uur heeft niemand hem gezien.',
    },
    withdrawn: {
      title: 'Deze controle is ingetrokken',
      text: 'Hij is afgemeld en geeft geen waarschuwing meer.',
    },
    removed: {
      title: 'Deze controle is verwijderd',
      text: 'Hij geeft geen waarschuwing meer.',
    },
  },
  missing: {
    title: 'Deze controle is niet meer actief',
    text: 'Hij is verlopen of van de lijst gehaald.',
  },
  userText: {
    complain: 'Klacht over deze naam of toelichting',
    addedBy: 'Aangevuld door {{name}}',
    hide: 'Tekst van deze melder verbergen',
    hideHint: 'Alleen op deze telefoon. De waarschuwingen blijven.',
  },
};
