import { angleBetweenDeg, wrapDeg, type Point } from '../geo/sphere';
import { ROADSIDE_M } from '../roads/placeOnRoad';
import { positionsNear } from '../roads/positionsNear';
import type { RoadNetwork } from '../roads/roads.types';

const COMPASS_DEG = [0, 45, 90, 135, 180, 225, 270, 315];
/** Closer together, two arrows would overlap and share a name. */
const APART_DEG = 45;

/**
 * The headings to offer for a pole: both ways along each road that passes it,
 * or the compass's where the map has none. `current` is always among them.
 */
export function headingChoices(
  roads: RoadNetwork | null,
  pole: Point,
  current: number | null,
): number[] {
  const alongRoads = (roads ? positionsNear(roads, pole, ROADSIDE_M) : [])
    .filter(({ link }) => !link.road.isRoundabout)
    .flatMap(({ headingDeg }) => [headingDeg, headingDeg + 180])
    .map(deg => wrapDeg(Math.round(deg)));
  const candidates =
    alongRoads.length > 0
      ? alongRoads
      : COMPASS_DEG.map(deg => wrapDeg(deg + (current ?? 0)));

  const choices = current === null ? [] : [current];
  for (const deg of candidates) {
    if (choices.every(other => angleBetweenDeg(other, deg) > APART_DEG - 0.5)) {
      choices.push(deg);
    }
  }
  return choices.sort((a, b) => a - b);
}
