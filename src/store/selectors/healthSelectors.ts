import { lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { outlookOf } from '../../../domain/drive/outlook';
import {
  driveModeOf,
  freshnessOf,
  limitationsOf,
  outageOf,
  stopReasonOf,
  type Health,
} from '../../../domain/tracking/health';
import type { StoreState } from '../store.types';
import { selectIsEstimate, selectMotion } from './driveSelectors';
import { selectNow } from './timeSelectors';

/** Null until the phone has told its permissions. */
const selectHealth = ({
  checks,
  drive,
  phone,
  preferences,
}: StoreState): Health | null =>
  phone.permissions && {
    ...drive.status,
    permission: phone.permissions.location,
    isPrecise: phone.permissions.preciseLocation,
    mayNotify: phone.permissions.notifications,
    lacksVoice: preferences.voice && !phone.hasVoice,
    wantsWarnings: preferences.warnTypes.length > 0,
    wantsBackground: preferences.background,
    canSync: phone.online && !checks.hasFailed,
    dataAgeMs: checks.syncedAt === null ? null : phone.now - checks.syncedAt,
  };

const diagnosis =
  <Result>(diagnose: (health: Health) => Result, untilKnown: Result) =>
  (state: StoreState) => {
    const health = selectHealth(state);
    return health ? diagnose(health) : untilKnown;
  };

export const selectOutage = diagnosis(outageOf, null);

/** A new array each time. */
export const selectLimitations = diagnosis(limitationsOf, []);

export const selectStopReason = diagnosis(stopReasonOf, null);

const selectDriveMode = diagnosis(driveModeOf, 'idle');

/** Whether warnings work, in a word. */
export function selectWarningStatus(state: StoreState) {
  const { service, signal, isMuted } = state.drive.status;
  const mode = selectDriveMode(state);
  if (mode === 'hindered') {
    return selectOutage(state) === 'abroad' ? 'abroad' : 'off';
  }
  if (mode === 'parked' || mode === 'paused') {
    return mode;
  }
  if (signal !== 'live') {
    return 'searching';
  }
  if (state.checks.syncedAt === null) {
    return 'loading';
  }
  if (isMuted) {
    return 'muted';
  }
  return service === 'running' ? 'on' : 'whileOpen';
}

const selectFreshness = diagnosis(freshnessOf, 'none');

const lastOutlookOf = lruMemoize(outlookOf, shallowEqual);

export const selectOutlook = (state: StoreState) =>
  lastOutlookOf({
    car: selectIsEstimate(state) ? null : selectMotion(state),
    roads: state.drive.view.road && state.roads.network,
    cameras: state.checks.cameras,
    mobile: state.checks.mobile,
    data: selectFreshness(state),
    warnTypes: state.preferences.warnTypes,
    now: selectNow(state),
  });
