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

export const FLAG_REASONS = [
  'goneVotes',
  'newAccount',
  'lowTrust',
  'flaggedAccount',
  'addedText',
] as const;
export const OPEN_STATUSES = ['pending', 'active'] as const;
export const checkStatusField = z.enum([
  ...OPEN_STATUSES,
  'expired',
  'withdrawn',
  'removed',
]);

/** Some 200 points, several times what a real section needs. */
export const MAX_PATH_LENGTH = 1000;

/** The words that a merged report added to a check. */
const additionSchema = z.object({
  authorId: idField,
  authorName: z.string(),
  /** Empty unless it became the check's direction. */
  direction: directionField,
  note: orNull(noteField),
});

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
  /** Where the reporter was going, or else the side that was first reported. */
  course: orNull(headingField),
  /** Of the checked traffic, as the hectometre posts name it. */
  carriageway: z.enum(['Li', 'Re']).nullish(),
  speedLimit: orNull(speedLimitField),
  nightSpeedLimit: orNull(speedLimitField),
  note: orNull(noteField),
  additions: z.array(additionSchema).optional(),
  status: checkStatusField,
  /** Set while the check waits in the moderators' queue. */
  flagReason: orNull(z.enum(FLAG_REASONS)),
  reporterId: orNull(idField),
  reporterName: orNull(z.string()),
  reportedAt: instantField,
  /** When Submit was tapped, if a form was filled in first. */
  submittedAt: instantField.optional(),
  lastConfirmedAt: orNull(instantField),
  expiresAt: orNull(instantField),
  confirmCount: countField,
  goneCount: countField,
  /** How often a moderator has started the Gone count afresh. */
  goneRound: countField.optional(),
  /** An imported camera's id in its file, such as `node/1`. */
  sourceId: orNull(z.string().max(200)),
  updatedAt: instantField,
});

/** What a merged report can fill in or widen. */
export const checkAddressSchema = checkSchema.pick({
  roadNumber: true,
  carriageway: true,
  hectometre: true,
  heading: true,
  course: true,
});

export type CheckAddress = z.output<typeof checkAddressSchema>;
export type Check = z.output<typeof checkSchema>;
export type CheckType = Check['type'];
export type CameraType = (typeof CAMERA_TYPES)[number];
export type WarningType = (typeof WARNING_TYPES)[number];
