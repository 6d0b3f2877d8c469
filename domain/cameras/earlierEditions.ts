import { metresBetween } from '../geo/sphere';
import type { Source, SourceIndex } from './cameraSources';
import type { ListedCamera } from './listedCamera';
import { isSameSpot, SAME_POLE_WITHIN_M } from './samePole';
import { isPlaceId, OSM_LIST } from './sourceIds';

const SAME_ID_WITHIN_M = 500;

/** A camera that was moved is known in both its places. */
export const metresToSource = (row: ListedCamera, source: Source) =>
  Math.min(metresBetween(row, source), metresBetween(row, source.stored));

/** What a file's rows have in common with one list. */
interface Overlap {
  size: number;
  sameSpots: number;
  samePlaceIds: number;
  sameIds: number;
  fittingIds: number;
}

function overlaps(rows: ListedCamera[], sources: SourceIndex) {
  const byList = new Map<string | null, Overlap>();
  function count(list: string | null, what: keyof Overlap): void {
    const overlap = byList.get(list) ?? {
      size: 0,
      sameSpots: 0,
      samePlaceIds: 0,
      sameIds: 0,
      fittingIds: 0,
    };
    overlap[what] += 1;
    byList.set(list, overlap);
  }

  sources.all.forEach(({ list }) => count(list, 'size'));
  for (const row of rows) {
    const listsHere = new Set(
      sources
        .near(row, SAME_POLE_WITHIN_M)
        .filter(source => isSameSpot(row, source))
        .map(({ list }) => list),
    );
    listsHere.forEach(list => count(list, 'sameSpots'));
    for (const source of sources.withId(row.sourceId)) {
      const { list } = source;
      if (isPlaceId(row.sourceId)) {
        count(list, 'samePlaceIds');
        continue;
      }
      count(list, 'sameIds');
      if (
        listsHere.has(list) ||
        metresToSource(row, source) <= SAME_ID_WITHIN_M
      ) {
        count(list, 'fittingIds');
      }
    }
  }
  return byList;
}

/**
 * The tables that a file is a newer edition of. Many tables number their rows
 * 1, 2, 3 and a file's name changes, so places decide: half of the ids that the
 * two share stand where they stood, or most of the shorter one's places recur.
 */
export function earlierEditions(
  rows: ListedCamera[],
  sources: SourceIndex,
): string[] {
  function isEdition(overlap: Overlap): boolean {
    const { size, sameSpots, samePlaceIds, sameIds, fittingIds } = overlap;
    const half = Math.min(size, rows.length) / 2;
    return (
      (sameIds > 0 && fittingIds >= sameIds / 2) ||
      sameSpots > half ||
      samePlaceIds >= half
    );
  }
  return rows.length === 0
    ? []
    : [...overlaps(rows, sources)].flatMap(([list, overlap]) =>
        list && list !== OSM_LIST && isEdition(overlap) ? list : [],
      );
}
