import type { UnknownAction } from '@reduxjs/toolkit';
import type { DriveEvent } from '../../../domain/drive/drive.types';
import {
  invitesStillThere,
  QUESTION_STAYS_MS,
} from '../../../domain/drive/stillThere';
import type { Check } from '../../../domain/records/check';
import { SECOND_MS } from '../../../domain/time/durations';
import { listen } from '../../store/listen';
import {
  selectQuestion,
  selectSectionResult,
} from '../../store/selectors/driveSelectors';
import { selectVoteObstacle } from '../../store/selectors/outboxSelectors';
import {
  fixReceived,
  sectionResultClosed,
  sectionResultShown,
  stillThereAsked,
  stillThereClosed,
} from '../../store/slices/driveSlice';
import type { AppStore, StoreState } from '../../store/store.types';
import type { Unsubscribe } from '../../types/device.types';
import { every, together } from '../../utils/disposables';
import { follow } from '../subscriptions';

const RESULT_STAYS_MS = 15 * SECOND_MS;

/** Whoever has already answered, or made the report, is not asked. */
const mayVoteOn = (check: Check, state: StoreState) =>
  !selectVoteObstacle(state, { check, kind: 'confirm' }) &&
  !selectVoteObstacle(state, { check, kind: 'gone' });

/**
 * Puts up a section's result or "Still there?". Both go away by themselves, so
 * that the driver need not touch the phone, but only after a whole spell in view.
 */
export function showAfterPassing(store: AppStore): Unsubscribe {
  function show(event: DriveEvent) {
    if (event.kind === 'chainEnd') {
      store.dispatch(sectionResultShown(event));
    } else if (
      event.kind === 'passed' &&
      invitesStillThere(event) &&
      mayVoteOn(event.check, store.getState())
    ) {
      store.dispatch(stillThereAsked(event.check));
    }
  }

  /** A row of warnings may have kept it waiting until the car is too far on. */
  function withdrawIfLate(check: Check | null) {
    if (check && !mayVoteOn(check, store.getState())) {
      store.dispatch(stillThereClosed());
    }
  }

  const closeAfter = (
    selectShown: (state: StoreState) => unknown,
    staysMs: number,
    close: UnknownAction,
  ) =>
    follow(store, selectShown, shown =>
      shown ? every(staysMs, () => store.dispatch(close)) : undefined,
    );

  return together(
    listen(store, fixReceived, ({ payload }) => payload.events.forEach(show)),
    follow(store, selectQuestion, withdrawIfLate),
    closeAfter(selectSectionResult, RESULT_STAYS_MS, sectionResultClosed()),
    closeAfter(selectQuestion, QUESTION_STAYS_MS, stillThereClosed()),
  );
}
