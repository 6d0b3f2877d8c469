import { MOBILE_LIFETIME_MS } from '../../domain/checks/lifetime';
import type { Check, CheckType } from '../../domain/records/check';
import { nextNumber, type DayCounter } from '../../domain/reports/dayCounter';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/time/durations';
import { plantCheck } from '../drives/plantCheck';
import { seededRandom, type Random } from '../drives/random';
import { siteFor } from './sites';

/** Local cameras make up the rest. */
const SHARES = { mobile: 0.1, section: 0.05, fixed: 0.4 };
const NOTES = [
  null,
  null,
  null,
  'Achter het viaduct',
  'Grijze bus in de berm',
  'Bij het tankstation',
  'Lasergun na de oprit',
];

function sighting(reportedAt: number, now: number, random: Random) {
  const spotter = random.oneOf([1, 2, 3, 4, 5]);
  const confirmCount = random.oneOf([0, 0, 1, 2, 3, 5, 8]);
  const lastConfirmedAt = confirmCount
    ? Math.round(random.between(reportedAt, now))
    : null;
  const seenAt = lastConfirmedAt ?? reportedAt;
  return {
    speedLimit: null,
    nightSpeedLimit: null,
    note: random.oneOf(NOTES),
    reporterId: `test-spotter-${spotter}`,
    reporterName: `Test spotter ${spotter}`,
    reportedAt,
    confirmCount,
    lastConfirmedAt,
    expiresAt: seenAt + MOBILE_LIFETIME_MS,
    updatedAt: seenAt,
  };
}

function placed(id: string, type: CheckType, random: Random): Check {
  const site = siteFor(type, random);
  return plantCheck(id, site, { ...site, type });
}

function mobileChecks(count: number, now: number, random: Random): Check[] {
  let counter: DayCounter | undefined;
  return Array.from(
    { length: count },
    () => now - Math.round(random.between(MINUTE_MS, 2 * HOUR_MS)),
  )
    .sort((a, b) => a - b)
    .map((reportedAt, index) => {
      counter = nextNumber(counter, reportedAt);
      return {
        ...placed(`made-up-report-${index + 1}`, 'mobile', random),
        ...sighting(reportedAt, now, random),
        number: counter.last,
        numberDay: counter.day,
      };
    });
}

const cameras = (types: CheckType[], now: number, random: Random): Check[] =>
  types.map((type, index) => {
    const addedAt = now - Math.round(random.between(DAY_MS, 300 * DAY_MS));
    return {
      ...placed(`made-up-camera-${index + 1}`, type, random),
      number: index + 1,
      reportedAt: addedAt,
      updatedAt: addedAt,
    };
  });

/** The same checks for the same seed, all active for at least another hour. */
export function madeUpChecks(
  count: number,
  { seed = 1, now }: { seed?: number; now: number },
): Check[] {
  const random = seededRandom(seed);
  const countOf = (type: keyof typeof SHARES) =>
    Math.round(count * SHARES[type]);
  const cameraTypes = Array<CheckType>(count - countOf('mobile'))
    .fill('local')
    .fill('section', 0, countOf('fixed') + countOf('section'))
    .fill('fixed', 0, countOf('fixed'));
  return [
    ...cameras(cameraTypes, now, random),
    ...mobileChecks(countOf('mobile'), now, random),
  ];
}
