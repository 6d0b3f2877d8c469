import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { SectionResult } from '../../../../../domain/drive/drive.types';
import { AppText } from '../../../../components/common/AppText';
import { Badge } from '../../../../components/common/Badge';
import { Card } from '../../../../components/common/Card';
import { IconButton } from '../../../../components/common/IconButton';
import { Row } from '../../../../components/common/Layout';
import { GaugeLabel } from '../../../../components/instruments/GaugeLabel';
import { LimitSigns } from '../../../../components/instruments/LimitSigns';
import { Numeral } from '../../../../components/instruments/Numeral';
import { TooFast } from '../../../../components/instruments/TooFast';
import { usePalette } from '../../../../contexts/PaletteContext';
import { useStoreDispatch, useStoreValue } from '../../../../hooks/useStore';
import { selectSectionResult } from '../../../../store/selectors/driveSelectors';
import { sectionResultClosed } from '../../../../store/slices/driveSlice';
import { numeralSize, signSize } from '../../../../theme/instruments';
import { space } from '../../../../theme/metrics';
import { averageText, resultKind } from '../../../../utils/sectionWording';

/** Where there is no verdict, the limits let the driver judge. */
function Verdict({ overKmh, isWithinLimit, limitsKmh }: SectionResult) {
  const { t } = useTranslation();
  if (overKmh > 0) {
    return <TooFast kmh={overKmh} />;
  }
  return isWithinLimit ? (
    <Badge icon="check" accent="good" label={t('drive.section.withinLimit')} />
  ) : (
    <LimitSigns limitsKmh={limitsKmh} size={signSize.aside} />
  );
}

export function SectionResultCard() {
  const { t } = useTranslation();
  const { accents, text } = usePalette();
  const dispatch = useStoreDispatch();
  const result = useStoreValue(selectSectionResult);
  if (!result) {
    return null;
  }
  const kind = resultKind(result);
  return (
    <Card edge="section" role="status" style={styles.card}>
      <GaugeLabel color={accents.section.ink} style={styles.title}>
        {t(`drive.section.ended.${kind}`, { part: result.part?.number })}
      </GaugeLabel>
      {kind === 'unknown' ? (
        <AppText muted>{t('drive.section.untimed')}</AppText>
      ) : (
        <Row wrap style={styles.verdict}>
          <Numeral
            value={averageText(result.averageKmh)}
            unit={t('common.kmh')}
            size={numeralSize.card}
            color={text}
          />
          <Verdict {...result} />
        </Row>
      )}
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
