export interface Point {
  lat: number;
  lng: number;
}

export const RAD_PER_DEG = Math.PI / 180;
const MEAN_RADIUS_M = 6_371_008.8;
export const M_PER_DEG_LAT = MEAN_RADIUS_M * RAD_PER_DEG;

export const metresPerDegLng = (lat: number) =>
  M_PER_DEG_LAT * Math.cos(lat * RAD_PER_DEG);

export function metresBetween(from: Point, to: Point): number {
  const sinLat = Math.sin(((to.lat - from.lat) * RAD_PER_DEG) / 2);
  const sinLng = Math.sin(((to.lng - from.lng) * RAD_PER_DEG) / 2);
  const narrowing =
    Math.cos(from.lat * RAD_PER_DEG) * Math.cos(to.lat * RAD_PER_DEG);
  const haversine = sinLat * sinLat + narrowing * sinLng * sinLng;
  return 2 * MEAN_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Any angle as a compass heading: 0 up to, not including, 360. */
export const wrapDeg = (deg: number) => ((deg % 360) + 360) % 360;

/** The shortest turn from one heading to another; negative is to the left. */
export const turnDeg = (from: number, to: number) =>
  wrapDeg(to - from + 180) - 180;

export const angleBetweenDeg = (a: number, b: number) =>
  Math.abs(turnDeg(a, b));

// The two below treat the ground as flat, which holds over a drive's horizon.

export function bearingDeg(from: Point, to: Point): number {
  const east = (to.lng - from.lng) * metresPerDegLng((from.lat + to.lat) / 2);
  const north = (to.lat - from.lat) * M_PER_DEG_LAT;
  return wrapDeg(Math.atan2(east, north) / RAD_PER_DEG);
}

export function pointAt(
  from: Point,
  headingDeg: number,
  metres: number,
): Point {
  const angle = headingDeg * RAD_PER_DEG;
  const lat = from.lat + (metres * Math.cos(angle)) / M_PER_DEG_LAT;
  const east = metres * Math.sin(angle);
  return { lat, lng: from.lng + east / metresPerDegLng((from.lat + lat) / 2) };
}
