import type { Check } from '../../records/check';
import { flatMetres } from '../../geo/flatMetres';
import { mayBeForCar } from '../relevance';
import { canWarn, type Scene } from '../scene';
import { sight } from '../sightings';
import type { Encounter } from './encounter';

/** Checks of one type this close together, as at a junction, sound as one. */
export const NEIGHBOUR_M = 150;

const areNeighbours = (a: Check, b: Check) =>
  a !== b && a.type === b.type && flatMetres(a, b) <= NEIGHBOUR_M;

export const speaksFor = (neighbour: Encounter, check: Check) =>
  neighbour.wasAnnounced &&
  (neighbour.isShown || neighbour.distanceM <= NEIGHBOUR_M) &&
  areNeighbours(neighbour.check, check);

/** They will stay silent, so their limits are given with this check's. */
export const neighboursOf = (check: Check, scene: Scene) =>
  scene.nearby.close.filter(
    other =>
      areNeighbours(check, other) &&
      canWarn(other, scene) &&
      mayBeForCar(sight(scene.car, other), scene),
  );
