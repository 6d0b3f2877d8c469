import { parseCameras } from '../../../tools/cameras/readCameraFile';

const CAMERA = { highway: 'speed_camera' };
const SECTION = {
  enforcement: 'average_speed',
  name: 'Trajectcontrole A12 parallelrijbaan links',
  ref: 'N0620001',
  maxspeed: '100',
};
const SPOT = { enforcement: 'maxspeed', maxspeed: '70' };

/** Higher ids lie further north. */
const node = (id, tags?) => ({
  type: 'node',
  id,
  lat: 52 + id / 100,
  lon: 5.1,
  tags,
});
const way = (id, nodes, tags) => ({
  type: 'way',
  id,
  nodes,
  tags: { highway: 'primary', ...tags },
});
/** Ids from 100 are ways. */
const relation = (id, tags, roles) => ({
  type: 'relation',
  id,
  tags,
  members: Object.entries(roles).flatMap(([role, refs]) =>
    refs.map(ref => ({ type: ref < 100 ? 'node' : 'way', ref, role })),
  ),
});

const listOf = (key, items) =>
  parseCameras(
    `{"${key}": [\n${items.map(each => JSON.stringify(each)).join(',\n')}]}`,
  );
const overpass = (...elements) => listOf('elements', elements);
const geoJson = (...features) => listOf('features', features);

describe('Overpass JSON', () => {
  test.each(['355', 'nW', 'forward'])(
    'direction=%s gives no heading',
    direction => {
      expect(overpass(node(1, { ...CAMERA, direction })).cameras).toMatchObject(
        [{ sourceId: 'node/1', type: 'fixed', heading: null, direction: '' }],
      );
    },
  );

  test('a section runs between its furthest ends, and its devices are no cameras', () => {
    expect(
      overpass(
        node(1),
        node(2, CAMERA),
        node(3),
        node(4),
        relation(9, SECTION, { from: [4], to: [3, 1], device: [2, 77] }),
      ),
    ).toMatchObject({
      cameras: [
        {
          sourceId: 'relation/9',
          type: 'section',
          lat: 52.04,
          endLat: 52.01,
          heading: 180,
          roadNumber: 'A12',
        },
      ],
      skipped: [{ line: 3, id: 'node/2', reason: 'part of a section' }],
    });
  });

  describe('a section is found, however it is mapped', () => {
    const ONE_WAY = { oneway: 'yes', ref: 'A2' };
    const ELEMENTS = [
      ...[1, 2, 3, 4, 5].map(id => node(id)),
      way(100, [5, 4]),
      way(101, [4, 3], ONE_WAY),
      way(102, [2, 3], { ...ONE_WAY, oneway: '-1' }),
      way(103, [1, 2]),
    ];

    test.each([
      ['as a spot with two devices', SPOT, { device: [2, 4] }],
      [
        'as a spot with ways for devices',
        SPOT,
        { from: [4], to: [2], device: [101, 102] },
      ],
      ['as a spot with only ways', SPOT, { '': [102, 101] }],
      ['with ways for ends', SECTION, { from: [100], to: [103] }],
      [
        'with ways for ends, and devices',
        SECTION,
        { from: [100], to: [103], device: [2, 4] },
      ],
      ['without a `to`', SECTION, { from: [4], section: [101, 102] }],
      ['without a `from`', SECTION, { to: [2], device: [2, 4] }],
    ])('%s', (_, tags, roles) => {
      const { cameras, remarks } = overpass(
        ...ELEMENTS,
        relation(9, tags, roles),
      );
      expect(cameras).toMatchObject([
        { type: 'section', lat: 52.04, endLat: 52.02, heading: 180 },
      ]);
      expect(remarks).toHaveLength(tags === SPOT ? 1 : 0);
    });

    test('and where its direction is unknown, its cameras warn', () => {
      const tags = { ...SECTION, name: undefined, maxspeed: '50' };
      expect(
        overpass(node(1), node(2), relation(9, tags, { device: [1, 2] })),
      ).toMatchObject({
        cameras: [
          { type: 'fixed', speedLimit: 50 },
          { type: 'fixed', speedLimit: 50 },
        ],
        remarks: [{ id: 'relation/9' }],
      });
    });
  });

  test.each([
    ['130', 100, 130],
    ['100', 100, 130],
    ['signals', 100, 130],
    ['80', 80, null],
  ])(
    'maxspeed=%s on a road with a day limit',
    (maxspeed, speedLimit, nightSpeedLimit) => {
      const road = {
        maxspeed: '130',
        'maxspeed:conditional': '100 @ (06:00-19:00)',
      };
      expect(
        overpass(node(1, { ...CAMERA, maxspeed }), way(7, [1], road)).cameras,
      ).toMatchObject([{ speedLimit, nightSpeedLimit }]);
    },
  );

  test.each([
    ['yes', 0],
    ['-1', 180],
    ['no', null],
  ])(
    'a node of a road with oneway=%s has the heading %s',
    (oneway, heading) => {
      expect(
        overpass(node(1), node(2, CAMERA), way(7, [1, 2], { oneway })).cameras,
      ).toMatchObject([{ heading }]);
    },
  );

  test('a section takes its ends from `out geom`, and is skipped without them', () => {
    const bare = relation(9, SECTION, { from: [1], to: [2] });
    const members = bare.members.map(each => ({ ...node(each.ref), ...each }));
    expect(overpass({ ...bare, members }).cameras).toMatchObject([
      { endLat: 52.02 },
    ]);
    expect(overpass(bare)).toMatchObject({
      cameras: [],
      skipped: [{ id: 'relation/9' }],
    });
  });

  test.each([
    ['100', '130 @ (19:00-06:00)', 100, 130],
    ['120', '100 @ (06:00-19:00); 70 @ wet', 100, 120],
    ['80', '100 @ Mo-Fr 06:00-10:00,15:00-19:00 "bij drukte"', 80, null],
    ['NL:urban', undefined, 50, null],
    ['signals', undefined, null, null],
  ])(
    'maxspeed=%s with the condition %s',
    (maxspeed, condition, speedLimit, nightSpeedLimit) => {
      const tags = { ...CAMERA, maxspeed, 'maxspeed:conditional': condition };
      expect(overpass(node(1, tags)).cameras).toMatchObject([
        { speedLimit, nightSpeedLimit },
      ]);
    },
  );

  const northward = { from: [1], to: [3], device: [2] };
  const southward = { from: [3], to: [1], device: [2] };

  test.each([
    ['one relation', [southward], 180],
    ['relations both ways', [northward, southward], null],
    ['a relation without a `to`', [{ from: [3], device: [2] }], 180],
    ['a relation without a `from`', [{ device: [2] }], null],
    [
      'a relation with ends on both sides',
      [{ from: [1, 3], to: [2], device: [2] }],
      null,
    ],
  ])('the heading of a camera with %s', (_, roles, heading) => {
    const relations = roles.map((each, id) => relation(id, SPOT, each));
    expect(
      overpass(node(1), node(2, CAMERA), node(3), ...relations).cameras,
    ).toMatchObject([{ sourceId: 'node/2', heading, speedLimit: 70 }]);
  });

  test('a device that only watches a traffic light is skipped', () => {
    const light = relation(9, { enforcement: 'traffic_signals' }, northward);
    expect(overpass(node(1), node(2), node(3), light)).toMatchObject({
      cameras: [],
      skipped: [{ id: 'node/2' }, { id: 'relation/9' }],
    });
  });

  test('the road under a camera gives its number and limit, unless roads differ', () => {
    const main = way(7, [1, 2], { ref: 'N201', maxspeed: '80' });
    const side = way(8, [2], { maxspeed: '30' });
    expect(
      overpass(node(1, CAMERA), node(2, CAMERA), main, side).cameras,
    ).toMatchObject([
      { roadNumber: 'N201', speedLimit: 80 },
      { roadNumber: null, speedLimit: null },
    ]);
  });

  test('a node printed again without tags is one camera', () => {
    expect(overpass(node(1), node(1, CAMERA), node(1)).cameras).toHaveLength(1);
  });

  test('a malformed element costs only itself', () => {
    expect(
      overpass({ ...node(1, CAMERA), lat: null }, node(2, CAMERA)),
    ).toMatchObject({
      cameras: [{ sourceId: 'node/2' }],
      skipped: [{ line: 2, reason: 'its lat is missing or malformed' }],
    });
  });
});

describe('GeoJSON', () => {
  const point = (id, properties) => ({
    id: `node/${id}`,
    properties,
    geometry: { type: 'Point', coordinates: [5.1, node(id).lat] },
  });
  const line = {
    type: 'LineString',
    coordinates: [
      [5.1, 52],
      [5.1, 52.01],
      [5.1, 52.02],
    ],
  };

  test('gives the same cameras as Overpass JSON', () => {
    const as = role => ({ '@relations': [{ role, rel: 9, reltags: SECTION }] });
    const tags = {
      ...CAMERA,
      maxspeed: '50',
      direction: '90',
      name: 'Kerkweg',
    };
    expect(
      geoJson(
        point(1, as('from')),
        point(2, { ...CAMERA, ...as('device') }),
        point(3, as('to')),
        point(4, tags),
      ).cameras,
    ).toEqual(
      overpass(
        node(1),
        node(2, CAMERA),
        node(3),
        node(4, tags),
        relation(9, SECTION, { from: [1], to: [3], device: [2] }),
      ).cameras,
    );
  });

  test("OpenStreetMap's lines may run backwards, so they make no section", () => {
    expect(
      geoJson({ id: 'way/1', properties: SECTION, geometry: line }),
    ).toMatchObject({ cameras: [], skipped: [{ id: 'way/1' }] });
  });

  test("in Osmium's export, a node without an id is no camera by itself", () => {
    const bare = (id, properties) => ({
      ...point(id, properties),
      id: undefined,
    });
    expect(
      geoJson(bare(1, CAMERA), bare(2, { source: 'survey' })).cameras,
    ).toMatchObject([{ lat: 52.01 }]);
  });

  test.each([line, point(1, {}).geometry])(
    'a list of one $type is that one',
    geometry => {
      const list = {
        type: `Multi${geometry.type}`,
        coordinates: [geometry.coordinates],
      };
      const { cameras } = geoJson({ geometry: list });
      expect(cameras).toEqual([geoJson({ geometry }).cameras[0]]);
    },
  );

  test('other properties are read as the columns of a table', () => {
    const properties = { id: 7, Snelheid: 80, Weg: 'N11' };
    expect(geoJson({ properties, geometry: line }).cameras).toMatchObject([
      {
        sourceId: '7',
        type: 'section',
        endLat: 52.02,
        speedLimit: 80,
        roadNumber: 'N11',
      },
    ]);
  });
});

test.each([
  ['{"elements": [\n{"type": "node"},\n{"type": ', 'line 3: broken JSON'],
  [
    '{"elements": [], "remark": "runtime error: Query timed out"}',
    'cut this export short',
  ],
  ['{"cameras": []}', 'no list of "elements" or "features"'],
  [`{"features": ${'['.repeat(40)}`, 'nested more than 32 deep'],
])('the JSON %j is refused', (text, cause) => {
  expect(() => parseCameras(text)).toThrow(cause);
});
