export const map = {
  label: 'Map of all checks',
  place: 'Map of this check',
  pin: {
    only: 'Place of the check',
    start: 'Start of the section',
    end: 'End of the section',
  },
  cluster: {
    mobile: '{{count}} mobile checks',
    cameras: '{{count}} cameras',
  },
  details: 'Details',
  sameSpot: 'Checks at this spot',
  legend: 'Legend',
  position: 'Your position',
  locate: 'Show my position',
  wholeCountry: 'Show the whole country',
  locating: 'Looking for your position…',
  locationOff: 'Allow location to see where you are on the map.',
  allowLocation: 'Allow location',
  empty: 'No checks yet. New reports appear here at once.',
};
