import { SECOND_MS } from '../../domain/time/durations';
import type { Unsubscribe } from '../types/device.types';

/** Enough for a page or a part at 100 kbit/s, and less than one refresh. */
const DEADLINE_MS = 40 * SECOND_MS;

/** On a stalled connection, the SDK itself waits for minutes. */
export function startDeadline(onPassed: (error: Error) => void): Unsubscribe {
  const timer = setTimeout(
    () => onPassed(new Error('Firestore did not answer in time')),
    DEADLINE_MS,
  );
  return () => clearTimeout(timer);
}

export const withDeadline = <Answer>(request: Promise<Answer>) =>
  new Promise<Answer>((resolve, reject) => {
    request.finally(startDeadline(reject)).then(resolve, reject);
  });
