import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { IconButton } from '../../../components/common/IconButton';
import { Column, Row } from '../../../components/common/Layout';
import { GaugeLabel } from '../../../components/instruments/GaugeLabel';
import { PlaceLine } from '../../../components/instruments/PlaceLine';
import { themedStyles, usePalette } from '../../../contexts/PaletteContext';
import { useStoreDispatch, useStoreValue } from '../../../hooks/useStore';
import { selectQuestion } from '../../../store/selectors/driveSelectors';
import { stillThereClosed } from '../../../store/slices/driveSlice';
import { answerStillThere } from '../../../store/thunks/spotterThunks';
import { space } from '../../../theme/metrics';

export function StillThere() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { text } = usePalette();
  const dispatch = useStoreDispatch();
  const check = useStoreValue(selectQuestion);
  if (!check) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <Row gap="xs">
        <Column fill>
          <GaugeLabel
            variant="title"
            color={text}
            role="heading"
            aria-live="polite"
          >
            {t('drive.stillThere.title')}
          </GaugeLabel>
          <PlaceLine check={check} color={text} />
        </Column>
        <IconButton
          icon="close"
          label={t('drive.stillThere.skip')}
          onPress={() => dispatch(stillThereClosed())}
        />
      </Row>
      <Row gap="md">
        <Button
          label={t('drive.stillThere.yes')}
          icon="thumb-up"
          accent="good"
          onPress={() => dispatch(answerStillThere('confirm'))}
          style={styles.answer}
        />
        <Button
          label={t('drive.stillThere.gone')}
          icon="thumb-down"
          accent="neutral"
          onPress={() => dispatch(answerStillThere('gone'))}
          style={styles.answer}
        />
      </Row>
    </Card>
  );
}

const useStyles = themedStyles(palette => ({
  card: {
    gap: space.sm,
    padding: space.md,
    borderWidth: 2,
    borderColor: palette.accents.mobile.ink,
  },
  answer: { flex: 1, minHeight: 64 },
}));
