import { z } from 'zod';
import { countField } from '../records/fields';
import { amsterdamDay } from '../time/amsterdam';

/** What a new report holds for a moment, until it gets the day's next number. */
export const UNNUMBERED = 0;

/** The number that the newest mobile check got, and on which day. */
export const dayCounterSchema = z.object({
  day: z.iso.date(),
  last: countField,
});

export type DayCounter = z.output<typeof dayCounterSchema>;

/** The day never turns back, should two servers disagree around midnight. */
export function nextNumber(
  counter: DayCounter | undefined,
  now: number,
): DayCounter {
  const today = amsterdamDay(now);
  return counter && counter.day >= today
    ? { day: counter.day, last: counter.last + 1 }
    : { day: today, last: 1 };
}
