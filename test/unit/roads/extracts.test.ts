import { at } from '../../../dev/roads/sketch';
import { placeOnRoad } from '../../../domain/roads/placeOnRoad';
import { readOsmExtract } from '../../../tools/osm/readOsmExtract';
import { readRoadFile } from '../../../tools/roads/readRoadFile';
import { roadOf } from '../../../tools/roads/roadTags';
import { aFile } from '../../support/cameraCommand';
import { osmPbf } from '../../support/osmPbf';

const fileOf = bytes => aFile('map.osm.pbf', bytes);

const nodes = [1, 2, 3, 4, 5].map(id => ({ id, ...at(0, id * 100) }));
const withWay = (tags, nodeIds = [1, 2, 3]) =>
  osmPbf({ nodes, ways: [{ id: 1, nodeIds, tags }] });
const whole = withWay({ highway: 'primary' });

describe('a road’s tags', () => {
  test.each([
    [{ highway: 'motorway' }, { isOneWay: true, isSlipRoad: false }],
    [{ highway: 'motorway', oneway: 'no' }, { isOneWay: false }],
    [
      { highway: 'trunk_link', oneway: 'yes' },
      { kind: 'trunk', isSlipRoad: true, isOneWay: true },
    ],
    [{ junction: 'roundabout' }, { isOneWay: true, isRoundabout: true }],
    [{ oneway: 'reversible' }, { isOneWay: false }],
    [{ ref: 'E35;A 2;A67' }, { number: 'A2' }],
    [{ ref: 's100' }, { number: 'S100' }],
    [{ ref: 'RING' }, { number: null }],
    [{ tunnel: 'yes' }, { isTunnel: true }],
    [
      { maxspeed: '100', 'maxspeed:conditional': '130 @ (19:00-06:00)' },
      { speedLimit: 100, nightSpeedLimit: 130 },
    ],
    [
      { maxspeed: '130', 'maxspeed:conditional': '100 @ (06:00-19:00)' },
      { speedLimit: 100, nightSpeedLimit: 130 },
    ],
    [{ maxspeed: 'NL:urban' }, { speedLimit: 50 }],
    [{ maxspeed: 'signals' }, { speedLimit: null }],
    [
      { 'maxspeed:forward': '80', 'maxspeed:backward': '50' },
      { speedLimit: null },
    ],
    [{ oneway: 'yes', 'maxspeed:forward': '80' }, { speedLimit: 80 }],
  ])('%j', (tags, road) => {
    expect(roadOf({ highway: 'primary', ...tags })).toMatchObject(road);
  });
});

describe('an extract', () => {
  test('runs a way with oneway=-1 against its nodes', async () => {
    const roads = await readRoadFile(
      fileOf(withWay({ highway: 'primary', oneway: '-1' })),
    );
    expect(placeOnRoad(roads, at(0, 200), 180)).not.toBeNull();
    expect(placeOnRoad(roads, at(0, 200), 0)).toBeNull();
  });

  test('draws no road where a way leaves it and comes back', async () => {
    const roads = await readRoadFile(
      fileOf(withWay({ highway: 'primary' }, [1, 2, 99, 4, 5])),
    );
    expect(
      [150, 300, 450].map(northM => placeOnRoad(roads, at(0, northM)) !== null),
    ).toEqual([true, false, true]);
  });

  test('gives the members of a wanted relation, and tells its progress', async () => {
    const members = [
      { type: 'node', ref: 5, role: 'from' },
      { type: 'way', ref: 8, role: 'section' },
    ];
    const path = fileOf(
      osmPbf({
        nodes,
        ways: [
          { id: 7, nodeIds: [1, 2] },
          { id: 8, nodeIds: [3, 4] },
        ],
        relations: [{ id: 9, members, tags: { type: 'enforcement' } }],
      }),
    );
    const onProgress = jest.fn();
    const extract = await readOsmExtract(
      path,
      { relation: () => true },
      onProgress,
    );
    expect([...extract.nodes.keys(), ...extract.ways.keys()]).toEqual([5, 8]);
    expect([1, 3].map(id => extract.pointOf(id) !== undefined)).toEqual([
      false,
      true,
    ]);
    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  test.each([
    ['is empty', '', 'the file is empty'],
    [
      'is XML',
      '<?xml version="1.0"?><osm></osm>',
      'this is not an OpenStreetMap extract',
    ],
    ['is cut off', whole.subarray(0, -3), 'the file is cut off'],
    [
      'is cut off in a header',
      whole.subarray(0, whole.lastIndexOf('OSMData') + 2),
      'the file is cut off',
    ],
    ['is damaged', Buffer.from(whole).fill(7, 80, 90), 'the file is damaged'],
    [
      'has only footpaths',
      withWay({ highway: 'footway' }),
      'the file holds no main roads',
    ],
  ])('that %s is refused by name', async (_, bytes, message) => {
    await expect(readRoadFile(fileOf(bytes))).rejects.toThrow(
      `map.osm.pbf: ${message}`,
    );
  });

  test('that is missing is refused by name', async () => {
    await expect(readRoadFile('nowhere.osm.pbf')).rejects.toThrow(
      'nowhere.osm.pbf: there is no such file',
    );
  });
});
