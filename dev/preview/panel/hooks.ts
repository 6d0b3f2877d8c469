import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { every } from '../../../src/utils/disposables';
import type { Observable } from '../../hardware/observable';

export const useObserved = <State extends object>({
  listen,
  get,
}: Observable<State>) => useSyncExternalStore(listen, get);

export function useInterval(intervalMs: number, action: () => void) {
  const act = useEffectEvent(action);
  useEffect(() => every(intervalMs, () => act()), [intervalMs]);
}
