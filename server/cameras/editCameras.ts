import { randomUUID } from 'node:crypto';
import {
  decideEdit,
  decideRetirement,
} from '../../domain/cameras/moderatorEdits';
import type { StoredCamera } from '../../domain/cameras/storedCamera';
import { cameraChanges } from '../../domain/moderation/cameraChanges';
import { checkLabel } from '../../domain/moderation/checkLabel';
import type { AuditEvent } from '../../domain/records/auditEvent';
import type { EditableField, EditedCamera } from '../../domain/records/camera';
import { audit, type Actor } from '../moderation/audit';
import { commit, type Writes } from '../store/commit';
import { withdrawCorrections } from '../store/corrections';
import { existing } from '../store/documents';
import { addCameras, readNumbering, storedCameras } from './catalogue';

export const auditEntry = (camera: StoredCamera, before = camera) => ({
  targetId: camera.id,
  detail: checkLabel(camera),
  changes: cameraChanges(before, camera),
});

type Decision = (stored: StoredCamera) => Partial<StoredCamera> | null;

export async function changeCamera(
  writes: Writes,
  checkId: string,
  decide: Decision,
) {
  const read = await storedCameras.doc(checkId).get();
  const before = existing(read);
  const changes = decide(before);
  if (changes) {
    writes.update(read, changes);
  }
  return { before, after: changes ? { ...before, ...changes } : before };
}

interface Order {
  checkId: string;
  actor: Actor;
}

const commitChange = (
  { checkId, actor }: Order,
  action: AuditEvent['action'],
  decide: Decision,
) =>
  commit(async writes => {
    const { before, after } = await changeCamera(writes, checkId, decide);
    if (after !== before) {
      audit(writes, actor, { action, ...auditEntry(after, before) });
    }
    if (after.status === 'removed') {
      await withdrawCorrections(writes, after);
    }
    return after;
  });

export const editCamera = (
  order: Order,
  camera: EditedCamera,
  fields?: EditableField[],
) =>
  commitChange(order, 'editCamera', stored =>
    decideEdit(stored, camera, fields),
  );

/** When a call is sent again, its camera exists, and is edited instead. */
export async function createCamera(
  camera: EditedCamera,
  actor: Actor,
  checkId: string = randomUUID(),
) {
  const created = await commit(async writes => {
    const [earlier, numbering] = await Promise.all([
      storedCameras.doc(checkId).get(),
      readNumbering(),
    ]);
    if (earlier.exists) {
      return null;
    }
    const [added] = addCameras(writes, [camera], numbering, () => checkId) as [
      StoredCamera,
    ];
    audit(writes, actor, { action: 'createCamera', ...auditEntry(added) });
    return added;
  });
  return created ?? editCamera({ checkId, actor }, camera);
}

export const retire = (order: Order) =>
  commitChange(order, 'retireCamera', decideRetirement);
