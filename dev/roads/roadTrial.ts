import { flatMetres } from '../../domain/geo/flatMetres';
import { pointAt, wrapDeg } from '../../domain/geo/sphere';
import type { Check } from '../../domain/records/check';
import { buildNetwork } from '../../domain/roads/buildNetwork';
import { isSameRoad, pointOn } from '../../domain/roads/links';
import { positionOnPath } from '../../domain/roads/paths';
import type { RoadNetwork, RoadPosition } from '../../domain/roads/roads.types';
import { SECOND_MS } from '../../domain/time/durations';
import { driveThrough } from '../drives/driveThrough';
import { momentAt } from '../drives/fixesAlong';
import { plantCheck } from '../drives/plantCheck';
import { seededRandom, type Random } from '../drives/random';
import { percentOf } from '../drives/tally';
import { cameraSite, passedAfterM, roadLedTo, type Site } from './groundTruth';
import { pathAcross, tripAlong, type Trip } from './trips';

/** A check nearer than this to where a trip starts or ends cannot be judged. */
const RUN_UP_M = 700;
const IN_TIME_MS = 8 * SECOND_MS;
const TRIP_AREA_M = 2500;
const MISSING_SHARE = 0.06;
const REPORT = { withinM: 200, spacingM: 20, errorM: 5, errorDeg: 4 };

/** What became of one check on one trip. */
export interface Meeting {
  isPassed: boolean;
  /** Passed, or missed only by turning off after it had sounded. */
  wasOnTheWay: boolean;
  sounded: boolean;
  soundedInTime: boolean;
  announced: boolean;
  /** It sounded while the car was on no known road, so by angles alone. */
  wasOffMap: boolean;
}

/** The same meetings, in the same order, for a phone with the roads and one without. */
export type Meetings = Record<'withRoads' | 'without', Meeting[]>;

/** What the phone knows, which is less than the truth. */
interface Phone {
  checks: readonly Check[];
  roads: RoadNetwork | null;
}

function meetingsOn(
  network: RoadNetwork,
  trip: Trip,
  sites: readonly Site[],
  { checks, roads }: Phone,
): Meeting[] {
  const lastM = trip.route.lengthM - RUN_UP_M;
  const endsAt = momentAt(trip.truth, lastM);
  const fixes = trip.fixes.filter(({ at }) => at < endsAt);
  const { events, views } = driveThrough(fixes, checks, {}, roads);
  const sounds = events
    .filter(event => event.kind === 'warning')
    .filter(({ level }) => level === 'full');
  return sites.flatMap(site => {
    const passedM = passedAfterM(trip, site.watched);
    const metM = passedM ?? passedAfterM(trip, site.unknown);
    if (metM !== null && (metM < RUN_UP_M || metM > lastM)) {
      return [];
    }
    const sound = sounds.find(({ check }) => check.id === site.check.id);
    const leadMs =
      sound && passedM !== null ? momentAt(trip.truth, passedM) - sound.at : 0;
    return {
      isPassed: passedM !== null,
      wasOnTheWay:
        metM !== null ||
        (sound !== undefined &&
          roadLedTo(network, site, trip, { at: sound.at, metres: RUN_UP_M })),
      sounded: sound !== undefined,
      soundedInTime: leadMs >= IN_TIME_MS,
      announced: sound?.announce ?? false,
      wasOffMap: views.some(
        ({ motion, road }) =>
          sound && roads && motion?.at === sound.at && !road,
      ),
    };
  });
}

/** The map as a phone might have it: without some pieces of the smallest roads. */
const withRoadsMissing = (network: RoadNetwork, random: Random) =>
  buildNetwork(
    network
      .allLinks()
      .filter(
        ({ road }) => road.kind !== 'tertiary' || !random.chance(MISSING_SHARE),
      )
      .map(({ road, points }) => ({ ...road, points })),
  );

/** A report for "my side", from a phone that drove past the position. */
function reportSite(id: string, position: RoadPosition, random: Random): Site {
  const spot = pointOn(position);
  const place = pointAt(
    spot,
    spot.headingDeg + 90,
    random.noise(REPORT.errorM),
  );
  const heading = wrapDeg(spot.headingDeg + random.noise(REPORT.errorDeg));
  return {
    check: plantCheck(id, place, { type: 'mobile', heading }),
    watched: [position],
    unknown: [],
  };
}

/** One report on the trip's own way and, if there is one near it, one on another road. */
function reportsAlong(network: RoadNetwork, { path }: Trip, random: Random) {
  const own = positionOnPath(
    path,
    random.between(RUN_UP_M, path.lengthM - RUN_UP_M),
  );
  const spot = pointOn(own);
  const others = network
    .linksAround(spot, REPORT.withinM)
    .filter(({ road }) => !isSameRoad(road, own.link.road))
    .filter(link => !path.links.some(({ id }) => id === link.id))
    .flatMap(link =>
      Array.from(
        { length: Math.round(link.lengthM / REPORT.spacingM) },
        () => ({
          link,
          alongM: random.between(0, link.lengthM),
        }),
      ),
    )
    .filter(other => flatMetres(pointOn(other), spot) <= REPORT.withinM);
  return [reportSite('own', own, random)].concat(
    others.length > 0 ? reportSite('other', random.oneOf(others), random) : [],
  );
}

/**
 * Tries so many noisy trips across each camera. Without the roads, cameras
 * lack the headings that they took from them, as in version 1.0.
 */
export function roadTrial(
  network: RoadNetwork,
  cameras: readonly Check[],
  { seed, tries }: { seed: number; tries: number },
): Record<'cameras' | 'reports', Meetings> {
  const random = seededRandom(seed);
  const roads = withRoadsMissing(network, random);
  const allSites = cameras.map(camera => cameraSite(network, camera));
  const met: ReturnType<typeof roadTrial> = {
    cameras: { withRoads: [], without: [] },
    reports: { withRoads: [], without: [] },
  };

  function drive(trip: Trip, sites: Site[], { withRoads, without }: Meetings) {
    const checks = sites.map(({ check }) => check);
    const asListed = checks.map(check =>
      check.type === 'mobile' ? check : { ...check, heading: null },
    );
    withRoads.push(...meetingsOn(network, trip, sites, { checks, roads }));
    without.push(
      ...meetingsOn(network, trip, sites, { checks: asListed, roads: null }),
    );
  }

  for (const camera of cameras) {
    const sites = allSites.filter(
      ({ check }) => flatMetres(check, camera) < TRIP_AREA_M,
    );
    for (let tried = 0; tried < tries; tried++) {
      const path = pathAcross(network, camera, random);
      if (path) {
        const trip = tripAlong(path, random);
        drive(trip, sites, met.cameras);
        drive(trip, reportsAlong(network, trip, random), met.reports);
      }
    }
  }
  return met;
}

export function sharesOf(meetings: readonly Meeting[]) {
  const share = (
    among: (met: Meeting) => boolean,
    counts: (met: Meeting) => boolean,
  ) => {
    const all = meetings.filter(among);
    return { percent: percentOf(all, counts), of: all.length };
  };
  return {
    late: share(
      met => met.isPassed,
      met => !met.soundedInTime,
    ),
    needless: share(
      met => met.announced,
      met => !met.wasOnTheWay,
    ),
    needlessOnMap: share(
      met => met.announced && !met.wasOffMap,
      met => !met.wasOnTheWay,
    ),
    othersSounded: share(
      met => !met.wasOnTheWay,
      met => met.sounded,
    ),
  };
}
