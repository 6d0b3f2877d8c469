import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import { isTooManyToRetire } from '../../../domain/cameras/goneCameras';
import { pointAt } from '../../../domain/geo/sphere';
import { cameraCsv } from '../../../tools/cameras/cameraCsv';
import { aCamera } from '../../support/checks';
import { edited, imported, NOTHING_TO_DO, planFor } from './catalogues';

const osm = (...limits) =>
  JSON.stringify({
    elements: limits.map((maxspeed, index) => ({
      type: 'node',
      id: index + 1,
      lat: 52 + index / 10,
      lon: 5.1,
      tags: { highway: 'speed_camera', maxspeed },
    })),
  });

/** An export, as it comes back from a spreadsheet. */
const exported = (catalogue, change = rows => rows) =>
  stringify(
    change(parse(cameraCsv(catalogue).csv, { columns: true, bom: true })),
    { header: true, delimiter: ';' },
  );
const inFirstRow = cells => rows => rows.with(0, { ...rows[0], ...cells });
const statuses = catalogue => catalogue.map(({ status }) => status);

describe('corrections in a spreadsheet', () => {
  const first = imported(osm(80, 80));
  const CORRECTION = { heading: 180, roadNumber: 'N201', lng: 5.1005 };

  test.each([
    ['an export', exported(first, inFirstRow(CORRECTION))],
    [
      'an export without its key',
      exported(first, rows =>
        inFirstRow(CORRECTION)(rows).map(row => ({ ...row, exportKey: '' })),
      ),
    ],
  ])('in %s stand, while the rest follows OpenStreetMap', (_, file) => {
    const catalogue = imported(osm(60, 60), imported(file, first));
    expect(catalogue).toMatchObject([
      { ...CORRECTION, speedLimit: 60 },
      { speedLimit: 60 },
    ]);
    expect(planFor(osm(60, 60), catalogue)).toMatchObject({
      ...NOTHING_TO_DO,
      overruled: [{ holder: 'correction' }],
    });
  });

  test('can be corrected again, and emptied', () => {
    const once = imported(exported(first, inFirstRow(CORRECTION)), first);
    const again = exported(once, inFirstRow({ heading: 90, speedLimit: '' }));
    expect(imported(osm(80, 80), imported(again, once))[0]).toMatchObject({
      heading: 90,
      speedLimit: null,
    });
  });

  test('in an old export undo nothing that happened since', () => {
    const file = exported(first, inFirstRow({ heading: 180 }));
    const [one, two, three] = imported(osm(60, 60, 60), first);
    expect(
      imported(file, [one, two, { ...three, updatedAt: 1 }]),
    ).toMatchObject([
      { heading: 180, speedLimit: 60 },
      { speedLimit: 60 },
      { status: 'active' },
    ]);
  });

  test('may copy a row to make a new camera', () => {
    const file = exported(first, rows => [
      ...rows,
      { ...rows[0], id: '', lat: 51.6 },
    ]);
    const catalogue = imported(file, first);
    expect(catalogue.map(({ lat }) => lat)).toEqual([52, 52.1, 51.6]);
    expect(planFor(file, catalogue)).toMatchObject(NOTHING_TO_DO);
  });

  test('retire the rows that were deleted, until an export has them again', () => {
    const whole = imported(osm(80, 80), [aCamera({ lat: 51.6 })]);
    const cut = imported(
      exported(whole, rows => rows.slice(2)),
      whole,
    );
    expect(statuses(imported(osm(80, 80), cut))).toEqual([
      'removed',
      'removed',
      'active',
    ]);
    expect(statuses(imported(exported(whole), cut))).not.toContain('removed');
  });
});

describe('a table without ids', () => {
  const first = imported('lat,lng\n52.012345,5.112345\n52.154321,5.154321');

  test.each([
    [
      'headings',
      'lat,lng,heading\n52.012345,5.112345,90\n52.154321,5.154321,0',
    ],
    ['ids', 'id,lat,lng\na,52.012345,5.112345\nb,52.154321,5.154321'],
    ['fewer decimals', 'lat,lng\n52.0123,5.1123\n52.1543,5.1543'],
    ['all three', 'id,lat,lng,heading\na,52.0123,5.1123,9\nb,52.1543,5.1543,0'],
  ])('that gains %s changes its cameras', (_, file) => {
    expect(planFor(file, first)).toMatchObject({
      ...NOTHING_TO_DO,
      updates: [{}, {}],
      overruled: [],
    });
    expect(planFor(file, imported(file, first))).toMatchObject(NOTHING_TO_DO);
  });

  test.each([
    'fxed,52.154321,5.154321',
    ',52.15432l,5.154321',
    ',25.154321,5.154321',
  ])('retires nothing for the typo in %s', row => {
    const file = `type,lat,lng\n,52.012345,5.112345\n${row}`;
    expect(planFor(file, first)).toMatchObject(NOTHING_TO_DO);
  });

  test('retires what turns out to check only red lights', () => {
    const file = '5.112345,52.012345,\n5.154321,52.154321,roodlicht';
    expect(statuses(imported(file, first))).toEqual(['active', 'removed']);
  });
});

test.each([
  ['an empty cell clears a value', 'heading\n1,52,5.1,', null],
  ['a typo leaves it', 'heading\n1,52,5.1,9o', 90],
  ['a missing column leaves it', 'note\n1,52,5.1,', 90],
])('%s', (_, rest, heading) => {
  const first = imported('id,lat,lng,heading\n1,52,5.1,90');
  expect(imported(`id,lat,lng,${rest}`, first)).toMatchObject([{ heading }]);
});

describe('one pole in two lists', () => {
  const table = (...rows) =>
    ['id,lat,lng,heading,limit,road', ...rows, 'z,51.6,5.1'].join('\n');
  const OTHER = table('a,52.0001,5.1001,180,70');
  const both = imported(OTHER, imported(osm(80, 80)));

  test('is one camera, whose gaps the second list fills', () => {
    expect(both).toMatchObject([
      { sourceId: 'node/1', lat: 52, speedLimit: 80, heading: 180 },
      {},
      { sourceId: 'z' },
    ]);
    for (const file of [OTHER, osm(80, 80)]) {
      expect(planFor(file, both)).toMatchObject(NOTHING_TO_DO);
    }
    expect(imported(table('a,52.0001,5.1001'), both)[0].heading).toBeNull();
  });

  test('is retired only when it has left both', () => {
    const { elements } = JSON.parse(osm(80, 80));
    const inOne = imported(JSON.stringify({ elements: [elements[1]] }), both);
    expect(inOne[0]).toMatchObject({ status: 'active', sourceId: 'a' });
    expect(imported(table(), inOne)[0].status).toBe('removed');
  });

  test.each([
    ['faces the other way', 'b,52.0001,5.1001,0'],
    ['is a slow one beside it', 'b,52.0001,5.1002,,30'],
  ])('stays apart from a pole that %s', (_, row) => {
    const file = `id,lat,lng,heading,limit\n${row}`;
    expect(planFor(file, both).additions).toHaveLength(1);
  });

  test("leaves a moderator's own camera as it is, also after leaving the list", () => {
    const own = aCamera({ lat: 52, lng: 5.1, heading: null });
    expect(imported(table(), imported(OTHER, [own]))).toMatchObject([own, {}]);
  });

  test("does not undo a moderator's edit", () => {
    const catalogue = both.with(0, edited(both[0], { heading: null }));
    expect(planFor(OTHER, catalogue)).toMatchObject(NOTHING_TO_DO);
  });
});

describe('a camera that stands where a pin was dropped', () => {
  const PIN = { lat: 52, lng: 5.1 };
  const pinned = aCamera({
    ...PIN,
    heading: 0,
    roadNumber: null,
    street: 'Dorpsstraat',
    direction: '',
  });
  const table = (...rows) =>
    stringify(
      rows.map(({ metres, ...cells }) => ({
        ...pointAt(PIN, 0, metres),
        ...cells,
      })),
      { header: true },
    );

  test.each([
    [{ metres: 140 }, 1],
    [{ metres: 140, heading: 20, street: 'Dorpsstraat' }, 1],
    [{ metres: 160 }, 2],
    [{ metres: 60, heading: 180 }, 2],
    [{ metres: 60, street: 'Kerkstraat' }, 2],
    [{ metres: 60, roadNumber: 'A2' }, 2],
  ])('and a row at %j make %i', (row, count) => {
    const catalogue = imported(table(row), [pinned]);
    expect(catalogue).toHaveLength(count);
    expect(planFor(table(row), catalogue)).toMatchObject(NOTHING_TO_DO);
  });

  test('without a heading is only one of two opposite poles', () => {
    const file = table(
      { metres: 50, heading: 0 },
      { metres: 70, heading: 180 },
    );
    expect(imported(file, [{ ...pinned, heading: null }])).toMatchObject([
      { heading: null },
      { heading: 180 },
    ]);
  });

  test('is the row that faces its way, before a nearer one that may not', () => {
    const file = table({ metres: 20, heading: '' }, { metres: 90, heading: 0 });
    expect(imported(file, [pinned])).toMatchObject([
      { heading: 0 },
      { heading: null },
    ]);
  });

  test('takes no further pole once a list has placed it', () => {
    const placed = imported(osm(80), [pinned]);
    expect(placed).toHaveLength(1);
    expect(imported(table({ metres: 100 }), placed)).toHaveLength(2);
  });

  test('is found there by a second list, though its own has it elsewhere', () => {
    const moved = edited(imported(osm(80))[0], pointAt(PIN, 0, 400));
    expect(imported(table({ metres: 450 }), [moved])).toHaveLength(1);
  });
});

test('lists that overlap settle after one import each', () => {
  const pole = fc.record({
    site: fc.nat(7),
    heading: fc.constantFrom('', 0, 180),
    limit: fc.constantFrom('', 50, 80),
    road: fc.constantFrom('', 'N201'),
  });
  const list = fc.uniqueArray(pole, {
    minLength: 1,
    selector: ({ site }) => site,
  });
  const tableOf = (poles, shift) =>
    stringify(
      poles.map(({ site, ...cells }) => ({
        id: `${shift}-${site}`,
        lat: 52 + site / 100 + shift / 10_000,
        lng: 5.1,
        ...cells,
      })),
      { header: true },
    );
  fc.assert(
    fc.property(fc.array(list, { maxLength: 3 }), lists => {
      const files = lists.map(tableOf);
      const catalogue = files.reduce((all, file) => imported(file, all), []);
      expect(statuses(catalogue)).not.toContain('removed');
      for (const file of files) {
        expect(planFor(file, catalogue)).toMatchObject(NOTHING_TO_DO);
      }
    }),
    { seed: 19, numRuns: 300 },
  );
});

test.each([
  [1, 3, false],
  [4, 5, true],
  [100, 584, false],
  [150, 584, true],
])('retiring %d of %d is too many: %s', (gone, size, verdict) => {
  expect(isTooManyToRetire(gone, size)).toBe(verdict);
});
