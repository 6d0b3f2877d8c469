import proj4 from 'proj4';
import type { Point } from '../../domain/geo/sphere';
import { holds, WHOLE_COUNTRY } from '../../domain/maps/bounds';
import { coordinateIn } from '../files/cells';

/** EPSG:28992, the national grid (RD) in which Rijkswaterstaat publishes. */
const nationalGrid = proj4(
  '+proj=sterea +lat_0=52.1561605555556 +lon_0=5.38763888888889 +k=0.9999079 ' +
    '+x_0=155000 +y_0=463000 +ellps=bessel +units=m ' +
    '+towgs84=565.417,50.3319,465.552,-0.398957,0.343988,-1.8774,4.0725',
);

const WKT_POINT = /^(?:SRID=\d+;)?(?:MULTI)?POINT[ ZM(]*([\d.]+) +([\d.]+)/i;

interface Cells {
  lat?: string;
  lng?: string;
  geometry?: string;
}

/** A row's place in the country, given in degrees or on the national grid. */
export function postPosition({ lat, lng, geometry = '' }: Cells): Point | null {
  const pair = lat && lng ? [lng, lat] : WKT_POINT.exec(geometry)?.slice(1);
  const numbers = pair?.map(coordinateIn);
  if (!numbers?.every(Number.isFinite)) {
    return null;
  }
  // In both systems north is the larger here, so a swap does no harm.
  const [east, north] = [Math.min(...numbers), Math.max(...numbers)];
  const { x, y } =
    north > 90
      ? nationalGrid.inverse({ x: east, y: north })
      : { x: east, y: north };
  const point = { lat: y, lng: x };
  return holds(WHOLE_COUNTRY, point) ? point : null;
}
