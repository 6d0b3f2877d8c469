import { metresBetween } from '../geo/sphere';
import { allTowns } from '../places/towns';
import type { Check } from '../records/check';
import { roadNumberField } from '../records/fields';

const AROUND_TOWN_M = 6000;

function matcherFor(words: string): (camera: Check) => boolean {
  const road = roadNumberField.safeParse(words).data;
  if (road) {
    return camera => camera.roadNumber === road;
  }
  if (/^#?\d+$/.test(words)) {
    const number = Number(words.replace('#', ''));
    return camera => camera.number === number;
  }
  const town = allTowns().find(({ name }) =>
    name.toLowerCase().startsWith(words),
  );
  return camera =>
    `${camera.province}\n${camera.direction}\n${camera.note ?? ''}`
      .toLowerCase()
      .includes(words) ||
    (town !== undefined && metresBetween(town, camera) <= AROUND_TOWN_M);
}

/** By road, number, town, province or text; the newest number first. */
export function searchCameras(
  cameras: readonly Check[],
  query: string,
): Check[] {
  const words = query.trim().toLowerCase();
  const found = words ? cameras.filter(matcherFor(words)) : [...cameras];
  return found.sort((a, b) => b.number - a.number);
}
