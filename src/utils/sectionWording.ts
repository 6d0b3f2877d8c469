import type { Chain } from '../../domain/checks/chains';
import type {
  SectionProgress,
  SectionResult,
} from '../../domain/drive/drive.types';
import { amsterdamTime } from '../../domain/time/amsterdam';
import { i18n } from '../content/i18n';
import { distanceText } from './formatting';
import {
  limitSentence,
  limitsText,
  sentences,
  spokenLength,
} from './warningWording';

/** "15 km in 5 parts", or only the length of a section that stands alone. */
export const chainText = ({ lengthM, parts }: Chain) =>
  i18n.t('checks.chain.length', {
    length: distanceText(lengthM),
    count: parts.length,
  });

export const averageText = (averageKmh: number | null) =>
  averageKmh === null ? '–' : String(Math.round(averageKmh));

/** "Section average", with its starting time where that is not the section's. */
export const averageTitle = ({ averageSince }: SectionProgress) =>
  averageSince === null
    ? i18n.t('drive.section.average')
    : i18n.t('drive.section.averageSince', {
        time: amsterdamTime(averageSince),
      });

/** "Section control, 9 kilometres to go. Limit 100." */
export const joinedWords = ({
  remainingM,
  limitsKmh,
}: Pick<SectionProgress, 'remainingM' | 'limitsKmh'>) =>
  sentences(
    i18n.t('drive.speech.sectionJoined', { length: spokenLength(remainingM) }),
    limitSentence(limitsKmh),
  );

/** Whether a result's average is the only one, the worst, or the worst that is known. */
export function resultKind({ averageKmh, part, isComplete }: SectionResult) {
  if (averageKmh === null) {
    return 'unknown';
  }
  if (!part) {
    return 'only';
  }
  return isComplete ? 'worst' : 'worstKnown';
}

/** "End of section control. Highest average 108 in part 3, over the limit of 100." */
export function resultWords(result: SectionResult): string {
  const kind = resultKind(result);
  const end = i18n.t('drive.speech.sectionEnd');
  if (kind === 'unknown') {
    return end;
  }
  const average = i18n.t(`drive.speech.average.${kind}`, {
    kmh: averageText(result.averageKmh),
    part: result.part?.number,
  });
  const limit = limitsText(result.limitsKmh);
  return sentences(
    end,
    result.overKmh > 0
      ? i18n.t('drive.speech.averageOver', { average, limit })
      : `${average}.`,
  );
}
