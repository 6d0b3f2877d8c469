import whichPolygon from 'which-polygon';
import { lineThrough, nearestOnLine } from '../geo/line';
import type { Point } from '../geo/sphere';
import { lazy } from './lazy';
import { countryOutline } from './outlines';

const countryUnder = lazy(() => whichPolygon(countryOutline));

const borders = lazy(() =>
  countryOutline.features
    .flatMap(({ geometry }) => geometry.coordinates.flat())
    .map(ring => lineThrough(ring.map(([lng = 0, lat = 0]) => ({ lat, lng })))),
);

export const isInCountry = ({ lat, lng }: Point) =>
  countryUnder()([lng, lat]) !== null;

/** From either side. */
export const metresToBorder = (point: Point) =>
  Math.min(...borders().map(line => nearestOnLine(line, point).distanceM));
