import type { Reducer } from '@reduxjs/toolkit';
import { KEY_PREFIX, persistReducer, type PersistedState } from 'redux-persist';
import { z } from 'zod';
import { MINUTE_MS } from '../../../domain/time/durations';
import type { KeyValueStorage } from '../../types/device.types';

/** The version of everything that the app keeps on the phone. */
export const FORMAT_VERSION = 2;

const FIRST_REREAD_MS = 100;

/** redux-persist stores an object that holds each field as JSON text. */
const fieldTextsSchema = z.record(z.string(), z.unknown());

function fromJson(text: unknown): unknown {
  try {
    return JSON.parse(String(text));
  } catch {
    return undefined;
  }
}

/** Whether `parsed` holds all of `stored`. It may add a later format's defaults. */
const isKept = (stored: unknown, parsed: unknown): boolean =>
  typeof stored === 'object' && stored !== null
    ? Object.entries(stored).every(([name, value]) =>
        isKept(value, (parsed as Record<string, unknown> | null)?.[name]),
      )
    : stored === parsed;

/** Gives what is whole. Damaged text is first copied to a key that no save touches. */
async function readFields(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodObject,
) {
  const text = await storage.getItem(key);
  if (text === null) {
    return undefined;
  }
  const texts = fieldTextsSchema.safeParse(fromJson(text)).data;
  const names = Object.keys(texts ?? {}).filter(name => name in schema.shape);
  const fields = schema.parse(
    Object.fromEntries(names.map(name => [name, fromJson(texts?.[name])])),
  );
  if (
    !texts ||
    names.some(name => !isKept(fromJson(texts[name]), fields[name]))
  ) {
    await storage.setItem(`${key}:damaged`, text);
  }
  return fields;
}

/** Never rejects: redux-persist would then write the defaults over what is stored. */
async function untilRead<Value>(read: () => Promise<Value>): Promise<Value> {
  for (
    let waitMs = FIRST_REREAD_MS;
    ;
    waitMs = Math.min(2 * waitMs, MINUTE_MS)
  ) {
    try {
      return await read();
    } catch (error) {
      console.warn('Stored data could not be read yet', error);
      await new Promise<void>(resolve => setTimeout(resolve, waitMs));
    }
  }
}

/**
 * Keeps the fields of a slice that `schema` names, under a key of their own.
 * Each field needs a `catch`. Nothing is written until the key has been read.
 */
export function persisted<State extends object>(
  slice: { name: string; reducer: Reducer<State>; getInitialState(): State },
  schema: z.ZodObject,
  storage: KeyValueStorage,
) {
  const initial = slice.getInitialState();
  const changedIn = (state: State) =>
    Object.fromEntries(
      Object.entries(state).filter(
        ([name, value]) => value !== initial[name as keyof State],
      ),
    );
  return persistReducer<State>(
    {
      key: slice.name,
      version: FORMAT_VERSION,
      storage,
      whitelist: Object.keys(schema.shape),
      // After a timeout, too, the defaults would be written.
      timeout: 0,
      getStoredState: () =>
        untilRead(() =>
          readFields(storage, KEY_PREFIX + slice.name, schema),
        ) as Promise<PersistedState>,
      // A read that succeeds late must not undo what has happened since the start.
      stateReconciler: (stored: State, _before: State, state: State) => ({
        ...state,
        ...stored,
        ...changedIn(state),
      }),
    },
    slice.reducer,
  );
}
