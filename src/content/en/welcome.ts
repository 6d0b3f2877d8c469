export const welcome = {
  step: 'Step {{step}} of {{steps}}',
  continue: 'Continue',
  notNow: 'Not now',
  disclaimer: {
    title: 'Welcome to Kiekuit',
    text: 'Speed-check warnings for the Netherlands, without ads.',
    accept: 'Accept',
    law: 'Obey the law, and never hold your phone while driving.',
    liability:
      'Kiekuit takes no responsibility for out-of-date information or for your traffic offences.',
    misuse:
      'Misuse of the app or its backend can lead to a ban and legal action.',
    abroad:
      'Warning apps are forbidden in Germany. Kiekuit stops warning at the border.',
  },
  location: {
    title: 'Know what lies ahead',
    text: 'Kiekuit needs your precise location while you use the app.',
    allow: 'Allow location',
    use: 'It shows your speed and warns you before each check.',
    privacy: 'Your position leaves your phone only when you report or vote.',
    notifications:
      'Your phone then asks to allow notifications, which show each warning.',
  },
  background: {
    title: 'Warnings with the screen off',
    text: 'Optional: set location to “Always”.',
    allow: 'Allow always',
    disclosure:
      'Kiekuit collects location data to warn you of checks even when the app is closed or not in use. That data stays on your phone.',
    battery:
      'Running in the background can drain the battery quickly. Use a charger on long drives.',
    parked: 'After 10 minutes parked, Kiekuit saves power until you drive on.',
  },
};
