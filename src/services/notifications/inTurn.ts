let lastTurn = Promise.resolve();

/** Showing takes two calls to Notifee, which a later dismissal must not overtake. */
export function inTurn(step: () => Promise<void>): Promise<void> {
  lastTurn = lastTurn.then(step, step);
  return lastTurn;
}
