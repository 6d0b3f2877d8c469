import { z } from 'zod';
import {
  editableField,
  editedCameraSchema,
  importedCameraSchema,
} from '../records/camera';
import { checkSchema, type Check } from '../records/check';
import { banReasonField, idField, orNull } from '../records/fields';
import { BANNED_FOR_GOOD, type Profile } from '../records/profile';
import { suggestionSchema } from '../records/suggestion';

export const MAX_CAMERAS_PER_CALL = 1000;

export const moderatorPayloads = {
  reviewReport: z.object({
    checkId: idField,
    decision: z.enum(['keep', 'remove']),
    /** The flag on the moderator's screen, which may be out of date. */
    seenFlag: checkSchema.shape.flagReason,
    /** Likewise its texts, so that Keep approves none unread. */
    seenText: z.string().max(5000).optional(),
  }),
  /** Takes one author's words off a report, which stays. */
  removeText: z.object({ checkId: idField, authorId: idField }),
  /** Edits the camera named by `checkId`, or creates one, once for each `actionId`. */
  saveCamera: z.object({
    checkId: orNull(idField),
    actionId: idField.optional(),
    camera: editedCameraSchema,
    /** Those to save, in an edit; without it, all of them. */
    fields: editableField.array().max(editableField.options.length).nullish(),
  }),
  reviewCorrection: z.object({
    correctionId: idField,
    decision: z.enum(['accept', 'decline']),
    /** When a new pole leaves again. */
    expiresAt: checkSchema.shape.expiresAt,
  }),
  retireCamera: z.object({ checkId: idField }),
  importCameras: z.object({
    cameras: z.array(importedCameraSchema).min(1).max(MAX_CAMERAS_PER_CALL),
  }),
  /** By the start of a name, an e-mail address, or the id of the user or their check. */
  lookUpUsers: z.object({ query: z.string().trim().min(2).max(254) }),
  banUser: z.object({
    userId: idField,
    reason: banReasonField,
    /** Null bans for good. */
    until: z.int().positive().max(BANNED_FOR_GOOD).nullable(),
    /** Also undoes the user's recent reports and votes. */
    takeBack: z.boolean().default(false),
  }),
  liftBan: z.object({ userId: idField }),
  resetName: z.object({ userId: idField }),
  dismissFlag: z.object({ userId: idField }),
  markSuggestion: suggestionSchema
    .pick({ status: true })
    .extend({ suggestionId: idField }),
};

export type FoundUser = Profile & { email: string | null };

export interface ModeratorAnswers {
  /** After Keep, `withdrawn` means that a newer report stands in its place. */
  reviewReport: Pick<Check, 'status'>;
  removeText: null;
  saveCamera: { checkId: string; number: number };
  reviewCorrection: null;
  retireCamera: null;
  importCameras: { added: number; changed: number; unchanged: number };
  lookUpUsers: { users: FoundUser[] };
  banUser: null;
  liftBan: null;
  resetName: null;
  dismissFlag: null;
  markSuggestion: null;
}
