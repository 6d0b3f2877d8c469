import type { Store } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';
import { KEY_PREFIX, persistStore, type Persistor } from 'redux-persist';
import { SECOND_MS } from '../../../domain/time/durations';
import type { KeyValueStorage } from '../../types/device.types';

/** Warnings must start even when the disk cannot be read. */
const LOAD_PATIENCE_MS = 3 * SECOND_MS;

/**
 * Sits between redux-persist and the phone's storage. By itself, redux-persist
 * lets writes overtake each other, and forgets one that failed.
 */
export function openDisk(storage: KeyValueStorage) {
  const unwritten = new Map<string, string>();
  const writes = new Mutex();
  let persistor: Persistor | undefined;

  async function writeNewest(key: string) {
    const text = unwritten.get(key);
    if (text !== undefined) {
      await storage.setItem(key, text);
    }
    if (unwritten.get(key) === text) {
      unwritten.delete(key);
    }
  }

  const writeInTurn = (key: string) =>
    writes.runExclusive(() => writeNewest(key));

  return {
    storage: {
      ...storage,
      setItem(key: string, text: string) {
        unwritten.set(key, text);
        return writeInTurn(key);
      },
    },

    /** What is still unread when this resolves joins the store later. */
    load: (store: Store) =>
      new Promise<void>(resolve => {
        const patience = setTimeout(resolve, LOAD_PATIENCE_MS);
        persistor = persistStore(store, null, () => {
          clearTimeout(patience);
          resolve();
        });
      }),

    /** Writes a loaded slice without delay; rejects if the phone refuses. */
    async save(sliceName: string) {
      await persistor?.flush();
      await writeInTurn(KEY_PREFIX + sliceName);
    },
  };
}

export type Disk = ReturnType<typeof openDisk>;
