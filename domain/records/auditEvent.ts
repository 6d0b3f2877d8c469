import { z } from 'zod';
import { idField, instantField, orNull } from './fields';

export const auditEventSchema = z.object({
  id: idField,
  /** A moderator's id, or `operator` for a command run against the backend. */
  actorId: idField,
  actorName: orNull(z.string()),
  action: z.enum([
    'keepReport',
    'removeReport',
    'createCamera',
    'editCamera',
    'retireCamera',
    'importCameras',
    'lookUpUsers',
    'banUser',
    'liftBan',
    'markSuggestion',
    'grantModerator',
    'revokeModerator',
  ]),
  targetId: z.string(),
  /** A few language-neutral words on the target, such as "#12 A2". */
  detail: orNull(z.string()),
  at: instantField,
});

export type AuditEvent = z.output<typeof auditEventSchema>;

export const OPERATOR_ID = 'operator';
