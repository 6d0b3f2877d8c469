import type { ImportedCamera } from '../records/camera';
import { matchCameras } from './matchCameras';
import { heldFields, RETIRED } from './moderatorEdits';
import { isOsmId } from './sourceIds';
import {
  differingFields,
  valuesOf,
  type CameraField,
  type StoredCamera,
} from './storedCamera';

const OSM_LIST = 'osm';

export interface ImportSource {
  /** Each with a different `sourceId`. */
  cameras: ImportedCamera[];
  /** The ids of rows that could not be read: a typo does not retire a camera. */
  skippedIds?: string[];
}

export interface CameraUpdate {
  stored: StoredCamera;
  changes: Partial<StoredCamera>;
}

export interface ImportPlan {
  additions: (ImportedCamera & { sourceList: string })[];
  updates: CameraUpdate[];
  /** Where the file differs from what a moderator decided. */
  overruled: { stored: StoredCamera; fields: (CameraField | 'status')[] }[];
  /** What would retire the cameras that have left the file. */
  gone: CameraUpdate[];
}

function planKnown(
  stored: StoredCamera,
  camera: ImportedCamera,
  { updates, overruled }: ImportPlan,
): void {
  if (stored.status === 'removed' && !stored.isDelisted) {
    overruled.push({ stored, fields: ['status'] });
    return;
  }
  const held = heldFields(stored);
  const differing = differingFields(stored, camera);
  const fields = differing.filter(field => held.includes(field));
  const { sourceId } = camera;
  const hasNewId = sourceId !== stored.sourceId && sourceId !== stored.id;
  const changes: CameraUpdate['changes'] = {
    ...valuesOf(
      camera,
      differing.filter(field => !held.includes(field)),
    ),
    ...(hasNewId && { sourceId }),
    ...(stored.isDelisted && {
      status: 'active',
      goneCount: 0,
      isDelisted: false,
    }),
  };
  if (fields.length > 0) {
    overruled.push({ stored, fields });
  }
  if (Object.keys(changes).length > 0) {
    updates.push({ stored, changes });
  }
}

/** `newList` names the file's cameras if it continues no earlier table. */
export function planImport(
  { cameras, skippedIds }: ImportSource,
  catalogue: StoredCamera[],
  newList: string,
): ImportPlan {
  const matches = matchCameras(cameras, catalogue);
  const lists = new Set(
    [...matches.keys()].flatMap(({ sourceList }) => sourceList ?? []),
  );
  const tableList = [...lists].find(list => list !== OSM_LIST) ?? newList;

  const matched = new Set(matches.values());
  const additions = cameras
    .filter(camera => !matched.has(camera))
    .map(camera => ({
      ...camera,
      sourceList: isOsmId(camera.sourceId) ? OSM_LIST : tableList,
    }));
  additions.forEach(({ sourceList }) => lists.add(sourceList));

  const skipped = new Set<string | null>(skippedIds);
  const hasLeft = (stored: StoredCamera) =>
    stored.status !== 'removed' &&
    lists.has(stored.sourceList ?? '') &&
    !matches.has(stored) &&
    !skipped.has(stored.sourceId) &&
    !skipped.has(stored.id);
  const gone = catalogue
    .filter(hasLeft)
    .map(stored => ({ stored, changes: { ...RETIRED, isDelisted: true } }));

  const plan: ImportPlan = { additions, updates: [], overruled: [], gone };
  matches.forEach((camera, stored) => planKnown(stored, camera, plan));
  return plan;
}
