import type { Unsubscribe } from '../../src/types/device.types';

export function createSignal<Value = void>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    emit: (value: Value) => [...listeners].forEach(listener => listener(value)),
    listen(listener: (value: Value) => void): Unsubscribe {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

export function createObservable<State extends object>(initial: State) {
  const changed = createSignal<State>();
  let state = initial;
  return {
    get: () => state,
    set(changes: Partial<State>) {
      state = { ...state, ...changes };
      changed.emit(state);
    },
    listen: changed.listen,
    /** Calls the listener with the field's value, then with each change. */
    observe<Field extends keyof State>(
      field: Field,
      listener: (value: State[Field]) => void,
    ) {
      let told = state[field];
      listener(told);
      return changed.listen(() => {
        if (state[field] !== told) {
          told = state[field];
          listener(told);
        }
      });
    },
  };
}

export type Observable<State extends object> = ReturnType<
  typeof createObservable<State>
>;
