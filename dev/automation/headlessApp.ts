import { randomUUID } from 'node:crypto';
import { inMemoryPersistence } from 'firebase/auth';
import { createBackend } from '../../src/api/createBackend';
import type { Loop } from '../../src/runtime/runtime.types';
import { startRuntime } from '../../src/runtime/startRuntime';
import { createStore } from '../../src/store/createStore';
import { listen } from '../../src/store/listen';
import {
  outcomeReached,
  type OutboxEvent,
} from '../../src/store/slices/outboxSlice';
import type { StoreState } from '../../src/store/store.types';
import type { Credentials } from '../../src/types/accounts.types';
import { createSimulatedDevice } from '../hardware/simulatedDevice';
import { openEmulatedFirebase } from '../preview/emulatedFirebase';
import { openRadioLink, type RadioLink } from '../preview/server/radioLink';

type Options = Parameters<typeof createSimulatedDevice>[0] & {
  user?: Credentials;
  loops?: Loop[];
  link?: RadioLink;
};

/** The app without its screens, in Node, against the emulators. */
export async function startHeadlessApp({
  user,
  loops,
  link,
  ...conditions
}: Options) {
  link ??= await openRadioLink();
  const backend = createBackend(
    openEmulatedFirebase(link.addresses, inMemoryPersistence, randomUUID()),
  );
  const hardware = createSimulatedDevice(conditions);
  const adapters = { backend, device: hardware.device };
  const store = createStore(adapters);

  const outcomes: OutboxEvent[] = [];
  listen(store, outcomeReached, ({ payload }) => outcomes.push(payload));

  const until = (isSo: (state: StoreState) => unknown) =>
    new Promise<void>(resolve => {
      const unsubscribe = store.subscribe(look);
      function look() {
        if (isSo(store.getState())) {
          unsubscribe();
          resolve();
        }
      }
      look();
    });

  if (user) {
    await backend.accounts.signIn(user);
  }
  const stopRuntime = await startRuntime(store, adapters, loops);
  if (user) {
    await until(state => state.session.account);
  }

  function stop() {
    stopRuntime();
    link?.close();
  }

  return { store, backend, hardware, link, outcomes, until, stop };
}

export type HeadlessApp = Awaited<ReturnType<typeof startHeadlessApp>>;
