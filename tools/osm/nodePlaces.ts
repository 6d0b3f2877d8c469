import type { Point } from '../../domain/geo/sphere';
import type { ExtractWay } from './osm.types';

/** Where the nodes of some ways lie. There are millions, too many for a Map. */
export function nodePlaces(ways: Iterable<ExtractWay>) {
  const ids = Float64Array.from(
    [...ways].flatMap(({ nodeIds }) => nodeIds),
  ).sort();
  const lats = new Float64Array(ids.length).fill(NaN);
  const lngs = new Float64Array(ids.length);

  function indexOf(id: number): number {
    let [low, high] = [0, ids.length];
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if ((ids[middle] as number) < id) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    return ids[low] === id ? low : -1;
  }

  return {
    /** Keeps the place if one of the ways has this node. */
    offer(id: number, lat: number, lng: number): void {
      const index = indexOf(id);
      if (index >= 0) {
        lats[index] = lat;
        lngs[index] = lng;
      }
    },

    pointOf(id: number): Point | undefined {
      const index = indexOf(id);
      const lat = lats[index] ?? NaN;
      return Number.isNaN(lat)
        ? undefined
        : { lat, lng: lngs[index] as number };
    },
  };
}
