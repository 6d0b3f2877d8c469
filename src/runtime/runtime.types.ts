import type { AppStore } from '../store/store.types';
import type { Adapters } from '../types/adapters.types';
import type { Unsubscribe } from '../types/device.types';

/** Work that goes on outside React for as long as the app runs. */
export type Loop = (store: AppStore, adapters: Adapters) => Unsubscribe;
