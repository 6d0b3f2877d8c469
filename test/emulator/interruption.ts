const PARENT_CHECK_MS = 250;
const firstParent = process.ppid;

/** From this call on, an interruption aborts the signal instead of the process. */
export function interruptionSignal(): AbortSignal {
  const controller = new AbortController();
  const abort = () => controller.abort();
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, abort);
  }
  // A signal sent to npm alone ends the shell between us, and gets no further.
  const watch: unknown = setInterval(
    () => process.ppid !== firstParent && abort(),
    PARENT_CHECK_MS,
  );
  // React Native's types, which this project loads, call a timer a number.
  (watch as NodeJS.Timeout).unref();
  return controller.signal;
}
