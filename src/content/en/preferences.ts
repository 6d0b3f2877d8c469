export const preferences = {
  account: { signedOut: 'To report and confirm checks' },
  moderation: {
    title: 'Moderation',
    summary: 'Reports, cameras, users and inbox',
  },
  warnings: {
    title: 'Warnings',
    type: {
      mobile: 'Mobile checks',
      fixed: 'Fixed cameras',
      section: 'Section controls',
    },
    distance: 'Warning distance',
    automatic: 'Automatic',
    automaticHint:
      'Automatic warns about 20 seconds ahead, between 300 and 1000 m.',
    output: 'Warn with',
    voice: 'Voice',
    sound: 'Sound',
    sample: 'Play a sample',
  },
  speeding: {
    title: 'Too fast',
    margin: 'Margin in km/h',
    marginHint:
      'Kiekuit stays quiet up to this far over the limit. A fine can come sooner.',
    anyRoad: 'Alert on any road',
    anyRoadHint: 'Also away from checks, where the limit is known.',
  },
  filters: {
    title: 'Default filters',
    provinces: 'Provinces',
    allProvinces: 'All provinces',
    roads: 'Roads',
    allRoads: 'All roads',
    hint: 'Filters shorten the list. They never silence a warning.',
    unhide: 'Show hidden reporters again',
    hidden_one: '1 reporter’s text is hidden on this phone',
    hidden_other: '{{count}} reporters’ text is hidden on this phone',
  },
  display: {
    title: 'Display',
    language: 'Language',
    languages: { system: 'System', nl: 'Nederlands', en: 'English' },
    appearance: 'Appearance',
    appearances: { system: 'System', light: 'Light', dark: 'Dark' },
    units: 'Units',
  },
  app: {
    title: 'Kiekuit',
    suggestions: 'Send an idea, a problem or a complaint',
    about: 'Version, privacy and credits',
  },
};
