import { publicCallable } from '../calls/callable';

/** Checks expire by this clock, and Firestore's SDK does not tell a phone the time. */
export const serverTime = publicCallable('serverTime', async () => ({
  now: Date.now(),
}));
