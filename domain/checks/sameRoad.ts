import type { Check } from '../records/check';

type OnRoad = Pick<Check, 'roadNumber' | 'street'>;

/** Null if either names no road. */
export function isSameRoad(a: OnRoad, b: OnRoad): boolean | null {
  if (![a, b].every(({ roadNumber, street }) => roadNumber || street)) {
    return null;
  }
  // The street beside a motorway has a name but no number.
  const known = a.roadNumber && b.roadNumber ? 'roadNumber' : 'street';
  return a[known] === b[known];
}
