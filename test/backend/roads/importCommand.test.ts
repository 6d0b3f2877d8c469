import { spawnSync } from 'node:child_process';
import { at } from '../../../dev/roads/sketch';
import { addressAt } from '../../../domain/addresses/addressAt';
import { openRoadPack } from '../../../domain/roads/openRoadPack';
import { db } from '../../../server/store/firebase';
import { readPack } from '../../../server/store/packs';
import { clearEmulators } from '../../emulator/clearEmulators';
import { aFile } from '../../support/cameraCommand';
import { osmPbf } from '../../support/osmPbf';

const extractOf = (ref, lengthM) =>
  osmPbf({
    nodes: [
      { id: 1, ...at(0, 0) },
      { id: 2, ...at(0, lengthM) },
    ],
    ways: [{ id: 1, nodeIds: [1, 2], tags: { highway: 'primary', ref } }],
  });

const importRoads = (bytes, ...options) =>
  spawnSync(
    process.execPath,
    [
      '--import',
      'tsx',
      'tools/roads/cli.ts',
      'import',
      aFile('map.osm.pbf', bytes),
      ...options,
    ],
    { encoding: 'utf8' },
  );

const publishedRoad = async () =>
  openRoadPack(await readPack('roads')).allLinks()[0].road.number;

beforeAll(clearEmulators);
afterAll(() => db.terminate());

test('an import publishes the roads, and a cut-off or far smaller file leaves them', async () => {
  expect(importRoads(extractOf('N201', 10_000))).toMatchObject({
    status: 0,
    stdout: expect.stringMatching(/Roads: 10 km.*Published to demo-/s),
  });

  for (const [bytes, message] of [
    [extractOf('N202', 10_000).subarray(0, -5), 'the file is cut off'],
    [extractOf('N203', 2000), '--allow-smaller'],
  ]) {
    expect(importRoads(bytes)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining(message as string),
    });
  }
  expect(await publishedRoad()).toBe('N201');

  importRoads(extractOf('N203', 2000), '--allow-smaller');
  expect(await publishedRoad()).toBe('N203');
});

test('hectometres are published with the roads, and not dropped by mistake', async () => {
  const rows = [0, 1000].map(northM => {
    const { lat, lng } = at(0, northM);
    return `N201,${12 + northM / 1000},${lat},${lng}`;
  });
  const table = aFile('posts.csv', ['road,hm,lat,lng', ...rows].join('\n'));
  importRoads(extractOf('N201', 10_000), '--hectometres', table);
  expect(importRoads(extractOf('N201', 10_000))).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('Add --hectometres'),
  });
  const roads = openRoadPack(await readPack('roads'));
  expect(addressAt(roads, at(0, 400)).hectometre).toBe(12.4);
});
