import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import type { Adapters } from '../types/adapters.types';
import type { createStore } from './createStore';
import type { Disk } from './persistence/disk';

export type AppStore = ReturnType<typeof createStore>;
export type StoreState = ReturnType<AppStore['getState']>;
export type StoreDispatch = AppStore['dispatch'];
export type Thunk<Result = void> = ThunkAction<
  Result,
  StoreState,
  Adapters & { disk: Disk },
  UnknownAction
>;
