import { around } from 'geokdbush';
import KDBush from 'kdbush';
import type { Point } from '../geo/sphere';

/** Small leaves suit a search for one neighbour. */
const POINTS_PER_LEAF = 8;

/** Indexes a list that is not empty, and returns the search for its nearest. */
export function nearestFinder<Place extends Point>(places: Place[]) {
  const index = new KDBush(places.length, POINTS_PER_LEAF);
  places.forEach(({ lat, lng }) => index.add(lng, lat));
  index.finish();
  return ({ lat, lng }: Point) =>
    places[around(index, lng, lat, 1)[0] ?? 0] as Place;
}
