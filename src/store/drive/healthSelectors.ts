import {
  hindrancesOf,
  outageOf,
  stoppageOf,
  type Vitals,
} from '../../../domain/watch/health';
import type { StoreState } from '../store.types';

/** Null until the phone has told its permissions. */
const vitalsOf = ({
  checks,
  drive,
  phone,
  preferences,
}: StoreState): Vitals | null =>
  phone.access && {
    permission: phone.access.location,
    isPrecise: phone.access.preciseLocation,
    mayNotify: phone.access.notifications,
    isLocationOff: drive.isLocationOff,
    signal: drive.signal,
    wasMoving: drive.wasMoving,
    service: drive.service,
    wantsWarnings: preferences.warnTypes.length > 0,
    wantsBackground: preferences.background,
    canSync: phone.online && !checks.hasFailed,
    dataAgeMs: checks.syncedAt === null ? null : phone.now - checks.syncedAt,
  };

const diagnosis =
  <Result>(diagnose: (vitals: Vitals) => Result, untilKnown: Result) =>
  (state: StoreState) => {
    const vitals = vitalsOf(state);
    return vitals ? diagnose(vitals) : untilKnown;
  };

export const selectOutage = diagnosis(outageOf, null);

/** A new array each time. */
export const selectHindrances = diagnosis(hindrancesOf, []);

export const selectStoppage = diagnosis(stoppageOf, null);

/** Whether warnings work, in a word. */
export function selectWatchStatus(state: StoreState) {
  const { pace, service, signal } = state.drive;
  if (selectOutage(state)) {
    return 'off';
  }
  if (pace === 'parked') {
    return 'parked';
  }
  if (signal !== 'live') {
    return 'searching';
  }
  if (state.checks.syncedAt === null) {
    return 'loading';
  }
  return service === 'running' ? 'on' : 'whileOpen';
}
