import { roadNumberField, speedLimitField } from '../../domain/records/fields';
import { ROAD_KINDS, type Road } from '../../domain/roads/roads.types';
import { limitTexts } from '../osm/limitTexts';
import type { Tags } from '../osm/osm.types';

const KINDS_BY_HIGHWAY = new Map<string | undefined, Road['kind']>(
  ROAD_KINDS.flatMap(kind => [
    [kind, kind],
    [`${kind}_link`, kind],
  ]),
);

export const isMainRoad = (tags: Tags) =>
  KINDS_BY_HIGHWAY.has(tags.highway) && tags.area !== 'yes';

/** Traffic goes against the order of the way's nodes. */
export const isReversed = ({ oneway }: Tags) =>
  oneway === '-1' || oneway === 'reverse';

/** Of `E35;A2;A67`, the A2. */
const numberOf = ({ ref }: Tags) =>
  ref
    ?.split(';')
    .map(part => roadNumberField.safeParse(part).data)
    .find(Boolean) ?? null;

const limitOf = (text: string | undefined) =>
  (text && speedLimitField.safeParse(text).data) || null;

/** A link has one limit, so where the two directions differ it has none. */
function withOneLimit(tags: Tags, isOneWay: boolean): Tags {
  const forward = tags['maxspeed:forward'] ?? tags.maxspeed;
  const backward = tags['maxspeed:backward'] ?? tags.maxspeed;
  if (!isOneWay && forward !== backward) {
    return {};
  }
  return { ...tags, maxspeed: isReversed(tags) ? backward : forward };
}

/** What the tags of a main road say. */
export function roadOf(tags: Tags): Road {
  const isRoundabout = /^(roundabout|circular)$/.test(tags.junction ?? '');
  const isOneWay = tags.oneway
    ? /^(yes|true|1)$/.test(tags.oneway) || isReversed(tags)
    : isRoundabout || tags.highway === 'motorway';
  const limits = limitTexts(withOneLimit(tags, isOneWay));
  return {
    kind: KINDS_BY_HIGHWAY.get(tags.highway) as Road['kind'],
    number: numberOf(tags),
    name: tags.name || null,
    destination: (isOneWay && tags.destination) || null,
    carriageway: tags.carriageway_ref || null,
    speedLimit: limitOf(limits.speedLimit),
    nightSpeedLimit: limitOf(limits.nightSpeedLimit),
    isOneWay,
    isSlipRoad: tags.highway?.endsWith('_link') ?? false,
    isRoundabout,
    isTunnel: (tags.tunnel ?? 'no') !== 'no',
  };
}
