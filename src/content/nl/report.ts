import type { report as english } from '../en/report';

export const report: typeof english = {
  open: 'Melden',
  here: 'Meld hier',
  reported: 'Gemeld',
  sendsIn: 'Versturen over {{seconds}} s',
  undo: 'Toch niet',
  undone: 'Melding ongedaan gemaakt',
  tooLateToUndo: 'Te laat om ongedaan te maken',
  details: 'Details',
  kept: {
    answer: {
      title: 'Plek bewaard',
      text: 'Log in om te versturen, zodra je stilstaat.',
    },
    ask: {
      title: 'Log in om je melding te versturen',
      text: 'De plek blijft 3 uur op deze telefoon bewaard.',
    },
  },
  title: 'Controle melden',
  blocked: 'Je kunt nu niet melden',
  submit: 'Versturen',
  signInToSubmit: 'Log in om te versturen',
  tooLong: 'Gebruik hooguit {{max}} tekens.',
  pin: {
    adjust: 'Tik op de kaart, of houd de pin vast en sleep.',
    place: 'Nog geen locatie. Zoom in en tik waar de controle staat.',
    missing: 'Tik eerst op de kaart om de pin te plaatsen.',
  },
  road: {
    label: 'Wegnummer',
    example: 'A2 of N201',
    rule: 'Gebruik A, N of S en hooguit drie cijfers, zoals A2 of N201.',
    recent: 'Recente wegen',
  },
  side: {
    label: 'Welke kant?',
    mine: 'Mijn kant',
    other: 'Overkant',
    both: 'Beide',
  },
  direction: {
    label: 'Richting',
    example: 'De plaats op de borden',
    named: 'Richting: {{direction}}',
    towns: 'Plaatsen verderop',
  },
  hectometre: {
    label: 'Hectometerpaal (optioneel)',
    example: 'Zoals 45,3',
    rule: 'Vul een getal in van 0 tot en met 999,9.',
  },
  province: {
    label: 'Provincie',
    change: '{{province}}: provincie wijzigen',
    rule: 'Een provincie is verplicht.',
  },
  note: {
    label: 'Toelichting (optioneel)',
    example: 'Grijs busje achter het viaduct',
    hint: 'Iedereen kan dit lezen, met je naam erbij.',
  },
  amend: {
    open: 'Aanvullen',
    edit: 'Aanpassen',
    title: 'Melding aanvullen',
    saved: 'Gegevens opgeslagen',
  },
  withdraw: {
    open: 'Intrekken',
    title: 'Je melding intrekken?',
    text: 'Andere bestuurders krijgen er dan geen waarschuwing meer voor. Je reputatie blijft gelijk.',
    confirm: 'Melding intrekken',
  },
  obstacle: {
    signInSlow: 'Inloggen wordt gecontroleerd…',
    mocked: 'Neplocatie gevonden',
    rooted: 'Deze telefoon lijkt geroot of gejailbreakt',
    noPosition: 'Je locatie is niet bekend',
    queueFull: 'Er wacht te veel op verzending',
  },
  advice: {
    signInSlow:
      'Je kunt melden en stemmen zodra duidelijk is of je bent ingelogd.',
    signInRequired: 'Voor melden en stemmen heb je een account nodig.',
    mocked:
      'Zet de neplocatie uit om te melden of te stemmen. Controles bekijken kan gewoon.',
    rooted:
      'Met root of jailbreak kun je niet melden of stemmen. Controles bekijken kan gewoon.',
    noPosition: 'Zet je locatie aan of wacht op een gps-signaal om te stemmen.',
    queueFull: 'Ga online, of gooi bij Account een deel weg.',
    reportLimit: 'Je kunt 5 meldingen per uur doen. Probeer het later opnieuw.',
    voteLimit: 'Je kunt 30 keer per uur stemmen. Probeer het later opnieuw.',
    cameraGoneLimit: 'Je kunt 5 camera’s per dag als weg melden.',
    suggestionLimit:
      'Je kunt 5 berichten per uur sturen. Probeer het later opnieuw.',
    votedGone: 'Terwijl je melding wachtte, zagen anderen dat hij weg was.',
    tooFar: 'Stemmen kan binnen 5 km van een controle.',
    tooOld: 'Het kwam te laat bij de server aan om nog van nut te zijn.',
    ownReport:
      'Anderen bevestigen je melding. Intrekken kan binnen 10 minuten.',
    outsideCountry: 'Kiekuit is er alleen voor Nederlandse wegen.',
  },
  contribution: {
    correction: 'Correctie',
    report: 'Melding',
    confirm: 'Bevestiging',
    gone: 'Afmelding',
    withdrawal: 'Intrekking',
    suggestion: 'Bericht',
    appeal: 'Bezwaar',
  },
  accepted: {
    correction: 'Correctie naar de moderators gestuurd',
    report: 'Melding toegevoegd',
    confirm: 'Controle bevestigd',
    gone: 'Afmelding meegeteld',
    withdrawal: 'Melding ingetrokken',
    suggestion: 'Bericht verstuurd',
    appeal: 'Bezwaar verstuurd',
    thanks: 'Bedankt voor het uitkijken.',
  },
  news: {
    sending: {
      title: '{{contribution}} in de wachtrij',
      text: 'Wordt nu verstuurd.',
    },
    pending: {
      title: '{{contribution}} in de wachtrij',
      text: 'Wordt verstuurd zodra je weer online bent.',
    },
    unsaved: {
      title: '{{contribution}} niet bewaard op deze telefoon',
      text: 'Misschien is de opslag vol. Houd Kiekuit open tot het versturen is gelukt.',
    },
    failed: {
      title: '{{contribution}} kon niet worden verstuurd',
      text: 'Bij Account kun je het opnieuw proberen.',
    },
    merged: {
      title: 'Melding samengevoegd',
      text: 'Deze controle was al gemeld; jouw melding is eraan toegevoegd.',
    },
    unconfirmed: {
      title: 'Melding toegevoegd als onbevestigd',
      text: 'Na twee bevestigingen krijgen bestuurders een waarschuwing.',
    },
    refused: '{{contribution}} niet geaccepteerd',
  },
  state: {
    pending: 'Wachtrij',
    unsaved: 'Niet bewaard',
    failed: 'Mislukt',
    refused: 'Geweigerd',
  },
  hint: '{{count}} {{state}}. Open Account',
  retrying: 'Nog geen antwoord. Poging {{next}} van {{max}} volgt.',
  gaveUp: 'De server gaf na {{max}} pogingen geen antwoord.',
  dismiss: 'Begrepen',
  own: {
    title: 'Je meldingen',
    merged: 'Samengevoegd',
    more: 'Oudere meldingen tonen',
    empty: {
      title: 'Nog geen meldingen',
      text: 'Zie je een controle? Tik op Melden op het Dashboard.',
    },
    offline:
      'Je bent offline. Je verstuurde meldingen worden geladen zodra je weer online bent.',
    failed: 'Je meldingen konden niet worden geladen.',
  },
  status: {
    active: 'Actief',
    pending: 'Onbevestigd',
    expired: 'Verlopen',
    withdrawn: 'Ingetrokken',
    removed: 'Verwijderd',
  },
};
