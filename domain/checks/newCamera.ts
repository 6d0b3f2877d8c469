import type { Camera } from '../records/camera';
import type { Check } from '../records/check';

type FromRoads = 'street' | 'inferredDirection' | 'path';

export type PlainCamera = Omit<Camera, FromRoads>;

/** The record of a camera that enters the catalogue. */
export function newCamera(
  camera: PlainCamera &
    Partial<Pick<Check, FromRoads | 'sourceId' | 'expiresAt'>>,
  { id, number, now }: { id: string; number: number; now: number },
): Check {
  return {
    street: null,
    inferredDirection: null,
    path: null,
    expiresAt: null,
    ...camera,
    id,
    number,
    numberDay: null,
    course: null,
    status: 'active',
    flagReason: null,
    reporterId: null,
    reporterName: null,
    reportedAt: now,
    lastConfirmedAt: null,
    confirmCount: 0,
    goneCount: 0,
    sourceId: camera.sourceId ?? null,
    updatedAt: now,
  };
}
