import { z } from 'zod';
import { metresBetween, type Point } from '../geo/sphere';
import { instantField, latField, lngField } from '../records/fields';
import { HOUR_MS } from '../time/durations';

const JUMP_OVER_KM = 20;
const JUMP_OVER_KMH = 250;

export const tapSchema = z.object({
  lat: latField,
  lng: lngField,
  at: instantField,
});

type Tap = z.output<typeof tapSchema>;

/** To about a kilometre, which tells a jump but not an address. */
const coarse = (deg: number) => Math.round(deg * 100) / 100;

function isJump(from: Tap, to: Tap): boolean {
  const km = metresBetween(from, to) / 1000;
  const hours = Math.abs(to.at - from.at) / HOUR_MS;
  return km > JUMP_OVER_KM && km > JUMP_OVER_KMH * hours;
}

/** A jump flags and never refuses: a dragged pin or a bad fix looks the same. */
export function afterTap(last: Tap | undefined, place: Point, at: number) {
  return {
    lastTap: { lat: coarse(place.lat), lng: coarse(place.lng), at },
    ...(last && isJump(last, { ...place, at }) && { flaggedAt: at }),
  };
}
