import { bounds, point, type Bounds, type Map, type Point } from 'leaflet';
import type { Town } from '../../domain/places/towns';

const CITY_POPULATION = 150_000;
const LETTER_PX = 6.6;
const LINE_PX = 16;
const GAP_PX = 5;
/** Keeps the map airy: labels stay this far apart. */
const BREATHING_PX = point(14, 12);

/** From the town's dot to the middle of its name, in half names. */
const SIDES = {
  below: [0, 1],
  right: [1, 0],
  left: [-1, 0],
  above: [0, -1],
} as const;

/** From this zoom a city is an area, whose name may stand off its centre. */
const CITY_FILLS_VIEW_ZOOM = 9;
const CITY_SIDES = { ...SIDES, low: [0, 3] } as const;

export interface TownLabel {
  town: Town;
  className: string;
}

const boxAround = (centre: Point, half: Point) =>
  bounds(centre.subtract(half), centre.add(half));

/** Gives each town, largest first, a side of its dot that is still free. */
export function placeLabels(
  map: Map,
  towns: Town[],
  markers: Bounds[],
): TownLabel[] {
  const screen = bounds([0, 0], map.getSize());
  const taken = [...markers];
  return towns.flatMap(town => {
    const dot = map.latLngToContainerPoint(town);
    const half = point(town.name.length * LETTER_PX, LINE_PX).divideBy(2);
    const isCity = town.population >= CITY_POPULATION;
    const sides =
      isCity && map.getZoom() >= CITY_FILLS_VIEW_ZOOM ? CITY_SIDES : SIDES;
    for (const [side, [x, y]] of Object.entries(sides)) {
      const centre = dot.add([x * (half.x + GAP_PX), y * (half.y + GAP_PX)]);
      const box = boxAround(centre, half);
      if (screen.contains(box) && !taken.some(other => other.overlaps(box))) {
        taken.push(boxAround(centre, half.add(BREATHING_PX)));
        const rank = isCity ? 'city' : '';
        return [{ town, className: `map-town ${side} ${rank}` }];
      }
    }
    return [];
  });
}
