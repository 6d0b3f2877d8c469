import { RAD_PER_DEG, turnDeg } from '../../geo/sphere';
import type { Motion } from '../drive.types';
import { leadsInto } from '../sections/direction';
import type { Sighting } from '../sightings';

/** Could this check be meant for the car? In doubt, it is. */
export function mayFaceCar(
  { check, distanceM, bearingDeg }: Sighting,
  car: Motion,
): boolean {
  const courseDeg = car.courseDeg ?? bearingDeg;
  if (check.heading === null) {
    return check.type !== 'section' || leadsInto(check, courseDeg);
  }
  const leaveDeg = turnDeg(courseDeg, bearingDeg);
  const arriveDeg = turnDeg(bearingDeg, check.heading);
  const missM =
    distanceM * Math.abs(Math.sin(((leaveDeg - arriveDeg) / 2) * RAD_PER_DEG));
  const slackDeg = 25 + Math.atan(20 / distanceM) / RAD_PER_DEG;
  return (
    (missM <= 120 && Math.abs(arriveDeg) <= slackDeg) ||
    (distanceM <= 180 && Math.abs(arriveDeg) <= 80)
  );
}
