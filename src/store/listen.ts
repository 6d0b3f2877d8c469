import { addListener, type UnknownAction } from '@reduxjs/toolkit';
import type { Unsubscribe } from '../types/device.types';
import type { AppStore } from './store.types';

/** Hears an event, once the reducers and the store's subscribers have had it. */
export const listen = <Event extends UnknownAction>(
  { dispatch }: Pick<AppStore, 'dispatch'>,
  { match }: { match: (action: unknown) => action is Event },
  effect: (event: Event) => void,
): Unsubscribe => dispatch(addListener({ matcher: match, effect }));
