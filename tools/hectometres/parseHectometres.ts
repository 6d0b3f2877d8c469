import type { ListedPost } from '../../domain/addresses/snapPosts';
import { metresBetween } from '../../domain/geo/sphere';
import { hectometreField, roadNumberField } from '../../domain/records/fields';
import { numberIn, POINT_COLUMNS, shown } from '../files/cells';
import { FileError } from '../files/fileError';
import { readTable, type TableRow } from '../files/table';
import { postPosition } from './postPosition';

export const HECTOMETRE_FORMAT =
  'Hectometres are read from CSV or TSV with the columns road, hm, and lat and lng, ' +
  'x and y, or a WKT point.';

/** With the titles of Rijkswaterstaat's exports. Some of those name no road. */
const LAYOUT = {
  required: ['hm'],
  names: {
    road: [
      'wegnr_hmp',
      'a_n_nr',
      'a_n_nr_metnul',
      'road number',
      'wegnummer',
      'wegnr',
      'weg',
    ],
    hm: [
      'hectometre',
      'hectometer',
      'hectometerpaal',
      'hmp',
      'km',
      'kilometer',
      'hectometrering',
      'hectomtrng',
    ],
    /** Under these titles, 453 is hm 45.3. */
    hectomtrng: ['hectometrering'],
    lat: [...POINT_COLUMNS.lat, 'point_y', 'rd_y', 'y_rd', 'ycoord'],
    lng: [...POINT_COLUMNS.lng, 'point_x', 'rd_x', 'x_rd', 'xcoord'],
    geometry: ['wkt', 'geom', 'the_geom', 'geometrie', 'shape'],
  },
} as const;

type PostRow = TableRow<keyof typeof LAYOUT.names>;

/** As on the post itself: "45,3", "hm 45,3 Re" or "45,3 a". */
const NUMBER_ON_POST = /^(?:[hk]m\.?\s?)?(.*\d)(?:\s?(?:[a-z]|li|re|km))?$/i;

/** A road without its letter ("002") is left to the map, like a missing one. */
const LETTERLESS_ROAD = /^(rw ?)?\d*$/i;

/** The row's post, or why it has none. */
function readPost({ cells, fault }: PostRow): ListedPost | string {
  const { road = '', hm = '' } = cells;
  const roadNumber = roadNumberField.safeParse(road).data ?? null;
  const hectometre = numberIn(NUMBER_ON_POST.exec(hm)?.[1]);
  const position = postPosition(cells);
  if (fault) {
    return fault;
  }
  if (!roadNumber && !LETTERLESS_ROAD.test(road)) {
    return `road ${shown(road)} is not a road such as A2 or N201`;
  }
  if (Number.isNaN(hectometre)) {
    return `hm ${shown(hm)} is not a number such as 45.3`;
  }
  return position
    ? { ...position, roadNumber, hectometre }
    : 'there is no position in the Netherlands (lat and lng, x and y, or a WKT point)';
}

/** Whole numbers may count kilometres or hectometres; the spacing tells which. */
function areSpacedByHectometre(posts: ListedPost[]): boolean {
  const sorted = [...posts].sort(
    (a, b) =>
      String(a.roadNumber).localeCompare(String(b.roadNumber)) ||
      a.hectometre - b.hectometre,
  );
  const stepsM = sorted.flatMap((post, place) => {
    const next = sorted[place + 1];
    return next?.roadNumber === post.roadNumber &&
      next.hectometre > post.hectometre
      ? metresBetween(post, next) / (next.hectometre - post.hectometre)
      : [];
  });
  return stepsM.filter(metres => metres < 200).length > stepsM.length / 2;
}

export function parseHectometres(text: string) {
  const rows = readTable(text, LAYOUT);
  const readings = rows.map(row => ({ line: row.line, post: readPost(row) }));
  const listed = readings.flatMap(({ post }) =>
    typeof post === 'string' ? [] : post,
  );
  const countsHectometres =
    listed.every(post => Number.isInteger(post.hectometre)) &&
    (rows.every(({ cells }) => cells.hm === cells.hectomtrng) ||
      areSpacedByHectometre(listed));

  const posts: ListedPost[] = [];
  const skipped: { line: number; reason: string }[] = [];
  for (const { line, post } of readings) {
    if (typeof post === 'string') {
      skipped.push({ line, reason: post });
      continue;
    }
    const hectometre = post.hectometre / (countsHectometres ? 10 : 1);
    if (hectometreField.safeParse(hectometre).success) {
      posts.push({ ...post, hectometre });
    } else {
      skipped.push({ line, reason: `hm ${hectometre} is over 999.9` });
    }
  }
  if (posts.length === 0) {
    const [first] = skipped;
    throw new FileError(
      first ? `line ${first.line}: ${first.reason}` : 'the table has no rows',
    );
  }
  return { posts, skipped };
}
