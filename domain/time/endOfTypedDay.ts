import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { enGB } from 'date-fns/locale/en-GB';
import { nl } from 'date-fns/locale/nl';
import { parse } from 'date-fns/parse';
import { toDate } from 'date-fns/toDate';
import { amsterdamDay, amsterdamMidnight } from './amsterdam';

// Day first, as in the Netherlands. Two-digit years go first: `yyyy` takes 27 too.
const SPELLINGS = [
  'd M yy',
  'd M yyyy',
  'yyyy M d',
  'd MMMM yy',
  'd MMMM yyyy',
];
const LAST_YEAR = 2999;

/** The day of a moment as it would be typed: "31-12-2027". */
export const typedDay = (at: number) =>
  amsterdamDay(at).split('-').reverse().join('-');

/** The last moment, in Amsterdam, of a typed day; null if it is no day or is over. */
export function endOfTypedDay(typed: string, now: number): number | null {
  const spaced = typed.trim().replace(/[\s./-]+/g, ' ');
  const day = SPELLINGS.flatMap(spelling =>
    // Without `in`, Hermes is asked to construct an arrow function, and throws.
    [nl, enGB].map(locale =>
      parse(spaced, spelling, now, { locale, in: toDate }),
    ),
  ).find(isValid);
  if (!day || day.getFullYear() > LAST_YEAR) {
    return null;
  }
  day.setDate(day.getDate() + 1);
  const end = amsterdamMidnight(format(day, 'yyyy-MM-dd')) - 1;
  return end > now ? end : null;
}
