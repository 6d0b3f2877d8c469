import { metresBetween, type Point } from '../geo/sphere';
import { nearestFinder } from '../places/nearestFinder';
import type { ImportedCamera } from '../records/camera';
import { isOsmId, isPlaceId } from './sourceIds';
import type { StoredCamera } from './storedCamera';

/** For each stored camera that a file names, the file's version of it. */
type Matches = Map<StoredCamera, ImportedCamera>;

interface Pair {
  camera: ImportedCamera;
  stored: StoredCamera;
  metres: number;
}

const SAME_ID_WITHIN_M = 500;
/** Without an id, only a small correction can be told from another camera. */
const NUDGED_WITHIN_M = 30;

const listedPlace = (stored: StoredCamera): Point => stored.movedFrom ?? stored;

const pairOf = (camera: ImportedCamera, stored: StoredCamera): Pair => ({
  camera,
  stored,
  metres: Math.min(
    metresBetween(camera, stored),
    metresBetween(camera, listedPlace(stored)),
  ),
});

/** Finds the cameras that go by an id: their own, or the one in their file. */
export function namesakeFinder(catalogue: StoredCamera[]) {
  const byId = new Map<string, StoredCamera[]>();
  const namesakes = (id: string) => byId.get(id) ?? [];
  for (const stored of catalogue) {
    for (const id of new Set([stored.id, stored.sourceId ?? stored.id])) {
      byId.set(id, [...namesakes(id), stored]);
    }
  }
  return namesakes;
}

/**
 * The cameras of the tables that a file is a newer edition of. Many tables
 * number their rows 1, 2, 3 and a file's name changes, so places decide: at
 * least half of the rows that use a table's ids must stand where it has them.
 */
function earlierEditions(sameId: Pair[], catalogue: StoredCamera[]) {
  const spot = ({ sourceList }: StoredCamera, { lat, lng }: Point) =>
    `${sourceList} ${lat} ${lng}`;
  const tabled = catalogue.filter(
    ({ sourceId }) => sourceId && !isOsmId(sourceId),
  );
  const spots = new Set(tabled.map(each => spot(each, listedPlace(each))));
  const votes = new Map<string | undefined, number>();
  for (const { camera, stored, metres } of sameId) {
    const fits = metres <= SAME_ID_WITHIN_M || spots.has(spot(stored, camera));
    const { sourceList } = stored;
    votes.set(sourceList, (votes.get(sourceList) ?? 0) + (fits ? 1 : -1));
  }
  return new Set(
    tabled.filter(each => (votes.get(each.sourceList) ?? -1) >= 0),
  );
}

/** Rows that were renumbered, and rows without an id that were nudged. */
function pairsByPlace(cameras: ImportedCamera[], candidates: StoredCamera[]) {
  if (candidates.length === 0) {
    return [];
  }
  const nearest = nearestFinder(
    candidates.map(stored => ({ ...listedPlace(stored), stored })),
  );
  return cameras
    .filter(({ sourceId }) => !isOsmId(sourceId))
    .map(camera => pairOf(camera, nearest(camera).stored))
    .filter(
      ({ camera, metres }) =>
        metres <= (isPlaceId(camera.sourceId) ? NUDGED_WITHIN_M : 0),
    );
}

const hasUniqueId = ({ camera, stored }: Pair) =>
  isOsmId(camera.sourceId) || camera.sourceId === stored.id;

/** Pairs each camera at most once, by the surest sign first. */
export function matchCameras(
  cameras: ImportedCamera[],
  catalogue: StoredCamera[],
): Matches {
  const matches: Matches = new Map();
  const unmatched = new Set(cameras);
  function accept({ camera, stored }: Pair): void {
    if (!matches.has(stored) && unmatched.delete(camera)) {
      matches.set(stored, camera);
    }
  }

  const namesakes = namesakeFinder(catalogue);
  const sameId = cameras
    .flatMap(camera =>
      namesakes(camera.sourceId).map(stored => pairOf(camera, stored)),
    )
    .sort((a, b) => a.metres - b.metres);
  const earlier = earlierEditions(sameId, catalogue);

  const sameRow = sameId.filter(({ stored }) => earlier.has(stored));

  sameId.filter(hasUniqueId).forEach(accept);
  sameRow.filter(({ metres }) => metres === 0).forEach(accept);
  const unclaimed = [...earlier].filter(stored => !matches.has(stored));
  pairsByPlace([...unmatched], unclaimed).forEach(accept);
  sameRow.forEach(accept);
  return matches;
}
