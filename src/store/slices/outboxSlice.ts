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
  type ClockReading,
} from '../../../domain/outbox/clockChange';
import {
  deedOf,
  isUnsent,
  pendingActionSchema,
  receiptSchema,
  type Deed,
  type PendingAction,
} from '../../../domain/outbox/pendingAction';
import type { KeyValueStorage } from '../../types/device.types';
import { persisted } from '../persisted';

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
  /** The clock when the above were last looked at. */
  seenAt: z.number().catch(0),
});

type Stored = z.output<typeof storedSchema>;
export type Acceptance = 'accepted' | 'merged' | 'unconfirmed';

export type OutboxNews = { deed: Deed } & (
  | { event: Acceptance | 'pending' | 'unsaved' | 'failed' }
  | { event: 'refused'; refusal: Refusal }
);

interface OutboxState extends Stored {
  /** Actions that are not known to be on disk. */
  unsavedIds: string[];
  clock: ClockReading | null;
  isRooted: boolean;
  /** The latest thing to tell the user. */
  news: OutboxNews | null;
}

const initialState: OutboxState = {
  ...storedSchema.parse({}),
  unsavedIds: [],
  clock: null,
  isRooted: false,
  news: null,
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
    clockRead(state, { payload: clock }: PayloadAction<ClockReading>) {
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
    tapAnswered: onAction((state, action) => {
      if (state.unsavedIds.includes(action.id) && isUnsent(action)) {
        state.news = { deed: deedOf(action), event: 'unsaved' };
      } else if (action.state === 'queued') {
        state.news = { deed: deedOf(action), event: 'pending' };
      }
    }),
    holdEnded: onAction((_state, action) => {
      action.state = 'queued';
    }),
    attemptFailed: onAction<{ now: number }>((state, action, { now }) => {
      if (action.state === 'queued') {
        Object.assign(action, afterFault(action, now));
      }
      if (action.state === 'failed') {
        state.news = { deed: deedOf(action), event: 'failed' };
      }
    }),
    backoffLifted(state, { payload: now }: PayloadAction<number>) {
      for (const action of state.actions) {
        if (action.state === 'queued') {
          action.dueAt = Math.min(action.dueAt, now);
        }
      }
    },
    actionAccepted: onAction<{
      checkId: string;
      event: Acceptance;
      now: number;
    }>((state, action, { checkId, event, now }) => {
      const { id, userId } = action;
      const receipt = { id, userId, kind: deedOf(action), checkId, at: now };
      forget(state, id);
      state.receipts = [...state.receipts, receipt].slice(-RECEIPTS_KEPT);
      state.news = { deed: receipt.kind, event };
    }),
    actionRefused: onAction<{ refusal: Refusal }>(
      (state, action, { refusal }) => {
        action.state = 'refused';
        action.refusal = refusal;
        state.news = { deed: deedOf(action), event: 'refused', refusal };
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
    actionDiscarded: onAction((state, { id }) => forget(state, id)),
    accountErased(state, { payload: erasedId }: PayloadAction<string | null>) {
      const isOthers = ({ userId }: { userId: string }) => userId !== erasedId;
      state.actions = state.actions.filter(isOthers);
      state.receipts = state.receipts.filter(isOthers);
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
    }),
});

export const {
  clockRead,
  rootChecked,
  actionQueued,
  actionsSaved,
  tapAnswered,
  holdEnded,
  attemptFailed,
  backoffLifted,
  actionAccepted,
  actionRefused,
  actionRetried,
  actionDiscarded,
  accountErased,
} = outboxSlice.actions;

/** A one-tap report was taken, which a driver should hear. */
export const quickReportQueued = createAction('outbox/quickReportQueued');

export const outboxReducer = (storage: KeyValueStorage) =>
  persisted(outboxSlice, storedSchema, storage);
