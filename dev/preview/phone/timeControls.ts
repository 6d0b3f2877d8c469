import type { Device } from '../../../src/types/device.types';

/** Shorter timers only put work off, and always run. */
const HOLDABLE_FROM_MS = 100;

/** Lets a test keep what lasts only seconds, however slow the machine is. */
export function createTimeControls(device: Device) {
  const { setTimeout: once, setInterval: repeat, clearInterval } = window;
  const running = { now: Date.now, uptimeMs: device.uptimeMs };
  const heldFromMs: number[] = [];

  // A timer that is held goes another round.
  const setInterval = (run: () => void, ms = 0, ...values: []) =>
    repeat(() => heldFromMs.some(from => ms >= from) || run(...values), ms);

  function setTimeout(run: () => void, ms = 0, ...values: []) {
    if (ms < HOLDABLE_FROM_MS) {
      return once(run, ms, ...values);
    }
    const timer = setInterval(() => {
      clearInterval(timer);
      run(...values);
    }, ms);
    return timer;
  }

  Object.assign(window, { setTimeout, setInterval });

  return {
    holdTimers: (fromMs: number) => heldFromMs.push(fromMs),
    releaseTimers: () => heldFromMs.pop(),

    stopClock() {
      const [now, uptimeMs] = [Date.now(), device.uptimeMs()];
      Date.now = () => now;
      device.uptimeMs = () => uptimeMs;
    },
    /** It catches up at once. */
    restartClock() {
      Date.now = running.now;
      device.uptimeMs = running.uptimeMs;
    },
  };
}
