import { SECOND_MS } from '../time/durations';
import type { DriveEvent } from './drive.types';

export const QUESTION_STAYS_MS = 12 * SECOND_MS;

/** From further away, the driver cannot have seen whether it is there. */
const CLOSE_PASS_M = 75;

export const invitesStillThere = (
  event: Extract<DriveEvent, { kind: 'passed' }>,
) =>
  event.check.type === 'mobile' &&
  event.level === 'full' &&
  event.closestM <= CLOSE_PASS_M;
