import { Timestamp } from 'firebase/firestore';

/** `Timestamp.fromMillis` rounds down, which would bring the cursor's own document back. */
export function exactTimestamp(ms: number): Timestamp {
  const micros = Math.round(ms * 1000);
  return new Timestamp(Math.floor(micros / 1e6), (micros % 1e6) * 1000);
}
