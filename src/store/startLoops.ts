import type { Adapters } from '../types/adapters.types';
import type { Unsubscribe } from '../types/device.types';
import { driveLoop } from './drive/driveLoop';
import { outboxLoop } from './outbox/outboxLoop';
import { phoneLoop } from './phoneLoop';
import { sessionLoop } from './session/sessionLoop';
import { connectCache } from './sync/connectCache';
import { syncLoop } from './sync/syncLoop';
import type { AppStore, Loop } from './store.types';
import { together } from './subscriptions';

const ALL_LOOPS = [phoneLoop, syncLoop, sessionLoop, driveLoop, outboxLoop];

/** Resolves once what the phone has stored is loaded; waits for no network. */
export async function startLoops(
  store: AppStore,
  adapters: Adapters,
  loops: Loop[] = ALL_LOOPS,
): Promise<Unsubscribe> {
  const [stopCaching] = await Promise.all([
    connectCache(store, adapters.device.storage),
    store.dispatch((_dispatch, _getState, { disk }) => disk.load(store)),
  ]);
  return together(stopCaching, ...loops.map(loop => loop(store, adapters)));
}
