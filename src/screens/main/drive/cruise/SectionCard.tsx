import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { SectionProgress } from '../../../../../domain/drive/drive.types';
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
import { useValueInView } from '../../../../hooks/useValueInView';
import {
  selectIsEstimate,
  selectSection,
} from '../../../../store/selectors/driveSelectors';
import { numeralSize, signSize } from '../../../../theme/instruments';
import { space } from '../../../../theme/metrics';
import { distanceText } from '../../../../utils/formatting';
import { averageText, averageTitle } from '../../../../utils/sectionWording';

/** What to do about the average, or why to doubt it. */
function Remark({ recovery, isSure }: SectionProgress) {
  const { t } = useTranslation();
  const { text } = usePalette();
  const isEstimate = useStoreValue(selectIsEstimate);
  if (isEstimate || !isSure) {
    return (
      <AppText variant="secondary" muted>
        {t(isEstimate ? 'drive.section.noGps' : 'drive.section.unsure')}
      </AppText>
    );
  }
  return (
    recovery && (
      <GaugeLabel color={text}>
        {t('drive.section.recovery', {
          kmh: recovery.kmh,
          distance: distanceText(recovery.forM),
        })}
      </GaugeLabel>
    )
  );
}

function Foot({ remainingM, overKmh, part }: SectionProgress) {
  const { t } = useTranslation();
  const about = useStoreValue(selectIsEstimate) ? '~' : '';
  return (
    <Row wrap style={styles.foot}>
      <AppText variant="section" style={layout.grow}>
        {t('drive.section.left', {
          distance: about + distanceText(remainingM),
        })}
      </AppText>
      {overKmh > 0 ? (
        <TooFast kmh={overKmh} />
      ) : (
        part && <AppText muted>{t('drive.section.part', { ...part })}</AppText>
      )}
    </Row>
  );
}

/** The running average in a section, against its limit. */
export function SectionCard() {
  const { t } = useTranslation();
  const { accents, text, divider } = usePalette();
  const section = useValueInView(selectSection);
  if (!section) {
    return null;
  }
  const { averageKmh, overKmh, limitsKmh, remainingM, lengthM } = section;
  return (
    <Card edge="section" accessible style={styles.card}>
      <Row>
        <Column fill>
          <GaugeLabel color={accents.section.ink}>
            {averageTitle(section)}
          </GaugeLabel>
          <Numeral
            value={averageText(averageKmh)}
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
      <Foot {...section} />
      <Remark {...section} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingVertical: space.md },
  foot: { minHeight: space.xxl },
});
