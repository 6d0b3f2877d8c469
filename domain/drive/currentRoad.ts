import { limitAt } from '../checks/limitAt';
import type { Road } from '../roads/roads.types';
import type { CurrentRoad } from './drive.types';
import { limitsOf } from './limits';
import type { Scene } from './scene';

/** Only what holds for every road that the car may be on. */
export function currentRoad({ match, now }: Scene): CurrentRoad | null {
  if (!match?.isOnRoad) {
    return null;
  }
  const { link, headingDeg } = match.best;
  const roads = match.leading.map(position => position.link.road);
  const shared = (field: 'number' | 'name') =>
    roads.every(road => road[field] === link.road[field])
      ? link.road[field]
      : null;
  const hasLimit = (road: Road) => limitAt(road, now) !== null;
  return {
    number: shared('number'),
    name: shared('name'),
    limitsKmh: roads.every(hasLimit) ? limitsOf(roads, now) : [],
    headingDeg,
    isTunnel: link.road.isTunnel,
  };
}
