import whichPolygon from 'which-polygon';
import { pointAt, type Point } from '../geo/sphere';
import { lazy } from './lazy';
import { nearestFinder } from './nearestFinder';
import { countryOutline, provinceOutlines } from './outlines';
import type { Province } from './provinces';

/** Roads run along the border, and neither GPS nor the outline is exact. */
const BORDER_MARGIN_M = 1000;
const COMPASS_DEG = [0, 45, 90, 135, 180, 225, 270, 315];

const provinceUnder = lazy(() => whichPolygon(provinceOutlines));
const countryUnder = lazy(() => whichPolygon(countryOutline));

const nearestShore = lazy(() =>
  nearestFinder(
    provinceOutlines.features.flatMap(({ geometry, properties: { name } }) =>
      geometry.coordinates
        .flat(2)
        .map(([lng = 0, lat = 0]) => ({ lat, lng, name })),
    ),
  ),
);

const isInCountry = ({ lat, lng }: Point) =>
  countryUnder()([lng, lat]) !== null;

const isNearCountry = (point: Point) =>
  isInCountry(point) ||
  COMPASS_DEG.some(deg => isInCountry(pointAt(point, deg, BORDER_MARGIN_M)));

/** The outlines predate 2019, when Vijfheerenlanden went over to Utrecht. */
const isVijfheerenlanden = (drawnIn: Province, { lat, lng }: Point) =>
  drawnIn === 'Zuid-Holland' && lng > 4.99 && lat > 51.87;

/** Null only for a place that is clearly outside the Netherlands. */
export function provinceAt(point: Point): Province | null {
  const onLand = provinceUnder()([point.lng, point.lat]);
  if (onLand) {
    return isVijfheerenlanden(onLand.name, point) ? 'Utrecht' : onLand.name;
  }
  return isNearCountry(point) ? nearestShore()(point).name : null;
}
