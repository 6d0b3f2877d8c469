import { compassPointOf, type Headed } from '../../domain/checks/compassPoint';
import { directionName } from '../../domain/checks/directionName';
import { limitAt } from '../../domain/checks/limitAt';
import type { Point } from '../../domain/geo/sphere';
import { nearestTown } from '../../domain/places/towns';
import type { Check } from '../../domain/records/check';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/time/durations';
import { i18n } from '../content/i18n';
import { decimalText, momentText } from './formatting';

type Directed = Headed & Pick<Check, 'direction'>;
type Located = Point & Pick<Check, 'hectometre'>;

/** "Beide richtingen" and "naar Utrecht" need no "direction" in front. */
const READS_AS_DIRECTION =
  /^(naar|to|towards?)\s|\b(richting|direction)|(bound|waarts)$/i;
const DAYS_PER_MONTH = 30;
const DAYS_PER_YEAR = 365;

const joined = (parts: (string | null)[], separator = ' · ') =>
  parts.filter(Boolean).join(separator);

export const capitalised = (text: string) =>
  text.charAt(0).toUpperCase() + text.slice(1);

/** "direction Utrecht" or, when nobody named one, "northbound". */
export function directionText(check: Directed): string | null {
  const name = directionName(check.direction);
  if (name) {
    return READS_AS_DIRECTION.test(name)
      ? name
      : i18n.t('checks.direction', { name });
  }
  const point = compassPointOf(check);
  return point ? i18n.t(`checks.compass.${point}`) : null;
}

const hectometreText = (km: number) =>
  i18n.t('checks.hectometre', { post: decimalText(km) });

const postText = ({ hectometre }: Located) =>
  hectometre === null ? null : hectometreText(hectometre);

const townText = (point: Point) =>
  i18n.t('checks.near', { town: nearestTown(point).name });

/** "hm 45.3 · near Bunnik" */
export const locationText = (check: Located) =>
  joined([postText(check), townText(check)]);

/** Off a numbered road, the town says more than the direction, so it leads. */
export function headlineOf(
  check: Directed & Located & Pick<Check, 'roadNumber' | 'province'>,
) {
  const direction = directionText(check);
  return direction && check.roadNumber
    ? { title: capitalised(direction), subtitle: locationText(check) }
    : {
        title: capitalised(townText(check)),
        subtitle: joined([direction, postText(check), check.province]),
      };
}

function ageInDaysText(days: number): string {
  const years = Math.floor(days / DAYS_PER_YEAR);
  const months = Math.floor(days / DAYS_PER_MONTH);
  if (years > 0) {
    return i18n.t('checks.age.years', { years });
  }
  return months > 1
    ? i18n.t('checks.age.months', { months })
    : i18n.t('checks.age.days', { days });
}

/** "12 min", "1 h 5 min", "3 d". A moment ahead of a slow clock is "now". */
export function ageText(at: number, now: number): string {
  const ageMs = now - at;
  if (ageMs < MINUTE_MS) {
    return i18n.t('checks.age.now');
  }
  if (ageMs >= DAY_MS) {
    return ageInDaysText(Math.floor(ageMs / DAY_MS));
  }
  const hours = Math.floor(ageMs / HOUR_MS);
  const minutes = Math.floor((ageMs % HOUR_MS) / MINUTE_MS);
  if (hours === 0) {
    return i18n.t('checks.age.minutes', { minutes });
  }
  return minutes === 0
    ? i18n.t('checks.age.hours', { hours })
    : i18n.t('checks.age.hoursAndMinutes', { hours, minutes });
}

/** "Mobile check A12 direction Utrecht" */
export const nameText = (check: Check) =>
  joined(
    [
      i18n.t(`common.type.${check.type}`),
      check.roadNumber,
      directionText(check),
    ],
    ' ',
  );

/** When a mobile check was reported, or the limit at a camera. */
export function keyFactText(check: Check, now: number): string | null {
  if (check.type === 'mobile') {
    return i18n.t('checks.reported', {
      time: momentText(check.reportedAt, now),
    });
  }
  const kmh = limitAt(check, now);
  return kmh === null ? null : i18n.t('checks.limit', { kmh });
}

/** "Mobile check A12 direction Utrecht, hm 45.3, reported 14:10" */
export function shareText(check: Check, now: number): string {
  // A hectometre post means nothing without its road.
  const place = (check.roadNumber && postText(check)) ?? townText(check);
  return joined([nameText(check), place, keyFactText(check, now)], ', ');
}
