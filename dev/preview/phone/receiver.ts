import type { Point } from '../../../domain/geo/sphere';
import { SECOND_MS } from '../../../domain/time/durations';
import type { Reading } from '../../hardware/hardware.types';
import { changeSetup, readSetup } from './setup';

/** The app takes a jump for a bad fix until it has lasted this long. */
const SETTLING_FIXES = 15;

/** Gives fixes a second apart, on a clock that may run ahead of the real one. */
export function createReceiver(emitFix: (reading: Reading) => boolean) {
  let position = readSetup().position;
  let frozen: Reading | undefined;
  let at = 0;
  let repeating: ReturnType<typeof setInterval> | undefined;

  /** Null is a second without a fix. */
  function receive(reading: Reading | null) {
    at = Math.max(Date.now(), at + SECOND_MS);
    if (reading) {
      emitFix({ ...reading, at });
    }
  }

  function standAt(point: Point | null) {
    position = point;
    frozen = undefined;
    changeSetup({ position });
  }

  async function drive(readings: Reading[]) {
    standAt(null);
    for (const reading of readings) {
      receive(reading);
      await new Promise(resolve => setTimeout(resolve));
    }
    frozen = readings.at(-1);
  }

  /** After a drive the car's clock all but stops, so that its last moment can be looked at. */
  function repeatPosition() {
    if (position) {
      receive(position);
    } else if (frozen) {
      emitFix({ ...frozen, at: ++at });
    }
  }

  /** Just ahead of the app's own second, so that a page that stalls is not taken for a tunnel. */
  function startRepeating() {
    clearInterval(repeating);
    repeating = setInterval(repeatPosition, SECOND_MS);
    setTimeout(repeatPosition);
  }

  const jumpTo = ({ lat, lng }: Point) =>
    Array<Point>(SETTLING_FIXES).fill({ lat, lng }).forEach(receive);

  return {
    receive,
    jumpTo,
    startRepeating,
    drive,
    loseSignal: () => standAt(null),
    moveTo(point: Point) {
      jumpTo(point);
      standAt(point);
    },
  };
}
