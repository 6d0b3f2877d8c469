import { KMH_PER_MPS, type Fix } from '../../domain/geo/fix';
import { SECOND_MS } from '../../domain/time/durations';
import { placeOn, type Route } from './route';

const OPEN_SKY_ACCURACY_M = 5;

/** A faultless fix, with how far along its route it was taken. */
export interface TrueFix extends Fix {
  alongM: number;
}

export interface Pace {
  /** A function may stop the car for a while, but not for good. */
  kmh: number | ((metres: number, seconds: number) => number);
  startAt: number;
}

/** One fix a second, from the route's start to its end. */
export function fixesAlong(route: Route, { kmh, startAt }: Pace): TrueFix[] {
  const kmhAt = typeof kmh === 'number' ? () => kmh : kmh;
  const fixes: TrueFix[] = [];
  for (let alongM = 0, seconds = 0; alongM <= route.lengthM; seconds++) {
    const speedMps = kmhAt(alongM, seconds) / KMH_PER_MPS;
    const { lat, lng, headingDeg } = placeOn(route, alongM);
    fixes.push({
      lat,
      lng,
      headingDeg,
      at: startAt + seconds * SECOND_MS,
      speedMps,
      accuracyM: OPEN_SKY_ACCURACY_M,
      mocked: false,
      alongM,
    });
    alongM += speedMps;
  }
  return fixes;
}

/** The moment at which the car had driven so many metres. */
export function momentAt(fixes: readonly TrueFix[], metres: number): number {
  const next = fixes.findIndex(({ alongM }) => alongM >= metres);
  const [from, to] = [fixes[next - 1], fixes[next]];
  if (!from || !to) {
    throw new Error(`The drive does not go through ${metres} m.`);
  }
  const share = (metres - from.alongM) / (to.alongM - from.alongM);
  return from.at + share * (to.at - from.at);
}
