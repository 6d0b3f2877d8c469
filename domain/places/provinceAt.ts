import whichPolygon from 'which-polygon';
import type { Point } from '../geo/sphere';
import { isInCountry, metresToBorder } from './country';
import { lazy } from './lazy';
import { nearestFinder } from './nearestFinder';
import { provinceOutlines } from './outlines';
import type { Province } from './provinces';

/** Roads run along the border, and neither GPS nor the outline is exact. */
const BORDER_MARGIN_M = 1000;

const provinceUnder = lazy(() => whichPolygon(provinceOutlines));

const nearestShore = lazy(() =>
  nearestFinder(
    provinceOutlines.features.flatMap(({ geometry, properties: { name } }) =>
      geometry.coordinates
        .flat(2)
        .map(([lng = 0, lat = 0]) => ({ lat, lng, name })),
    ),
  ),
);

const isNearCountry = (point: Point) =>
  isInCountry(point) || metresToBorder(point) <= BORDER_MARGIN_M;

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
