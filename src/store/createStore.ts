import {
  combineReducers,
  configureStore,
  createListenerMiddleware,
} from '@reduxjs/toolkit';
import type { Adapters } from '../types/adapters.types';
import { openDisk } from './persistence/disk';
import { checksSlice } from './slices/checksSlice';
import { driveSlice } from './slices/driveSlice';
import { keptReportsReducer } from './slices/keptReportsSlice';
import { outboxReducer } from './slices/outboxSlice';
import { phoneSlice } from './slices/phoneSlice';
import { preferencesReducer } from './slices/preferencesSlice';
import { roadsSlice } from './slices/roadsSlice';
import { serverData } from './slices/serverData';
import { sessionReducer } from './slices/sessionSlice';

export function createStore(adapters: Adapters) {
  const disk = openDisk(adapters.device.storage);
  const { storage } = disk;
  const reducer = combineReducers({
    checks: checksSlice.reducer,
    drive: driveSlice.reducer,
    keptReports: keptReportsReducer(storage),
    outbox: outboxReducer(storage),
    phone: phoneSlice.reducer,
    preferences: preferencesReducer(storage),
    roads: roadsSlice.reducer,
    session: sessionReducer(storage),
    [serverData.reducerPath]: serverData.reducer,
  });
  return configureStore({
    reducer,
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: { ...adapters, disk } },
        // In a debug build these would walk every camera at every fix.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createListenerMiddleware().middleware)
        .concat(serverData.middleware),
  });
}
