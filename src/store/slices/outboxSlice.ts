import {
  createAction,
  createSlice,
  type PayloadAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { REHYDRATE } from 'redux-persist';
import { z } from 'zod';
import type { Refusal } from '../../../domain/contracts/refusal';
import { afterFault, unattempted } from '../../../domain/outbox/attempts';
import {
  changeWhileClosedMs,
  clockChangeMs,
  movedBy,
  type QueueClock,
} from '../../../domain/outbox/clockChange';
import {
  isUnsent,
  mayBePublic,
  pendingActionSchema,
  receiptOf,
  receiptSchema,
  type Contribution,
  type PendingAction,
  type ReportDraft,
} from '../../../domain/outbox/pendingAction';
import type { KeyValueStorage } from '../../types/device.types';
import { persisted } from '../persistence/persisted';

const RECEIPTS_KEPT = 200;
const REFUSALS_KEPT = 500;

/** One damaged entry costs no others. */
const wholeEntries = <Entry>(entry: z.ZodType<Entry>) =>
  z
    .array(z.unknown())
    .transform(
      entries =>
        entries.flatMap(
          stored => entry.safeParse(stored).data ?? [],
        ) as Entry[],
    )
    .catch([]);

const storedSchema = z.object({
  /** Oldest first, of every account that has used this phone. */
  actions: wholeEntries(pendingActionSchema),
  receipts: wholeEntries(receiptSchema),
  /** Discarded actions that the server may have, and has yet to take back. */
  discarded: wholeEntries(receiptSchema.pick({ id: true, userId: true })),
  /** The clock when the above were last looked at. */
  seenAt: z.number().catch(0),
});

type Stored = z.output<typeof storedSchema>;
export type Acceptance = 'accepted' | 'merged' | 'unconfirmed';

export type Outcome =
  | { event: Acceptance | 'pending' | 'unsaved' | 'failed' }
  | { event: 'refused'; refusal: Refusal };

export type OutboxEvent = { contribution: Contribution } & Outcome;

interface OutboxState extends Stored {
  /** Actions that are not known to be on disk. */
  unsavedIds: string[];
  clock: QueueClock | null;
  isRooted: boolean;
}

const initialState: OutboxState = {
  ...storedSchema.parse({}),
  unsavedIds: [],
  clock: null,
  isRooted: false,
};

function forget(state: Stored, id: string) {
  state.actions = state.actions.filter(action => action.id !== id);
}

/** A reducer for one action, which may have left the queue meanwhile. */
const onAction =
  <Detail>(
    change: (state: OutboxState, action: PendingAction, detail: Detail) => void,
  ) =>
  (state: OutboxState, { payload }: PayloadAction<Detail & { id: string }>) => {
    const action = state.actions.find(({ id }) => id === payload.id);
    if (action) {
      change(state, action, payload);
    }
  };

const isLoadedQueue = (
  action: UnknownAction,
): action is PayloadAction<Stored> =>
  action.type === REHYDRATE &&
  action.key === 'outbox' &&
  Boolean(action.payload);

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    clockRead(state, { payload: clock }: PayloadAction<QueueClock>) {
      const changeMs = state.clock
        ? clockChangeMs(state.clock, clock)
        : changeWhileClosedMs(state.seenAt, clock);
      Object.assign(state, movedBy(changeMs, state));
      state.clock = clock;
      state.seenAt = clock.clockMs;
    },
    rootChecked(state, { payload }: PayloadAction<boolean>) {
      state.isRooted = payload;
    },
    actionQueued(state, { payload: action }: PayloadAction<PendingAction>) {
      state.actions.push(action);
      state.unsavedIds.push(action.id);
    },
    actionsSaved(state, { payload: ids }: PayloadAction<string[]>) {
      state.unsavedIds = state.unsavedIds.filter(id => !ids.includes(id));
    },
    heldReportChanged: onAction<{ changes: ReportDraft; dueAt: number }>(
      (_state, action, { changes, dueAt }) => {
        Object.assign(action.payload, changes);
        action.dueAt = dueAt;
      },
    ),
    holdEnded: onAction((_state, action) => {
      action.state = 'queued';
    }),
    attemptFailed: onAction<{ now: number }>((state, action, { now }) => {
      if (action.state === 'queued') {
        Object.assign(action, afterFault(action, now));
      }
    }),
    backoffLifted(state, { payload: now }: PayloadAction<number>) {
      for (const action of state.actions) {
        if (action.state === 'queued') {
          action.dueAt = Math.min(action.dueAt, now);
        }
      }
    },
    actionAccepted: onAction<{ checkId: string | null }>(
      (state, action, { checkId }) => {
        forget(state, action.id);
        state.receipts = [...state.receipts, receiptOf(action, checkId)].slice(
          -RECEIPTS_KEPT,
        );
      },
    ),
    actionRefused: onAction<{ refusal: Refusal }>(
      (state, action, { refusal }) => {
        action.state = 'refused';
        action.refusal = refusal;
        state.actions
          .filter(other => !isUnsent(other))
          .slice(0, -REFUSALS_KEPT)
          .forEach(({ id }) => forget(state, id));
      },
    ),
    actionRetried: onAction<{ now: number }>((_state, action, { now }) => {
      if (action.state === 'failed') {
        Object.assign(action, unattempted(now));
      }
    }),
    actionDiscarded: onAction((state, action) => {
      forget(state, action.id);
      if (mayBePublic(action)) {
        state.discarded.push({ id: action.id, userId: action.userId });
      }
    }),
    discardAnswered(state, { payload }: PayloadAction<{ id: string }>) {
      state.discarded = state.discarded.filter(({ id }) => id !== payload.id);
    },
    accountErased(state, { payload: erasedId }: PayloadAction<string | null>) {
      const isOthers = ({ userId }: { userId: string | null }) =>
        userId !== erasedId;
      state.actions = state.actions.filter(isOthers);
      state.receipts = state.receipts.filter(isOthers);
      state.discarded = state.discarded.filter(isOthers);
    },
  },
  extraReducers: builder =>
    // If the disk answers late, the user may already have queued something.
    builder.addMatcher(isLoadedQueue, (state, { payload }) => {
      const changeMs = state.clock
        ? changeWhileClosedMs(payload.seenAt, state.clock)
        : 0;
      const { actions, receipts } = movedBy(changeMs, payload);
      state.actions = [...actions, ...state.actions];
      state.receipts = [...receipts, ...state.receipts];
      state.discarded = [...payload.discarded, ...state.discarded];
    }),
});

export const {
  clockRead,
  rootChecked,
  actionQueued,
  actionsSaved,
  heldReportChanged,
  holdEnded,
  attemptFailed,
  backoffLifted,
  actionAccepted,
  actionRefused,
  actionRetried,
  actionDiscarded,
  discardAnswered,
  accountErased,
} = outboxSlice.actions;

/** What became of an action, which the user should be told. */
export const outcomeReached = createAction<OutboxEvent>(
  'outbox/outcomeReached',
);

/** A one-tap report was taken, which a driver should hear. */
export const quickReportQueued = createAction('outbox/quickReportQueued');

export const outboxReducer = (storage: KeyValueStorage) =>
  persisted(outboxSlice, storedSchema, storage);
