import { newCamera } from '../../domain/checks/newCamera';
import type { Point } from '../../domain/geo/sphere';
import type { Check } from '../../domain/records/check';

/** A made-up check: a fixed camera, unless `fields` say otherwise. */
export const plantCheck = (
  id: string,
  { lat, lng }: Point,
  fields: Partial<Check> = {},
): Check => ({
  ...newCamera(
    {
      type: 'fixed',
      lat,
      lng,
      endLat: null,
      endLng: null,
      roadNumber: null,
      hectometre: null,
      direction: '',
      province: 'Utrecht',
      heading: null,
      speedLimit: 100,
      nightSpeedLimit: null,
      note: null,
    },
    { id, number: 1, now: 0 },
  ),
  ...fields,
});

export const plantSection = (
  id: string,
  start: Point,
  end: Point,
  fields: Partial<Check> = {},
) =>
  plantCheck(id, start, {
    type: 'section',
    endLat: end.lat,
    endLng: end.lng,
    ...fields,
  });
