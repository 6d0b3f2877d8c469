import type { preferences as english } from '../en/preferences';

export const preferences: typeof english = {
  account: { signedOut: 'Om controles te melden en te bevestigen' },
  moderation: {
    title: 'Moderatie',
    summary: 'Meldingen, camera’s, gebruikers en inbox',
  },
  warnings: {
    title: 'Waarschuwingen',
    type: {
      mobile: 'Mobiele controles',
      fixed: 'Flitspalen',
      section: 'Trajectcontroles',
    },
    distance: 'Waarschuwingsafstand',
    automatic: 'Automatisch',
    automaticHint:
      'Automatisch waarschuwt zo’n 20 seconden vooraf, tussen 300 en 1000 m.',
    output: 'Waarschuw met',
    voice: 'Stem',
    sound: 'Geluid',
    sample: 'Laat horen',
  },
  speeding: {
    title: 'Te hard',
    margin: 'Marge in km/u',
    marginHint:
      'Tot zoveel boven de limiet blijft Kiekuit stil. Een boete kan eerder komen.',
    anyRoad: 'Seintje op elke weg',
    anyRoadHint: 'Ook zonder controle, waar de limiet bekend is.',
  },
  filters: {
    title: 'Standaardfilters',
    provinces: 'Provincies',
    allProvinces: 'Alle provincies',
    roads: 'Wegen',
    allRoads: 'Alle wegen',
    hint: 'Filters maken de lijst korter. Ze houden nooit een waarschuwing tegen.',
    unhide: 'Verborgen melders weer tonen',
    hidden_one: 'De tekst van 1 melder is op deze telefoon verborgen',
    hidden_other:
      'De tekst van {{count}} melders is op deze telefoon verborgen',
  },
  display: {
    title: 'Weergave',
    language: 'Taal',
    languages: { system: 'Systeem', nl: 'Nederlands', en: 'English' },
    appearance: 'Thema',
    appearances: { system: 'Systeem', light: 'Licht', dark: 'Donker' },
    units: 'Eenheid',
  },
  app: {
    title: 'Kiekuit',
    suggestions: 'Stuur een idee, probleem of klacht',
    about: 'Versie, privacy en bronnen',
  },
};
