import {
  CAMERA_FIELDS,
  type CameraField,
} from '../../../domain/cameras/storedCamera';
import { POINT_COLUMNS } from '../../files/cells';

const LAT_TITLES = ['lat', ...POINT_COLUMNS.lat];
const LNG_TITLES = ['lng', ...POINT_COLUMNS.lng];
const START_WORDS = ['start', 'begin', 'from', 'van'];
const END_WORDS = ['end', 'eind', 'einde', 'to', 'tot'];

const qualified = (titles: string[], words: string[]) =>
  titles.flatMap(title => words.flatMap(word => [word + title, title + word]));

/** A camera table's columns, with their other English and Dutch titles. */
export const CAMERA_LAYOUT = {
  required: ['lat', 'lng'],
  names: {
    id: ['source id', 'camera id', 'kenmerk', 'code', 'nummer', 'number', 'nr'],
    type: ['soort', 'kind', 'camera type'],
    lat: [...POINT_COLUMNS.lat, ...qualified(LAT_TITLES, START_WORDS)],
    lng: [...POINT_COLUMNS.lng, ...qualified(LNG_TITLES, START_WORDS)],
    endLat: qualified(LAT_TITLES, END_WORDS),
    endLng: qualified(LNG_TITLES, END_WORDS),
    heading: ['koers'],
    speedLimit: [
      'max speed',
      'limit',
      'speed',
      'maximumsnelheid',
      'max snelheid',
      'snelheidslimiet',
      'limiet',
      'snelheid',
    ],
    nightSpeedLimit: [
      'night limit',
      'nachtlimiet',
      'nachtsnelheid',
      'limiet nacht',
      'snelheid nacht',
      'maximumsnelheid nacht',
    ],
    roadNumber: ['road', 'wegnummer', 'wegnr', 'weg'],
    direction: ['richting', 'rijrichting'],
    hectometre: ['hectometer', 'hectometerpaal', 'hm', 'hmp'],
    province: ['provincie'],
    note: ['notes', 'opmerking', 'opmerkingen', 'toelichting', 'notitie'],
    street: ['straat', 'straatnaam'],
    exportKey: [],
    dirType: [],
    idx: [],
    name: [
      'naam',
      'description',
      'omschrijving',
      'beschrijving',
      'location',
      'locatie',
    ],
  },
} as const;

export type Column = keyof typeof CAMERA_LAYOUT.names;
export type Cells = Partial<Record<Column, string>>;

/** The fields of a camera that have a column, in the columns' order. */
export const TABLE_FIELDS = Object.keys(CAMERA_LAYOUT.names).filter(
  (column): column is Column & CameraField =>
    CAMERA_FIELDS.some(field => field === column),
);
