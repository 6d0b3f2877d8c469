import {
  requireImportable,
  requireSoundPlace,
} from '../../domain/cameras/admission';
import { requireFutureEnd } from '../../domain/cameras/moderatorEdits';
import { moderatorCallable } from '../calls/callable';
import { createCamera, editCamera, retire } from './editCameras';
import { runImport } from './importCameras';

export const saveCamera = moderatorCallable(
  'saveCamera',
  async ({ checkId, actionId, camera, fields }, moderator) => {
    requireSoundPlace(camera, 'camera');
    requireFutureEnd(camera.expiresAt, Date.now());
    const { id, number } = await (checkId === null
      ? createCamera(camera, moderator, actionId)
      : editCamera({ checkId, actor: moderator }, camera, fields ?? undefined));
    return { checkId: id, number };
  },
);

export const retireCamera = moderatorCallable(
  'retireCamera',
  async ({ checkId }, moderator) => {
    await retire({ checkId, actor: moderator });
    return null;
  },
);

export const importCameras = moderatorCallable(
  'importCameras',
  async ({ cameras }, actor) => {
    requireImportable(cameras);
    const { added, changed, unchanged } = await runImport({ cameras, actor });
    return { added, changed, unchanged };
  },
  // An import holds the whole catalogue in memory.
  { memory: '1GiB' },
);
