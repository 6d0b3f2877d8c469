import type { DriveEvent, DriveView } from '../drive/drive.types';
import { resumeAfter, stepEstimate, type Estimate } from '../drive/estimate';
import {
  initialDriveState,
  stepDrive,
  type DriveContext,
  type DriveState,
} from '../drive/stepDrive';
import type { Fix } from '../geo/fix';
import { msBetween, type ClockReading } from '../time/clock';
import { areaAt, isAbroadAfter, type Area } from './border';
import type { DriveStatus } from './driveMachine';

/** The drive's working memory, with what it takes to cross gaps, stops and borders. */
export interface Trip {
  drive: DriveState;
  driveNumber: number;
  estimate: Estimate | null;
  area: Area | null;
}

export const initialTrip: Trip = {
  drive: initialDriveState,
  driveNumber: 0,
  estimate: null,
  area: null,
};

export interface TripContext extends DriveContext {
  status: DriveStatus;
  /** Paused, or with every type of warning off. */
  isResting: boolean;
  at: ClockReading;
}

export interface TripStep {
  trip: Trip;
  /** Null when there is nothing new to show. */
  view: DriveView | null;
  events: DriveEvent[];
}

function allowedIn(area: Area | null, context: TripContext): DriveContext {
  const { settings, isResting } = context;
  return isResting || area?.zone === 'foreign'
    ? {
        ...context,
        settings: { ...settings, warnTypes: [], roadSpeedAlert: false },
      }
    : context;
}

const afresh = (drive: DriveState): DriveState => ({
  ...drive,
  encounters: [],
});

function driveBefore(trip: Trip, fix: Fix, status: DriveStatus): DriveState {
  if (status.driveNumber !== trip.driveNumber) {
    return afresh(trip.drive);
  }
  return trip.estimate
    ? resumeAfter(trip.estimate, trip.drive, fix)
    : trip.drive;
}

/** Told even when a long jam before the last gantry was taken for parking. */
const isSectionResult = ({ kind }: DriveEvent) =>
  kind === 'sectionEnd' || kind === 'chainEnd';

export function stepTrip(
  trip: Trip,
  fix: Fix,
  context: TripContext,
): TripStep & { isAbroad: boolean } {
  const { phase, driveNumber, isAbroad: wasAbroad } = context.status;
  const area = areaAt(trip.area, fix);
  const { state, view, events } = stepDrive(
    driveBefore(trip, fix, context.status),
    fix,
    allowedIn(area, context),
  );
  const isTrusted = view !== trip.drive.view;
  if (!isTrusted) {
    const drive = { ...trip.drive, tracker: state.tracker };
    return {
      trip: { ...trip, drive },
      view: null,
      events,
      isAbroad: wasAbroad,
    };
  }
  const isAbroad = isAbroadAfter(wasAbroad, area.zone, view.warnings);
  const isOff = phase === 'parked' || isAbroad;
  return {
    // A warning that is not given, as for a parked car's noisy speed, is not used up.
    trip: {
      drive: isOff ? afresh(state) : state,
      driveNumber,
      estimate: null,
      area,
    },
    view,
    events: isOff ? events.filter(isSectionResult) : events,
    isAbroad,
  };
}

/** Lets the clock run between fixes. */
export function tickTrip(trip: Trip, context: TripContext): TripStep {
  const { phase, isHalted, isAbroad, lastFix } = context.status;
  const isUnderWay = phase === 'driving' && !isHalted && !isAbroad;
  const step =
    isUnderWay &&
    lastFix &&
    stepEstimate(
      trip.drive,
      trip.estimate,
      msBetween(lastFix.at, context.at),
      allowedIn(trip.area, context),
    );
  return step
    ? {
        trip: { ...trip, estimate: step.estimate },
        view: step.estimate.view,
        events: step.events,
      }
    : { trip, view: null, events: [] };
}
