import { compassPointOf, type Headed } from '../../domain/checks/compassPoint';
import {
  directionName,
  EITHER_WAY,
  isDirectionInferred,
} from '../../domain/checks/directionName';
import { limitAt } from '../../domain/checks/limitAt';
import type { Point } from '../../domain/geo/sphere';
import { nearestTown } from '../../domain/places/towns';
import type { Check } from '../../domain/records/check';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/time/durations';
import { i18n } from '../content/i18n';
import { decimalText, momentText } from './formatting';

type Directed = Headed &
  Pick<Check, 'type' | 'direction'> &
  Partial<Pick<Check, 'inferredDirection'>>;
type Located = Point &
  Pick<Check, 'hectometre'> &
  Partial<Pick<Check, 'street'>>;
type Addressed = Directed & Located & Pick<Check, 'roadNumber' | 'province'>;

/** "Beide richtingen" and "naar Utrecht" need no "direction" in front. */
const READS_AS_DIRECTION =
  /^(naar|to|towards?)\s|\b(richting|direction)|(bound|waarts)$/i;
const DAYS_PER_MONTH = 30;
const DAYS_PER_YEAR = 365;

const joined = (parts: (string | null | undefined)[], separator = ' · ') =>
  parts.filter(Boolean).join(separator);

export const capitalised = (text: string) =>
  text.charAt(0).toUpperCase() + text.slice(1);

/** The town that we filled in for one side, of a check that warns both. */
function sideOf(check: Directed): string | null {
  const name = isDirectionInferred(check) && check.direction;
  return name && !name.includes(EITHER_WAY) && !compassPointOf(check)
    ? name
    : null;
}

/** "Utrecht" or "Utrecht or opposite". Nobody may think that they are not meant. */
export function destinationText(check: Directed): string | null {
  const name = sideOf(check);
  if (name) {
    return check.type === 'mobile'
      ? null
      : i18n.t('checks.orOpposite', { name });
  }
  return directionName(check.direction) || null;
}

/** "direction Utrecht", or else "northbound" or "both directions". */
export function directionText(check: Directed): string | null {
  const name = destinationText(check);
  const point = compassPointOf(check);
  if (name) {
    return READS_AS_DIRECTION.test(directionName(check.direction))
      ? name
      : i18n.t('checks.direction', { name });
  }
  if (point) {
    return i18n.t(`checks.compass.${point}`);
  }
  return check.type === 'mobile' ? i18n.t('checks.bothDirections') : null;
}

function seenText(check: Directed) {
  const name = check.type === 'mobile' && sideOf(check);
  return name ? i18n.t('checks.seenTowards', { name }) : null;
}

const postText = ({ hectometre }: Located) =>
  hectometre === null
    ? null
    : i18n.t('checks.hectometre', { post: decimalText(hectometre) });

const townText = (point: Point) =>
  i18n.t('checks.near', { town: nearestTown(point).name });

/** "hm 45.3 · near Bunnik" */
export const locationText = (check: Located) =>
  joined([check.street, postText(check), townText(check)]);

/** On a numbered road the direction leads; elsewhere the street or the town. */
export function headlineOf(check: Addressed) {
  const { roadNumber, street, province } = check;
  const direction = directionText(check);
  const town = townText(check);
  const title = (roadNumber && direction) || street || town;
  const facts = [direction, seenText(check), street, postText(check), town];
  return {
    title: capitalised(title),
    subtitle: joined([
      ...facts.filter(fact => fact !== title),
      title === town ? province : null,
    ]),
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

const typeText = ({ type }: Check) => i18n.t(`common.type.${type}`);

const roadText = (check: Check) =>
  joined([check.roadNumber ?? check.street, directionText(check)], ' ');

/** "Mobile check A12 direction Utrecht" */
export const nameText = (check: Check) =>
  joined([typeText(check), roadText(check)], ' ');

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

const mapLink = ({ lat, lng }: Point) =>
  `https://www.google.com/maps/search/?api=1&query=${lat.toFixed(5)},${lng.toFixed(5)}`;

/** "Mobile check A12 direction Utrecht, hm 45.3, reported 14:10", and a link. */
export function shareText(check: Check, now: number): string {
  // A hectometre post means nothing without its road.
  const post = check.roadNumber && postText(check);
  // Cameras may share a spot. A mobile check's number holds for one day only.
  const number = check.type === 'mobile' ? null : `#${check.number}`;
  const sentence = joined(
    [
      joined([typeText(check), number, roadText(check)], ' '),
      seenText(check),
      post,
      post && check.type === 'mobile' ? null : townText(check),
      keyFactText(check, now),
      check.status === 'pending'
        ? i18n.t('checks.unconfirmed').toLowerCase()
        : null,
    ],
    ', ',
  );
  return `${sentence}\n${mapLink(check)}`;
}
