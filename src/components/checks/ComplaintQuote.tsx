import { useTranslation } from 'react-i18next';
import type { ComplaintSubject } from '../../../domain/records/suggestion';
import { themedStyles } from '../../contexts/PaletteContext';
import { size, space } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Column } from '../common/Layout';

/** The check, author and text that a complaint is about. */
export function ComplaintQuote({ label, authorName, text }: ComplaintSubject) {
  const { t } = useTranslation();
  const name = authorName ?? t('detail.origin.anonymous');
  return (
    <Column gap="xs" style={useStyles().quote}>
      <AppText variant="label">
        {t('suggestion.about', { label, name })}
      </AppText>
      {text ? <AppText selectable>{text}</AppText> : null}
    </Column>
  );
}

const useStyles = themedStyles(palette => ({
  quote: {
    paddingLeft: space.md,
    borderLeftWidth: size.cardEdge,
    borderLeftColor: palette.divider,
  },
}));
