import type { Fix } from '../../../domain/geo/fix';
import { hasDrivenOff, PARKED_AFTER_MS } from '../../../domain/watch/parking';
import { signalAfter } from '../../../domain/watch/signal';
import type { Device } from '../../types/device.types';
import { carParked, driveChanged, signalChanged } from '../slices/driveSlice';
import type { AppStore } from '../store.types';
import { startStopwatch } from '../sync/stopwatch';
import type { TakeFix } from './takeFixes';

/** Tells from the fixes, and from their absence, how the signal and the car are. */
export function createLookout(
  store: AppStore,
  device: Device,
  takeFix: TakeFix,
) {
  const drive = () => store.getState().drive;
  let sinceFixMs = () => Infinity;
  let watchedMs = startStopwatch(device);
  let standingMs = watchedMs;
  let spot: Fix | null = null;

  function wake() {
    standingMs = startStopwatch(device);
    if (drive().pace === 'parked') {
      store.dispatch(driveChanged({ pace: 'idle' }));
    }
  }

  function onFix(fix: Fix) {
    if (drive().pace !== 'parked' || !spot) {
      spot = fix;
    } else if (hasDrivenOff(spot, fix)) {
      wake();
    }
    if (takeFix(fix)) {
      sinceFixMs = startStopwatch(device);
      standingMs = drive().wasMoving ? sinceFixMs : standingMs;
    }
  }

  function onTick() {
    const { signal: known, wasMoving } = drive();
    const signal = signalAfter({
      sinceFixMs: sinceFixMs(),
      watchedMs: watchedMs(),
      wasMoving,
    });
    if (signal !== known) {
      store.dispatch(signalChanged(signal));
    }
    if (standingMs() >= PARKED_AFTER_MS) {
      store.dispatch(carParked());
    }
  }

  function onFullPower() {
    watchedMs = startStopwatch(device);
    standingMs = watchedMs;
    onTick();
  }

  return { wake, onFix, onTick, onFullPower };
}
