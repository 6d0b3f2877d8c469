import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Toast from 'react-native-toast-message';
import type { Warning } from '../../../../../domain/drive/drive.types';
import { CHECK_ICONS } from '../../../../components/checks/checkIcons';
import { Icon } from '../../../../components/common/Icon';
import { Column } from '../../../../components/common/Layout';
import { GaugeLabel } from '../../../../components/instruments/GaugeLabel';
import { DistanceNumeral } from '../../../../components/instruments/Numeral';
import { PlaceLine } from '../../../../components/instruments/PlaceLine';
import { ProgressBar } from '../../../../components/instruments/ProgressBar';
import { useStoreValue } from '../../../../hooks/useStore';
import { selectAside } from '../../../../store/selectors/driveSelectors';
import { instrumentPaint, numeralSize } from '../../../../theme/instruments';
import { useInstrumentSizes } from '../useInstrumentSizes';

const { ink, track } = instrumentPaint;

/** What is coming and how far it is, readable at arm's length. */
export function Countdown({
  warning: { check, distanceM },
}: {
  warning: Warning;
}) {
  const { t } = useTranslation();
  const { scale } = useInstrumentSizes();
  const hasRoomForSymbol = useStoreValue(
    state => scale > 1 || !selectAside(state),
  );
  const [firstM] = useState(Math.max(1, distanceM));
  // A toast from a moment ago would cover the type.
  useEffect(() => {
    Toast.hide();
  }, []);
  return (
    <Column gap="xs" style={styles.countdown}>
      {hasRoomForSymbol && (
        <Icon name={CHECK_ICONS[check.type]} size={56 * scale} color={ink} />
      )}
      <GaugeLabel role="alert" aria-live="assertive" variant="hero" centred>
        {t(`common.type.${check.type}`)}
      </GaugeLabel>
      <Column style={styles.place}>
        <PlaceLine check={check} color={ink} large />
      </Column>
      <DistanceNumeral
        metres={distanceM}
        size={numeralSize.countdown * scale}
        color={ink}
      />
      <ProgressBar share={distanceM / firstM} color={ink} trackColor={track} />
    </Column>
  );
}

const styles = StyleSheet.create({
  countdown: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  place: { maxWidth: '100%' },
});
