import { z } from 'zod';

/** Every reason for which the server says no, with its code and its words. */
export const REFUSALS = {
  signInRequired: ['unauthenticated', 'Sign in first'],
  accountDeleted: ['permission-denied', 'This account has been deleted'],
  banned: ['permission-denied', 'This account is banned'],
  notModerator: ['permission-denied', 'Only moderators can do this'],
  ownReport: ['permission-denied', 'You cannot vote on your own report'],
  notOwnReport: ['permission-denied', 'Only its reporter can change a report'],
  cannotBanModerator: ['permission-denied', 'A moderator cannot be banned'],
  reportLimit: ['resource-exhausted', 'Report limit reached'],
  voteLimit: ['resource-exhausted', 'Vote limit reached'],
  suggestionLimit: ['resource-exhausted', 'Suggestion limit reached'],
  cameraGoneLimit: ['resource-exhausted', 'Daily limit for cameras reached'],
  appealLimit: ['resource-exhausted', 'You can send one appeal a day'],
  discarded: ['failed-precondition', 'This has been discarded'],
  tooFar: ['failed-precondition', 'Too far from this check'],
  tooOld: ['failed-precondition', 'This is over 3 hours old'],
  checkClosed: ['failed-precondition', 'This check is no longer active'],
  alreadyHandled: ['failed-precondition', 'Another moderator handled this'],
  votedGone: ['failed-precondition', 'This check has been voted gone since'],
  textChanged: ['failed-precondition', 'The text has changed. Read it again'],
  outsideCountry: ['invalid-argument', 'This place is outside the Netherlands'],
  invalidInput: ['invalid-argument', 'Invalid input'],
  alreadyVoted: ['already-exists', 'You have already cast this vote'],
  notFound: ['not-found', 'This no longer exists'],
} as const;

export type RefusalReason = keyof typeof REFUSALS;

/** The `details` of a refused call. A refusal is final: resending won't help. */
export const refusalSchema = z.object({
  reason: z.enum(Object.keys(REFUSALS) as RefusalReason[]),
  field: z.string().optional(),
  banReason: z.string().nullish(),
  bannedUntil: z.number().nullish(),
});

export type Refusal = z.output<typeof refusalSchema>;

export class RefusalError extends Error {
  readonly refusal: Refusal;

  constructor(refusal: Refusal) {
    super(REFUSALS[refusal.reason][1]);
    this.refusal = refusal;
  }
}
