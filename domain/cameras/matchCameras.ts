import { metresBetween } from '../geo/sphere';
import { nearestFinder } from '../places/nearestFinder';
import type { ImportedCamera } from '../records/camera';
import { isOsmId, isPlaceId } from './sourceIds';
import type { StoredCamera } from './storedCamera';

/** For each stored camera that a file names, the file's version of it. */
export type Matches = Map<StoredCamera, ImportedCamera>;

/** Two lists do not put the same id this close together by chance. */
const SAME_ID_WITHIN_M = 500;
/** Without an id, only a small correction can be told from another camera. */
const NUDGED_WITHIN_M = 30;

const metresApart = (camera: ImportedCamera, stored: StoredCamera) =>
  Math.min(
    metresBetween(camera, stored),
    metresBetween(camera, stored.movedFrom ?? stored),
  );

const isClose = (camera: ImportedCamera, stored: StoredCamera) =>
  metresApart(camera, stored) <= SAME_ID_WITHIN_M;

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
 * Many tables number their rows 1, 2, 3, and a file's name changes with each
 * edition. So a file continues a list when at least half of the ids that they
 * share stand in the same place; the other ids are then cameras that moved.
 */
function matchById(cameras: ImportedCamera[], catalogue: StoredCamera[]) {
  const namesakes = namesakeFinder(catalogue);
  const pairs = cameras.flatMap(camera =>
    namesakes(camera.sourceId)
      .sort((a, b) => metresApart(camera, a) - metresApart(camera, b))
      .map(stored => ({ camera, stored })),
  );

  const votes = new Map<string | undefined, number>();
  const votesFor = ({ sourceList }: StoredCamera) => votes.get(sourceList) ?? 0;
  for (const { camera, stored } of pairs) {
    const vote = isClose(camera, stored) ? 1 : -1;
    votes.set(stored.sourceList, votesFor(stored) + vote);
  }

  const matches: Matches = new Map();
  const matched = new Set<ImportedCamera>();
  for (const { camera, stored } of pairs) {
    const isIdUnique =
      isOsmId(camera.sourceId) || camera.sourceId === stored.id;
    const isSame =
      isIdUnique || isClose(camera, stored) || votesFor(stored) >= 0;
    if (isSame && !matches.has(stored) && !matched.has(camera)) {
      matches.set(stored, camera);
      matched.add(camera);
    }
  }
  return matches;
}

export const listsOf = (matches: Matches) =>
  new Set([...matches.keys()].flatMap(({ sourceList }) => sourceList ?? []));

function matchNudged(
  cameras: ImportedCamera[],
  catalogue: StoredCamera[],
  matches: Matches,
): void {
  const lists = listsOf(matches);
  const unclaimed = catalogue.filter(
    stored =>
      isPlaceId(stored.sourceId ?? '') &&
      lists.has(stored.sourceList ?? '') &&
      !matches.has(stored),
  );
  if (unclaimed.length === 0) {
    return;
  }
  const nearestUnclaimed = nearestFinder(
    unclaimed.map(stored => ({ ...(stored.movedFrom ?? stored), stored })),
  );
  const matched = new Set(matches.values());
  for (const camera of cameras) {
    if (isPlaceId(camera.sourceId) && !matched.has(camera)) {
      const { stored } = nearestUnclaimed(camera);
      if (
        !matches.has(stored) &&
        metresApart(camera, stored) <= NUDGED_WITHIN_M
      ) {
        matches.set(stored, camera);
      }
    }
  }
}

export function matchCameras(
  cameras: ImportedCamera[],
  catalogue: StoredCamera[],
): Matches {
  const matches = matchById(cameras, catalogue);
  matchNudged(cameras, catalogue, matches);
  return matches;
}
