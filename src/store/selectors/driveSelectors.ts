import type { Warning } from '../../../domain/drive/drive.types';
import { carKmhOver } from '../../../domain/drive/speeding';
import {
  expectsService,
  isOnTheMove,
} from '../../../domain/tracking/driveMachine';
import { selectMayLocate } from '../slices/phoneSlice';
import type { StoreState } from '../store.types';

export const selectPhase = ({ drive }: StoreState) => drive.status.phase;

/** Null without a recent position. Changes at every fix. */
export const selectMotion = (state: StoreState) =>
  selectMayLocate(state) ? state.drive.view.motion : null;

export const selectHasPosition = (state: StoreState) =>
  selectMotion(state) !== null;

export const selectIsMocked = ({ drive }: StoreState) => drive.isMocked;

/** In whole km/h; null when it is unknown or stale. */
export function selectSpeedKmh(state: StoreState): number | null {
  const speedKmh = selectMotion(state)?.speedKmh ?? null;
  return speedKmh === null ? null : Math.round(speedKmh);
}

/** Also in a tunnel, where no speed is known. */
export const selectIsAtSpeed = (state: StoreState) =>
  selectPhase(state) !== 'parked' && isOnTheMove(state.drive.status);

export const selectNextCheck = ({ drive }: StoreState) => drive.view.next;

export const selectSection = ({ drive }: StoreState) => drive.view.section;

export const selectIsInSection = (state: StoreState) =>
  selectSection(state) !== null;

export const selectWarnings = ({ drive }: StoreState) => drive.view.warnings;

export const selectFullWarning = (state: StoreState) =>
  selectWarnings(state).find(({ level }) => level === 'full');

/** No fresh fix backs the distances on the screen. */
export const selectIsEstimate = ({ drive }: StoreState) =>
  drive.status.signal !== 'live';

/**
 * The warning that covers the screen. It makes way while the car stands, and a
 * closed one comes back only when it turns from quiet to full.
 */
export function selectOpenWarning({ drive }: StoreState) {
  const isOpen = ({ check, level }: Warning) =>
    !drive.closedWarnings.some(
      closed => closed.check.id === check.id && closed.level === level,
    );
  return drive.status.isHalted ? undefined : drive.view.warnings.find(isOpen);
}

export function selectOpenFullWarning(state: StoreState) {
  const warning = selectOpenWarning(state);
  return warning?.level === 'full' ? warning : undefined;
}

export const selectRoadNumber = ({ drive }: StoreState) =>
  drive.view.road?.number;

/** On a mapped road only. What a section enforces goes before what the map says. */
export function selectRoadLimits({ drive }: StoreState): readonly number[] {
  const { road, section } = drive.view;
  return road && section?.isSure && section.limitsKmh.length > 0
    ? section.limitsKmh
    : (road?.limitsKmh ?? []);
}

/** The map may be out of date, so it judges only a driver who has asked for that. */
function selectJudgedLimits(state: StoreState) {
  const section = selectSection(state);
  const check = selectFullWarning(state) ?? (section?.isSure ? section : null);
  if (check) {
    return check.limitsKmh;
  }
  return state.preferences.roadSpeedAlert ? selectRoadLimits(state) : [];
}

/** How much too fast the car goes: for these limits, or else for where it is. */
export const selectOverKmh = (
  state: StoreState,
  limitsKmh: readonly number[] = selectJudgedLimits(state),
) =>
  carKmhOver(selectMotion(state), limitsKmh, state.preferences.speedMarginKmh);

/** What a full warning would hide: a section's average, or else a check of another type. */
export function selectAside(state: StoreState) {
  const shownType = selectOpenFullWarning(state)?.check.type;
  return (
    selectSection(state) ??
    selectWarnings(state).find(
      ({ level, check }) => level === 'full' && check.type !== shownType,
    )
  );
}

export const selectQuietWarning = (state: StoreState) =>
  selectWarnings(state).find(({ level }) => level === 'quiet');

/** The check to ask "Still there?" about. A full warning comes first. */
export const selectQuestion = (state: StoreState) =>
  selectOpenFullWarning(state) ? null : state.drive.passedCheck;

/** A section's result waits for both, and for the app to be in view. */
export const selectSectionResult = (state: StoreState) =>
  state.phone.foreground &&
  !selectOpenFullWarning(state) &&
  !selectQuestion(state)
    ? state.drive.sectionResult
    : null;

export const selectHasPassingCard = (state: StoreState) =>
  (selectQuestion(state) ?? selectSectionResult(state)) !== null;

export const selectIsPaused = ({ drive }: StoreState) => drive.status.isPaused;

export const selectIsMuted = ({ drive }: StoreState) => drive.status.isMuted;

/** With nothing to warn of, the GPS and the service rest. */
export const selectIsResting = (state: StoreState) =>
  selectIsPaused(state) || state.preferences.warnTypes.length === 0;

/** Even with a failed service, the fixes that still arrive are worth having. */
export function selectShouldTrack(state: StoreState) {
  const { foreground, showsPosition } = state.phone;
  return selectIsResting(state)
    ? foreground && showsPosition
    : foreground || expectsService(state.drive.status);
}
