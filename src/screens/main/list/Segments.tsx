import { useTranslation } from 'react-i18next';
import { CHECK_TYPES, type CheckType } from '../../../../domain/records/check';
import { AppText } from '../../../components/common/AppText';
import { Row } from '../../../components/common/Layout';
import { Tappable } from '../../../components/common/Tappable';
import { themedStyles, usePalette } from '../../../contexts/PaletteContext';
import { useStoreValue } from '../../../hooks/useStore';
import { selectFirstSyncStatus } from '../../../store/selectors/syncSelectors';
import { radius, size, space } from '../../../theme/metrics';

interface Props {
  counts: Record<CheckType, number>;
  value: CheckType;
  onChange: (type: CheckType) => void;
}

/** Four must fit side by side on the narrowest phone. */
const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: 1.25 };

export function Segments({ counts, value, onChange }: Props) {
  const { t } = useTranslation();
  const areKnown = useStoreValue(selectFirstSyncStatus) === 'done';
  const styles = useStyles();
  const { accents, onPrimary, text } = usePalette();
  return (
    <Row role="tablist" aria-label={t('list.segments')}>
      {CHECK_TYPES.map(type => {
        const isChosen = type === value;
        const { ink } = accents[type];
        return (
          <Tappable
            key={type}
            role="tab"
            aria-selected={isChosen}
            onPress={() => onChange(type)}
            style={[
              styles.segment,
              isChosen && { backgroundColor: ink, borderColor: ink },
            ]}
          >
            <AppText
              variant="label"
              color={isChosen ? onPrimary : text}
              {...ONE_LINE}
            >
              {t(`common.typeShort.${type}`)}
            </AppText>
            <AppText
              variant="label"
              color={isChosen ? onPrimary : ink}
              {...ONE_LINE}
            >
              {areKnown ? counts[type] : '–'}
            </AppText>
          </Tappable>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles(palette => ({
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: size.control,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.card,
  },
}));
