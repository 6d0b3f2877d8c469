import type { map as english } from '../en/map';

export const map: typeof english = {
  label: 'Kaart met alle controles',
  place: 'Kaart van deze controle',
  open: 'Toon op de kaart',
  pin: {
    only: 'Plaats van de controle',
    start: 'Begin van het traject',
    end: 'Einde van het traject',
  },
  cluster: {
    mobile: '{{count}} mobiele controles',
    cameras_one: '{{count}} camera',
    cameras_other: '{{count}} camera’s',
  },
  details: 'Details',
  sameSpot: 'Controles op deze plek',
  noneLeft: 'Deze controles zijn niet meer actief.',
  legend: 'Legenda',
  position: 'Jouw positie',
  locate: 'Toon mijn positie',
  stopFollowing: 'Volg mijn positie niet meer',
  wholeCountry: 'Toon heel Nederland',
  locating: 'Je positie wordt gezocht…',
  locationOff: 'Sta locatie toe om op de kaart te zien waar je bent.',
  allowLocation: 'Locatie toestaan',
  empty: 'Nog geen controles. Nieuwe meldingen zie je hier meteen.',
};
