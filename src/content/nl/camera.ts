import type { camera as english } from '../en/camera';

export const camera: typeof english = {
  pin: {
    hint: 'Tik op de kaart, of houd de speld vast en sleep.',
    missing: 'Tik op de kaart om de speld te zetten, in Nederland.',
  },
  pins: {
    hint: 'Tik op de kaart voor het begin en daarna voor het einde. Houd een speld vast om te slepen.',
    missing: 'Zet het begin en het einde op de kaart, in Nederland.',
  },
  speedLimit: { label: 'Limiet overdag', hint: 'km/u' },
  nightSpeedLimit: {
    label: 'Limiet ’s nachts',
    hint: '19:00–06:00, indien anders',
  },
  limitRule: 'Vul 5 tot 130 in.',
  heading: {
    label: 'Waar gaat het gecontroleerde verkeer heen?',
    hint: 'Ander verkeer hoort niets, dus kies bij twijfel ‘{{all}}’.',
    both: 'Beide richtingen',
    all: 'Alle richtingen',
  },
  winds: {
    north: 'Noord',
    'north-east': 'Noordoost',
    east: 'Oost',
    'south-east': 'Zuidoost',
    south: 'Zuid',
    'south-west': 'Zuidwest',
    west: 'West',
    'north-west': 'Noordwest',
  },
  lastDay: 'Staat hier tot en met',
  pole: {
    label: 'Wat staat hier?',
    hint: 'Hij waarschuwt als mobiele controle tot een moderator er een camera van maakt.',
    mobile: 'Mobiele controle',
    permanent: 'Vaste paal',
    movable: 'Flexflitser',
  },
  correction: {
    open: 'Correctie voorstellen',
    openHint: 'Verkeerde limiet, richting of plek',
    title: 'Camera #{{number}} corrigeren',
    lead: 'Pas aan wat niet klopt.',
    noteHint: 'Alleen moderators lezen dit.',
    unchanged: 'Pas eerst de limiet, de richting of de plek aan.',
  },
};
