import { reportAddress } from '../../../domain/addresses/reportAddress';
import type { Motion } from '../../../domain/drive/drive.types';
import { UNDO_MS } from '../../../domain/outbox/attempts';
import { isRefusal } from '../../../domain/outbox/obstacles';
import { headingOfSide, type Side } from '../../../domain/outbox/reportForm';
import { selectMotion } from '../selectors/driveSelectors';
import { selectHeldAction } from '../selectors/outboxSelectors';
import { keptReportsDropped, reportKept } from '../slices/keptReportsSlice';
import {
  heldReportChanged,
  outcomeReached,
  quickReportQueued,
} from '../slices/outboxSlice';
import { selectRoadNetwork } from '../slices/roadsSlice';
import type { StoreState, Thunk } from '../store.types';
import { readClock } from './queueClock';
import { discardAction } from './queueThunks';
import { queueReport, type Tap } from './spotterThunks';

interface Place extends Pick<Motion, 'lat' | 'lng' | 'courseDeg'> {
  drivenRoad?: string | null;
}

function draftAt(
  state: StoreState,
  { lat, lng, courseDeg: course, drivenRoad }: Place,
  side: Side = 'both',
) {
  const spot = { lat, lng, course, heading: headingOfSide(side, course) };
  const roads = selectRoadNetwork(state);
  return { ...spot, ...reportAddress(roads, spot, { drivenRoad }) };
}

/**
 * A second tap while the first can still be undone is the same report. For a
 * driver who has yet to sign in, the place is kept.
 */
export const reportHere = (): Tap => async (dispatch, getState) => {
  const motion = selectMotion(getState());
  // In a tunnel, the last fix lies far behind.
  if (!motion || getState().drive.status.signal !== 'live') {
    return { reason: 'noPosition' };
  }
  if (selectHeldAction(getState())) {
    return null;
  }
  const drivenRoad = getState().drive.view.road?.number;
  const obstacle = await dispatch(
    queueReport(draftAt(getState(), { ...motion, drivenRoad }), {
      holdMs: UNDO_MS,
    }),
  );
  if (!obstacle) {
    dispatch(quickReportQueued());
  } else if (obstacle.reason === 'signInRequired') {
    const { lat, lng, courseDeg } = motion;
    dispatch(
      reportKept({ lat, lng, courseDeg, drivenRoad, tappedAt: Date.now() }),
    );
  }
  return obstacle;
};

export const queueKeptReports =
  (): Thunk<Promise<void>> => async (dispatch, getState) => {
    for (const { tappedAt, ...place } of getState().keptReports.places) {
      const obstacle = await dispatch(
        queueReport(draftAt(getState(), place), { tappedAt }),
      );
      if (obstacle && !isRefusal(obstacle)) {
        return;
      }
      dispatch(keptReportsDropped(tappedAt));
      if (obstacle) {
        dispatch(
          outcomeReached({
            contribution: 'report',
            event: 'refused',
            refusal: obstacle,
          }),
        );
      }
    }
  };

/** The hold starts afresh, so that a wrong side can be put right. */
export const chooseSide =
  (side: Side): Thunk =>
  (dispatch, getState) => {
    const held = selectHeldAction(getState());
    if (held) {
      const {
        lat,
        lng,
        course: courseDeg,
        roadNumber: drivenRoad,
      } = held.payload;
      dispatch(
        heldReportChanged({
          id: held.id,
          changes: draftAt(
            getState(),
            { lat, lng, courseDeg, drivenRoad },
            side,
          ),
          dueAt: dispatch(readClock()) + UNDO_MS,
        }),
      );
    }
  };

/** Answers whether it came in time. */
export const undoReportHere =
  (): Thunk<Promise<boolean>> => async (dispatch, getState) => {
    const held = selectHeldAction(getState());
    if (held) {
      await dispatch(discardAction(held.id));
    }
    return held !== undefined;
  };
