import { lruMemoize } from '@reduxjs/toolkit';
import { indexChecks } from '../../../domain/drive/checkIndex';
import { initialDriveState, stepDrive } from '../../../domain/drive/stepDrive';
import type { Fix } from '../../../domain/geo/fix';
import { withoutHiddenText } from '../../store/selectors/checkSelectors';
import { selectIsResting } from '../../store/selectors/driveSelectors';
import { selectServerTime } from '../../store/selectors/timeSelectors';
import { fixReceived } from '../../store/slices/driveSlice';
import type { AppStore } from '../../store/store.types';
import type { Device } from '../../types/device.types';
import { clockReadingOf } from '../../utils/clock';

/** Steps the drive with each fix, and dispatches the result as one action. */
export function createFixHandler(store: AppStore, device: Device) {
  // Two indexes, so that a new report does not rebuild the whole catalogue's.
  const indexCameras = lruMemoize(indexChecks);
  const indexMobile = lruMemoize(indexChecks);
  const hideText = lruMemoize(withoutHiddenText);
  let drive = initialDriveState;

  return function onFix(fix: Fix) {
    const at = clockReadingOf(device);
    const { checks, preferences, roads } = store.getState();
    const mobile = hideText(checks.mobile, preferences.hiddenReporterIds);
    const { state, view, events } = stepDrive(drive, fix, {
      indexes: [indexCameras(checks.cameras), indexMobile(mobile)],
      roads: roads.network,
      settings: selectIsResting(store.getState())
        ? { ...preferences, warnTypes: [], roadSpeedAlert: false }
        : preferences,
      now: selectServerTime(store.getState(), at.clockMs),
    });
    const isTrusted = view !== drive.view;
    drive = state;
    store.dispatch(
      fixReceived({ fix, at, view: isTrusted ? view : null, events }),
    );
  };
}
