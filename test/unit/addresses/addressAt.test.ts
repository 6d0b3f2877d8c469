import fc from 'fast-check';
import { at } from '../../../dev/roads/sketch';
import { addressAt, NO_ADDRESS } from '../../../domain/addresses/addressAt';
import { reportAddress } from '../../../domain/addresses/reportAddress';
import { aPost, motorway } from '../../support/motorway';

const crossing = {
  number: 'N210',
  name: 'Lekdijk',
  points: [at(-20_000, 1000), at(8000, 1000)],
};
const street = { name: 'Dorpsstraat', points: [at(500, 0), at(500, 900)] };
const parallel = {
  number: 'N2',
  isOneWay: true,
  points: [at(27, -1500), at(27, -500)],
};
const roads = motorway({ ways: [crossing, street, parallel] });
const northbound = northM => ({ ...at(12, northM), course: 0 });

test('a position and course give road, direction and hectometre', () => {
  expect(addressAt(roads, northbound(300))).toEqual({
    roadNumber: 'A2',
    street: null,
    hectometre: 45.3,
    direction: 'Utrecht',
    inferredDirection: 'Utrecht',
    carriageway: 'Re',
  });
});

test.each([
  [
    'southbound',
    { ...at(-12, 300), course: 180 },
    { direction: 'Tilburg', hectometre: 45.3, carriageway: 'Li' },
  ],
  [
    'for the other side',
    { ...northbound(300), heading: 180 },
    { direction: 'Tilburg', carriageway: 'Li' },
  ],
  ['past the city', northbound(15_000), { direction: 'Amsterdam' }],
  ['under a viaduct', northbound(1000), { roadNumber: 'A2', hectometre: 46 }],
  [
    'on the viaduct',
    { ...at(12, 1000), course: 90 },
    {
      roadNumber: 'N210',
      street: 'Lekdijk',
      hectometre: null,
      carriageway: null,
    },
  ],
  ['in a street', at(503, 400), { ...NO_ADDRESS, street: 'Dorpsstraat' }],
  [
    'in the central reservation',
    { ...at(0, 300), isMapped: true },
    { direction: 'Tilburg / Utrecht', carriageway: null },
  ],
  [
    'between two roads, one of them named',
    { ...at(19, -1000), course: 0, roadNumber: 'N2' },
    { roadNumber: 'N2' },
  ],
])('%s', (_name, spot, address) => {
  expect(addressAt(roads, spot)).toMatchObject(address);
});

test.each([
  ['off the map', { ...at(2000, 300), course: 0 }],
  ['on a lane beside the motorway', { ...at(40, 300), course: 0 }],
  ['on a lane across it', { ...at(12, 300), course: 90 }],
  ['between two roads', { ...at(19, -1000), course: 0 }],
  ['at a crossing without a course', at(12, 1002)],
  [
    'on another road than the one named',
    { ...northbound(300), roadNumber: 'A27' },
  ],
])('there is no address %s', (_name, spot) => {
  expect(addressAt(roads, spot)).toEqual(NO_ADDRESS);
  expect(addressAt(null, spot)).toEqual(NO_ADDRESS);
});

test.each([
  [{ ...at(19, -1000), course: 0 }, { drivenRoad: 'N2' }, 'N2'],
  [northbound(300), { drivenRoad: 'N210' }, 'A2'],
  [{ ...at(400, 1000), course: 0 }, { hasMovedPin: true }, 'N210'],
  [{ ...at(400, 1000), course: 0 }, {}, null],
])('a report at %j by %j is on the %s', (spot, reporter, road) => {
  expect(reportAddress(roads, spot, reporter).roadNumber).toBe(road);
});

test('a signposted town comes before the next large one', () => {
  const signed = motorway({ road: { destination: 'Ring; Hilversum;Almere' } });
  expect(addressAt(signed, northbound(0)).direction).toBe('Hilversum');
});

describe('hectometres', () => {
  const readingAt = (northM, posts) =>
    addressAt(
      motorway({ posts: posts.map(([metres, km]) => aPost(metres, km)) }),
      northbound(northM),
    ).hectometre;

  test.each([
    [
      'between posts that count down',
      500,
      [
        [0, 9],
        [2000, 7],
      ],
      8.5,
    ],
    [
      'between posts that are far apart',
      4000,
      [
        [0, 1],
        [8000, 9],
      ],
      null,
    ],
    [
      'where the numbering jumps',
      750,
      [
        [0, 10],
        [500, 10.5],
        [1000, 80],
        [1500, 80.5],
      ],
      null,
    ],
    [
      'after that jump',
      1300,
      [
        [0, 10],
        [500, 10.5],
        [1000, 80],
        [1500, 80.5],
      ],
      80.3,
    ],
    [
      'beside a misplaced post',
      700,
      [
        [0, 10],
        [500, 63],
        [1000, 11],
      ],
      10.7,
    ],
    [
      'just past the last post',
      1400,
      [
        [0, 10],
        [1000, 11],
      ],
      11.4,
    ],
    [
      'well past it',
      2500,
      [
        [0, 10],
        [1000, 11],
      ],
      null,
    ],
    [
      'before zero',
      -400,
      [
        [0, 0.1],
        [1000, 1.1],
      ],
      null,
    ],
  ])('%s', (_name, northM, posts, hectometre) => {
    expect(readingAt(northM, posts)).toBe(hectometre);
  });

  test('go by the road round a bend, not by the straight line', () => {
    const bend = {
      number: 'N5',
      points: [at(1000, 0), at(1000, 1500), at(2000, 2000)],
    };
    const posts = [
      [at(1000, 0), 3],
      [at(2000, 2000), 5.618],
    ].map(([point, hectometre]) => ({
      ...point,
      hectometre,
      roadNumber: null,
    }));
    expect(
      addressAt(motorway({ ways: [bend], posts }), at(1000, 1400)).hectometre,
    ).toBe(4.4);
  });

  test('and the direction follow a road that turns off at a junction', () => {
    const corner = at(3000, 1000);
    const turning = motorway({
      ways: [
        { number: 'N5', points: [at(5000, 1000), corner, at(5000, 10_000)] },
        { number: 'N6', points: [corner, at(-20_000, 1000)] },
      ],
      posts: [
        { ...at(4000, 1000), roadNumber: 'N5', hectometre: 1 },
        { ...at(3200, 1900), roadNumber: 'N5', hectometre: 2.9 },
      ],
    });
    expect(
      addressAt(turning, { ...at(3400, 1000), course: 270 }),
    ).toMatchObject({ hectometre: 1.6, direction: 'Nieuwegein' });
  });

  test('are right wherever the posts stand', () => {
    const metres = fc.integer({ min: 0, max: 4000 });
    fc.assert(
      fc.property(fc.array(metres), metres, (between, northM) => {
        const posts = [-400, ...between, 4400].map(m => [m, 20 + m / 1000]);
        const km = 20 + northM / 1000;
        expect(Math.abs(readingAt(northM, posts) - km)).toBeLessThan(0.06);
      }),
      { seed: 4, numRuns: 50 },
    );
  });
});
