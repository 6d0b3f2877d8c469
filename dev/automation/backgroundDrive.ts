import { pointAt } from '../../domain/geo/sphere';
import { SECOND_MS } from '../../domain/time/durations';
import { preferencesChanged } from '../../src/store/slices/preferencesSlice';
import type { HeadlessApp } from './headlessApp';

const START = { lat: 51.5, lng: 5.5 };
const SPEED_MPS = 15;

/** Turns background warnings on, drives off and hides the app. Needs the tracking loop. */
export async function driveBehindAnotherApp({
  store,
  hardware,
}: Pick<HeadlessApp, 'store' | 'hardware'>) {
  let drivenM = 0;

  function emitFix(speedMps: number, agoMs = 0) {
    drivenM += speedMps;
    hardware.emitFix({
      ...pointAt(START, 0, drivenM),
      at: Date.now() - agoMs,
      speedMps,
      headingDeg: 0,
      accuracyM: 5,
      mocked: false,
    });
  }

  const car = {
    driveOff: () => [2, 1, 0].forEach(s => emitFix(SPEED_MPS, s * SECOND_MS)),
    stand: () => emitFix(0),
  };
  const isRunning = new Promise<void>(resolve => {
    const stop = store.subscribe(
      () =>
        store.getState().drive.status.service === 'running' && resolve(stop()),
    );
  });
  hardware.changeInSettings({ location: 'always' });
  store.dispatch(
    preferencesChanged({
      disclaimerAccepted: true,
      welcomeFinished: true,
      background: true,
    }),
  );
  await isRunning;
  car.driveOff();
  hardware.set({ foreground: false });
  return car;
}
