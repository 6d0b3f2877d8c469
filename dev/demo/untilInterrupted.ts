import { SECOND_MS } from '../../domain/time/durations';

const firstParent = process.ppid;

export const untilInterrupted = () =>
  new Promise<void>(resolve => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
      process.on(signal, () => resolve());
    }
    // A signal sent to npm alone ends the shell between us, and no more.
    setInterval(
      () => process.ppid !== firstParent && resolve(),
      SECOND_MS,
    ).unref();
  });
