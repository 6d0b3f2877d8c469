import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../../../../components/common/Icon';
import { layout, Row } from '../../../../components/common/Layout';
import { GaugeLabel } from '../../../../components/instruments/GaugeLabel';
import { useStoreValue } from '../../../../hooks/useStore';
import { selectWarningStatus } from '../../../../store/selectors/healthSelectors';
import { instrumentPaint } from '../../../../theme/instruments';
import { radius, space } from '../../../../theme/metrics';

const ICONS: Record<ReturnType<typeof selectWarningStatus>, IconName> = {
  on: 'check-circle',
  whileOpen: 'check-circle-outline',
  searching: 'gps-not-fixed',
  loading: 'sync',
  parked: 'local-parking',
  paused: 'pause',
  muted: 'volume-off',
  abroad: 'public-off',
  off: 'warning',
};

/** Whether warnings are working. */
export function StatusLine() {
  const { t } = useTranslation();
  const status = useStoreValue(selectWarningStatus);
  const isSilent = ['off', 'paused', 'muted', 'abroad'].includes(status);
  const ink = isSilent ? instrumentPaint.onAlarm : instrumentPaint.ink;
  return (
    <Row
      accessible
      role="status"
      style={[styles.pill, isSilent && styles.alarmed]}
    >
      <Icon name={ICONS[status]} size={18} color={ink} />
      <GaugeLabel variant="label" color={ink} style={layout.shrink}>
        {t(`drive.status.${status}`)}
      </GaugeLabel>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.sheet,
    backgroundColor: instrumentPaint.well,
  },
  alarmed: { backgroundColor: instrumentPaint.alarm },
});
