import type { CallPayload } from '../contracts/callables';
import { RefusalError } from '../contracts/refusal';
import { metresBetween } from '../geo/sphere';
import { cameraSchema, type Camera } from '../records/camera';
import type { Check } from '../records/check';
import type { Correction } from '../records/correction';
import type { RoadNetwork } from '../roads/roads.types';
import { DAY_MS } from '../time/durations';
import { completeFromRoads } from './completeFromRoads';
import { withFieldsOf } from './moderatorEdits';
import { PIN_WITHIN_M, standAlike } from './samePole';

/** What a spotter says; the server adds who said it, and when. */
export type Proposal = Omit<
  Correction,
  'id' | 'userId' | 'status' | 'createdAt'
>;

/** Movable poles shift about every two months. */
export const USUAL_STAY_MS = 61 * DAY_MS;

export function proposeCorrection(
  check: Check,
  { camera, fields, note }: CallPayload<'submitCorrection'>,
): Proposal {
  if (check.type === 'mobile') {
    throw new RefusalError({ reason: 'invalidInput', field: 'checkId' });
  }
  if (check.status === 'removed') {
    throw new RefusalError({ reason: 'checkClosed' });
  }
  return {
    checkId: check.id,
    number: check.number,
    pole: null,
    camera: withFieldsOf(check, camera, fields),
    fields,
    note,
  };
}

/** In the reporter's own place and words, also when the report was merged. */
export const proposePole = (
  check: Check,
  report: CallPayload<'submitReport'>,
): Proposal => ({
  checkId: check.id,
  number: check.number,
  pole: report.pole ?? null,
  camera: cameraSchema.parse({
    ...report,
    type: 'fixed',
    province: report.province ?? check.province,
    note: null,
  }),
  fields: [],
  note: report.note,
});

/** A dropped pin tells the road, but not which side of it is checked. */
export const poleOnRoad = (pole: Camera, roads: RoadNetwork | null) =>
  cameraSchema.parse(
    completeFromRoads({ ...pole, bases: { heading: 'given' } }, roads),
  );

/** Whether accepting one correction of a check also grants another. */
export const grants = (accepted: Correction, other: Correction) =>
  other.status === 'waiting' &&
  other.fields.every(
    field =>
      accepted.fields.includes(field) &&
      accepted.camera[field] === other.camera[field],
  );

/** A pole that was merged into another's report is still its own spotter's word. */
export const fallsWith = (closed: Check, { status, userId }: Correction) =>
  status === 'waiting' &&
  (closed.type !== 'mobile' || userId === closed.reporterId);

/** A camera that a reported pole may well be. */
export const knownPoleNear = (cameras: readonly Check[], pole: Camera) =>
  cameras.find(
    camera =>
      standAlike(camera, pole) && metresBetween(camera, pole) <= PIN_WITHIN_M,
  );
