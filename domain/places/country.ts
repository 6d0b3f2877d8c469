import whichPolygon from 'which-polygon';
import { pointAt, type Point } from '../geo/sphere';
import { lazy } from './lazy';
import { countryOutline } from './outlines';

const COMPASS_DEG = [0, 45, 90, 135, 180, 225, 270, 315];

const countryUnder = lazy(() => whichPolygon(countryOutline));

export const isInCountry = ({ lat, lng }: Point) =>
  countryUnder()([lng, lat]) !== null;

/** Is the other side of the border within reach, from either side? */
export function isNearBorder(point: Point, reachM: number): boolean {
  const isInside = isInCountry(point);
  return COMPASS_DEG.some(
    deg => isInCountry(pointAt(point, deg, reachM)) !== isInside,
  );
}
