import { checkSchema, type Check } from '../../domain/records/check';
import { HOUR_MS } from '../../domain/time/durations';

/** A Monday, 09:00 in Amsterdam. */
export const MORNING = Date.UTC(2027, 0, 11, 8);
export const ON_THE_A2 = { lat: 52.0, lng: 5.085 };

export const aCamera = (fields = {}): Check =>
  checkSchema.parse({
    id: 'camera',
    type: 'fixed',
    number: 1,
    ...ON_THE_A2,
    province: 'Utrecht',
    speedLimit: 100,
    status: 'active',
    reportedAt: MORNING,
    confirmCount: 0,
    goneCount: 0,
    updatedAt: MORNING,
    ...fields,
  });

export const aMobileCheck = ({ reportedAt = MORNING, ...fields } = {}) =>
  aCamera({
    id: 'mobile',
    type: 'mobile',
    numberDay: '2027-01-11',
    speedLimit: null,
    reporterId: 'reporter',
    reporterName: 'Reporter',
    reportedAt,
    expiresAt: reportedAt + 3 * HOUR_MS,
    ...fields,
  });
