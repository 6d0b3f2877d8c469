import { at } from '../../../dev/roads/sketch';
import { readHectometres } from '../../../tools/hectometres/loadHectometres';
import { aFile, cameraCommand } from '../../support/cameraCommand';
import { osmPbf } from '../../support/osmPbf';

const cells = ({ lat, lng }) => `${lat},${lng}`;
const cameras = aFile('cameras.csv', `lat,lng\n${cells(at(1, 300))}`);
const posts = aFile(
  'posts.csv',
  `road,hm,lat,lng\nA2,45,${cells(at(5, 0))}\nA2,46,${cells(at(5, 1000))}\nA4,1,${cells(at(5, 0))}\nA2,?,52,5`,
);
const roads = aFile(
  'roads.osm.pbf',
  osmPbf({
    nodes: [0, 15_000].map((northM, id) => ({ id: id + 1, ...at(0, northM) })),
    ways: [
      { id: 1, nodeIds: [1, 2], tags: { highway: 'motorway', ref: 'A2' } },
    ],
  }),
);

test('cameras check shows the address that the roads and the posts give', () => {
  const { stdout, stderr } = cameraCommand(
    'check',
    cameras,
    '--roads',
    roads,
    '--hectometres',
    posts,
    '--json',
  );
  expect(JSON.parse(stdout)).toMatchObject({
    roadNumber: 'A2',
    direction: 'Utrecht',
    inferredDirection: 'Utrecht',
    hectometre: 45.3,
    heading: null,
  });
  expect(stderr).toContain('line 5: hm "?" is not a number');
  expect(stderr).toContain('posts: 2. Not by their road: 1. Skipped: 1.');
});

test('a shapefile of posts is sent to a format that posts are read from', () => {
  expect(() => readHectometres(aFile('posts.shp', Buffer.alloc(4)))).toThrow(
    'a shapefile; QGIS converts it. Hectometres are read from CSV',
  );
});

test('posts without roads are refused', () => {
  const { status, stderr } = cameraCommand(
    'check',
    cameras,
    '--hectometres',
    posts,
  );
  expect([status, stderr]).toEqual([1, expect.stringContaining('add --roads')]);
});
