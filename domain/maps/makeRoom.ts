import {
  M_PER_DEG_LAT,
  metresPerDegLng,
  pointAt,
  type Point,
} from '../geo/sphere';
import type { Check } from '../records/check';
import type { MapSpot } from './clusterer';
import { metresPerPt, type Viewport } from './viewport';

const MARKER_PT = { width: 46, height: 32 };
/** A pin's head stands this far above its place. */
const PIN_RISE_PT = 22;
const STEPS = [0, 18, 36].flatMap(pt =>
  (pt === 0 ? [0] : [180, 0, 90, 270, 135, 225, 45, 315]).map(deg => ({
    pt,
    deg,
  })),
);
/** In markers; anything further off is out of reach of the longest step. */
const REACH = 2.2;

/** Covered by more than this share, a pin is hard to hit. */
const HIDDEN_FROM = 0.3;

const clusterOfOne = (key: string, check: Check): MapSpot => ({
  key: `covered:${key}`,
  cluster: {
    family: 'cameras',
    lat: check.lat,
    lng: check.lng,
    count: 1,
    members: () => [check],
  },
});

/**
 * Pins stay put. A cluster has no exact place, so it steps out from under
 * others, and a camera beneath a mobile check becomes one in order to do so.
 */
export function makeRoom(spots: MapSpot[], viewport: Viewport): MapSpot[] {
  const scale = metresPerPt(viewport);
  const heightDeg = (MARKER_PT.height * scale) / M_PER_DEG_LAT;
  const widthDeg =
    (MARKER_PT.width * scale) / metresPerDegLng(viewport.bounds.north);
  /** 1 for two markers on one place; 0 from `apart` markers apart. */
  const overlap = (a: Point, b: Point, apart = 1) =>
    Math.max(0, apart - Math.abs(a.lat - b.lat) / heightDeg) *
    Math.max(0, apart - Math.abs(a.lng - b.lng) / widthDeg);

  const headOf = (check: Check) => pointAt(check, 0, PIN_RISE_PT * scale);
  const pinsAmong = (some: MapSpot[]) =>
    some.flatMap(spot => ('check' in spot ? [spot.check] : []));
  const mobileHeads = pinsAmong(spots)
    .filter(check => check.type === 'mobile')
    .map(headOf);
  function isCovered(check: Check) {
    const head = headOf(check);
    return (
      check.type !== 'mobile' &&
      mobileHeads.some(other => overlap(head, other) > HIDDEN_FROM)
    );
  }
  const reachable = spots.map(spot =>
    'check' in spot && isCovered(spot.check)
      ? clusterOfOne(spot.key, spot.check)
      : spot,
  );
  const taken = pinsAmong(reachable).map(headOf);

  function freestPlaceNear(wanted: Point): Point {
    const neighbours = taken.filter(other => overlap(wanted, other, REACH) > 0);
    let best = { place: wanted, covered: Infinity };
    for (const { deg, pt } of STEPS) {
      const place = pointAt(wanted, deg, pt * scale);
      const covered = neighbours.reduce(
        (sum, other) => sum + overlap(place, other),
        0,
      );
      if (covered === 0) {
        return place;
      }
      best = covered < best.covered ? { place, covered } : best;
    }
    return best.place;
  }

  return reachable.map(spot => {
    if ('check' in spot) {
      return spot;
    }
    const place = freestPlaceNear(spot.cluster);
    taken.push(place);
    return { ...spot, cluster: { ...spot.cluster, ...place } };
  });
}
