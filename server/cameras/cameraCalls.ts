import {
  requireImportable,
  requireSoundPlace,
} from '../../domain/cameras/admission';
import { moderatorCallable } from '../calls/callable';
import { createCamera, editCamera, retire } from './editCameras';
import { runImport } from './importCameras';

export const saveCamera = moderatorCallable(
  'saveCamera',
  async ({ checkId, actionId, camera }, moderator) => {
    requireSoundPlace(camera, 'camera');
    const { id, number } = await (checkId === null
      ? createCamera(camera, moderator, actionId)
      : editCamera(checkId, camera, moderator));
    return { checkId: id, number };
  },
);

export const retireCamera = moderatorCallable(
  'retireCamera',
  async ({ checkId }, moderator) => {
    await retire(checkId, moderator);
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
