import { addListener, type UnknownAction } from '@reduxjs/toolkit';
import type { AppStore, StoreState } from '../store/store.types';
import type { Unsubscribe } from '../types/device.types';
import { together } from '../utils/disposables';

/**
 * Like `useEffect`, outside React: runs `effect` now and whenever the selected
 * value changes, after undoing its previous run. For an event, use `listen`.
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

/** Runs after every `follow` has caught up with the action. */
export const afterEachAction = (
  store: AppStore,
  effect: (action: UnknownAction) => void,
): Unsubscribe =>
  store.dispatch(addListener({ predicate: () => true, effect }));
