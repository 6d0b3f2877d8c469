import KDBush from 'kdbush';
import { M_PER_DEG_LAT, metresPerDegLng, type Point } from '../geo/sphere';
import { lazy } from './lazy';
import { nearestFinder } from './nearestFinder';

/** No city's outskirts lie further from its centre. */
export const TOWN_REACH_M = 10_000;
const VILLAGE_POPULATION = 5000;
const CELL_DEG = 0.05;
const CELLS_PER_ROW = 360 / CELL_DEG;

/** Amsterdam's name carries about twice as far as that of a town of 40,000. */
export const townWeight = (population: number) =>
  Math.max(population, VILLAGE_POPULATION) ** 0.25;

/** A search names every check's town, so each grid cell keeps its candidates. */
export function townFinder<Town extends Point & { population: number }>(
  towns: Town[],
) {
  const index = new KDBush(towns.length);
  towns.forEach(({ lat, lng }) => index.add(lng, lat));
  index.finish();
  const weights = towns.map(town => townWeight(town.population));
  const beyondReach = lazy(() => nearestFinder(towns));
  const cells = new Map<number, number[]>();

  function candidatesAround(point: Point): number[] {
    const row = Math.round(point.lat / CELL_DEG);
    const column = Math.round(point.lng / CELL_DEG);
    let candidates = cells.get(row * CELLS_PER_ROW + column);
    if (!candidates) {
      const [lat, lng] = [row * CELL_DEG, column * CELL_DEG];
      const up = CELL_DEG / 2 + TOWN_REACH_M / M_PER_DEG_LAT;
      const across = CELL_DEG / 2 + TOWN_REACH_M / metresPerDegLng(lat + up);
      candidates = index.range(lng - across, lat - up, lng + across, lat + up);
      cells.set(row * CELLS_PER_ROW + column, candidates);
    }
    return candidates;
  }

  return (point: Point): Town => {
    const lngScale = metresPerDegLng(point.lat);
    let best: Town | undefined;
    let bestScore = Infinity;
    for (const id of candidatesAround(point)) {
      const town = towns[id] as Town;
      const north = (town.lat - point.lat) * M_PER_DEG_LAT;
      const east = (town.lng - point.lng) * lngScale;
      const metres = Math.sqrt(north * north + east * east);
      const score = metres / (weights[id] as number);
      if (metres <= TOWN_REACH_M && score < bestScore) {
        best = town;
        bestScore = score;
      }
    }
    return best ?? beyondReach()(point);
  };
}
