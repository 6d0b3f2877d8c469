import type { CallInput } from '../../../domain/contracts/callables';
import type { Motion } from '../../../domain/drive/drive.types';
import type { Obstacle } from '../../../domain/outbox/obstacles';
import type {
  CorrectionDraft,
  ReportDraft,
} from '../../../domain/outbox/pendingAction';
import { provinceAt } from '../../../domain/places/provinceAt';
import type { Check } from '../../../domain/records/check';
import type { VoteKind } from '../../../domain/records/vote';
import { selectMotion } from '../selectors/driveSelectors';
import {
  selectReportObstacle,
  selectUserId,
  selectVoteObstacle,
  selectVotePosition,
  type VoteRequest,
} from '../selectors/outboxSelectors';
import { stillThereClosed } from '../slices/driveSlice';
import { rootChecked } from '../slices/outboxSlice';
import { clockTicked } from '../slices/phoneSlice';
import { preferencesChanged } from '../slices/preferencesSlice';
import type { StoreState, Thunk } from '../store.types';
import { readClock } from './queueClock';
import { enqueue, type QueueTiming } from './queueThunks';
import { refreshChecks } from './syncThunks';

const RECENT_ROADS_KEPT = 5;

/** Answers with what stood in the way, or with null once the action is queued. */
export type Tap = Thunk<Promise<Obstacle | null>>;

const stateAtTap =
  (): Thunk<StoreState> =>
  (dispatch, getState, { device }) => {
    dispatch(rootChecked(device.isRooted()));
    dispatch(clockTicked(dispatch(readClock())));
    return getState();
  };

/** Whether the user may report now, and where the car is at this tap. */
export const beginReport =
  (): Thunk<{ obstacle: Obstacle | null; heldAt: Motion | null }> =>
  dispatch => {
    const state = dispatch(stateAtTap());
    return {
      obstacle: selectReportObstacle(state),
      heldAt: selectMotion(state),
    };
  };

export const rememberRoad =
  (road?: string | null): Thunk =>
  (dispatch, getState) => {
    if (road) {
      const roads = new Set([road, ...getState().preferences.recentRoads]);
      dispatch(
        preferencesChanged({
          recentRoads: [...roads].slice(0, RECENT_ROADS_KEPT),
        }),
      );
    }
  };

export const queueReport =
  (draft: ReportDraft, timing?: QueueTiming): Tap =>
  async dispatch => {
    const { obstacle } = dispatch(beginReport());
    const provinceThere = provinceAt(draft);
    if (obstacle || !provinceThere) {
      return obstacle ?? { reason: 'outsideCountry' };
    }
    const payload = { ...draft, province: draft.province ?? provinceThere };
    dispatch(rememberRoad(draft.roadNumber));
    await dispatch(enqueue({ kind: 'report', payload }, timing));
    return null;
  };

export const queueCorrection =
  (subject: Check, draft: CorrectionDraft): Tap =>
  async dispatch => {
    const { obstacle } = dispatch(beginReport());
    if (!obstacle) {
      const payload = { ...draft, checkId: subject.id };
      await dispatch(enqueue({ kind: 'correction', payload, subject }));
    }
    return obstacle;
  };

export const castVote =
  (request: VoteRequest): Tap =>
  async dispatch => {
    const { check, kind } = request;
    const state = dispatch(stateAtTap());
    const obstacle = selectVoteObstacle(state, request);
    const isWithdrawal = check.reporterId === selectUserId(state);
    // A withdrawal has no need to tell where its sender has driven to.
    const position = isWithdrawal ? check : selectVotePosition(state, request);
    if (!obstacle && position) {
      const payload = {
        checkId: check.id,
        lat: position.lat,
        lng: position.lng,
      };
      await dispatch(
        enqueue(
          { kind, payload, isWithdrawal, subject: check },
          { tappedAt: request.tap?.at },
        ),
      );
    }
    return obstacle;
  };

export const answerStillThere =
  (kind: VoteKind): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    const check = getState().drive.passedCheck;
    if (check) {
      dispatch(stillThereClosed());
      await dispatch(castVote({ check, kind }));
    }
  };

/** Sent at once, not queued: the form keeps its input when this fails. */
export const amendReport =
  (details: CallInput<'amendReport'>): Thunk<Promise<void>> =>
  async (dispatch, _getState, { backend }) => {
    await backend.call('amendReport', details);
    void dispatch(refreshChecks());
  };
