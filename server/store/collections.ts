import { z } from 'zod';
import { accountSchema } from '../../domain/accounts/account';
import { formerAccountSchema } from '../../domain/accounts/formerAccount';
import { judgedCheckSchema } from '../../domain/moderation/judgedCheck';
import { auditEventSchema } from '../../domain/records/auditEvent';
import { checkSchema, checkStatusField } from '../../domain/records/check';
import { countField, instantField } from '../../domain/records/fields';
import { reportEntrySchema } from '../../domain/records/reportEntry';
import { suggestionSchema } from '../../domain/records/suggestion';
import { voteSchema } from '../../domain/records/vote';
import { dayCounterSchema } from '../../domain/reports/dayCounter';
import { collectionOf } from './documents';

export const checks = collectionOf('checks', judgedCheckSchema);
/** Closed reports, whole, for their reporter and the moderators. */
export const closedChecks = collectionOf('closedChecks', judgedCheckSchema);
/**
 * Each mobile check as it was when its `updatedAt` last moved. Phones listen
 * here, since a listener pays for every write to a document that it has found.
 */
export const mobileUpdates = collectionOf('mobileUpdates', checkSchema);
export const votes = collectionOf('votes', voteSchema);
export const users = collectionOf('users', accountSchema);
export const suggestions = collectionOf('suggestions', suggestionSchema);
export const auditEvents = collectionOf('auditEvents', auditEventSchema);

/** The vote that an action cast, should the action be discarded. */
const castVote = { voteId: z.string().optional() };

const storedEntrySchema = reportEntrySchema.extend({
  ...castVote,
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

export const addressKey = collectionOf(
  'secrets',
  z.object({ key: z.string() }),
).doc('addressKey');

/** When to give a check a new `updatedAt`, by its id; see `restampLater`. */
export const restamps = collectionOf(
  'restamps',
  z.object({ dueAt: instantField }),
);

// Firestore deletes the documents of those below by the time-to-live policies
// in firestore.indexes.json.

/** The latest new report in each cell of a grid; see `submitReport`. */
export const mergeLocks = collectionOf(
  'mergeLocks',
  z.object({ checkId: z.string(), deleteAt: instantField }),
);

const voteAnswerSchema = z.object({
  ...castVote,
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

/** What deleted accounts left behind, by a hash of their e-mail address. */
export const formerAccounts = collectionOf(
  'formerAccounts',
  formerAccountSchema,
);
