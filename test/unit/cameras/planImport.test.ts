import { RETIRED } from '../../../domain/cameras/moderatorEdits';
import { cameraCsv } from '../../../tools/cameras/cameraCsv';
import { aCamera } from '../../support/checks';
import { edited, imported, NOTHING_TO_DO, planFor } from './catalogues';

const table = (...rows) => ['id,lat,lng,speedLimit,note', ...rows].join('\n');
const [ONE, TWO, THREE] = [
  '1,52.00,5.1,80',
  '2,52.05,5.1,80',
  '3,52.10,5.1,80',
];
const UTRECHT = table(ONE, TWO, THREE);
const BRABANT = table('1,51.50,5.1,80', '2,51.55,5.1,80');
const OSM = table('node/1,52.2,5.1,80', 'node/2,52.25,5.1,80');

test('a newer file adds, changes and lists what has gone', () => {
  expect(
    planFor(table(ONE, '2,52.05,5.1,60', '4,52.15,5.1,80'), imported(UTRECHT)),
  ).toMatchObject({
    additions: [{ sourceId: '4', sourceList: 'list-0' }],
    updates: [{ stored: { number: 2 }, changes: { speedLimit: 60 } }],
    gone: [{ stored: { number: 3 } }],
  });
});

test('files that use the same ids elsewhere leave each other alone', () => {
  const catalogue = imported(
    OSM,
    imported(BRABANT, imported(UTRECHT, [aCamera()])),
  );
  expect(catalogue.filter(({ status }) => status === 'active')).toHaveLength(8);
  for (const file of [UTRECHT, BRABANT, OSM, cameraCsv(catalogue).csv]) {
    expect(planFor(file, catalogue)).toMatchObject(NOTHING_TO_DO);
  }
});

test.each([
  [UTRECHT, table('1,52.5,6.1,80', TWO, THREE)],
  [table('node/1,52.2,5.1,80'), table('node/1,52.5,6.1,80')],
])('a camera that moves far keeps its number', (before, after) => {
  expect(planFor(after, imported(before))).toMatchObject({
    ...NOTHING_TO_DO,
    updates: [
      { stored: { number: 1 }, changes: { lat: 52.5, province: 'Overijssel' } },
    ],
  });
});

test('one row that is the same by chance does not join two tables', () => {
  const other = table('1,52.00,5.1,60', '2,51.55,5.1,80', '3,51.6,5.1,80');
  expect(planFor(other, imported(UTRECHT))).toMatchObject({
    additions: [{ sourceId: '2' }, { sourceId: '3' }],
    overruled: [{ holder: 'otherList', fields: ['speedLimit'] }],
    gone: [],
  });
});

test('rows that are renumbered stay the cameras that they were', () => {
  const newer = table(
    '1,51.95,5.1,80',
    '2,52.00,5.1,80',
    '3,52.05,5.1,80',
    '4,52.10,5.1,80',
  );
  const catalogue = imported(newer, imported(UTRECHT));
  expect(catalogue.map(({ lat }) => lat)).toEqual([52, 52.05, 52.1, 51.95]);
  expect(planFor(newer, catalogue)).toMatchObject(NOTHING_TO_DO);
});

test('rows without an id are known again after sorting, a new limit or a nudge', () => {
  const newer = '5.1,52.1001,c@80\n5.1,52.05,b@60\n5.1,52.0,a@80';
  const catalogue = imported(
    newer,
    imported('5.1,52.0,a@80\n5.1,52.05,b@80\n5.1,52.1,c@80'),
  );
  expect(catalogue).toMatchObject([
    { note: 'a' },
    { speedLimit: 60 },
    { lat: 52.1001, status: 'active' },
  ]);
  expect(planFor(newer, catalogue)).toMatchObject(NOTHING_TO_DO);
});

describe("a moderator's work", () => {
  const [camera] = imported(table(ONE));

  test('stays, while the other fields follow the file', () => {
    const catalogue = [edited(camera, { speedLimit: 70 })];
    const { updates, overruled } = planFor(
      table('1,52.00,5.1,50,Viaduct'),
      catalogue,
    );
    expect(updates[0].changes).toEqual({ note: 'Viaduct' });
    expect(overruled[0].fields).toEqual(['speedLimit', 'type']);
  });

  test('of moving a pin far, twice, does not bring the camera back as a new one', () => {
    const moved = edited(edited(camera, { lat: 52.1 }), { lat: 52.2 });
    expect(planFor(table('1,52.00,5.1001,80'), [moved])).toMatchObject(
      NOTHING_TO_DO,
    );
  });

  test.each([RETIRED, { status: 'withdrawn' }])(
    'on a camera that is $status is not undone',
    closed => {
      expect(planFor(table(ONE), [{ ...camera, ...closed }])).toMatchObject(
        NOTHING_TO_DO,
      );
    },
  );
});

test('a camera that left its file returns with its number', () => {
  const without = imported(table(ONE, TWO), imported(UTRECHT));
  expect(without[2].status).toBe('removed');
  expect(imported(UTRECHT, without).slice(2)).toMatchObject([
    { number: 3, status: 'active' },
  ]);
});
