import { pointAt } from '../../domain/geo/sphere';
import { aCamera, ON_THE_A2 } from './checks';

/** A spot on a straight road due north, counted from where `aCamera` stands. */
export const north = (metres: number, eastM = 0) =>
  pointAt(pointAt(ON_THE_A2, 0, metres), 90, eastM);

export function aSection(
  fromM: number,
  toM: number,
  { eastM = 0, ...fields }: any = {},
) {
  const end = north(toM, eastM);
  return aCamera({
    id: 'section',
    type: 'section',
    ...north(fromM, eastM),
    endLat: end.lat,
    endLng: end.lng,
    ...fields,
  });
}
