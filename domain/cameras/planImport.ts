import type { ImportedCamera } from '../records/camera';
import { goneCameras, type UnreadRow } from './goneCameras';
import { withoutFileFacts, type ListedCamera } from './listedCamera';
import { matchCameras, type Match } from './matchCameras';
import { mergeFields, originsAfter, type Holder } from './mergeFields';
import {
  CAMERA_FIELDS,
  type CameraField,
  type CameraUpdate,
  type StoredCamera,
} from './storedCamera';

export interface ImportSource {
  /** Each with a different `sourceId`. */
  cameras: ListedCamera[];
  /** So that a typo does not retire a camera. */
  unreadRows?: UnreadRow[];
}

export interface ImportPlan {
  additions: (ImportedCamera & Pick<StoredCamera, 'sourceList' | 'origins'>)[];
  updates: CameraUpdate[];
  /** Where the file differs from a word that counts for more. */
  overruled: {
    stored: StoredCamera;
    holder: Holder;
    fields: (CameraField | 'status')[];
  }[];
  /** What would retire the cameras that have left the file. */
  gone: CameraUpdate[];
  /** What would leave a camera to the other lists that still hold it. */
  listedElsewhere: CameraUpdate[];
  /** The cameras that are not retired, before the import. */
  catalogueSize: number;
}

/** Keeps track of the row by which a list knows a camera. */
function sourceChanges(
  stored: StoredCamera,
  { camera: { sourceId: id, lat, lng }, list, isDirect }: Match,
): CameraUpdate['changes'] {
  if (isDirect || list === null) {
    return {};
  }
  if (list === stored.sourceList) {
    return id === stored.sourceId ? {} : { sourceId: id };
  }
  const { otherSources = [] } = stored;
  const known = otherSources.find(source => source.list === list);
  const others = otherSources.filter(source => source !== known);
  return known?.id === id && known.lat === lat && known.lng === lng
    ? {}
    : { otherSources: [...others, { list, id, lat, lng }] };
}

/** Only the kind of file that retired a camera brings it back. */
function revival(stored: StoredCamera, { camera, list }: Match) {
  const isExportRow = camera.exported !== undefined;
  return stored.isDelisted && isExportRow === !!stored.isDeletedFromExport
    ? ({
        status: 'active',
        goneCount: 0,
        isDelisted: false,
        ...(list && { sourceList: list }),
      } as const)
    : null;
}

function planKnown(stored: StoredCamera, match: Match, plan: ImportPlan): void {
  const revived = revival(stored, match);
  if (stored.status === 'removed' && !revived) {
    const byImport = stored.isDeletedFromExport ? 'correction' : 'otherList';
    const holder = stored.isDelisted ? byImport : 'moderator';
    plan.overruled.push({ stored, holder, fields: ['status'] });
    return;
  }
  const current = { ...stored, ...revived };
  const merged = mergeFields({ stored: current, ...match });
  for (const holder of new Set(merged.kept.map(each => each.holder))) {
    const fields = merged.kept
      .filter(each => each.holder === holder)
      .map(({ field }) => field);
    plan.overruled.push({ stored, holder, fields });
  }
  const changes = {
    ...merged.changes,
    ...sourceChanges(current, match),
    ...revived,
  };
  if (Object.keys(changes).length > 0) {
    plan.updates.push({ stored, changes });
  }
}

/** A movable pole that has left must not hide the next camera in its place. */
const hasMovedOn = ({ status, expiresAt }: StoredCamera) =>
  (status === 'removed' || status === 'expired') && expiresAt !== null;

/**
 * Another catalogue's export is a list like any other. In this one's, a row
 * that nobody touched changes nothing, not even by way of the roads.
 */
function asExportRow(
  camera: ListedCamera,
  checkIds: Set<string>,
): ListedCamera {
  if (!camera.exported) {
    return camera;
  }
  if (!checkIds.has(camera.exported.checkId)) {
    return withoutFileFacts(camera);
  }
  const isTouched = Object.values(camera.bases ?? {}).includes('corrected');
  return isTouched ? camera : { ...camera, inferredFields: [] };
}

/** `newList` names the file's cameras if it continues no earlier table. */
export function planImport(
  { cameras, unreadRows = [] }: ImportSource,
  catalogue: StoredCamera[],
  newList: string,
): ImportPlan {
  const checkIds = new Set(catalogue.map(({ id }) => id));
  const rows = cameras.map(camera => asExportRow(camera, checkIds));
  const exportIds = new Set(rows.map(({ exported }) => exported?.checkId));
  const { matches, additions, lists } = matchCameras(
    rows,
    catalogue.filter(stored => !hasMovedOn(stored) || exportIds.has(stored.id)),
    newList,
  );
  const inUse = catalogue.filter(({ status }) => status !== 'removed');
  const exportedAt = rows.find(row => row.exported)?.exported?.updatedAt;

  const plan: ImportPlan = {
    additions: additions.map(row => ({
      ...withoutFileFacts(row.camera),
      sourceList: row.list,
      ...originsAfter({ sourceList: row.list }, row, CAMERA_FIELDS),
    })),
    updates: [],
    overruled: [],
    ...goneCameras(
      inUse.filter(stored => !matches.has(stored)),
      { lists, exportedAt, unreadRows },
    ),
    catalogueSize: inUse.length,
  };
  matches.forEach((match, stored) => planKnown(stored, match, plan));
  return plan;
}
