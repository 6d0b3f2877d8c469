export const about = {
  title: 'About',
  version: 'Version {{version}}',
  tagline: 'Speed checks in the Netherlands, spotted by drivers. No ads.',
  disclaimer: 'Disclaimer',
  privacy: {
    title: 'What leaves your phone',
    points: {
      position: {
        title: 'Your position',
        text: 'Kiekuit gets it only inside a report, correction or vote that you send. Warnings are worked out on this phone.',
      },
      reports: {
        title: 'Your reports',
        text: 'Everyone sees them with your display name. Once a check closes, only you and the moderators see your name and text.',
      },
      account: {
        title: 'Your account',
        text: 'Your e-mail address, history and suggestions are kept in Google Firebase. Moderators can see them; other drivers cannot.',
      },
      map: {
        title: 'The map',
        text: 'Google Maps draws it, so Google learns which area you look at.',
      },
    },
  },
  policy: {
    title: 'Privacy policy',
    text: 'Opens in your browser',
    failed: 'No browser could open it',
  },
  credits: {
    title: 'Data',
    points: {
      cameras: {
        title: 'Roads, cameras and country outline',
        text: '© OpenStreetMap contributors, under the Open Database License (openstreetmap.org/copyright).',
      },
      towns: { title: 'Towns', text: 'GeoNames (geonames.org), CC BY 4.0.' },
      provinces: { title: 'Provinces', text: 'Natural Earth, public domain.' },
    },
  },
  contact: {
    title: 'Contact us',
    text: 'Messages go straight to the moderators',
  },
};
