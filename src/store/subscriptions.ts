import type { Unsubscribe } from '../types/device.types';
import type { AppStore, StoreState } from './store.types';

/**
 * Like `useEffect`, outside React: runs `effect` now and whenever the selected
 * value changes, after undoing its previous run.
 */
export function follow<Value>(
  store: AppStore,
  select: (state: StoreState) => Value,
  effect: (value: Value) => Unsubscribe | void,
): Unsubscribe {
  let seen: unknown = Symbol('nothing yet');
  let undo: Unsubscribe | void;
  let isRunning = false;

  function catchUp() {
    // An effect may dispatch; what that changes is handled when it returns.
    while (!isRunning && !Object.is(seen, select(store.getState()))) {
      const value = select(store.getState());
      seen = value;
      isRunning = true;
      try {
        undo?.();
        undo = effect(value);
      } finally {
        isRunning = false;
      }
    }
  }

  const unsubscribe = store.subscribe(catchUp);
  catchUp();
  return together(unsubscribe, () => undo?.());
}

export const together =
  (...stops: Unsubscribe[]): Unsubscribe =>
  () =>
    stops.forEach(stop => stop());

export function every(intervalMs: number, work: () => void): Unsubscribe {
  const timer = setInterval(work, intervalMs);
  return () => clearInterval(timer);
}
