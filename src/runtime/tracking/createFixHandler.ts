import { lruMemoize } from '@reduxjs/toolkit';
import { indexChecks } from '../../../domain/drive/checkIndex';
import type { Fix } from '../../../domain/geo/fix';
import {
  initialTrip,
  stepTrip,
  tickTrip,
  type TripContext,
} from '../../../domain/tracking/trip';
import { withoutHiddenText } from '../../store/selectors/checkSelectors';
import { selectIsResting } from '../../store/selectors/driveSelectors';
import { selectServerTime } from '../../store/selectors/timeSelectors';
import { fixReceived, secondPassed } from '../../store/slices/driveSlice';
import type { AppStore } from '../../store/store.types';
import type { Device } from '../../types/device.types';
import { clockReadingOf } from '../../utils/clock';

export type FixHandler = ReturnType<typeof createFixHandler>;

/** Steps the drive with each fix and each second, and dispatches each result as one action. */
export function createFixHandler(
  store: AppStore,
  device: Device,
  trip = initialTrip,
) {
  // Two indexes, so that a new report does not rebuild the whole catalogue's.
  const indexCameras = lruMemoize(indexChecks);
  const indexMobile = lruMemoize(indexChecks);
  const hideText = lruMemoize(withoutHiddenText);
  const waiting: { fix: Fix; at: TripContext['at'] }[] = [];

  function readContext(at: TripContext['at']): TripContext {
    const { checks, drive, preferences, roads } = store.getState();
    const mobile = hideText(checks.mobile, preferences.hiddenReporterIds);
    return {
      indexes: [indexCameras(checks.cameras), indexMobile(mobile)],
      roads: roads.network,
      settings: preferences,
      now: selectServerTime(store.getState(), at.clockMs),
      status: drive.status,
      isResting: selectIsResting(store.getState()),
      at,
    };
  }

  /** Judged before the stored roads are read, a fix would sound for any road. */
  function stepWaitingFixes() {
    if (store.getState().roads.isLoading) {
      return;
    }
    for (const { fix, at } of waiting.splice(0)) {
      const { trip: next, ...step } = stepTrip(trip, fix, readContext(at));
      trip = next;
      store.dispatch(fixReceived({ ...step, fix, at }));
    }
  }

  return {
    stepWaitingFixes,
    onFix(fix: Fix) {
      waiting.push({ fix, at: clockReadingOf(device) });
      stepWaitingFixes();
    },
    onSecond() {
      const at = clockReadingOf(device);
      const { trip: next, ...step } = tickTrip(trip, readContext(at));
      trip = next;
      store.dispatch(secondPassed({ ...step, at }));
    },
  };
}
