import { useTranslation } from 'react-i18next';
import type { Words } from '../../../domain/checks/words';
import { AppText } from '../common/AppText';

/** A spotter's direction and note, as they were written. */
export function WordsText({
  direction,
  note,
}: Pick<Words, 'direction' | 'note'>) {
  const { t } = useTranslation();
  const lines = [direction && t('report.direction.named', { direction }), note];
  return direction || note ? (
    <AppText>{lines.filter(Boolean).join('\n')}</AppText>
  ) : null;
}
