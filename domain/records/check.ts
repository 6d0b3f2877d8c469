import { z } from 'zod';
import {
  countField,
  directionField,
  headingField,
  hectometreField,
  idField,
  instantField,
  latField,
  lngField,
  noteField,
  orNull,
  provinceField,
  roadNumberField,
  speedLimitField,
  streetField,
} from './fields';

export const CAMERA_TYPES = ['fixed', 'section', 'local'] as const;
export const CHECK_TYPES = ['mobile', ...CAMERA_TYPES] as const;
export const WARNING_TYPES = ['mobile', 'fixed', 'section'] as const;

export const FLAG_REASONS = ['goneVotes', 'newAccount', 'lowTrust'] as const;
export const OPEN_STATUSES = ['pending', 'active'] as const;
export const checkStatusField = z.enum([
  ...OPEN_STATUSES,
  'expired',
  'withdrawn',
  'removed',
]);

/** Some 200 points, several times what a real section needs. */
export const MAX_PATH_LENGTH = 1000;

export const checkSchema = z.object({
  id: idField,
  type: z.enum(CHECK_TYPES),
  number: countField,
  /** The Amsterdam date on which a mobile check got its number. */
  numberDay: orNull(z.iso.date()),
  lat: latField,
  lng: lngField,
  endLat: orNull(latField),
  endLng: orNull(lngField),
  /** The road that a section follows, as `sectionLine.ts` encodes it. */
  path: orNull(z.string().max(MAX_PATH_LENGTH)),
  roadNumber: orNull(roadNumberField),
  street: orNull(streetField),
  hectometre: orNull(hectometreField),
  direction: directionField.default(''),
  /** What the roads gave as `direction`; anything else there was typed. */
  inferredDirection: orNull(directionField),
  province: provinceField,
  /** Where the checked traffic is going; null is unknown or both ways. */
  heading: orNull(headingField),
  /** Where the reporter was going. */
  course: orNull(headingField),
  speedLimit: orNull(speedLimitField),
  nightSpeedLimit: orNull(speedLimitField),
  note: orNull(noteField),
  status: checkStatusField,
  /** Set while the check waits in the moderators' queue. */
  flagReason: orNull(z.enum(FLAG_REASONS)),
  reporterId: orNull(idField),
  reporterName: orNull(z.string()),
  reportedAt: instantField,
  lastConfirmedAt: orNull(instantField),
  expiresAt: orNull(instantField),
  confirmCount: countField,
  goneCount: countField,
  /** An imported camera's id in its file, such as `node/1`. */
  sourceId: orNull(z.string().max(200)),
  updatedAt: instantField,
});

export type Check = z.output<typeof checkSchema>;
export type CheckType = Check['type'];
export type CameraType = (typeof CAMERA_TYPES)[number];
export type WarningType = (typeof WARNING_TYPES)[number];
