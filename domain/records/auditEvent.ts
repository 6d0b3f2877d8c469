import { z } from 'zod';
import { idField, instantField, orNull } from './fields';

const valueField = z.union([z.string(), z.number(), z.boolean(), z.null()]);

export const auditEventSchema = z.object({
  id: idField,
  /** A moderator's id, or `operator` for a command run against the backend. */
  actorId: idField,
  actorName: orNull(z.string()),
  action: z.enum([
    'keepReport',
    'removeReport',
    'removeText',
    'voteGone',
    'createCamera',
    'editCamera',
    'retireCamera',
    'importCameras',
    'acceptPole',
    'acceptCorrection',
    'declineCorrection',
    'lookUpUsers',
    'banUser',
    'banAndTakeBack',
    'liftBan',
    'resetName',
    'dismissFlag',
    'markSuggestion',
    'grantModerator',
    'revokeModerator',
  ]),
  targetId: z.string(),
  /** A few language-neutral words on the target, such as "#12 A2". */
  detail: orNull(z.string()),
  changes: z
    .array(z.object({ field: z.string(), from: valueField, to: valueField }))
    .optional(),
  at: instantField,
});

export type AuditEvent = z.output<typeof auditEventSchema>;
export type FieldChange = NonNullable<AuditEvent['changes']>[number];

export const OPERATOR_ID = 'operator';
