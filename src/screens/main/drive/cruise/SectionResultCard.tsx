import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isWithinLimit } from '../../../../../domain/drive/speeding';
import { Badge } from '../../../../components/common/Badge';
import { Card } from '../../../../components/common/Card';
import { IconButton } from '../../../../components/common/IconButton';
import { Row } from '../../../../components/common/Layout';
import { GaugeLabel } from '../../../../components/instruments/GaugeLabel';
import { Numeral } from '../../../../components/instruments/Numeral';
import { TooFast } from '../../../../components/instruments/TooFast';
import { usePalette } from '../../../../contexts/PaletteContext';
import { useStoreDispatch, useStoreValue } from '../../../../hooks/useStore';
import { selectSectionResult } from '../../../../store/selectors/driveSelectors';
import { sectionResultClosed } from '../../../../store/slices/driveSlice';
import { numeralSize } from '../../../../theme/instruments';
import { space } from '../../../../theme/metrics';

export function SectionResultCard() {
  const { t } = useTranslation();
  const { accents, text } = usePalette();
  const dispatch = useStoreDispatch();
  const result = useStoreValue(selectSectionResult);
  if (!result) {
    return null;
  }
  const { averageKmh, overKmh, limitsKmh } = result;
  return (
    <Card edge="section" role="status" style={styles.card}>
      <GaugeLabel color={accents.section.ink} style={styles.title}>
        {t('drive.section.ended')}
      </GaugeLabel>
      <Row wrap style={styles.verdict}>
        <Numeral
          value={Math.round(averageKmh)}
          unit={t('common.kmh')}
          size={numeralSize.card}
          color={text}
        />
        {overKmh > 0 && <TooFast kmh={overKmh} />}
        {isWithinLimit(averageKmh, limitsKmh) && (
          <Badge
            icon="check"
            accent="good"
            label={t('drive.section.withinLimit')}
          />
        )}
      </Row>
      <IconButton
        icon="close"
        label={t('common.close')}
        onPress={() => dispatch(sectionResultClosed())}
        style={styles.close}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: space.md },
  title: { marginRight: space.xxl },
  close: { position: 'absolute', top: 0, right: 0 },
  verdict: { justifyContent: 'space-between' },
});
