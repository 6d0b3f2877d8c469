import { z } from 'zod';
import { refusalSchema } from '../contracts/refusal';
import { spotterPayloads } from '../contracts/spotterCalls';
import { checkSchema } from '../records/check';
import {
  countField,
  idField,
  instantField,
  provinceField,
} from '../records/fields';
import { voteSchema } from '../records/vote';

const reportDraftSchema = spotterPayloads.submitReport.omit({
  actionId: true,
  ageMs: true,
  madeBy: true,
  draftingMs: true,
  displayName: true,
});

export const messageSchema = spotterPayloads.sendSuggestion.pick({
  category: true,
  text: true,
  appVersion: true,
  subject: true,
});

/** Its times are by the phone's clock, and move along when that is changed. */
const envelope = z.object({
  id: idField,
  /** Null for a suggestion that was written while signed out. */
  userId: idField.nullable(),
  /** `held` can still be undone; `failed` waits for the user; `refused` is final. */
  state: z.enum(['held', 'queued', 'failed', 'refused']),
  createdAt: instantField,
  /** How long after that it was submitted. */
  draftingMs: z.number().default(0),
  dueAt: instantField,
  attempts: countField,
  refusal: refusalSchema.nullable(),
});

const reportContent = z.object({
  kind: z.literal('report'),
  payload: reportDraftSchema.extend({ province: provinceField }),
});

const voteContent = z.object({
  kind: voteSchema.shape.kind,
  payload: spotterPayloads.vote.pick({ checkId: true, lat: true, lng: true }),
  isWithdrawal: z.boolean(),
  /** Names the check on screen after the phone has forgotten it. */
  subject: checkSchema.pick({
    type: true,
    number: true,
    roadNumber: true,
    goneRound: true,
  }),
});

const correctionContent = z.object({
  kind: z.literal('correction'),
  payload: spotterPayloads.submitCorrection.omit({
    actionId: true,
    ageMs: true,
    madeBy: true,
  }),
  subject: voteContent.shape.subject,
});

const suggestionContent = z.object({
  kind: z.literal('suggestion'),
  payload: messageSchema,
  isAppeal: z.boolean(),
});

export const pendingActionSchema = z.discriminatedUnion('kind', [
  envelope.extend(reportContent.shape),
  envelope.extend(voteContent.shape),
  envelope.extend(correctionContent.shape),
  envelope.extend(suggestionContent.shape),
]);

/** What the phone remembers of an accepted action: no position and no text. */
export const receiptSchema = envelope.pick({ id: true, userId: true }).extend({
  kind: z.enum([
    'report',
    'confirm',
    'gone',
    'withdrawal',
    'correction',
    'suggestion',
    'appeal',
  ]),
  checkId: idField.nullable(),
  /** The time of the tap, by which the limits go. */
  at: instantField,
  checkType: checkSchema.shape.type.optional(),
  goneRound: checkSchema.shape.goneRound,
});

export type ReportDraft = z.input<typeof reportDraftSchema>;
export type CorrectionDraft = Omit<
  z.input<typeof correctionContent>['payload'],
  'checkId'
>;
export type Message = z.output<typeof messageSchema>;
export type ActionContent = z.input<
  | typeof reportContent
  | typeof voteContent
  | typeof correctionContent
  | typeof suggestionContent
>;
export type PendingAction = z.output<typeof pendingActionSchema>;
export type PendingVote = Extract<PendingAction, { isWithdrawal: boolean }>;
export type Receipt = z.output<typeof receiptSchema>;
export type Contribution = Receipt['kind'];

export const isVote = (action: PendingAction): action is PendingVote =>
  action.kind === 'confirm' || action.kind === 'gone';

/** A reporter's Gone is sent as a vote, and an appeal as a suggestion. */
export function contributionOf(action: PendingAction): Contribution {
  if (isVote(action) && action.isWithdrawal) {
    return 'withdrawal';
  }
  return action.kind === 'suggestion' && action.isAppeal
    ? 'appeal'
    : action.kind;
}

/** Only the server's answer tells which check a report is. */
export const receiptOf = (
  action: PendingAction,
  checkId: string | null = null,
): Receipt => ({
  id: action.id,
  userId: action.userId,
  kind: contributionOf(action),
  checkId,
  at: action.createdAt,
  ...(isVote(action) && {
    checkId: action.payload.checkId,
    checkType: action.subject.type,
    goneRound: action.subject.goneRound,
  }),
});

export const isUnsent = ({ state }: PendingAction) => state !== 'refused';

/** Will be sent without the user doing anything more. */
export const isWaiting = ({ state }: PendingAction) =>
  state === 'held' || state === 'queued';

/** An answer can be lost, and the app killed before it notes an attempt. */
export const mayBePublic = ({ kind, state }: PendingAction) =>
  kind !== 'suggestion' && (state === 'queued' || state === 'failed');
