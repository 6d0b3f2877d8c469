import type { Point } from '../geo/sphere';
import { provinceAt } from '../places/provinceAt';
import { sourcesOf } from './cameraSources';
import { RETIRED } from './moderatorEdits';
import type { CameraUpdate, StoredCamera } from './storedCamera';

/** Whatever could be read of a row that was skipped. */
export type UnreadRow = Partial<Point> & { id?: string };

/** What a file speaks for. */
export interface FileScope {
  lists: Set<string | null>;
  /** For an export: it held every camera that has not changed since. */
  exportedAt: number | undefined;
  unreadRows: UnreadRow[];
}

const MAX_RETIRED_SHARE = 0.2;
/** In a small catalogue, one camera is already a large share. */
const ALWAYS_FEW = 2;

/** So many gone at once more likely means a cut-off or regional file. */
export const isTooManyToRetire = (gone: number, catalogueSize: number) =>
  gone > ALWAYS_FEW + MAX_RETIRED_SHARE * catalogueSize;

/**
 * A typo spoils one cell, so a row is still told by its id, or else by its
 * place, or else by the one coordinate that is right.
 */
function unreadRowFinder(rows: UnreadRow[], unlisted: StoredCamera[]) {
  const namesOf = (stored: StoredCamera) => [stored, ...sourcesOf(stored)];
  const ids = new Set<unknown>(unlisted.flatMap(namesOf).map(({ id }) => id));
  const traces = new Set(
    rows.flatMap(({ id, lat = NaN, lng = NaN }): unknown[] => {
      if (ids.has(id)) {
        return [id];
      }
      const isPlace = lat && lng && provinceAt({ lat, lng });
      return isPlace ? [`${lat} ${lng}`] : [lat, lng];
    }),
  );
  return (stored: StoredCamera) =>
    namesOf(stored).some(({ id, lat, lng }) =>
      [id, `${lat} ${lng}`, lat, lng].some(trace => traces.has(trace)),
    );
}

/** Null when no list would be left to hold the camera. */
function withoutLists(
  stored: StoredCamera,
  lists: FileScope['lists'],
): CameraUpdate['changes'] | null {
  const others = (stored.otherSources ?? []).filter(
    ({ list }) => !lists.has(list),
  );
  if (!lists.has(stored.sourceList ?? null)) {
    return { otherSources: others };
  }
  const [heir, ...otherSources] = others;
  return heir
    ? { sourceList: heir.list, sourceId: heir.id, otherSources }
    : null;
}

/** Of the cameras without a row in a file, those that have left it. */
export function goneCameras(
  unlisted: StoredCamera[],
  { lists, exportedAt = -Infinity, unreadRows }: FileScope,
) {
  const mayBeUnread = unreadRowFinder(unreadRows, unlisted);
  const gone: CameraUpdate[] = [];
  const listedElsewhere: CameraUpdate[] = [];
  for (const stored of unlisted) {
    const isDeletedFromExport = stored.updatedAt <= exportedAt;
    const hasLeft =
      isDeletedFromExport ||
      sourcesOf(stored).some(({ list }) => lists.has(list));
    if (!hasLeft || mayBeUnread(stored)) {
      continue;
    }
    const changes = isDeletedFromExport ? null : withoutLists(stored, lists);
    if (changes) {
      listedElsewhere.push({ stored, changes });
    } else {
      gone.push({
        stored,
        changes: { ...RETIRED, isDelisted: true, isDeletedFromExport },
      });
    }
  }
  return { gone, listedElsewhere };
}
