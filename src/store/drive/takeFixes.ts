import { lruMemoize } from '@reduxjs/toolkit';
import { indexChecks } from '../../../domain/drive/checkIndex';
import type { DriveEvent } from '../../../domain/drive/drive.types';
import { initialDriveState, stepDrive } from '../../../domain/drive/stepDrive';
import type { Fix } from '../../../domain/geo/fix';
import { fixBelieved } from '../slices/driveSlice';
import type { AppStore } from '../store.types';
import { withoutWordsOf } from '../sync/shownMobile';

/** Answers whether the fix was believed. */
export type TakeFix = (fix: Fix) => boolean;

/** Steps the drive: the view goes to the store, then the events to `onEvents`. */
export function takeFixes(
  store: AppStore,
  onEvents: (events: DriveEvent[]) => void,
): TakeFix {
  // Two indexes, so that a new report does not rebuild the whole catalogue's.
  const indexCameras = lruMemoize(indexChecks);
  const indexMobile = lruMemoize(indexChecks);
  const hideWords = lruMemoize(withoutWordsOf);
  let drive = initialDriveState;

  return fix => {
    const { checks, preferences } = store.getState();
    const mobile = hideWords(checks.mobile, preferences.hiddenReporterIds);
    const { state, view, events } = stepDrive(drive, fix, {
      indexes: [indexCameras(checks.cameras), indexMobile(mobile)],
      settings: preferences,
      now: Date.now() - checks.clockLeadMs,
    });
    const isBelieved = view !== drive.view;
    drive = state;
    if (isBelieved) {
      store.dispatch(fixBelieved({ view, isMocked: fix.mocked }));
      onEvents(events);
    }
    return isBelieved;
  };
}
