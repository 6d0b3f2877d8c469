import { MINUTE_MS, SECOND_MS } from '../time/durations';
import { MANY_CHANGES } from './checkPack';
import { COMMIT_DELAY_MS } from './cursor';

/** A refresh that takes longer counts as missed, though it may yet be answered. */
export const OVERDUE_MS = 10 * SECOND_MS;

const FOREGROUND_MS = MINUTE_MS;
const BACKGROUND_MS = 5 * MINUTE_MS;
const RETRY_MS = 10 * SECOND_MS;
/** A phone may say that it is offline when it is not. */
const OFFLINE_RETRY_MS = MINUTE_MS;

interface Situation {
  online: boolean;
  foreground: boolean;
  hasFailed: boolean;
  /** The digest is due, or the phone's clock has jumped. */
  isBehind: boolean;
  /** How many changes were heard that the cursor has not passed yet. */
  unsettled: number;
}

/** How long the server may be silent before the phone asks. */
export function refreshAfterMs(situation: Situation): number {
  if (!situation.online) {
    return OFFLINE_RETRY_MS;
  }
  if (situation.hasFailed) {
    return RETRY_MS;
  }
  if (situation.isBehind) {
    return 0;
  }
  // Until the cursor has passed an import, a new listener would read it again.
  if (situation.unsettled >= MANY_CHANGES) {
    return COMMIT_DELAY_MS + SECOND_MS;
  }
  return situation.foreground ? FOREGROUND_MS : BACKGROUND_MS;
}
