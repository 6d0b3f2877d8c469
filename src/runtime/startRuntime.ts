import type { AppStore } from '../store/store.types';
import type { Adapters } from '../types/adapters.types';
import type { Unsubscribe } from '../types/device.types';
import { together } from '../utils/disposables';
import { alertsLoop } from './alerts/alertsLoop';
import { outboxLoop } from './outbox/outboxLoop';
import { phoneLoop } from './phoneLoop';
import type { Loop } from './runtime.types';
import { sessionLoop } from './sessionLoop';
import { connectCache } from './sync/connectCache';
import { roadsLoop } from './sync/roadsLoop';
import { syncLoop } from './sync/syncLoop';
import { trackingLoop } from './tracking/trackingLoop';

const ALL_LOOPS = [
  phoneLoop,
  syncLoop,
  roadsLoop,
  sessionLoop,
  trackingLoop,
  alertsLoop,
  outboxLoop,
];

/** Resolves once what the phone has stored is loaded; waits for no network. */
export async function startRuntime(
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
