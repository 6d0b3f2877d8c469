import { amsterdamHour, amsterdamWeekday } from '../time/amsterdam';
import { HOUR_MS } from '../time/durations';

const [SUNDAY, SATURDAY] = [0, 6];

/** On working days it begins before most commutes do. */
function isCivil(at: number): boolean {
  const isWeekend = [SATURDAY, SUNDAY].includes(amsterdamWeekday(at));
  return amsterdamHour(at) >= (isWeekend ? 9 : 7) && amsterdamHour(at) < 21;
}

/** The first moment from `at` on at which a notification wakes nobody. */
export const nextCivilMoment = (at: number): number =>
  isCivil(at) ? at : nextCivilMoment(at - (at % HOUR_MS) + HOUR_MS);
