import { cacheOf } from '../../dev/seed/cachedChecks';
import type { Check } from '../../domain/records/check';
import { MORNING } from '../support/checks';
import { north } from '../support/road';
import { newPhone, settled } from './newPhone';

export const wait = (seconds: number) => settled(seconds * 1000);

afterEach(() => jest.clearAllTimers());

/** Just enough of one to tell when the phone talks to it. */
function standInServer(checks: Check[]) {
  const answer = async value =>
    server.isReachable ? value : Promise.reject(new Error('unavailable'));
  const server = {
    isReachable: true,
    listeners: 0,
    calls: [] as any[],
    backend: {
      setOnline() {},
      async call(name, input) {
        if (name === 'serverTime') {
          return answer({ now: Date.now() });
        }
        server.calls.push(await answer({ name, ...input }));
        return { checkId: input.actionId, status: 'active', merged: false };
      },
      checks: {
        pack: () =>
          answer({
            checks: checks.filter(({ type }) => type === 'mobile'),
            readAt: Date.now(),
          }),
        camerasChanged: () => answer([]),
        changedAfter: () => answer([]),
        byIds: () => answer([]),
        observeAfter(_cursor, onChanges, onLost) {
          server.listeners++;
          answer([]).then(onChanges, onLost);
          return () => server.listeners--;
        },
      },
    },
  };
  return server;
}

/** The runtime on the real adapters, without screens, 2 km south of the test camera. */
export async function runningApp({
  checks = [] as Check[],
  preferences = {},
  granted = 'always' as 'always' | 'whileUsing',
  userId = 'driver' as string | null,
} = {}) {
  const phone = newPhone();
  jest.setSystemTime(MORNING);
  phone.permissions.granted = granted;
  phone.tray.isAllowed = true;
  (await cacheOf(checks, MORNING)).forEach((value, key) =>
    phone.disk.set(key, value),
  );

  const server = standInServer(checks);
  const adapters = { device: phone.device, backend: server.backend };
  // Loaded afresh, along with the libraries.
  const load = (path: string) => require(`../../src/${path}`);
  const store = load('store/createStore').createStore(adapters);
  const signIn = id =>
    store.dispatch(
      load('store/slices/sessionSlice').accountChanged(id && { id, email: '' }),
    );
  await Promise.all([
    load('runtime/startRuntime').startRuntime(store, adapters, [
      load('runtime/phoneLoop').phoneLoop,
      load('runtime/tracking/trackingLoop').trackingLoop,
      load('runtime/alerts/alertsLoop').alertsLoop,
      load('runtime/sync/syncLoop').syncLoop,
      load('runtime/outbox/outboxLoop').outboxLoop,
    ]),
    wait(0.1),
  ]);
  store.dispatch(
    load('store/slices/preferencesSlice').preferencesChanged({
      disclaimerAccepted: true,
      background: true,
      ...preferences,
    }),
  );
  signIn(userId);
  await wait(1);
  let alongM = -2000;

  async function go(seconds: number, kmh: number) {
    for (let second = 0; second < seconds; second++) {
      alongM += kmh / 3.6;
      phone.gps.deliver({ ...north(alongM), speed: kmh / 3.6, heading: 360 });
      await wait(1);
    }
  }

  return {
    ...phone,
    server,
    calls: server.calls,
    signIn,
    go,
    driveTo: (metres: number, kmh = 100) =>
      go((metres - alongM) / (kmh / 3.6), kmh),
    async become(state: 'active' | 'background') {
      phone.lifecycle.become(state);
      await wait(0);
    },
    notices: () => [...phone.tray.shown.values()],
    limitations: () =>
      load('store/selectors/healthSelectors').selectLimitations(
        store.getState(),
      ),
  };
}

/** On the move, behind a navigation app. */
export async function appOutOfSight(...options: Parameters<typeof runningApp>) {
  const app = await runningApp(...options);
  await app.go(10, 100);
  await app.become('background');
  return app;
}
