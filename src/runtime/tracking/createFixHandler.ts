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

  function readContext(): TripContext {
    const at = clockReadingOf(device);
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

  return {
    onFix(fix: Fix) {
      const context = readContext();
      const { trip: next, ...step } = stepTrip(trip, fix, context);
      trip = next;
      store.dispatch(fixReceived({ ...step, fix, at: context.at }));
    },
    onSecond() {
      const context = readContext();
      const { trip: next, ...step } = tickTrip(trip, context);
      trip = next;
      store.dispatch(secondPassed({ ...step, at: context.at }));
    },
  };
}
