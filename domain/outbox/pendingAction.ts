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

const reportDraftSchema = spotterPayloads.submitReport.pick({
  lat: true,
  lng: true,
  province: true,
  roadNumber: true,
  direction: true,
  hectometre: true,
  note: true,
  course: true,
  heading: true,
});

/** Its times are by the phone's clock, and move along when that is changed. */
const envelope = z.object({
  id: idField,
  userId: idField,
  /** `held` can still be undone; `failed` waits for the user; `refused` is final. */
  state: z.enum(['held', 'queued', 'failed', 'refused']),
  createdAt: instantField,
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
  subject: checkSchema.pick({ type: true, number: true, roadNumber: true }),
});

export const pendingActionSchema = z.discriminatedUnion('kind', [
  envelope.extend(reportContent.shape),
  envelope.extend(voteContent.shape),
]);

/** What the phone remembers of an accepted action: no position and no text. */
export const receiptSchema = z.object({
  id: idField,
  userId: idField,
  kind: z.enum(['report', 'confirm', 'gone', 'withdrawal']),
  checkId: idField,
  at: instantField,
});

export type ReportDraft = z.input<typeof reportDraftSchema>;
export type ActionContent = z.input<typeof reportContent | typeof voteContent>;
export type PendingAction = z.output<typeof pendingActionSchema>;
export type Receipt = z.output<typeof receiptSchema>;
export type Contribution = Receipt['kind'];

/** A reporter's Gone is sent as a vote, but is none. */
export const contributionOf = (action: PendingAction): Contribution =>
  action.kind !== 'report' && action.isWithdrawal ? 'withdrawal' : action.kind;

export const isUnsent = ({ state }: PendingAction) => state !== 'refused';

/** Will be sent without the user doing anything more. */
export const isWaiting = ({ state }: PendingAction) =>
  state === 'held' || state === 'queued';
