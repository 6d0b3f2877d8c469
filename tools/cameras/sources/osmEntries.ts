import { bearingDeg, metresBetween } from '../../../domain/geo/sphere';
import { limitTexts } from '../../osm/limitTexts';
import type { Tags } from '../../osm/osm.types';
import { isMainRoad } from '../../roads/roadTags';
import type { Cells } from '../values/columns';
import { noteIn, roadNamedIn } from '../values/names';
import { ROUTINE_SKIPS } from '../values/routineSkips';
import { placeCells, type Entry, type Findings } from './entry';
import {
  checksAverage,
  checksSpeed,
  type OsmData,
  type OsmNode,
  type OsmRelation,
  type OsmWay,
} from './osmData';
import { headingCell } from './osmHeadings';
import {
  isSection,
  pathOverWays,
  sectionEnds,
  type SectionEnds,
} from './osmSections';

/** A section's heading is that of its first metres. */
const ENTRY_M = 50;

/** At a junction the roads differ, and the file does not say which is checked. */
function sharedTags([first, ...others]: { tags: Tags }[]): Tags {
  const isShared = ([key, value]: [string, unknown]) =>
    others.every(({ tags }) => tags[key] === value);
  return Object.fromEntries(Object.entries(first?.tags ?? {}).filter(isShared));
}

type Limits = ReturnType<typeof limitTexts>;

/** `signals` and the like say that the limit varies, not what it is. */
const limitsIn = (tags: Tags): Limits =>
  /^(signals|variable|none)$/.test(tags.maxspeed ?? '') ? {} : limitTexts(tags);

/** Where a road has a day and a night limit, a camera often names just one of them. */
function completeLimits(own: Limits, road: Limits): Limits {
  const isHalfTold =
    !own.nightSpeedLimit &&
    [road.speedLimit, road.nightSpeedLimit].includes(own.speedLimit);
  const source =
    !own.speedLimit || (road.speedLimit && isHalfTold) ? road : own;
  return {
    speedLimit: source.speedLimit,
    nightSpeedLimit: own.nightSpeedLimit ?? source.nightSpeedLimit,
  };
}

/** From the element's own tags first, then its relations', then its road's. */
function describingCells(
  { id, tags }: OsmNode | OsmRelation,
  relations: OsmRelation[],
  roads: OsmWay[],
): Cells {
  const road = sharedTags(roads.filter(way => way.tags.highway));
  const own = [tags, sharedTags(relations)];
  const name = own.find(each => each.name)?.name;
  const limits = [...own, road].map(limitsIn).reduce(completeLimits);
  return {
    id,
    note: noteIn(name),
    roadNumber: [name, road.ref, tags.ref].map(roadNamedIn).find(Boolean) ?? '',
    street: road.name ?? '',
    speedLimit: limits.speedLimit ?? '',
    nightSpeedLimit: limits.nightSpeedLimit ?? '',
  };
}

function sectionEntry(relation: OsmRelation, ends: SectionEnds): Entry {
  const path = pathOverWays(relation, ends);
  const [first = ends.start, ...rest] = path ?? [];
  const ahead = rest.find(point => metresBetween(first, point) >= ENTRY_M);
  const { stretch, from } = relation.ways;
  const cells = {
    ...describingCells(relation, [], stretch.length > 0 ? stretch : from),
    ...placeCells(ends.start, ends.end),
    heading: bearingDeg(first, ahead ?? ends.end).toFixed(0),
    type: 'section',
  };
  return { line: relation.line, cells, path };
}

function cameraEntry(node: OsmNode, deviceOf: OsmRelation[]): Entry {
  const rules = deviceOf.filter(enforcesSpeed);
  const cells = {
    ...describingCells(node, rules, node.roads),
    ...placeCells(node),
    heading: headingCell(node, rules.length > 0 ? deviceOf : []),
    // In a section's stead it must warn, whatever its limit.
    type: rules.some(({ tags }) => checksAverage(tags)) ? 'fixed' : undefined,
  };
  return { line: node.line, cells, isOnSideStreet: isOnSideStreet(node) };
}

const enforcesSpeed = ({ tags }: { tags: Tags }) =>
  checksSpeed(tags) || checksAverage(tags);

const isOnSideStreet = ({ roads }: OsmNode) =>
  roads.length > 0 && !roads.some(({ tags }) => isMainRoad(tags));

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
  { skipped, remarks }: Findings,
): Entry[] {
  const about = ({ id, line }: OsmNode | OsmRelation, reason: string) => ({
    line,
    id,
    reason,
  });

  const sections = new Map<OsmRelation, Entry>();
  for (const relation of relations) {
    const ends = isSection(relation) && sectionEnds(relation);
    const hasDevice = relation.device.length > 0;
    if (ends) {
      sections.set(relation, sectionEntry(relation, ends));
      if (!checksAverage(relation.tags)) {
        remarks.push(about(relation, 'tagged as one spot; read as a section'));
      }
    } else if (!enforcesSpeed(relation)) {
      skipped.push(about(relation, ROUTINE_SKIPS.noCamera));
    } else if (!hasDevice) {
      skipped.push(about(relation, 'the file lacks its devices and its ends'));
    } else if (ends === null) {
      remarks.push(
        about(relation, 'its ends are not known; read as separate cameras'),
      );
    }
  }

  const byDevice = relationsByDevice(relations);
  const ends = new Set(relations.flatMap(({ from, to }) => [...from, ...to]));
  const onlyGivesShape = (node: OsmNode) =>
    ends.has(node) ||
    node.roads.length > 0 ||
    Object.keys(node.tags).length === 0;

  const cameras: Entry[] = [];
  for (const node of nodes) {
    const deviceOf = byDevice.get(node) ?? [];
    const others = deviceOf.filter(relation => !sections.has(relation));
    const isInSection = others.length < deviceOf.length;
    if (
      others.some(enforcesSpeed) ||
      (!isInSection && checksSpeed(node.tags))
    ) {
      cameras.push(cameraEntry(node, others));
    } else if (isInSection) {
      skipped.push(about(node, ROUTINE_SKIPS.sectionPart));
    } else if (deviceOf.length > 0 || !onlyGivesShape(node)) {
      skipped.push(about(node, ROUTINE_SKIPS.noCamera));
    }
  }
  return [...cameras, ...sections.values()];
}
