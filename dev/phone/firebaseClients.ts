import type * as real from '../../src/api/firebaseClients';
import { openEmulatedFirebase } from '../preview/emulatedFirebase';

/** This folder's .babelrc writes in the addresses that cli.ts sets. */
export const openFirebase: typeof real.openFirebase = (_options, persistence) =>
  openEmulatedFirebase(
    JSON.parse(process.env.EMULATOR_ADDRESSES!),
    persistence,
  );
