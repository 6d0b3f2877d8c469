import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import type { Adapters } from '../types/adapters.types';
import type { Unsubscribe } from '../types/device.types';
import type { createStore } from './createStore';
import type { Disk } from './disk';

export type AppStore = ReturnType<typeof createStore>;
export type StoreState = ReturnType<AppStore['getState']>;
export type StoreDispatch = AppStore['dispatch'];
export type Thunk<Result = void> = ThunkAction<
  Result,
  StoreState,
  Adapters & { disk: Disk },
  UnknownAction
>;

/** Work that goes on outside React for as long as the app runs. */
export type Loop = (store: AppStore, adapters: Adapters) => Unsubscribe;
