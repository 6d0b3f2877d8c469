import { Mutex } from 'async-mutex';

const turns = new Mutex();

/** Showing takes two calls to Notifee, which a later dismissal must not overtake. */
export const inTurn = <Result>(step: () => Promise<Result>) =>
  turns.runExclusive(step);
