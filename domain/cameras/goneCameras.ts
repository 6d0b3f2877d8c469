import type { Point } from '../geo/sphere';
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

/** A typo spoils one cell, so the id or either coordinate still tells the row. */
function unreadRowFinder(rows: UnreadRow[]) {
  const traces = new Set<unknown>(
    rows.flatMap(({ id, lat, lng }) => [id, lat, lng]),
  );
  return (stored: StoredCamera) =>
    [stored, ...sourcesOf(stored)].some(({ id, lat, lng }) =>
      [id, lat, lng].some(trace => traces.has(trace)),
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
  const mayBeUnread = unreadRowFinder(unreadRows);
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
