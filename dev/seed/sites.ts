import { pointAt, wrapDeg } from '../../domain/geo/sphere';
import { provinceAt } from '../../domain/places/provinceAt';
import { allTowns } from '../../domain/places/towns';
import type { Camera } from '../../domain/records/camera';
import type { CheckType } from '../../domain/records/check';
import type { Random } from '../drives/random';
import { placeOn } from '../drives/route';
import { CORRIDORS } from './corridors';

export type Site = Omit<Camera, 'type' | 'note'>;
type Spot = Omit<Site, 'province'>;

const SECTION_LENGTH_M = [2000, 5000] as const;
const TOWNS_WITH_CAMERAS = 150;
const TOWN_RADIUS_M = 2500;
const NO_END = { endLat: null, endLng: null };

function limitsOn(road: string, random: Random) {
  return road.startsWith('A')
    ? { speedLimit: 100, nightSpeedLimit: random.oneOf([null, 120, 130]) }
    : { speedLimit: 80, nightSpeedLimit: null };
}

function besideRoad(random: Random, isSection: boolean): Spot {
  const { road, from, to, route } = random.oneOf(CORRIDORS);
  const lengthM = isSection ? random.between(...SECTION_LENGTH_M) : 0;
  const alongM = random.between(lengthM, route.lengthM - lengthM);
  const isOutbound = random.chance(0.5);
  const { lat, lng, headingDeg } = placeOn(route, alongM);
  const end = placeOn(route, alongM + (isOutbound ? lengthM : -lengthM));
  return {
    lat,
    lng,
    ...(isSection ? { endLat: end.lat, endLng: end.lng } : NO_END),
    roadNumber: road,
    hectometre: Math.round(alongM / 100) / 10,
    direction: isOutbound ? to : from,
    heading: wrapDeg(Math.round(headingDeg) + (isOutbound ? 0 : 180)),
    ...limitsOn(road, random),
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
