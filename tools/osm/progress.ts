import { basename } from 'node:path';

const QUIET_MS = 2000;
const STEP_PERCENT = 5;

/** Tells on standard error how far a file is read, once that takes a while. */
export function printProgress(path: string): (share: number) => void {
  const quietUntil = Date.now() + QUIET_MS;
  let printed = 0;
  return share => {
    const percent = Math.floor((share * 100) / STEP_PERCENT) * STEP_PERCENT;
    if (percent > printed && Date.now() > quietUntil) {
      console.error(`Reading ${basename(path)}: ${percent}%`);
      printed = percent;
    }
  };
}
