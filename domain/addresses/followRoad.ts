import { exitsFrom } from '../roads/pathAhead';
import type { Link, RoadNetwork, RoadPosition } from '../roads/roads.types';
import { detourDeg } from '../roads/turns';

/** More than any turn, so that the road's number leads wherever it goes on. */
const OTHER_NUMBER_DEG = 360;
const SLIP_ROAD_DEG = 30;

/** The A9 goes on as the N9, and its numbering with it. */
export const sharesNumbering = (a: string | null, b: string | null) =>
  a !== null && b !== null && a.slice(1) === b.slice(1);

/** A link of the walk, and how far from its start the walk enters it. */
interface Step {
  link: Link;
  enteredM: number;
  isOwnRoad: boolean;
}

/**
 * Walks along a numbered road, ahead (1) or back (-1), as its signs would lead.
 * It carries on straight for `onwardM` where the number breaks off.
 */
export function* followRoad(
  roads: RoadNetwork,
  from: RoadPosition,
  sign: 1 | -1,
  onwardM: number,
): Generator<Step> {
  const isOwn = ({ road }: Link) =>
    sharesNumbering(road.number, from.link.road.number);
  const seen = new Set<number>();

  function linksBeyond(last: Link): Link[] {
    const neighbours = sign === 1 ? roads.linksAfter : roads.linksBefore;
    const [best] = (last.road.isRoundabout ? [] : exitsFrom(last, neighbours))
      .map(({ crossed, link }) => ({
        links: crossed.concat(link),
        deg:
          (sign === 1 ? detourDeg(last, link) : detourDeg(link, last)) +
          (isOwn(link) ? 0 : OTHER_NUMBER_DEG) +
          (link.road.isSlipRoad ? SLIP_ROAD_DEG : 0) +
          (seen.has(link.id) ? Infinity : 0),
      }))
      .filter(({ deg }) => deg < Infinity)
      .sort((a, b) => a.deg - b.deg);
    return best?.links ?? [];
  }

  let enteredM = sign === 1 ? -from.alongM : from.alongM - from.link.lengthM;
  let ownUntilM = 0;
  let links = [from.link];
  while (links.length > 0 && enteredM - ownUntilM <= onwardM) {
    for (const link of links) {
      seen.add(link.id);
      yield { link, enteredM, isOwnRoad: isOwn(link) };
      enteredM += link.lengthM;
      ownUntilM = isOwn(link) ? enteredM : ownUntilM;
    }
    links = linksBeyond(links[links.length - 1] as Link);
  }
}
