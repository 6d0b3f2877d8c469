export const list = {
  title: 'Checks',
  segments: 'Type of check',
  order: {
    date: 'Newest first',
    road: 'By road number',
    number: 'By number',
    nearest: 'Nearest first',
    province: 'By province',
  },
  sort: {
    open: 'Sort',
    title: 'Sort by',
    option: {
      date: 'Report date',
      road: 'Road number',
      number: 'Number',
      nearest: 'Nearest',
    },
    hint: {
      date: 'The latest report on top',
      road: 'A2, A10, N201 and so on',
      number: 'Starts at 1 each day',
      nearest: 'From where you are now',
    },
    locationOff:
      'Nearest needs your location, which Kiekuit is not allowed to use.',
    noPosition: 'Nearest needs your location, which has not been found yet.',
    fallback: 'Without your location, the newest checks come first.',
  },
  filter: {
    openActive: 'Filter, {{count}} active',
    title: 'Filter',
    provinces: 'Provinces',
    provincesHint:
      'For mobile checks and fixed cameras. None chosen means all.',
    roads: 'Road numbers',
    roadsPlaceholder: 'A2, N201',
    roadsHint: 'For mobile checks. None added means all.',
    notARoad:
      '“{{text}}” is not a road number. Use A, N or S with up to three digits, such as A2 or N201.',
    add: 'Add',
    remove: 'Remove {{name}}',
    stillWarns: 'Filters never silence a warning.',
  },
  search: {
    label: 'Search checks',
    placeholder: 'Town, street, road or number',
    none: 'Nothing found for “{{query}}”',
    noneText:
      'Try a town, a street, a road such as A2, or a number such as #217.',
    elsewhere: 'Nothing under {{segment}} for “{{query}}”',
    found: {
      mobile_one: 'Show {{count}} mobile check',
      mobile_other: 'Show {{count}} mobile checks',
      fixed_one: 'Show {{count}} fixed camera',
      fixed_other: 'Show {{count}} fixed cameras',
      section_one: 'Show {{count}} section control',
      section_other: 'Show {{count}} section controls',
      local_one: 'Show {{count}} local camera',
      local_other: 'Show {{count}} local cameras',
    },
  },
  savedRoads: {
    title: 'On your roads',
    none: 'No mobile checks reported on {{roads}} as of {{time}}.',
    unknown: 'The checks have not been loaded yet.',
    more: 'Show {{count}} more',
    change: 'Change your roads',
    invite: 'Save your roads',
    inviteText: 'See their mobile checks here before you leave.',
  },
  noMatch: {
    title: 'No checks match your filters',
    text_one: 'Your filters hide {{count}} check.',
    text_other: 'Your filters hide {{count}} checks.',
  },
  empty: {
    mobile: 'No mobile checks right now',
    fixed: 'No fixed cameras yet',
    section: 'No section controls yet',
    local: 'No local cameras yet',
    mobileText:
      'New reports appear here at once. Seen one? Report it from the Dashboard.',
    camerasText: 'They appear here as soon as a moderator adds them.',
  },
  firstSync: {
    loading: 'Loading checks…',
    offline: {
      title: 'You are offline',
      text: 'The checks load as soon as you are connected.',
    },
    unreachable: {
      title: 'The checks could not be loaded',
      text: 'The server did not answer.',
    },
  },
};
