import { setInterval } from 'node:timers/promises';
import type {
  ScheduledEvent,
  ScheduleFunction,
} from 'firebase-functions/scheduler';
import { MINUTE_MS } from '../../domain/time/durations';
import * as server from '../../server';
import { emulatorVariable } from './environment';

// The Functions emulator loads scheduled functions, but never runs them.

const jobs = Object.values(server).filter(
  (job): job is ScheduleFunction => 'scheduleTrigger' in job.__endpoint,
);

/** Runs each of the server's scheduled functions once, in this process. */
export async function runScheduled(): Promise<void> {
  emulatorVariable('FIRESTORE_EMULATOR_HOST');
  const event: ScheduledEvent = { scheduleTime: new Date().toISOString() };
  for (const job of jobs) {
    await job.run(event);
  }
}

/** Runs them now and every minute; each is safe to run more often than it asks. */
export async function keepSchedule(): Promise<void> {
  const minutes = setInterval(MINUTE_MS, null, { ref: false });
  do {
    await runScheduled().catch(console.warn);
  } while (await minutes.next());
}
