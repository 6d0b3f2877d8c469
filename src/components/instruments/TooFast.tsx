import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { instrumentPaint } from '../../theme/instruments';
import { radius, space } from '../../theme/metrics';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';
import { GaugeLabel } from './GaugeLabel';

const { alarm, onAlarm } = instrumentPaint;

/** Says in words and with a symbol by how much the limit is exceeded. */
export function TooFast({ kmh }: { kmh: number }) {
  const { t } = useTranslation();
  return (
    <Row gap="xs" style={styles.pill}>
      <Icon name="warning" size={18} color={onAlarm} />
      <GaugeLabel variant="button" color={onAlarm}>
        {t('drive.tooFast', { kmh })}
      </GaugeLabel>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    backgroundColor: alarm,
  },
});
