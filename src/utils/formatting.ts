import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { nl } from 'date-fns/locale/nl';
import { parseISO } from 'date-fns/parseISO';
import { amsterdamDay, amsterdamTime } from '../../domain/time/amsterdam';
import { currentLanguage } from '../content/i18n';

const dateLocale = () => ({ en: enGB, nl })[currentLanguage()];

/** "11 Jan 2027", in Amsterdam. */
export const dateText = (at: number, pattern = 'd MMM yyyy') =>
  format(parseISO(amsterdamDay(at)), pattern, { locale: dateLocale() });

export const dateTimeText = (at: number) =>
  `${dateText(at)} ${amsterdamTime(at)}`;

/** "14:10", with the date in front when that is not today. */
export const momentText = (at: number, now: number) =>
  amsterdamDay(at) === amsterdamDay(now) ? amsterdamTime(at) : dateTimeText(at);

/** One decimal, with a comma in Dutch. */
export const decimalText = (value: number) =>
  value.toFixed(1).replace('.', currentLanguage() === 'nl' ? ',' : '.');

export function distanceText(metres: number): string {
  const tens = Math.round(metres / 10) * 10;
  if (tens < 1000) {
    return `${tens} m`;
  }
  const km = tens / 1000;
  return `${km < 10 ? decimalText(km) : Math.round(km)} km`;
}
