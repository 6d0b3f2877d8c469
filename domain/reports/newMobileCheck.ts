import { flagFor } from '../accounts/account';
import { MOBILE_LIFETIME_MS, type Timing } from '../checks/lifetime';
import type { CallPayload } from '../contracts/callables';
import type { Province } from '../places/provinces';
import type { Check } from '../records/check';
import type { Profile } from '../records/profile';
import { UNNUMBERED } from './dayCounter';

export type Report = CallPayload<'submitReport'>;

interface Registration extends Timing {
  id: string;
  province: Province;
  reporter: Profile;
}

function startingState(
  reporter: Profile,
  now: number,
): Pick<Check, 'status' | 'flagReason'> {
  const flagReason = flagFor(reporter, now);
  return {
    status: flagReason === 'lowTrust' ? 'pending' : 'active',
    flagReason,
  };
}

export const newMobileCheck = (
  report: Report,
  { id, province, reporter, tappedAt, now }: Registration,
): Check => ({
  id,
  type: 'mobile',
  number: UNNUMBERED,
  numberDay: null,
  lat: report.lat,
  lng: report.lng,
  endLat: null,
  endLng: null,
  path: null,
  roadNumber: report.roadNumber,
  hectometre: report.hectometre,
  carriageway: report.carriageway ?? null,
  street: report.street,
  direction: report.direction,
  inferredDirection: report.inferredDirection,
  province,
  heading: report.heading,
  course: report.course,
  speedLimit: null,
  nightSpeedLimit: null,
  note: report.note,
  additions: [],
  ...startingState(reporter, now),
  reporterId: reporter.id,
  reporterName: reporter.displayName,
  reportedAt: tappedAt,
  submittedAt: Math.min(now, tappedAt + Math.floor(report.draftingMs ?? 0)),
  lastConfirmedAt: null,
  expiresAt: tappedAt + MOBILE_LIFETIME_MS,
  confirmCount: 0,
  goneCount: 0,
  goneRound: 0,
  sourceId: null,
  updatedAt: now,
});
