import { randomUUID } from 'node:crypto';
import {
  storedCameraSchema,
  type StoredCamera,
} from '../../domain/cameras/storedCamera';
import { newCamera } from '../../domain/checks/newCamera';
import type { Camera } from '../../domain/records/camera';
import { CAMERA_TYPES } from '../../domain/records/check';
import { cameraCounter } from '../store/collections';
import type { Writes } from '../store/commit';
import { collectionOf } from '../store/documents';

export const storedCameras = collectionOf('checks', storedCameraSchema);

/** Every camera, retired ones too, by number; each with its snapshot. */
export async function readCatalogue() {
  const { docs } = await storedCameras.where('type', 'in', CAMERA_TYPES).get();
  return new Map(
    docs
      .map(read => [read.data(), read] as const)
      .sort(([a], [b]) => a.number - b.number),
  );
}

/** Before the counter exists, such as after restoring only `checks`. */
const highestNumber = async () =>
  [...(await readCatalogue()).keys()].at(-1)?.number ?? 0;

export async function readNumbering() {
  const counter = await cameraCounter.get();
  return { counter, last: counter.data()?.last ?? (await highestNumber()) };
}

type Numbering = Awaited<ReturnType<typeof readNumbering>>;

/** Gives cameras the next numbers. The commit fails if others took those first. */
export function addCameras(
  writes: Writes,
  cameras: Camera[],
  { counter, last }: Numbering,
  newId: () => string = randomUUID,
): StoredCamera[] {
  const now = Date.now();
  const records = cameras.map((camera, index) =>
    newCamera(camera, { id: newId(), number: last + index + 1, now }),
  );
  if (records.length > 0) {
    writes.put(counter, { last: last + records.length });
  }
  records.forEach(record =>
    writes.create(storedCameras.doc(record.id), record),
  );
  return records;
}
