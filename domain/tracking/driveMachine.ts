import type { Motion } from '../drive/drive.types';
import type { Fix } from '../geo/fix';
import { msBetween, type ClockReading } from '../time/clock';
import {
  HALTED_AFTER_MS,
  hasMoved,
  isCreepingSpeed,
  isDrivingSpeed,
  PARKED_AFTER_MS,
  sharperOf,
} from './parking';
import { signalAfter, type Signal } from './signal';

/** `idle` has not driven yet; `driving` lasts through jams and traffic lights. */
export type Phase = 'idle' | 'driving' | 'parked';

export type ServiceState = 'off' | 'running' | 'failed';

/** Only `transition` changes this. `health.ts` says when it is hindered. */
export interface DriveStatus {
  phase: Phase;
  /** Goes up when a drive ends, so that the next starts afresh. */
  driveNumber: number;
  /** Has stood still for a while, which may yet turn out to be parking. */
  isHalted: boolean;
  isAbroad: boolean;
  signal: Signal;
  service: ServiceState;
  isLocationOff: boolean;
  /** Until the app is next opened. */
  isPaused: boolean;
  /** Until the drive ends. */
  isMuted: boolean;
  /** The last fix that was trusted, however long ago that was. */
  lastFix: { at: ClockReading; isMoving: boolean } | null;
  /** Where the car last arrived; jitter does not move it. */
  parkingSpot: Fix | null;
  fullPowerSince: ClockReading | null;
  standingSince: ClockReading | null;
}

interface FixReceived {
  type: 'fixReceived';
  at: ClockReading;
  fix: Fix;
  /** Null when the fix is not trusted. */
  motion: Motion | null;
  isAbroad: boolean;
}

export type DriveTransition =
  | FixReceived
  | { type: 'secondPassed'; at: ClockReading }
  | { type: 'fullPowerStarted'; at: ClockReading }
  | { type: 'appShown'; at: ClockReading }
  | { type: 'watchEnded' }
  /** The watch ended in plain view, where an old position would mislead. The drive goes on. */
  | { type: 'positionForgotten' }
  | { type: 'pauseSwitched'; isPaused: boolean }
  | { type: 'muteSwitched'; isMuted: boolean; at: ClockReading }
  | { type: 'locationSwitchedOff' }
  | { type: 'serviceStarted' }
  | { type: 'serviceChecked'; isRunning: boolean }
  | { type: 'serviceSwitchedOff' };

export const initialDriveStatus: DriveStatus = {
  phase: 'idle',
  driveNumber: 0,
  isHalted: false,
  isAbroad: false,
  signal: 'searching',
  service: 'off',
  isLocationOff: false,
  isPaused: false,
  isMuted: false,
  lastFix: null,
  parkingSpot: null,
  fullPowerSince: null,
  standingSince: null,
};

export const isOnTheMove = ({ lastFix }: DriveStatus) =>
  lastFix?.isMoving ?? false;

export const expectsService = ({ service }: DriveStatus) =>
  service === 'running' || service === 'failed';

const standingMs = ({ standingSince }: DriveStatus, now: ClockReading) =>
  msBetween(standingSince ?? now, now);

const hasStoodLong = (status: DriveStatus, now: ClockReading) =>
  standingMs(status, now) >= PARKED_AFTER_MS;

const park = (status: DriveStatus): DriveStatus => ({
  ...status,
  phase: 'parked',
  driveNumber: status.driveNumber + 1,
  isMuted: false,
});

const wake = (status: DriveStatus, at: ClockReading): DriveStatus => ({
  ...status,
  phase: status.phase === 'parked' ? 'idle' : status.phase,
  standingSince: at,
});

function afterFix(
  status: DriveStatus,
  { fix, motion, at, isAbroad }: FixReceived,
): DriveStatus {
  const spot = status.parkingSpot ?? fix;
  const speedKmh = motion?.speedKmh ?? null;
  const isMoving = isDrivingSpeed(speedKmh);
  const located: DriveStatus = {
    ...status,
    ...(motion && { signal: 'live', lastFix: { at, isMoving } }),
    isLocationOff: false,
    isAbroad,
    parkingSpot: fix,
  };
  if (!hasMoved(spot, fix, isMoving && isOnTheMove(status))) {
    return { ...located, parkingSpot: sharperOf(spot, fix) };
  }
  if (status.phase === 'driving' ? isCreepingSpeed(speedKmh) : isMoving) {
    return { ...located, phase: 'driving', isHalted: false, standingSince: at };
  }
  // Even a fix too coarse to trust can show that a parked car has left.
  return status.phase === 'parked' ? wake(located, at) : located;
}

function afterTime(status: DriveStatus, now: ClockReading): DriveStatus {
  const { lastFix, fullPowerSince } = status;
  const signal = signalAfter({
    sinceFixMs: lastFix ? msBetween(lastFix.at, now) : Infinity,
    watchedMs: msBetween(fullPowerSince ?? now, now),
    isMoving: isOnTheMove(status),
  });
  const hasParked = status.phase !== 'parked' && hasStoodLong(status, now);
  const isHalted =
    status.isHalted ||
    (lastFix?.isMoving === false && standingMs(status, now) >= HALTED_AFTER_MS);
  if (signal === status.signal && isHalted === status.isHalted && !hasParked) {
    return status;
  }
  // A new search knows nothing of how the car moved before it.
  return {
    ...(hasParked ? park(status) : status),
    signal,
    isHalted,
    lastFix: signal === 'searching' ? null : lastFix,
  };
}

/** Without a watch, nothing has told that the drive ended meanwhile. */
const afterAbsence = (status: DriveStatus, at: ClockReading): DriveStatus => ({
  ...wake(hasStoodLong(status, at) ? park(status) : status, at),
  isPaused: false,
});

export function transition(
  status: DriveStatus,
  event: DriveTransition,
): DriveStatus {
  switch (event.type) {
    case 'fixReceived':
      return afterFix(status, event);
    case 'secondPassed':
      return afterTime(status, event.at);
    case 'fullPowerStarted': {
      const { at } = event;
      return afterTime(
        { ...status, fullPowerSince: at, standingSince: at },
        at,
      );
    }
    case 'appShown':
      return afterAbsence(status, event.at);
    case 'watchEnded':
      return { ...status, isLocationOff: false };
    case 'positionForgotten':
      return {
        ...status,
        signal: 'searching',
        isLocationOff: false,
        lastFix: null,
      };
    case 'pauseSwitched':
      return { ...status, isPaused: event.isPaused };
    case 'muteSwitched':
      // A car that stayed parked would never end the mute.
      return { ...wake(status, event.at), isMuted: event.isMuted };
    case 'locationSwitchedOff':
      return { ...status, isLocationOff: true };
    case 'serviceStarted':
      return { ...status, service: 'running' };
    case 'serviceChecked':
      return expectsService(status)
        ? { ...status, service: event.isRunning ? 'running' : 'failed' }
        : status;
    case 'serviceSwitchedOff':
      return { ...status, service: 'off' };
  }
}
