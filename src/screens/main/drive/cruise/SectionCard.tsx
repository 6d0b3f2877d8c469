import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sectionEnd } from '../../../../../domain/checks/placement';
import { metresBetween } from '../../../../../domain/geo/sphere';
import { AppText } from '../../../../components/common/AppText';
import { Card } from '../../../../components/common/Card';
import { Column, layout, Row } from '../../../../components/common/Layout';
import { GaugeLabel } from '../../../../components/instruments/GaugeLabel';
import { LimitSigns } from '../../../../components/instruments/LimitSigns';
import { Numeral } from '../../../../components/instruments/Numeral';
import { ProgressBar } from '../../../../components/instruments/ProgressBar';
import { TooFast } from '../../../../components/instruments/TooFast';
import { usePalette } from '../../../../contexts/PaletteContext';
import { useStoreValue } from '../../../../hooks/useStore';
import { selectSection } from '../../../../store/selectors/driveSelectors';
import { numeralSize, signSize } from '../../../../theme/instruments';
import { space } from '../../../../theme/metrics';
import { distanceText } from '../../../../utils/formatting';

/** The running average in a section, against its limit. */
export function SectionCard() {
  const { t } = useTranslation();
  const { accents, text, divider } = usePalette();
  const section = useStoreValue(selectSection);
  if (!section) {
    return null;
  }
  const { check, averageKmh, overKmh, limitsKmh, remainingM } = section;
  const lengthM = Math.max(1, metresBetween(check, sectionEnd(check) ?? check));
  return (
    <Card edge="section" accessible style={styles.card}>
      <Row>
        <Column fill>
          <GaugeLabel color={accents.section.ink}>
            {t('drive.section.average')}
          </GaugeLabel>
          <Numeral
            value={Math.round(averageKmh)}
            unit={t('common.kmh')}
            size={numeralSize.average}
            color={overKmh > 0 ? accents.danger.ink : text}
          />
        </Column>
        <LimitSigns limitsKmh={limitsKmh} size={signSize.card} />
      </Row>
      <ProgressBar
        share={1 - remainingM / lengthM}
        color={accents.section.ink}
        trackColor={divider}
      />
      <Row wrap style={styles.foot}>
        <AppText variant="section" style={layout.grow}>
          {t('drive.section.left', { distance: distanceText(remainingM) })}
        </AppText>
        {overKmh > 0 && <TooFast kmh={overKmh} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingVertical: space.md },
  foot: { minHeight: space.xxl },
});
