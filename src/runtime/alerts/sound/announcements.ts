import type {
  DriveEvent,
  Speeding,
  Warning,
} from '../../../../domain/drive/drive.types';
import type { WarningType } from '../../../../domain/records/check';
import { SECOND_MS } from '../../../../domain/time/durations';
import { i18n } from '../../../content/i18n';
import {
  selectFullWarning,
  selectIsEstimate,
  selectOverKmh,
  selectWarnings,
} from '../../../store/selectors/driveSelectors';
import type { StoreState } from '../../../store/store.types';
import type { Tone } from '../../../types/device.types';
import { joinedWords, resultWords } from '../../../utils/sectionWording';
import {
  approachSentence,
  limitSentence,
  sentences,
  warningSentence,
} from '../../../utils/warningWording';

export interface Sound {
  /** Null where words would take too long. */
  words: string | null;
  tones: Tone[];
  /** The nearest sounds first; what is no warning is infinitely far. */
  distanceM: number;
}

/** What there is to say by now; null once it has gone stale. */
export type Announcement = (state: StoreState) => Sound | null;

const REMARK_KEEPS_MS = 15 * SECOND_MS;

/** A driver who keeps to the road's limit is not too fast for a lower one ahead. */
function speedSentence(state: StoreState) {
  const roadLimits = state.drive.view.road?.limitsKmh ?? [];
  const isLawful = roadLimits.length > 0 && !selectOverKmh(state, roadLimits);
  return i18n.t(isLawful ? 'drive.speech.slowDown' : 'drive.speech.tooFast');
}

function warningSound(warning: Warning, state: StoreState): Sound {
  const { check, distanceM, limitsKmh } = warning;
  const type = check.type as WarningType;
  const isOver = selectOverKmh(state, limitsKmh) > 0;
  return {
    words: sentences(
      warningSentence(warning, selectIsEstimate(state)),
      limitSentence(limitsKmh),
      isOver && speedSentence(state),
    ),
    tones: isOver ? [type, 'speeding'] : [type],
    distanceM,
  };
}

function remark(sound: Omit<Sound, 'distanceM'>): Announcement {
  const staleAt = Date.now() + REMARK_KEEPS_MS;
  return () =>
    Date.now() < staleAt ? { ...sound, distanceM: Infinity } : null;
}

const announceWarning =
  (checkId: string): Announcement =>
  state => {
    const warning = selectWarnings(state).find(
      ({ check }) => check.id === checkId,
    );
    return warning ? warningSound(warning, state) : null;
  };

function announceSpeeding({ cause, limitsKmh }: Speeding): Announcement {
  if (cause === 'check') {
    return state => {
      const warning = selectFullWarning(state);
      return warning && selectOverKmh(state, limitsKmh) > 0
        ? { words: null, tones: ['urgent'], distanceM: warning.distanceM }
        : null;
    };
  }
  const verdict = i18n.t(
    cause === 'section'
      ? 'drive.speech.averageTooFast'
      : 'drive.speech.tooFast',
  );
  return remark({
    words: sentences(verdict, limitSentence(limitsKmh)),
    tones: ['speeding'],
  });
}

/** Null for an event that makes no sound. */
export function announceEvent(event: DriveEvent): Announcement | null {
  switch (event.kind) {
    case 'warning':
      return event.announce ? announceWarning(event.check.id) : null;
    case 'speeding':
      return announceSpeeding(event);
    case 'sectionJoined':
      return remark({ words: joinedWords(event), tones: ['section'] });
    case 'chainEnd':
      return remark({ words: resultWords(event), tones: ['done'] });
    case 'sectionEnd':
    case 'passed':
      return null;
  }
}

export function announceBorder(isAbroad: boolean): Announcement {
  const crossing = remark(
    isAbroad
      ? { words: i18n.t('drive.speech.abroad'), tones: ['off'] }
      : { words: i18n.t('drive.speech.home'), tones: ['done'] },
  );
  // A warning says as much, and cannot wait.
  return state => (selectFullWarning(state) ? null : crossing(state));
}

export const announceSample = () =>
  remark({
    words: sentences(`${approachSentence('fixed', 500)}.`, limitSentence([80])),
    tones: ['fixed'],
  });

export const announceReported = () =>
  remark({ words: i18n.t('drive.speech.reported'), tones: ['done'] });

export const announceKept = () =>
  remark({ words: i18n.t('drive.speech.kept'), tones: ['done'] });
