import type { Road } from './roads.types';

const KIND_KMH: Record<Road['kind'], number> = {
  motorway: 100,
  trunk: 90,
  primary: 80,
  secondary: 60,
  tertiary: 50,
};
const SLIP_ROAD_KMH = 70;

/** How fast traffic goes on a road: a guess to plan with, never a limit to show. */
export function usualKmh({ kind, speedLimit, isSlipRoad }: Road): number {
  const kmh = speedLimit ?? KIND_KMH[kind];
  return isSlipRoad ? Math.min(kmh, SLIP_ROAD_KMH) : kmh;
}
