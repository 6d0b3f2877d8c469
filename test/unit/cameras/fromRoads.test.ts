import { at, dualCarriageway } from '../../../dev/roads/sketch';
import { planImport } from '../../../domain/cameras/planImport';
import { sectionLine } from '../../../domain/checks/sectionLine';
import { buildNetwork } from '../../../domain/roads/buildNetwork';
import { cameraCsv } from '../../../tools/cameras/cameraCsv';
import {
  parseCameras,
  readCameraFile,
  withPublishedRoads,
  withRoads,
} from '../../../tools/cameras/readCameraFile';
import { aFile, cameraCommand } from '../../support/cameraCommand';
import { osmPbf } from '../../support/osmPbf';
import {
  edited,
  imported,
  NOTHING_TO_DO,
  numbered,
  planFor,
} from './catalogues';

const line = (...metres) => metres.map(([east, north]) => at(east, north));
const northward = eastM => line([eastM, 0], [eastM, 2000]);

// The motorway's carriageways lie 10 m either side of 0, and it bends at 2 km.
const roads = buildNetwork([
  ...dualCarriageway(line([0, 0], [0, 1900], [0, 2000], [2000, 3000]), {
    number: 'A2',
    speedLimit: 100,
    nightSpeedLimit: 130,
  }),
  { points: northward(55), kind: 'tertiary', speedLimit: 50 },
  { points: northward(500), name: 'Kerkweg', kind: 'tertiary', speedLimit: 50 },
  { points: northward(1000), number: 'N201', speedLimit: 50 },
]);

const cellsOf = (eastM, northM) => Object.values(at(eastM, northM)).join();
const table = (eastM, cells = '') =>
  `id,lat,lng,limit,heading,road,type\n1,${cellsOf(eastM, 1000)},${cells}`;
const completed = text => withRoads(parseCameras(text), roads);

const ON_A2 = { type: 'fixed', roadNumber: 'A2', speedLimit: 100 };

test.each([
  [
    'right of a carriageway',
    20,
    { ...ON_A2, heading: 0, nightSpeedLimit: 130 },
  ],
  ['right of the other one', -20, { ...ON_A2, heading: 180 }],
  ['in the central reservation', 4, { ...ON_A2, heading: null }],
  ['on the line of a carriageway', 12, { ...ON_A2, heading: null }],
  ['between two roads', 32, { type: 'fixed', speedLimit: null, heading: null }],
  [
    'on a service road',
    55,
    { type: 'fixed', roadNumber: null, speedLimit: 50 },
  ],
  ['on a street', 506, { type: 'local', street: 'Kerkweg', heading: null }],
  ['on a slow N road', 1006, { type: 'fixed', roadNumber: 'N201' }],
  ['off the map', 300, { type: 'fixed', roadNumber: null, speedLimit: null }],
])('a pole %s', (_, eastM, camera) => {
  expect(completed(table(eastM)).cameras).toMatchObject([camera]);
});

test.each([
  ['80', { speedLimit: 80, nightSpeedLimit: null, heading: 0 }],
  ['100', { nightSpeedLimit: 130 }],
  [',180', { heading: 180 }],
  [',both', { heading: null }],
  [',,N2', { roadNumber: 'N2', speedLimit: null, heading: null }],
  [',,,local', { type: 'local' }],
])('what the file says stands: %s', (cells, camera) => {
  expect(completed(table(20, cells)).cameras).toMatchObject([camera]);
});

describe('what came from the roads', () => {
  const catalogue = numbered(
    planImport(completed(table(20)), [], 'a').additions,
  );

  test('stays through an import without them', () => {
    expect(planFor(table(20), catalogue)).toMatchObject(NOTHING_TO_DO);
  });

  test('stays through its own export, and through roads that lack the posts', () => {
    const origin = { list: 'a', isInferred: true };
    const addressed = catalogue.map(camera => ({
      ...camera,
      hectometre: 45.3,
      origins: { ...camera.origins, hectometre: origin },
    }));
    expect(addressed[0].inferredDirection).toEqual(expect.any(String));
    for (const text of [cameraCsv(addressed).csv.trim(), table(20)]) {
      expect(planImport(completed(text), addressed, 'b')).toMatchObject({
        ...NOTHING_TO_DO,
        overruled: [],
      });
    }
  });

  test('is not added by an export that nobody touched', () => {
    const bare = imported(table(20));
    expect(
      planImport(completed(cameraCsv(bare).csv.trim()), bare, 'b'),
    ).toMatchObject(NOTHING_TO_DO);
  });

  test('gives way to the file, and goes when the camera moves', () => {
    expect(imported(table(20, '80'), catalogue)).toMatchObject([
      { speedLimit: 80, nightSpeedLimit: null, heading: 0 },
    ]);
    expect(imported(table(300), catalogue)).toMatchObject([
      { speedLimit: null, heading: null, roadNumber: null },
    ]);
  });

  test("does not replace the file's value after a typo in it", () => {
    const given = numbered(
      planImport(completed(table(20, '80')), [], 'a').additions,
    );
    expect(planImport(completed(table(20, '8o')), given, 'b').updates).toEqual(
      [],
    );
  });

  test('is not given to a camera that a moderator has moved', () => {
    const moved = [edited(imported(table(20))[0], at(-20, 1000))];
    expect(planImport(completed(table(20)), moved, 'b').updates).toEqual([]);
  });
});

test('a section takes its path and length, and keeps them', () => {
  const text = `id,lat,lng,endLat,endLng,heading\n1,${cellsOf(10, 500)},${cellsOf(1005, 2490)}`;
  const STRAIGHT_DEG = 27;
  expect(completed(`${text},${STRAIGHT_DEG}`).cameras[0].heading).toBe(0);
  const [section] = numbered(planImport(completed(text), [], 'a').additions);
  expect(section).toMatchObject({ ...ON_A2, type: 'section', heading: 0 });
  expect(sectionLine(section).lengthM).toBeCloseTo(2610, -2);
  expect(planFor(text, [section])).toMatchObject(NOTHING_TO_DO);
});

describe('a .osm.pbf file', () => {
  const CAMERA = { highway: 'speed_camera' };
  const extract = aFile(
    'country.osm.pbf',
    osmPbf({
      nodes: [
        { id: 1, ...at(0, 0), tags: CAMERA },
        { id: 2, ...at(0, 2000) },
        { id: 3, ...at(1500, 4000) },
        { id: 4, ...at(10, 1000), tags: CAMERA },
        { id: 5, ...at(15, 1500), tags: CAMERA },
        { id: 6, ...at(15, 1600) },
      ],
      ways: [
        {
          id: 10,
          nodeIds: [1, 2, 3],
          tags: { highway: 'motorway', ref: 'A2', maxspeed: '100' },
        },
        {
          id: 11,
          nodeIds: [5, 6],
          tags: { highway: 'residential', maxspeed: '30' },
        },
      ],
      relations: [
        {
          id: 20,
          tags: { enforcement: 'average_speed' },
          members: [
            { type: 'node', ref: 1, role: 'device' },
            { type: 'way', ref: 10, role: 'section' },
          ],
        },
      ],
    }),
  );

  test('gives its cameras and sections, on its own roads', async () => {
    const { cameras } = await readCameraFile(extract);
    expect(cameras).toMatchObject([
      { sourceId: 'node/4', ...ON_A2, heading: 0 },
      { sourceId: 'node/5', type: 'local', roadNumber: null, heading: null },
      { sourceId: 'relation/20', ...ON_A2, type: 'section', heading: 0 },
    ]);
    expect(sectionLine(cameras[2]).lengthM).toBeCloseTo(4500, -1);
  });

  test('lends its roads to another file', () => {
    const path = aFile('cameras.csv', table(10));
    const { stdout } = cameraCommand(
      'check',
      path,
      '--roads',
      extract,
      '--json',
    );
    expect(JSON.parse(stdout)).toMatchObject({ ...ON_A2, heading: 0 });
  });
});

test('an extract of cameras alone takes their roads from the published ones', async () => {
  const nodes = [{ id: 1, ...at(20, 1000), tags: { highway: 'speed_camera' } }];
  const file = await readCameraFile(aFile('only.osm.pbf', osmPbf({ nodes })));
  expect(withPublishedRoads(file, roads).cameras).toMatchObject([ON_A2]);
});

test("a file's own road goes before the published one", () => {
  const own = buildNetwork([{ points: northward(10), number: 'N2' }]);
  const file = withRoads(parseCameras(table(20)), own);
  expect(withPublishedRoads(file, roads).cameras).toMatchObject([
    { roadNumber: 'N2', speedLimit: null, heading: null },
  ]);
});
