import { encodeSectionPath } from '../../domain/checks/sectionLine';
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

/** A section whose record holds the road that it follows. */
export function aTracedSection(points, fields = {}) {
  const { lat: endLat, lng: endLng } = points.at(-1);
  const ends = { ...points[0], endLat, endLng };
  const path = encodeSectionPath(ends, points);
  return aCamera({ id: 'section', type: 'section', ...ends, path, ...fields });
}

/** A road to the north that bows out to the east on the way. */
export const bow = (northM: number, eastM: number) =>
  Array.from({ length: 61 }, (_, step) => {
    const share = step / 60;
    return north(northM * share, 4 * eastM * share * (1 - share));
  });
