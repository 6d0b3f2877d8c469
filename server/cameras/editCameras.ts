import { randomUUID } from 'node:crypto';
import {
  decideEdit,
  decideRetirement,
} from '../../domain/cameras/moderatorEdits';
import type { StoredCamera } from '../../domain/cameras/storedCamera';
import { checkLabel } from '../../domain/moderation/checkLabel';
import type { AuditEvent } from '../../domain/records/auditEvent';
import type { Camera } from '../../domain/records/camera';
import { audit, type Actor } from '../moderation/audit';
import { commit } from '../store/commit';
import { existing } from '../store/documents';
import { addCameras, readNumbering, storedCameras } from './catalogue';

const about = (camera: StoredCamera) => ({
  targetId: camera.id,
  detail: checkLabel(camera),
});

interface Order {
  checkId: string;
  actor: Actor;
  action: AuditEvent['action'];
}

const changeCamera = (
  { checkId, actor, action }: Order,
  decide: (stored: StoredCamera) => Partial<StoredCamera> | null,
) =>
  commit(async writes => {
    const read = await storedCameras.doc(checkId).get();
    const stored = existing(read);
    const changes = decide(stored);
    const changed = { ...stored, ...changes };
    if (changes) {
      writes.update(read, changes);
      audit(writes, actor, { action, ...about(changed) });
    }
    return changed;
  });

export const editCamera = (checkId: string, camera: Camera, actor: Actor) =>
  changeCamera({ checkId, actor, action: 'editCamera' }, stored =>
    decideEdit(stored, camera),
  );

/** When a call is sent again, its camera exists, and is edited instead. */
export async function createCamera(
  camera: Camera,
  actor: Actor,
  id: string = randomUUID(),
) {
  const created = await commit(async writes => {
    const [earlier, numbering] = await Promise.all([
      storedCameras.doc(id).get(),
      readNumbering(),
    ]);
    if (earlier.exists) {
      return null;
    }
    const [added] = addCameras(writes, [camera], numbering, () => id) as [
      StoredCamera,
    ];
    audit(writes, actor, { action: 'createCamera', ...about(added) });
    return added;
  });
  return created ?? editCamera(id, camera, actor);
}

export const retire = (checkId: string, actor: Actor) =>
  changeCamera({ checkId, actor, action: 'retireCamera' }, decideRetirement);
