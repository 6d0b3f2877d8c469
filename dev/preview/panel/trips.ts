import { KMH_PER_MPS } from '../../../domain/geo/fix';
import { SECOND_MS } from '../../../domain/time/durations';
import { parseGpx } from '../../drives/gpx';
import { placeOn, routeThrough } from '../../drives/route';
import type { Reading } from '../../hardware/hardware.types';
import type { DemoRoute } from '../demo.types';

const LARGEST_TRACK_MB = 50;

/** Progress is in metres along a route, and in seconds into a recording. */
export interface Trip {
  label: string;
  outcome: string;
  isRecorded: boolean;
  length: number;
  progressPerSecond(kmh: number): number;
  readingAt(progress: number, kmh: number): Reading | null;
}

export function routeTrip({ points, ...wording }: DemoRoute): Trip {
  const route = routeThrough(points);
  return {
    ...wording,
    isRecorded: false,
    length: route.lengthM,
    progressPerSecond: kmh => kmh / KMH_PER_MPS,
    readingAt: (metres, kmh) => ({
      ...placeOn(route, metres),
      speedMps: kmh / KMH_PER_MPS,
    }),
  };
}

export async function recordedTrip(file: File): Promise<Trip> {
  if (file.size > LARGEST_TRACK_MB * 1e6) {
    throw new Error(`a track can be at most ${LARGEST_TRACK_MB} MB`);
  }
  const fixes = parseGpx(await file.text());
  const secondOf = (index: number) =>
    Math.round((fixes.at(index)!.at - fixes[0]!.at) / SECOND_MS);
  const bySecond = new Map(fixes.map((fix, index) => [secondOf(index), fix]));
  return {
    label: file.name,
    outcome: 'Plays at the pace of the track, gaps included.',
    isRecorded: true,
    length: secondOf(-1),
    progressPerSecond: () => 1,
    readingAt: second => bySecond.get(second) ?? null,
  };
}
