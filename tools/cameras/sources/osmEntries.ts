import type { Point } from '../../../domain/geo/sphere';
import type { Cells } from '../values/columns';
import { roadNamedIn } from '../values/names';
import type { Entry, Findings } from './entry';
import { coursesOf, sureHeading } from './osmCourses';
import type { OsmData, OsmNode, OsmRelation, Tags } from './osmData';
import { limitCells } from './osmLimits';

export const placeCells = (start: Point, end?: Point): Cells => ({
  lat: String(start.lat),
  lng: String(start.lng),
  ...(end && { endLat: String(end.lat), endLng: String(end.lng) }),
});

const enforces = ({ enforcement = '' }: Tags, offence: string) =>
  enforcement.split(';').some(each => each.trim() === offence);

const isSection = ({ tags }: OsmRelation) => enforces(tags, 'average_speed');
const isSpeedTrap = ({ tags }: { tags: Tags }) =>
  tags.highway === 'speed_camera' || enforces(tags, 'maxspeed');

/** At a junction the roads differ, and the file does not say which is checked. */
function sharedTags([first = {}, ...others]: Tags[]): Tags {
  const isShared = ([key, value]: [string, unknown]) =>
    others.every(tags => tags[key] === value);
  return Object.fromEntries(Object.entries(first).filter(isShared));
}

/** From the element's own tags first, then its relations', then its road's. */
function describingCells(
  { id, tags, roads }: OsmNode | OsmRelation,
  relations: OsmRelation[],
): Cells {
  const road = sharedTags(roads);
  const own = [tags, sharedTags(relations.map(relation => relation.tags))];
  const name = own.find(each => each.name)?.name;
  return {
    id,
    name,
    roadNumber: [name, road.ref, tags.ref].map(roadNamedIn).find(Boolean),
    ...limitCells([...own, road].find(each => each.maxspeed) ?? tags),
  };
}

/** The cells of a camera, or the reason that there is none. */
type Reading = Cells | string;

function readSection(relation: OsmRelation): Reading {
  const [longest] = coursesOf(relation);
  if (!longest) {
    return 'the from or to node of this section is not in the file';
  }
  return {
    ...describingCells(relation, []),
    ...placeCells(longest.from, longest.to),
    heading: sureHeading([relation]),
    type: 'section',
  };
}

function readNode(node: OsmNode, deviceOf: OsmRelation[]): Reading {
  const traps = deviceOf.filter(isSpeedTrap);
  if (traps.length === 0 && deviceOf.some(isSection)) {
    return `part of the section ${deviceOf.find(isSection)?.id}`;
  }
  if (traps.length === 0 && !isSpeedTrap(node)) {
    return 'not a speed camera';
  }
  return {
    ...describingCells(node, traps),
    ...placeCells(node),
    heading: traps.length > 0 ? sureHeading(deviceOf) : undefined,
  };
}

function relationsByDevice(relations: OsmRelation[]) {
  const byDevice = new Map<OsmNode, OsmRelation[]>();
  for (const relation of relations) {
    for (const device of relation.device) {
      const ofDevice = byDevice.get(device) ?? [];
      ofDevice.push(relation);
      byDevice.set(device, ofDevice);
    }
  }
  return byDevice;
}

/** A node's `direction` is never read: it may be where the lens points. */
export function osmEntries(
  { nodes, relations }: OsmData,
  { skipped }: Findings,
): Entry[] {
  const entries: Entry[] = [];
  function add({ id, line }: OsmNode | OsmRelation, reading: Reading): void {
    if (typeof reading === 'string') {
      skipped.push({ line, id, reason: reading });
    } else {
      entries.push({ line, cells: reading });
    }
  }

  const byDevice = relationsByDevice(relations);
  const ends = new Set(relations.flatMap(({ from, to }) => [...from, ...to]));
  const onlyGivesShape = (node: OsmNode) =>
    ends.has(node) ||
    node.roads.length > 0 ||
    Object.keys(node.tags).length === 0;

  for (const node of nodes) {
    if (isSpeedTrap(node) || byDevice.has(node) || !onlyGivesShape(node)) {
      add(node, readNode(node, byDevice.get(node) ?? []));
    }
  }
  for (const relation of relations) {
    if (isSection(relation)) {
      add(relation, readSection(relation));
    } else if (!isSpeedTrap(relation)) {
      add(relation, 'this relation does not enforce speed');
    } else if (relation.device.length === 0) {
      add(relation, 'the device node of this relation is not in the file');
    }
  }
  return entries;
}
