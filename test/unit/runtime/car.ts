import { createMemoryStorage } from '../../../dev/hardware/memoryStorage';
import { createSimulatedDevice } from '../../../dev/hardware/simulatedDevice';
import { KMH_PER_MPS } from '../../../domain/geo/fix';
import type { Preferences } from '../../../domain/preferences/preferences';
import type { Check } from '../../../domain/records/check';
import { alertsLoop } from '../../../src/runtime/alerts/alertsLoop';
import { phoneLoop } from '../../../src/runtime/phoneLoop';
import type { Loop } from '../../../src/runtime/runtime.types';
import { startRuntime } from '../../../src/runtime/startRuntime';
import { trackingLoop } from '../../../src/runtime/tracking/trackingLoop';
import { createStore } from '../../../src/store/createStore';
import { deltaReceived } from '../../../src/store/slices/checksSlice';
import { preferencesChanged } from '../../../src/store/slices/preferencesSlice';
import { accountChanged } from '../../../src/store/slices/sessionSlice';
import type { StoreState } from '../../../src/store/store.types';
import { MORNING } from '../../support/checks';
import { north } from '../../support/road';

type Conditions = Parameters<typeof createSimulatedDevice>[0];

type Options = Conditions & {
  checks?: Check[];
  preferences?: Partial<Preferences>;
  userId?: string;
  moreLoops?: Loop[];
};

export const IN_BACKGROUND_TOO = {
  location: 'always',
  preferences: { background: true },
} as const;

export const wait = (seconds: number) =>
  jest.advanceTimersByTimeAsync(seconds * 1000);

beforeEach(() => jest.useFakeTimers({ now: MORNING }));
afterEach(() => jest.clearAllTimers());

/** The real store on a simulated phone, in a car 2 km south of the test camera. */
export async function startCar({
  checks,
  preferences,
  userId,
  moreLoops = [],
  ...conditions
}: Options = {}) {
  const phone = createSimulatedDevice({
    storage: createMemoryStorage(),
    ...conditions,
  });
  const adapters = {
    device: phone.device,
    backend: { setOnline: async () => {} } as any,
  };
  const store = createStore(adapters);
  const starting = startRuntime(store, adapters, [
    phoneLoop,
    ...moreLoops,
    trackingLoop,
    alertsLoop,
  ]);
  await wait(0.01);
  const quit = await starting;
  const deliver = (changes: Check[]) =>
    store.dispatch(deltaReceived({ changes, cursor: 0, syncedAt: Date.now() }));
  if (checks) {
    deliver(checks);
  }
  store.dispatch(
    preferencesChanged({ disclaimerAccepted: true, ...preferences }),
  );
  store.dispatch(
    accountChanged(userId ? { id: userId, email: 'driver@example.com' } : null),
  );
  await wait(0.1);
  let alongM = -2000;

  async function go(seconds: number, kmh: number) {
    const speedMps = kmh / KMH_PER_MPS;
    for (let second = 0; second < seconds; second++) {
      await wait(1);
      alongM += speedMps;
      phone.emitFix({ ...north(alongM), speedMps, headingDeg: 360 });
    }
    await wait(0);
  }

  return {
    ...phone,
    dispatch: store.dispatch,
    see: <Value>(select: (state: StoreState) => Value) =>
      select(store.getState()),
    deliver,
    quit,
    go,
    driveTo: (metres: number, kmh = 100) =>
      go((metres - alongM) / (kmh / KMH_PER_MPS), kmh),
    async tunnel(seconds: number, kmh = 100) {
      await wait(seconds);
      alongM += (seconds * kmh) / KMH_PER_MPS;
    },
    async change(changes: Parameters<typeof phone.set>[0]) {
      phone.set(changes);
      await wait(0);
    },
    spoken: () => phone.logged('spoken').map(({ text }) => text),
    tones: () => phone.logged('played').map(({ tone }) => tone),
    notices: () => phone.activity.get().notices,
  };
}
