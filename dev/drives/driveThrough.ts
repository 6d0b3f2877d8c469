import { indexChecks } from '../../domain/drive/checkIndex';
import type {
  DriveEvent,
  DriveView,
  WarningSettings,
} from '../../domain/drive/drive.types';
import { initialDriveState, stepDrive } from '../../domain/drive/stepDrive';
import type { Fix } from '../../domain/geo/fix';
import { WARNING_TYPES, type Check } from '../../domain/records/check';
import type { RoadNetwork } from '../../domain/roads/roads.types';

export const EVERY_WARNING: WarningSettings = {
  warnTypes: WARNING_TYPES,
  warnDistanceM: 500,
  speedMarginKmh: 3,
  roadSpeedAlert: false,
};

export type TimedEvent = DriveEvent & { at: number };

/** Feeds fixes to the app's drive step, with each fix's time as the clock. */
export function driveThrough(
  fixes: readonly Fix[],
  checks: readonly Check[],
  changes: Partial<WarningSettings> = {},
  roads: RoadNetwork | null = null,
): { events: TimedEvent[]; views: DriveView[] } {
  const indexes = [indexChecks(checks)];
  const settings = { ...EVERY_WARNING, ...changes };
  const events: TimedEvent[] = [];
  let state = initialDriveState;
  const views = fixes.map(fix => {
    const step = stepDrive(state, fix, {
      indexes,
      roads,
      settings,
      now: fix.at,
    });
    events.push(...step.events.map(event => ({ ...event, at: fix.at })));
    state = step.state;
    return step.view;
  });
  return { events, views };
}
