import { flatMetres } from './flatMetres';
import {
  bearingDeg,
  M_PER_DEG_LAT,
  metresPerDegLng,
  type Point,
} from './sphere';

/** Two points or more, with how far along the line each lies. */
export interface Line {
  points: readonly Point[];
  offsetsM: readonly number[];
  lengthM: number;
}

/** Where a line passes closest to some point. */
export interface NearestSpot extends Point {
  alongM: number;
  distanceM: number;
  headingDeg: number;
  /** How far the point lies to the right of the line; negative is to the left. */
  rightM: number;
}

export function lineThrough(points: readonly Point[]): Line {
  let lengthM = 0;
  const offsetsM = points.map((point, index) => {
    lengthM += flatMetres(points[index - 1] ?? point, point);
    return lengthM;
  });
  return { points, offsetsM, lengthM };
}

export function nearestOnLine(
  { points, offsetsM }: Line,
  { lat, lng }: Point,
): NearestSpot {
  const lngScale = metresPerDegLng(lat);
  let nearest = { index: 1, share: 0, squared: Infinity, cross: 0 };
  for (let index = 1; index < points.length; index++) {
    const from = points[index - 1] as Point;
    const to = points[index] as Point;
    const east = (lng - from.lng) * lngScale;
    const north = (lat - from.lat) * M_PER_DEG_LAT;
    const runEast = (to.lng - from.lng) * lngScale;
    const runNorth = (to.lat - from.lat) * M_PER_DEG_LAT;
    const projected =
      (east * runEast + north * runNorth) /
      (runEast * runEast + runNorth * runNorth || 1);
    const share = projected < 0 ? 0 : projected > 1 ? 1 : projected;
    const offEast = east - share * runEast;
    const offNorth = north - share * runNorth;
    const squared = offEast * offEast + offNorth * offNorth;
    if (squared < nearest.squared) {
      nearest = {
        index,
        share,
        squared,
        cross: east * runNorth - north * runEast,
      };
    }
  }
  const { index, share, squared, cross } = nearest;
  const fromM = offsetsM[index - 1] as number;
  const runM = (offsetsM[index] as number) - fromM;
  const from = points[index - 1] as Point;
  const to = points[index] as Point;
  return {
    lat: from.lat + share * (to.lat - from.lat),
    lng: from.lng + share * (to.lng - from.lng),
    alongM: fromM + share * runM,
    distanceM: Math.sqrt(squared),
    headingDeg: bearingDeg(from, to),
    rightM: cross / (runM || 1),
  };
}
