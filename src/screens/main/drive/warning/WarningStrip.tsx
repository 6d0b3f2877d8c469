import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Warning } from '../../../../../domain/drive/drive.types';
import { CHECK_ICONS } from '../../../../components/checks/checkIcons';
import { Icon, type IconName } from '../../../../components/common/Icon';
import { Column, layout, Row } from '../../../../components/common/Layout';
import { GaugeLabel } from '../../../../components/instruments/GaugeLabel';
import { LimitSigns } from '../../../../components/instruments/LimitSigns';
import { TooFast } from '../../../../components/instruments/TooFast';
import { usePalette } from '../../../../contexts/PaletteContext';
import { useStoreValue } from '../../../../hooks/useStore';
import { selectOverKmh } from '../../../../store/selectors/driveSelectors';
import {
  instrumentPaint,
  numeralSize,
  signSize,
} from '../../../../theme/instruments';
import { radius, space } from '../../../../theme/metrics';
import { distanceText } from '../../../../utils/formatting';
import { DistanceAhead } from './DistanceAhead';
import { EstimateNote } from './EstimateNote';

const { ink, track } = instrumentPaint;

const Heading = ({ icon, title }: { icon: IconName; title: string }) => (
  <Row>
    <Icon name={icon} size={20} color={ink} />
    <GaugeLabel style={layout.shrink}>{title}</GaugeLabel>
  </Row>
);

function ForOthers({ check, distanceM }: Warning) {
  const { t } = useTranslation();
  return (
    <Column fill accessible>
      <Heading icon="swap-vert" title={t('drive.warning.otherTraffic')} />
      <GaugeLabel variant="body">
        {t(`common.type.${check.type}`)} · {distanceText(distanceM)}
      </GaugeLabel>
    </Column>
  );
}

function ForDriver({ check, distanceM, limitsKmh }: Warning) {
  const { t } = useTranslation();
  const overKmh = useStoreValue(state => selectOverKmh(state, limitsKmh));
  return (
    <Column fill accessible>
      <Heading
        icon={CHECK_ICONS[check.type]}
        title={t(`common.type.${check.type}`)}
      />
      <Row wrap style={styles.reading}>
        <DistanceAhead metres={distanceM} size={numeralSize.card} color={ink} />
        {overKmh > 0 && <TooFast kmh={overKmh} />}
      </Row>
      <EstimateNote color={ink} />
    </Column>
  );
}

/** A warning that does not fill the screen. */
export function WarningStrip({
  warning,
  action,
}: {
  warning: Warning;
  action?: ReactNode;
}) {
  const isQuiet = warning.level === 'quiet';
  const paint = {
    backgroundColor:
      usePalette().grounds[isQuiet ? 'quiet' : warning.check.type],
  };
  return (
    <Row gap="xs" style={[styles.strip, paint]}>
      {isQuiet ? <ForOthers {...warning} /> : <ForDriver {...warning} />}
      <LimitSigns limitsKmh={warning.limitsKmh} size={signSize.card} />
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: {
    paddingLeft: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: track,
  },
  reading: { rowGap: 0 },
});
