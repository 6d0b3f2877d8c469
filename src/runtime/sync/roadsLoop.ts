import { openRoadPack } from '../../../domain/roads/openRoadPack';
import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from '../../../domain/time/durations';
import { listen } from '../../store/listen';
import { deltaReceived } from '../../store/slices/checksSlice';
import { roadsLoaded, roadsLoadStarted } from '../../store/slices/roadsSlice';
import { startStopwatch } from '../../utils/clock';
import { together } from '../../utils/disposables';
import type { Loop } from '../runtime.types';
import { openPackCache } from './packCache';

/** The first screen goes before the work of decoding a stored pack. */
const LOAD_AFTER_MS = SECOND_MS / 2;

/** Loads the stored roads, and looks for a new edition at launch and daily. */
export const roadsLoop: Loop = (store, adapters) => {
  const cache = openPackCache('roads', openRoadPack, adapters);
  let isDue = () => true;
  let failures = 0;
  let timer: ReturnType<typeof setTimeout>;

  async function loadStored() {
    if (await cache.hasEdition()) {
      await new Promise<void>(resolve => {
        timer = setTimeout(resolve, LOAD_AFTER_MS);
      });
    }
    return cache.load();
  }

  store.dispatch(roadsLoadStarted());
  const loaded = loadStored()
    .catch(error => console.warn('The stored roads are unreadable', error))
    .then(network => store.dispatch(roadsLoaded(network ?? null)));

  function lookAgainAfter(waitMs: number) {
    const waitedMs = startStopwatch(adapters.device);
    isDue = () => waitedMs() >= waitMs;
  }

  async function update() {
    lookAgainAfter(DAY_MS);
    try {
      await loaded;
      const network = await cache.update();
      if (network) {
        store.dispatch(roadsLoaded(network));
      }
      failures = 0;
    } catch (error) {
      console.warn('The roads could not be updated', error);
      lookAgainAfter(Math.min(2 ** failures++ * MINUTE_MS, HOUR_MS));
    }
  }

  return together(
    // So the checks come first, and a phone that rests asks nothing.
    listen(store, deltaReceived, () => isDue() && update()),
    () => clearTimeout(timer),
  );
};
