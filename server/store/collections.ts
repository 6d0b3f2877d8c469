import { z } from 'zod';
import { accountSchema } from '../../domain/accounts/account';
import { judgedCheckSchema } from '../../domain/moderation/judgedCheck';
import { auditEventSchema } from '../../domain/records/auditEvent';
import { instantField } from '../../domain/records/fields';
import { profileSchema } from '../../domain/records/profile';
import { reportEntrySchema } from '../../domain/records/reportEntry';
import { suggestionSchema } from '../../domain/records/suggestion';
import { voteSchema } from '../../domain/records/vote';
import { collectionOf } from './documents';

export const checks = collectionOf('checks', judgedCheckSchema);
export const votes = collectionOf('votes', voteSchema);
export const users = collectionOf('users', accountSchema);
export const suggestions = collectionOf('suggestions', suggestionSchema);
export const auditEvents = collectionOf('auditEvents', auditEventSchema);

export const reportsOf = (userId: string) =>
  collectionOf(`users/${userId}/reports`, reportEntrySchema);

// No phone reads those below. Firestore deletes their documents by the
// time-to-live policies in firestore.indexes.json.

/** The answers to queued actions, kept for when an action is sent again. */
export const receiptsOf = (userId: string) =>
  collectionOf(
    `users/${userId}/receipts`,
    z.object({ answer: z.unknown(), deleteAt: instantField }),
  );

/** When signed-out callers sent suggestions, by a hash of their address. */
export const addressLimits = collectionOf(
  'addressLimits',
  z.object({ times: z.array(instantField), deleteAt: instantField }),
);

/** The bans of deleted accounts, by a hash of their e-mail address. */
export const keptBans = collectionOf(
  'keptBans',
  profileSchema.pick({ bannedUntil: true, banReason: true }),
);
