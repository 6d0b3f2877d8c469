import { isNewAccount } from '../accounts/account';
import { TRUSTED_FROM } from '../accounts/trust';
import { MOBILE_LIFETIME_MS, type Timing } from '../checks/lifetime';
import type { CallPayload } from '../contracts/callables';
import type { Province } from '../places/provinces';
import type { Check } from '../records/check';
import type { Profile } from '../records/profile';
import type { DayCounter } from './dayCounter';

export type Report = CallPayload<'submitReport'>;

interface Registration extends Timing {
  id: string;
  counter: DayCounter;
  province: Province;
  reporter: Profile;
}

function startingState(
  reporter: Profile,
  now: number,
): Pick<Check, 'status' | 'flagReason'> {
  if (reporter.trustScore < TRUSTED_FROM) {
    return { status: 'pending', flagReason: 'lowTrust' };
  }
  const flagReason = isNewAccount(reporter, now) ? 'newAccount' : null;
  return { status: 'active', flagReason };
}

export const newMobileCheck = (
  report: Report,
  { id, counter, province, reporter, tappedAt, now }: Registration,
): Check => ({
  id,
  type: 'mobile',
  number: counter.last,
  numberDay: counter.day,
  lat: report.lat,
  lng: report.lng,
  endLat: null,
  endLng: null,
  path: null,
  roadNumber: report.roadNumber,
  street: null,
  hectometre: report.hectometre,
  direction: report.direction,
  inferredDirection: null,
  province,
  heading: report.heading,
  course: report.course,
  speedLimit: null,
  nightSpeedLimit: null,
  note: report.note,
  ...startingState(reporter, now),
  reporterId: reporter.id,
  reporterName: reporter.displayName,
  reportedAt: tappedAt,
  lastConfirmedAt: null,
  expiresAt: tappedAt + MOBILE_LIFETIME_MS,
  confirmCount: 0,
  goneCount: 0,
  sourceId: null,
  updatedAt: now,
});
