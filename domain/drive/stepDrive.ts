import type { Fix } from '../geo/fix';
import { matchRoad, type RoadMatch } from '../roads/matchRoad';
import type { RoadNetwork } from '../roads/roads.types';
import { approachTo } from './approach';
import type { CheckIndex } from './checkIndex';
import { currentRoad } from './currentRoad';
import type {
  DriveEvent,
  DriveView,
  Warning,
  WarningSettings,
} from './drive.types';
import { accuracyOf } from './fixes/plausibility';
import { initialTracker, trackFix, type Tracker } from './fixes/tracker';
import { nextCheck } from './nextCheck';
import { followRoad, type RoadAhead } from './roadAhead';
import type { Scene } from './scene';
import { chainAhead, silentJoins } from './sections/joins';
import { limitsAhead } from './sections/sideBySide';
import {
  noSections,
  stepSections,
  type Sections,
} from './sections/stepSections';
import { isSettled } from './settling';
import {
  noSpeedAlerts,
  stepSpeedAlerts,
  type SpeedAlerts,
} from './speedAlerts';
import { surroundingsAt, type Surroundings } from './surroundings';
import type { Encounter } from './warnings/encounter';
import { followEncounters } from './warnings/followEncounters';
import { raiseWarnings } from './warnings/raiseWarnings';

/** Working memory between fixes. It holds the indexes, so it is never stored. */
export interface DriveState {
  tracker: Tracker;
  nearby: Surroundings | null;
  match: RoadMatch | null;
  settledAt: number;
  ahead: RoadAhead | null;
  encounters: readonly Encounter[];
  sections: Sections;
  speedAlerts: SpeedAlerts;
  view: DriveView;
}

export interface DriveContext {
  indexes: readonly CheckIndex[];
  roads?: RoadNetwork | null;
  settings: WarningSettings;
  /** Decides expiry and night limits. Durations go by the fixes' own times. */
  now: number;
}

export interface DriveStep {
  state: DriveState;
  view: DriveView;
  /** What lies behind first, then new warnings, nearest first. */
  events: DriveEvent[];
}

export const initialDriveState: DriveState = {
  tracker: initialTracker,
  nearby: null,
  match: null,
  settledAt: -Infinity,
  ahead: null,
  encounters: [],
  sections: noSections,
  speedAlerts: noSpeedAlerts,
  view: { motion: null, road: null, next: null, warnings: [], section: null },
};

const warningOf = (
  { check, distanceM, level, neighbours }: Encounter,
  sections: Sections,
  scene: Scene,
): Warning =>
  level === 'full'
    ? {
        level,
        chain: chainAhead(check, sections, scene),
        ...approachTo(
          { check, distanceM },
          limitsAhead(check, sections.runs, scene, neighbours),
          scene,
        ),
      }
    : { level, check, distanceM, limitsKmh: [] };

const byUrgency = (a: Encounter, b: Encounter) =>
  Number(b.level === 'full') - Number(a.level === 'full') ||
  a.distanceM - b.distanceM;

const isForOwnSection = ({ check, level }: Encounter) =>
  check.type === 'section' && level === 'full';

function viewOf(
  before: DriveView,
  encounters: readonly Encounter[],
  sections: Sections,
  ahead: RoadAhead | null,
  scene: Scene,
): DriveView {
  const shown = encounters.filter(({ isShown }) => isShown).sort(byUrgency);
  const next = nextCheck(before.next?.check, shown, ahead, scene);
  return {
    motion: scene.car,
    road: currentRoad(scene),
    next:
      next &&
      approachTo(next, limitsAhead(next.check, sections.runs, scene), scene),
    warnings: shown.map(encounter => warningOf(encounter, sections, scene)),
    section: sections.progress,
  };
}

/** Takes the drive one fix further. A fix that is not believed shows nothing. */
export function stepDrive(
  state: DriveState,
  fix: Fix,
  { indexes, roads = null, settings, now }: DriveContext,
): DriveStep {
  const { tracker, leg, sureLegs } = trackFix(state.tracker, fix);
  if (!leg) {
    return { state: { ...state, tracker }, view: state.view, events: [] };
  }
  const car = leg.to.motion;
  const nearby = surroundingsAt(state.nearby, car, indexes);
  const match = roads && matchRoad(state.match, car, roads, accuracyOf(fix));
  const settledAt = isSettled(match, car) ? car.at : state.settledAt;
  const seen = {
    car,
    leg,
    sureLegs,
    nearby,
    roads,
    match,
    settledAt,
    settings,
    now,
  };

  const warned = state.encounters.filter(isForOwnSection);
  const { sections, events: results } = stepSections(
    state.sections,
    warned,
    seen,
  );
  const silentIds = silentJoins(sections, warned, seen);
  const scene = silentIds.length > 0 ? { ...seen, silentIds } : seen;
  const followed = followEncounters(state.encounters, scene);
  const { encounters, raised } = raiseWarnings(followed.encounters, scene);
  const warnings = raised.map((encounter): DriveEvent => ({
    kind: 'warning',
    announce: encounter.wasAnnounced,
    ...warningOf(encounter, sections, scene),
  }));
  const ahead = followRoad(state.ahead, scene);
  const view = viewOf(state.view, encounters, sections, ahead, scene);
  const [speedAlerts, speeding] = stepSpeedAlerts(
    state.speedAlerts,
    view,
    scene,
  );
  return {
    state: {
      tracker,
      nearby,
      match,
      settledAt,
      ahead,
      encounters,
      sections,
      speedAlerts,
      view,
    },
    view,
    events: followed.events.concat(results, warnings, speeding),
  };
}
