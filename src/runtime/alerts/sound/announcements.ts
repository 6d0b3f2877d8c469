import type {
  Approach,
  DriveEvent,
  SectionResult,
} from '../../../../domain/drive/drive.types';
import type { WarningType } from '../../../../domain/records/check';
import { SECOND_MS } from '../../../../domain/time/durations';
import { i18n } from '../../../content/i18n';
import { selectWarnings } from '../../../store/selectors/driveSelectors';
import type { StoreState } from '../../../store/store.types';
import type { Tone } from '../../../types/device.types';
import { approachSentence, limitSentence } from '../../../utils/warningWording';

export interface Sound {
  words: string;
  tone: Tone;
  /** The nearest sounds first; what is no warning is infinitely far. */
  distanceM: number;
}

/** What there is to say by now; null once it has gone stale. */
export type Announcement = (state: StoreState) => Sound | null;

const REMARK_KEEPS_MS = 15 * SECOND_MS;

const warningSound = (
  type: WarningType,
  { distanceM, limitsKmh }: Omit<Approach, 'check'>,
): Sound => ({
  words:
    `${approachSentence(type, distanceM)}. ${limitSentence(limitsKmh)}`.trim(),
  tone: type,
  distanceM,
});

function remark(sound: Omit<Sound, 'distanceM'>): Announcement {
  const staleAt = Date.now() + REMARK_KEEPS_MS;
  return () =>
    Date.now() < staleAt ? { ...sound, distanceM: Infinity } : null;
}

function resultWords({
  averageKmh,
  overKmh,
  limitsKmh,
}: SectionResult): string {
  return i18n.t(
    overKmh > 0 ? 'drive.speech.sectionOver' : 'drive.speech.sectionEnd',
    {
      kmh: Math.round(averageKmh),
      limit: limitsKmh[0],
    },
  );
}

export function announceEvent(event: DriveEvent): Announcement {
  if (event.kind === 'sectionEnd') {
    return remark({ words: resultWords(event), tone: 'done' });
  }
  return state => {
    const warning = selectWarnings(state).find(
      ({ check }) => check.id === event.check.id,
    );
    return warning
      ? warningSound(warning.check.type as WarningType, warning)
      : null;
  };
}

export const announceSample = () =>
  remark(warningSound('fixed', { distanceM: 500, limitsKmh: [80] }));

export const announceReported = () =>
  remark({ words: i18n.t('drive.speech.reported'), tone: 'done' });

export const announceKept = () =>
  remark({ words: i18n.t('drive.speech.kept'), tone: 'done' });
