import { z } from 'zod';
import { accountSchema } from '../../domain/accounts/account';
import { judgedCheckSchema } from '../../domain/moderation/judgedCheck';
import { auditEventSchema } from '../../domain/records/auditEvent';
import { checkSchema, checkStatusField } from '../../domain/records/check';
import { countField, instantField } from '../../domain/records/fields';
import { profileSchema } from '../../domain/records/profile';
import { reportEntrySchema } from '../../domain/records/reportEntry';
import { suggestionSchema } from '../../domain/records/suggestion';
import { voteSchema } from '../../domain/records/vote';
import { dayCounterSchema } from '../../domain/reports/dayCounter';
import { collectionOf } from './documents';

export const checks = collectionOf('checks', judgedCheckSchema);
export const votes = collectionOf('votes', voteSchema);
export const users = collectionOf('users', accountSchema);
export const suggestions = collectionOf('suggestions', suggestionSchema);
export const auditEvents = collectionOf('auditEvents', auditEventSchema);

const storedEntrySchema = reportEntrySchema.extend({
  status: checkStatusField.default('active'),
});

/** A user's history. With the status it got, an entry is a report's receipt. */
export const reportsOf = (userId: string) =>
  collectionOf(`users/${userId}/reports`, storedEntrySchema);

export const mobileCounter = collectionOf('counters', dayCounterSchema).doc(
  'mobile',
);

export const cameraCounter = collectionOf(
  'counters',
  z.object({ last: countField }),
).doc('cameras');

// Firestore deletes the documents of those below by the time-to-live policies
// in firestore.indexes.json.

const voteAnswerSchema = z.object({
  answer: checkSchema.pick({
    status: true,
    confirmCount: true,
    goneCount: true,
  }),
  deleteAt: instantField,
});

/** The answers to a user's votes, kept for when one is sent again. */
export const receiptsOf = (userId: string) =>
  collectionOf(`users/${userId}/receipts`, voteAnswerSchema);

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
