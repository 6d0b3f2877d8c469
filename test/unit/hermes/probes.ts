import { driveThrough } from '../../../dev/drives/driveThrough';
import { admissionRefusal } from '../../../domain/accounts/admit';
import { NO_BAN } from '../../../domain/accounts/bans';
import { directionName } from '../../../domain/checks/directionName';
import { spotterPayloads } from '../../../domain/contracts/spotterCalls';
import { filterChecks } from '../../../domain/lists/filters';
import { sortChecks } from '../../../domain/lists/sorting';
import { typedRoadsField } from '../../../domain/lists/typedRoads';
import { boundsOf } from '../../../domain/maps/bounds';
import { clustererOf } from '../../../domain/maps/clusterer';
import { cameraLayerOf, mapScene } from '../../../domain/maps/mapScene';
import { viewportOf } from '../../../domain/maps/viewport';
import { endOfTypedDay } from '../../../domain/time/endOfTypedDay';
import { checkSearch } from '../../../domain/lists/search';
import { addressAt } from '../../../domain/addresses/addressAt';
import { at as sketchedAt } from '../../../dev/roads/sketch';
import {
  draftFromForm,
  reportFormSchema,
} from '../../../domain/outbox/reportForm';
import { provinceAt } from '../../../domain/places/provinceAt';
import { nearestTown, townsAhead } from '../../../domain/places/towns';
import {
  LIST_SORTS,
  preferencesSchema,
} from '../../../domain/preferences/preferences';
import { checkSchema } from '../../../domain/records/check';
import { isSameDirection } from '../../../domain/reports/sameCheck';
import { openRoadPack } from '../../../domain/roads/openRoadPack';
import {
  decodeCheckPack,
  encodeCheckPack,
} from '../../../domain/sync/checkPack';
import {
  amsterdamDay,
  amsterdamMidnight,
  amsterdamTime,
} from '../../../domain/time/amsterdam';
import { areaAround } from '../../../domain/tracking/border';
import { hasMoved } from '../../../domain/tracking/parking';
import { voteRefusal } from '../../../domain/votes/voteRefusal';

const ids = checks => checks.map(({ id }) => id);
const DIRECTIONS = [
  'Richting  Fryslân',
  'fryslan',
  'ri. ’s-Hertogenbosch',
  'België',
  '',
];
const directed = direction => ({ direction, course: null, heading: null });

/** A sample of the rules that run on a phone, as plain data in and out. */
export const PROBES = {
  drive: ({ fixes, onTheWay }) => {
    const { events, views } = driveThrough(fixes, onTheWay, {
      warnDistanceM: 'auto',
    });
    return [
      ...events,
      ...views.map(({ next, section }) => [
        next?.distanceM,
        section?.averageKmh,
      ]),
    ];
  },
  roads: ({ fixes, onTheWay, roadPack }) => {
    const roads = openRoadPack(Uint8Array.from(roadPack));
    const { events, views } = driveThrough(fixes, onTheWay, {}, roads);
    return [
      ...events,
      ...views.map(({ road, next }) => [road, next?.distanceM]),
    ];
  },
  time: ({ instants }) =>
    instants.map(at => [
      amsterdamDay(at),
      amsterdamTime(at),
      amsterdamMidnight(amsterdamDay(at)),
    ]),
  places: ({ checks }) =>
    checks.map(check => [
      provinceAt(check),
      nearestTown(check),
      townsAhead(check, 90),
    ]),
  schemas: ({ checks }) => [
    checkSchema.parse({ ...checks[0], roadNumber: 'a-2', hectometre: '45,3' }),
    preferencesSchema.parse({ warnDistanceM: 7 }),
    typedRoadsField.parse('a2, N 201'),
    spotterPayloads.submitReport
      .safeParse({ lat: 'north' })
      .error?.issues.map(({ path }) => path),
  ],
  lists: ({ checks }) => [
    ...LIST_SORTS.map(order => ids(sortChecks(checks, order, checks[0]))),
    ids(
      filterChecks(checks, 'mobile', {
        provinces: ['Utrecht'],
        roadFilter: ['A2', 'A12'],
      }),
    ),
  ],
  maps: ({ checks }) => {
    const mobile = checks.filter(({ type }) => type === 'mobile');
    const cameras = checks.filter(({ type }) => type !== 'mobile');
    const viewport = viewportOf(boundsOf(checks), { width: 360, height: 640 });
    const { spots } = mapScene(
      clustererOf(mobile, 'mobile'),
      cameraLayerOf(cameras),
      viewport,
    );
    // A cluster's key spells out its place to the last digit.
    return spots.map(spot => ({ ...spot, key: null }));
  },
  reports: ({ checks: [{ lat, lng, province }], now }) => [
    DIRECTIONS.map(directionName),
    DIRECTIONS.map(a =>
      DIRECTIONS.map(b => isSameDirection(directed(a), directed(b))),
    ),
    admissionRefusal(
      { ...NO_BAN, recent: { report: Array(5).fill(now - 1000) } },
      { limits: ['report'], tappedAt: now, now },
    ),
    draftFromForm(
      reportFormSchema.parse({
        pin: { lat, lng },
        province,
        side: 'both',
        direction: ' Utrecht ',
      }),
      null,
    ),
  ],
  votes: ({ checks, now }) =>
    checks.map(check =>
      voteRefusal({
        check,
        kind: 'gone',
        userId: 'voter',
        position: checks[0],
        hasVoted: false,
        tappedAt: now,
        now,
      }),
    ),
  moderation: ({ now }) =>
    ['31-12-2027', '1 maart 2027'].map(day => endOfTypedDay(day, now)),
  search: ({ checks }) =>
    ['Útrecht', 'a 2', '#7'].map(checkSearch(checks)).map(ids),
  addresses: ({ motorwayPack }) =>
    [0, 180].map(heading =>
      addressAt(openRoadPack(Uint8Array.from(motorwayPack)), {
        ...sketchedAt(12, 300),
        course: 0,
        heading,
      }),
    ),
  checkPack: ({ checks: [check] }) =>
    decodeCheckPack(
      encodeCheckPack([...DIRECTIONS, '🚓'].map(note => ({ ...check, note }))),
    ).map(row => row.data()),
  border: ({ fixes }) => [fixes[0], { lat: 51.7, lng: 6.6 }].map(areaAround),
  watch: ({ fixes }) => fixes.map(fix => hasMoved(fixes[0], fix, false)),
};

/** Rounded, since two engines may differ in the last digit of a sine. */
export const outcomeOf = (name, input) =>
  JSON.stringify(PROBES[name](input), (_, value) =>
    typeof value === 'number' ? Math.round(value * 1e4) / 1e4 : value,
  );
