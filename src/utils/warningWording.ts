import type { Warning } from '../../domain/drive/drive.types';
import type { CheckType } from '../../domain/records/check';
import { i18n } from '../content/i18n';

/** The car covers some 100 m while this is said, so finer would be false. */
function roundedMetres(distanceM: number): number {
  const stepM = distanceM < 200 ? 50 : 100;
  return Math.max(stepM, Math.round(distanceM / stepM) * stepM);
}

/** "Fixed camera in 500 metres" */
export function approachSentence(
  type: CheckType | 'newLimit',
  distanceM: number,
  isEstimate = false,
): string {
  const metres = roundedMetres(distanceM);
  return i18n.t(
    metres < 1000 ? 'drive.speech.inMetres' : 'drive.speech.inKilometre',
    {
      type: i18n.t(
        type === 'newLimit' ? 'drive.speech.newLimit' : `common.type.${type}`,
      ),
      metres,
      context: isEstimate ? 'estimate' : undefined,
    },
  );
}

/** "800 metres" or "15 kilometres" */
export function spokenLength(lengthM: number): string {
  const metres = roundedMetres(lengthM);
  return metres < 1000
    ? i18n.t('drive.speech.metres', { metres })
    : i18n.t('drive.speech.kilometres', { count: Math.round(lengthM / 1000) });
}

/** "Section control in 500 metres, for 15 kilometres." */
export function warningSentence(
  { check, distanceM, chain }: Warning,
  isEstimate: boolean,
): string {
  const subject = chain?.isUnderWay ? 'newLimit' : check.type;
  const approach = approachSentence(subject, distanceM, isEstimate);
  return chain && !chain.isUnderWay
    ? i18n.t('drive.speech.withLength', {
        approach,
        length: spokenLength(chain.lengthM),
      })
    : `${approach}.`;
}

export const limitsText = (limitsKmh: readonly number[]) =>
  limitsKmh.join(` ${i18n.t('drive.speech.or')} `);

/** "Limit 100.", "Limit 80 or 100." or, where none is known, nothing. */
export const limitSentence = (limitsKmh: readonly number[]) =>
  limitsKmh.length === 0
    ? ''
    : i18n.t('drive.speech.limit', {
        kmh: limitsText(limitsKmh),
      });

export const sentences = (...parts: (string | false)[]) =>
  parts.filter(Boolean).join(' ');
