import {
  bearingDeg,
  M_PER_DEG_LAT,
  metresPerDegLng,
  pointAt,
  type Point,
} from '../../domain/geo/sphere';
import type { Road, Way } from '../../domain/roads/roads.types';

const ORIGIN = { lat: 52, lng: 5 };

/** A place in the middle of the country, for drawing made-up roads in metres. */
export const at = (eastM: number, northM: number): Point => ({
  lat: ORIGIN.lat + northM / M_PER_DEG_LAT,
  lng: ORIGIN.lng + eastM / metresPerDegLng(ORIGIN.lat),
});

/** The line that runs `rightM` to the right of another. */
export const lineBeside = (points: readonly Point[], rightM: number) =>
  points.map((point, index) => {
    const from = points[index - 1] ?? point;
    const to = points[index + 1] ?? point;
    return pointAt(point, bearingDeg(from, to) + 90, rightM);
  });

/** The carriageway along a centre line, then the one back. */
export const dualCarriageway = (
  centre: readonly Point[],
  road: Partial<Road>,
  apartM = 20,
): Way[] =>
  [centre, centre.toReversed()].map(points => ({
    kind: 'motorway',
    ...road,
    isOneWay: true,
    points: lineBeside(points, apartM / 2),
  }));
