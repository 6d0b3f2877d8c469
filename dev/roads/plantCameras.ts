import { certainHeading } from '../../domain/cameras/roadUnderCamera';
import { pointAt } from '../../domain/geo/sphere';
import type { Check } from '../../domain/records/check';
import { pointOn } from '../../domain/roads/links';
import type { RoadNetwork } from '../../domain/roads/roads.types';
import { plantCheck } from '../drives/plantCheck';
import type { Random } from '../drives/random';

const RIGHT_OF_ROAD_M = { least: -8, most: 12 };

/** Made-up poles beside the roads, with the headings that an import would give. */
export function plantCameras(
  network: RoadNetwork,
  count: number,
  random: Random,
): Check[] {
  const links = network.allLinks().filter(({ road }) => !road.isRoundabout);
  return Array.from({ length: count }, (_, number) => {
    const link = random.oneOf(links);
    const spot = pointOn({ link, alongM: random.between(0, link.lengthM) });
    const rightM = random.between(RIGHT_OF_ROAD_M.least, RIGHT_OF_ROAD_M.most);
    const pole = plantCheck(
      `pole-${number}`,
      pointAt(spot, spot.headingDeg + 90, rightM),
    );
    return { ...pole, heading: certainHeading(network, pole) };
  });
}
