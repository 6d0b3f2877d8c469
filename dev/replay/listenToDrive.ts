import { install } from '@sinonjs/fake-timers';
import type { DriveEvent } from '../../domain/drive/drive.types';
import type { Fix } from '../../domain/geo/fix';
import type { Preferences } from '../../domain/preferences/preferences';
import type { Check } from '../../domain/records/check';
import type { RoadNetwork } from '../../domain/roads/roads.types';
import { initialTrip, type Trip } from '../../domain/tracking/trip';
import { i18n } from '../../src/content/i18n';
import { playSounds } from '../../src/runtime/alerts/sound/playSounds';
import { createFixHandler } from '../../src/runtime/tracking/createFixHandler';
import { watchPosition } from '../../src/runtime/tracking/watchPosition';
import { createStore } from '../../src/store/createStore';
import { listen } from '../../src/store/listen';
import { cacheLoaded } from '../../src/store/slices/checksSlice';
import { driveStepped } from '../../src/store/slices/driveSlice';
import { permissionsChanged } from '../../src/store/slices/phoneSlice';
import { preferencesChanged } from '../../src/store/slices/preferencesSlice';
import { roadsLoaded } from '../../src/store/slices/roadsSlice';
import type { Adapters } from '../../src/types/adapters.types';
import type { Loudspeaker, Tone } from '../../src/types/device.types';
import { together } from '../../src/utils/disposables';
import { createSimulatedDevice } from '../hardware/simulatedDevice';

/** A phone's voice at its usual pace, so that sentences wait for each other. */
const MS_PER_LETTER = 70;
const TONE_MS = 800;
/** The app's second ticks just after a fix that comes on a whole second. */
const LEAD_MS = 999;

/** For a track from another country, on which the app itself would be silent. */
const WITHOUT_BORDER: Trip = {
  ...initialTrip,
  area: { zone: 'inland', centre: { lat: 0, lng: 0 }, radiusM: Infinity },
};

type Heard = { kind: 'speech'; text: string } | { kind: 'tone'; tone: Tone };

export type ReplayEvent = (DriveEvent | Heard) & { at: number };

interface Setting {
  checks: Check[];
  roads: RoadNetwork | null;
  preferences: Partial<Preferences>;
  hasBorder: boolean;
}

function recordingLoudspeaker(record: (heard: Heard) => void): Loudspeaker {
  const pause = (ms: number) => new Promise(done => setTimeout(done, ms));
  return {
    ...createSimulatedDevice().device.loudspeaker,
    async speak(text, _language, onStart) {
      record({ kind: 'speech', text });
      onStart?.();
      await pause(text.length * MS_PER_LETTER);
      return 'ended';
    },
    async play(tone) {
      record({ kind: 'tone', tone });
      await pause(TONE_MS);
    },
  };
}

/** Runs the app's own store, position watch and sound queue on the track's clock. */
export async function listenToDrive(
  fixes: readonly Fix[],
  { checks, roads, preferences, hasBorder }: Setting,
): Promise<ReplayEvent[]> {
  await i18n.changeLanguage('en');
  const clock = install({
    now: (fixes[0]?.at ?? 0) - LEAD_MS,
    toFake: [
      'Date',
      'performance',
      'setTimeout',
      'clearTimeout',
      'setInterval',
      'clearInterval',
    ],
  });
  const events: ReplayEvent[] = [];
  const record = (event: DriveEvent | Heard) =>
    events.push({ ...event, at: clock.now });
  const { device, emitFix } = createSimulatedDevice();
  // Nothing that runs here reaches for the backend.
  const store = createStore({ device } as Adapters);
  store.dispatch(permissionsChanged(await device.permissions.read()));
  store.dispatch(
    preferencesChanged({ ...preferences, disclaimerAccepted: true }),
  );
  store.dispatch(cacheLoaded({ ...store.getState().checks, cameras: checks }));
  if (roads) {
    store.dispatch(roadsLoaded(roads));
  }
  const stop = together(
    listen(store, driveStepped, ({ payload }) =>
      payload.events.forEach(record),
    ),
    playSounds(store, recordingLoudspeaker(record)),
    watchPosition(
      store,
      device,
      createFixHandler(store, device, hasBorder ? initialTrip : WITHOUT_BORDER),
    ),
  );
  try {
    for (const fix of fixes) {
      await clock.tickAsync(Math.max(0, fix.at - clock.now));
      clock.setSystemTime(fix.at);
      emitFix(fix);
    }
    stop();
    await clock.runAllAsync();
    return events;
  } finally {
    clock.uninstall();
  }
}
