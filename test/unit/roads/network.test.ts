import fc from 'fast-check';
import { generatedWays } from '../../../dev/roads/generatedNetwork';
import { at } from '../../../dev/roads/sketch';
import { pathBetween } from '../../../dev/roads/trips';
import { flatMetres } from '../../../domain/geo/flatMetres';
import { buildNetwork, withPosts } from '../../../domain/roads/buildNetwork';
import { pointOn } from '../../../domain/roads/links';
import { openRoadPack } from '../../../domain/roads/openRoadPack';
import { pathAhead, pathBehind } from '../../../domain/roads/pathAhead';
import { pointsOfPath } from '../../../domain/roads/paths';
import { placeOnRoad } from '../../../domain/roads/placeOnRoad';
import {
  nearestOnLink,
  positionsNear,
} from '../../../domain/roads/positionsNear';
import { routeBetween } from '../../../domain/roads/routeBetween';
import { A12, motorway, N201, way } from './sketches';

const roadsOf = path => [
  ...new Set(path.links.map(({ road }) => road.number ?? road.name)),
];
const expectAt = (point, eastM, northM) =>
  expect(flatMetres(point, at(eastM, northM))).toBeLessThan(4);
const route = (roads, from, to, options = {}) =>
  routeBetween(
    roads,
    positionsNear(roads, from, 5),
    positionsNear(roads, to, 5),
    options,
  );

describe('the pack', () => {
  test('keeps all that is known of a road', () => {
    const road = {
      ...A12,
      name: 'Súdwesthoeke',
      destination: 'Den Haag;Köln',
      carriageway: 'Re',
      isSlipRoad: true,
      isRoundabout: false,
      isTunnel: true,
    };
    const { bytes } = buildNetwork([way('0,0 0,300', road)]);
    expect(openRoadPack(bytes).allLinks()[0].road).toEqual(road);
  });

  test('opens from the middle of a larger buffer', () => {
    const padded = new Uint8Array([7, ...motorway.bytes, 7]);
    expect(openRoadPack(padded.subarray(1, -1)).allLinks()).toEqual(
      motorway.allLinks(),
    );
  });

  test.each([
    ['cut off', motorway.bytes.subarray(0, -1), 'incomplete'],
    ['empty', new Uint8Array(), 'not a road pack'],
    [
      'something else',
      Buffer.from('{"type":"FeatureCollection"}'),
      'not a road pack',
    ],
  ])('is refused when it is %s', (_, bytes, message) => {
    expect(() => openRoadPack(bytes)).toThrow(message);
  });

  test('gives the way back its posts in its own order', () => {
    const roads = withPosts(buildNetwork([way('0,0 0,100')]), () => [
      { alongM: 10, hectometre: 45.3 },
      { alongM: 60, hectometre: 45.35 },
    ]);
    const { link } = placeOnRoad(roads, at(0, 50), 180).best;
    expect(link.posts.map(post => post.hectometre)).toEqual([45.35, 45.3]);
    expectAt(pointOn({ link, alongM: link.posts[0].alongM }), 0, 60);
  });

  test('holds any line whole and connected, within 5 m', () => {
    const metres = fc.integer({ min: -4000, max: 4000 });
    const steps = fc.array(
      fc.tuple(metres, fc.integer({ min: 30, max: 3000 })),
      { minLength: 2, maxLength: 8 },
    );
    fc.assert(
      fc.property(steps, pairs => {
        let northM = 0;
        const points = pairs.map(([eastM, stepM]) =>
          at(eastM, (northM += stepM)),
        );
        const roads = buildNetwork([{ isOneWay: true, points }]);
        expect(
          points.filter(point => positionsNear(roads, point, 5).length === 0),
        ).toEqual([]);
        expect(route(roads, points[0], points.at(-1))).not.toBeNull();
      }),
      { seed: 1, numRuns: 100 },
    );
  });

  test('finds around a point what a search of every link finds', () => {
    const roads = buildNetwork(generatedWays(1));
    const all = roads.allLinks();
    const metres = fc.integer({ min: 0, max: 24_000 });
    fc.assert(
      fc.property(
        metres,
        metres,
        fc.integer({ min: 1, max: 900 }),
        (east, north, reachM) => {
          const point = at(east, north);
          const found = positionsNear(roads, point, reachM).map(
            ({ link }) => link.id,
          );
          expect(all.filter(({ id }) => found.includes(id))).toEqual(
            all.filter(link => nearestOnLink(link, point, reachM)),
          );
        },
      ),
      { seed: 1, numRuns: 60 },
    );
  });
});

describe('ways', () => {
  test('join at a shared node, and not where one only lies over the other', () => {
    const crossing = middleId =>
      buildNetwork([
        { ...way('0,-200 0,0'), nodeIds: [1, 2] },
        { ...way('0,0 0,200', { speedLimit: 50 }), nodeIds: [2, 3] },
        { ...way('-200,0 0,0'), nodeIds: [4, middleId] },
        { ...way('0,0 200,0', N201), nodeIds: [middleId, 6] },
      ]);
    expect(route(crossing(2), at(0, -200), at(200, 0))).not.toBeNull();
    expect(route(crossing(5), at(0, -200), at(200, 0))).toBeNull();
  });

  test('of one road become one link, however they were drawn', () => {
    const pieces = ['0,30 0,60', '0,30 0,0', '0,90 0,60'];
    expect(
      buildNetwork(pieces.map(piece => way(piece))).allLinks(),
    ).toHaveLength(1);
    expect(
      buildNetwork(pieces.map(piece => way(piece, A12))).allLinks(),
    ).toHaveLength(3);
  });
});

describe('a point', () => {
  test.each([
    ['right of a carriageway', at(6, 1000), null, true, true],
    ['in the central reservation', at(-10, 1000), null, true, false],
    ['there, with a course', at(-10, 1000), 180, true, true],
    ['under a viaduct', at(0, 9000), null, false, false],
    ['there, with a course', at(0, 9000), 0, true, true],
  ])('%s', (_, point, courseDeg, isRoadCertain, isDirectionCertain) => {
    expect(placeOnRoad(motorway, point, courseDeg)).toMatchObject({
      isRoadCertain,
      isDirectionCertain,
    });
  });

  test('in a field is off the map', () => {
    expect(placeOnRoad(motorway, at(60, 1000))).toBeNull();
  });
});

describe('straight on', () => {
  const from = (roads, northM) => placeOnRoad(roads, at(0, northM), 0).best;

  test('keeps to the main carriageway, ahead and behind', () => {
    const ahead = pathAhead(motorway, from(motorway, 1000), 3000);
    const behind = pathBehind(motorway, from(motorway, 7000), 3000);
    expectAt(pointsOfPath(ahead).at(-1), 0, 4000);
    expectAt(pointsOfPath(behind)[0], 0, 4000);
  });

  test('crosses a roundabout', () => {
    const roads = buildNetwork([
      way('0,-500 0,-20', N201),
      way('0,-20 20,0 0,20 -20,0 0,-20', {
        isRoundabout: true,
        isOneWay: true,
      }),
      way('20,0 500,0', { name: 'Oostweg' }),
      way('0,20 0,500', N201),
      way('-20,0 -500,0', { name: 'Westweg' }),
    ]);
    expectAt(
      pointsOfPath(pathAhead(roads, from(roads, -400), 5000)).at(-1),
      0,
      500,
    );
  });

  test('ends at a T-junction', () => {
    const roads = buildNetwork([
      way('0,-500 0,0'),
      way('-500,0 0,0 500,0', N201),
    ]);
    expectAt(
      pointsOfPath(pathAhead(roads, from(roads, -400), 5000)).at(-1),
      0,
      0,
    );
  });

  test('goes round a ring road once', () => {
    const roads = buildNetwork([way('0,0 0,2000 2000,2000 2000,0 0,0', A12)]);
    expect(pathAhead(roads, from(roads, 100), 20_000).lengthM).toBeLessThan(
      8000,
    );
  });
});

describe('a route', () => {
  const roads = buildNetwork([
    way('0,0 0,4000', { name: 'Dorpsstraat', speedLimit: 30 }),
    way('0,0 1000,2000 0,4000', A12),
  ]);

  test('is the quickest, or the shortest if asked', () => {
    const takesMotorway = options =>
      pointsOfPath(route(roads, at(0, 0), at(0, 4000), options)).some(
        point => flatMetres(point, at(1000, 2000)) < 5,
      );
    expect([takesMotorway({}), takesMotorway({ by: 'distance' })]).toEqual([
      true,
      false,
    ]);
  });

  test('never runs against a one-way road', () => {
    const path = pathBetween(roads, at(500, 3000), at(500, 1000));
    expect(roadsOf(path)).toContain('Dorpsstraat');
  });

  test('is given up beyond its longest length', () => {
    expect(route(roads, at(0, 0), at(0, 4000), { maxM: 3900 })).toBeNull();
  });
});
