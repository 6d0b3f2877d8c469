import { addressAt } from '../addresses/addressAt';
import { sectionEnd } from '../checks/placement';
import { encodeSectionPath } from '../checks/sectionLine';
import { bearingDeg } from '../geo/sphere';
import type { Camera } from '../records/camera';
import { pointOn } from '../roads/links';
import { pointsOfPath, positionOnPath } from '../roads/paths';
import { positionsNear } from '../roads/positionsNear';
import type { Road, RoadNetwork } from '../roads/roads.types';
import { sectionPath } from '../roads/sectionPath';
import { usualKmh } from '../roads/usualSpeed';
import { impliedType, TOWN_LIMIT_KMH } from './impliedType';
import { basisOf, isEmpty, isInferred, type FileFacts } from './listedCamera';
import { certainHeading, roadsUnder } from './roadUnderCamera';
import type { CameraField } from './storedCamera';

type Listed = Camera & FileFacts;

/** Lists place a camera this far from where it stands. */
const FASTER_ROAD_WITHIN_M = 60;
/** A section's ends may lie just past the sign, or on a slip road. */
const SAMPLE_SHARES = [0.1, 0.2, 0.3, 0.4, 0.5, 0.6, 0.7, 0.8, 0.9];

/** It says no more than the section's ends do, and a winding road sets off otherwise. */
function hasStraightHeading(camera: Camera): boolean {
  const end = sectionEnd(camera);
  return (
    end !== null &&
    camera.path === null &&
    camera.heading === Math.round(bearingDeg(camera, end)) % 360
  );
}

const isOpen = (camera: Listed, field: CameraField) =>
  isEmpty(camera[field])
    ? ['empty', 'absent'].includes(basisOf(camera, field))
    : field === 'heading' &&
      basisOf(camera, field) === 'given' &&
      hasStraightHeading(camera);

/** What all of these roads have in common. */
function agreed(roads: Road[]) {
  const shared = <Key extends keyof Road>(key: Key) =>
    (roads.every(road => road[key] === roads[0]?.[key]) && roads[0]?.[key]) ||
    null;
  const speedLimit = shared('speedLimit');
  return {
    roadNumber: shared('number'),
    speedLimit,
    nightSpeedLimit: speedLimit && shared('nightSpeedLimit'),
  };
}

function alongSection(network: RoadNetwork, section: Camera) {
  const path = sectionPath(network, { ...section, heading: null });
  if (!path) {
    return { ...agreed([]), heading: section.heading, path };
  }
  const roads = SAMPLE_SHARES.map(
    share => positionOnPath(path, share * path.lengthM).link.road,
  );
  return {
    ...agreed(roads),
    heading: Math.round(pointOn(positionOnPath(path, 0)).headingDeg) % 360,
    path: encodeSectionPath(section, pointsOfPath(path)),
  };
}

const atPole = (network: RoadNetwork, camera: Camera) => ({
  ...agreed(roadsUnder(network, camera).map(({ link }) => link.road)),
  heading: certainHeading(network, camera),
});

/** A local camera never warns, so a limit that is only inferred must be beyond doubt. */
function typeOf(network: RoadNetwork, camera: Listed): Camera['type'] {
  const type = impliedType(camera);
  const isInDoubt =
    type === 'local' &&
    isInferred(camera, 'speedLimit') &&
    positionsNear(network, camera, FASTER_ROAD_WITHIN_M).some(
      ({ link }) => usualKmh(link.road) > TOWN_LIMIT_KMH,
    );
  return isInDoubt ? 'fixed' : type;
}

function roadFacts(network: RoadNetwork, camera: Camera): Partial<Camera> {
  const road =
    camera.type === 'section'
      ? alongSection(network, camera)
      : atPole(network, camera);
  const heading = isOpen(camera, 'heading') ? road.heading : camera.heading;
  const { roadNumber, street, hectometre, direction } = addressAt(network, {
    ...camera,
    heading,
    roadNumber: camera.roadNumber ?? road.roadNumber,
    isMapped: true,
  });
  // A section runs one way, so the towns at both ends would misname it.
  const towards =
    camera.type === 'section' && heading === null ? '' : direction;
  const hasOtherLimit =
    (camera.speedLimit ?? road.speedLimit) !== road.speedLimit;
  return {
    ...road,
    roadNumber: road.roadNumber ?? roadNumber,
    street,
    hectometre,
    direction: towards,
    inferredDirection: (isOpen(camera, 'direction') && towards) || null,
    // The road's night limit goes with its day limit, not with another.
    ...(hasOtherLimit && { nightSpeedLimit: null }),
  };
}

/** Fills in what a camera's file leaves open, from the road that it stands by. */
export function completeFromRoads<Row extends Listed>(
  camera: Row,
  network: RoadNetwork | null,
): Row {
  if (!network || camera.isOnSideStreet) {
    return camera;
  }
  const found = roadFacts(network, camera);
  const fields = (Object.keys(found) as CameraField[]).filter(field =>
    isOpen(camera, field),
  );
  const completed: Row = {
    ...camera,
    ...Object.fromEntries(fields.map(field => [field, found[field]])),
    inferredFields: [...(camera.inferredFields ?? []), ...fields],
  };
  return isInferred(camera, 'type')
    ? { ...completed, type: typeOf(network, completed) }
    : completed;
}
