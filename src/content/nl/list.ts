import type { list as english } from '../en/list';

export const list: typeof english = {
  title: 'Controles',
  segments: 'Soort controle',
  order: {
    date: 'Nieuwste eerst',
    road: 'Op wegnummer',
    number: 'Op nummer',
    nearest: 'Dichtstbij eerst',
    province: 'Op provincie',
  },
  sort: {
    open: 'Sorteren',
    title: 'Sorteren op',
    option: {
      date: 'Meldtijd',
      road: 'Wegnummer',
      number: 'Nummer',
      nearest: 'Afstand',
    },
    hint: {
      date: 'De laatste melding bovenaan',
      road: 'A2, A10, N201 enzovoort',
      number: 'Begint elke dag bij 1',
      nearest: 'Vanaf waar je nu bent',
    },
    locationOff:
      'Sorteren op afstand kan alleen als Kiekuit je locatie mag gebruiken.',
    noPosition: 'Sorteren op afstand kan zodra je locatie is gevonden.',
    fallback: 'Zonder je locatie staan de nieuwste controles bovenaan.',
  },
  filter: {
    openActive: 'Filteren, {{count}} actief',
    title: 'Filteren',
    provinces: 'Provincies',
    provincesHint:
      'Voor mobiele controles en flitspalen. Kies je niets, dan zie je alles.',
    roads: 'Wegnummers',
    roadsPlaceholder: 'A2, N201',
    roadsHint: 'Voor mobiele controles. Vul je niets in, dan zie je alles.',
    notARoad:
      '‘{{text}}’ is geen wegnummer. Gebruik A, N of S met hooguit drie cijfers, zoals A2 of N201.',
    add: 'Voeg toe',
    remove: 'Verwijder {{name}}',
    stillWarns: 'Ook met filters krijg je alle waarschuwingen.',
  },
  search: {
    label: 'Controles zoeken',
    placeholder: 'Plaats, straat, weg of nummer',
    none: 'Niets gevonden voor ‘{{query}}’',
    noneText:
      'Probeer een plaats, een straat, een weg zoals A2 of een nummer zoals #217.',
    elsewhere: 'Niets onder {{segment}} voor ‘{{query}}’',
    found: {
      mobile_one: 'Toon {{count}} mobiele controle',
      mobile_other: 'Toon {{count}} mobiele controles',
      fixed_one: 'Toon {{count}} flitspaal',
      fixed_other: 'Toon {{count}} flitspalen',
      section_one: 'Toon {{count}} trajectcontrole',
      section_other: 'Toon {{count}} trajectcontroles',
      local_one: 'Toon {{count}} lokale camera',
      local_other: 'Toon {{count}} lokale camera’s',
    },
  },
  savedRoads: {
    title: 'Op jouw wegen',
    none: 'Geen mobiele controles gemeld op {{roads}} (stand van {{time}}).',
    unknown: 'De controles zijn nog niet geladen.',
    more: 'Toon er nog {{count}}',
    change: 'Wijzig je wegen',
    invite: 'Bewaar je wegen',
    inviteText: 'Dan zie je hier voor vertrek waar wordt gecontroleerd.',
  },
  noMatch: {
    title: 'Geen controles met deze filters',
    text_one: 'Je filters verbergen {{count}} controle.',
    text_other: 'Je filters verbergen {{count}} controles.',
  },
  empty: {
    mobile: 'Nu geen mobiele controles',
    fixed: 'Nog geen flitspalen',
    section: 'Nog geen trajectcontroles',
    local: 'Nog geen lokale camera’s',
    mobileText:
      'Nieuwe meldingen zie je hier meteen. Zelf een gezien? Meld die op het Dashboard.',
    camerasText: 'Ze staan hier zodra een moderator ze toevoegt.',
  },
  firstSync: {
    loading: 'Controles laden…',
    offline: {
      title: 'Je bent offline',
      text: 'De controles worden geladen zodra je verbinding hebt.',
    },
    unreachable: {
      title: 'De controles zijn niet geladen',
      text: 'De server gaf geen antwoord.',
    },
  },
};
