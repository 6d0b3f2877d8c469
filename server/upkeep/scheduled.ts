import { onSchedule } from 'firebase-functions/scheduler';
import { FUNCTIONS_REGION } from '../../domain/contracts/callables';

/** What one run leaves undone, the next one finds. */
export const scheduled = (
  schedule: string,
  job: (now: number) => Promise<void>,
) =>
  onSchedule(
    {
      schedule,
      region: FUNCTIONS_REGION,
      maxInstances: 1,
      timeoutSeconds: 240,
    },
    () => job(Date.now()),
  );
