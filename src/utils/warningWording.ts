import type { CheckType } from '../../domain/records/check';
import { i18n } from '../content/i18n';

/** The car covers some 100 m while this is said, so finer would be false. */
function roundedMetres(distanceM: number): number {
  const stepM = distanceM < 200 ? 50 : 100;
  return Math.max(stepM, Math.round(distanceM / stepM) * stepM);
}

/** "Fixed camera in 500 metres" */
export function approachSentence(
  type: CheckType,
  distanceM: number,
  isEstimate = false,
): string {
  const metres = roundedMetres(distanceM);
  return i18n.t(
    metres < 1000 ? 'drive.speech.inMetres' : 'drive.speech.inKilometre',
    {
      type: i18n.t(`common.type.${type}`),
      metres,
      context: isEstimate ? 'estimate' : undefined,
    },
  );
}

/** "Limit 100.", "Limit 80 or 100." or, where none is known, nothing. */
export const limitSentence = (limitsKmh: readonly number[]) =>
  limitsKmh.length === 0
    ? ''
    : i18n.t('drive.speech.limit', {
        kmh: limitsKmh.join(` ${i18n.t('drive.speech.or')} `),
      });

export const sentences = (...parts: (string | false)[]) =>
  parts.filter(Boolean).join(' ');
