import { FieldValue, QuerySnapshot, Timestamp } from 'firebase-admin/firestore';

function replace(target: object, name: string, by: PropertyDescriptor) {
  const own = Object.getOwnPropertyDescriptor(target, name);
  Object.defineProperty(target, name, { ...by, configurable: true });
  return () =>
    own
      ? Object.defineProperty(target, name, own)
      : Reflect.deleteProperty(target, name);
}

/**
 * One clock that can skip ahead, for the phones, the server's code and the
 * database's stamps in this process. It starts in the past, since a clock that
 * runs ahead would time out every request.
 */
export function startFastClock(agoMs: number) {
  const realTime = Date.now;
  const realUptime = performance.now.bind(performance);
  let skippedMs = 0;
  const now = () => realTime() - agoMs + skippedMs;
  let latest: Timestamp | undefined;

  /** As in Firestore, writes that are made together get one stamp. */
  function stamp() {
    process.nextTick(() => (latest = undefined));
    return (latest ??= Timestamp.fromMillis(now()));
  }

  const undo = [
    replace(Date, 'now', { value: now, writable: true }),
    replace(performance, 'now', { value: () => realUptime() + skippedMs }),
    replace(FieldValue, 'serverTimestamp', { value: stamp }),
    replace(QuerySnapshot.prototype, 'readTime', { get: stamp }),
  ];
  return {
    now,
    skip(ms: number) {
      skippedMs += Math.max(0, Math.round(ms));
    },
    stop: () => undo.forEach(restore => restore()),
  };
}

export type FastClock = ReturnType<typeof startFastClock>;
