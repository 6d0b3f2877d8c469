import { setTimeout as wait } from 'node:timers/promises';
import { MINUTE_MS } from '../../domain/time/durations';
import {
  examineCameras,
  examineFormat,
  examineModerators,
  examineRoads,
  examineSchedules,
} from './contents';
import type { Finding } from './doctor.types';
import { examineIndexes } from './indexes';
import { examineFunctions, examineRules } from './signedOut';

const EXAMINATIONS = {
  Queries: examineIndexes,
  Rules: examineRules,
  Functions: examineFunctions,
  Schedules: examineSchedules,
  Format: examineFormat,
  Moderators: examineModerators,
  Cameras: examineCameras,
  Roads: examineRoads,
};

/** Every function may have to start cold, all at once. */
const PATIENCE_MS = 2 * MINUTE_MS;

const unanswered = ({ message }: Pick<Error, 'message'>): Finding => ({
  found: `could not be examined: ${message}`,
  mend: 'check GCLOUD_PROJECT, the connection and your credentials (docs/backend.md)',
});

export const examine = () =>
  Promise.all(
    Object.entries(EXAMINATIONS).map(async ([title, run]) => {
      const finding = await Promise.race([
        run().catch(unanswered),
        wait(PATIENCE_MS, unanswered({ message: 'no answer' }), { ref: false }),
      ]);
      return { title, ...finding };
    }),
  );
