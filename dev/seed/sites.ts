import type { PlainCamera } from '../../domain/checks/newCamera';
import { pointAt, wrapDeg } from '../../domain/geo/sphere';
import { provinceAt } from '../../domain/places/provinceAt';
import { allTowns } from '../../domain/places/towns';
import type { CheckType } from '../../domain/records/check';
import type { Random } from '../drives/random';
import { placeOn } from '../drives/route';
import { CORRIDORS } from './corridors';

export type Site = Omit<PlainCamera, 'type' | 'note'>;
type Spot = Omit<Site, 'province'>;

const SECTION_LENGTH_M = [2000, 5000] as const;
const TOWNS_WITH_CAMERAS = 150;
const TOWN_RADIUS_M = 2500;
const VERGE_M = 8;
const NO_END = { endLat: null, endLng: null };

function besideRoad(random: Random, isSection: boolean): Spot {
  const { road, from, to, route, apartM, limits } = random.oneOf(CORRIDORS);
  const lengthM = isSection ? random.between(...SECTION_LENGTH_M) : 0;
  const alongM = random.between(lengthM, route.lengthM - lengthM);
  const isOutbound = random.chance(0.5);
  const side = isOutbound ? 1 : -1;

  function vergeAt(metres: number) {
    const place = placeOn(route, metres);
    const asideM = side * (apartM / 2 + VERGE_M);
    return { ...place, ...pointAt(place, place.headingDeg + 90, asideM) };
  }

  const { lat, lng, headingDeg } = vergeAt(alongM);
  const end = vergeAt(alongM + side * lengthM);
  return {
    lat,
    lng,
    ...(isSection ? { endLat: end.lat, endLng: end.lng } : NO_END),
    roadNumber: road,
    hectometre: Math.round(alongM / 100) / 10,
    direction: isOutbound ? to : from,
    heading: wrapDeg(Math.round(headingDeg) + (isOutbound ? 0 : 180)),
    ...limits,
  };
}

function inTown(random: Random): Spot {
  const town = random.oneOf(allTowns().slice(0, TOWNS_WITH_CAMERAS));
  return {
    ...pointAt(town, random.between(0, 360), random.between(0, TOWN_RADIUS_M)),
    ...NO_END,
    roadNumber: null,
    hectometre: null,
    direction: random.oneOf(['', 'Centrum']),
    heading: null,
    speedLimit: random.oneOf([30, 50, 50]),
    nightSpeedLimit: null,
  };
}

/** A place in the country where a check of this type might stand. */
export function siteFor(type: CheckType, random: Random): Site {
  const spot =
    type === 'local' ? inTown(random) : besideRoad(random, type === 'section');
  const province = provinceAt(spot);
  return province ? { ...spot, province } : siteFor(type, random);
}
