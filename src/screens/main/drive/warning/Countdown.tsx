import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Toast from 'react-native-toast-message';
import type { Warning } from '../../../../../domain/drive/drive.types';
import { CHECK_ICONS } from '../../../../components/checks/checkIcons';
import { Icon } from '../../../../components/common/Icon';
import { Column } from '../../../../components/common/Layout';
import { GaugeLabel } from '../../../../components/instruments/GaugeLabel';
import { PlaceLine } from '../../../../components/instruments/PlaceLine';
import { ProgressBar } from '../../../../components/instruments/ProgressBar';
import { useStoreValue } from '../../../../hooks/useStore';
import {
  selectAside,
  selectIsMuted,
} from '../../../../store/selectors/driveSelectors';
import { instrumentPaint, numeralSize } from '../../../../theme/instruments';
import { size, space } from '../../../../theme/metrics';
import { MuteButton } from '../DriveSwitches';
import { useInstrumentSizes } from '../useInstrumentSizes';
import { CloseWarningButton } from './CloseWarningButton';
import { DistanceAhead } from './DistanceAhead';

const { ink, track } = instrumentPaint;

/** What is coming and how far it is, readable at arm's length. */
export function Countdown({
  warning: { check, distanceM },
}: {
  warning: Warning;
}) {
  const { t } = useTranslation();
  const { scale } = useInstrumentSizes();
  const isMuted = useStoreValue(selectIsMuted);
  const hasAside = useStoreValue(state => Boolean(selectAside(state)));
  const hasRoomForSymbol = scale > (hasAside ? 1 : 0.85);
  const hasRoomForPlace = !hasAside || scale > 0.85;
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
      <GaugeLabel
        role="alert"
        aria-live="assertive"
        variant={hasRoomForSymbol ? 'hero' : 'title'}
        centred
        style={!hasRoomForSymbol && styles.besideClose}
      >
        {t(`common.type.${check.type}`)}
      </GaugeLabel>
      {hasRoomForPlace && (
        <Column style={styles.place}>
          <PlaceLine check={check} color={ink} large />
        </Column>
      )}
      <DistanceAhead
        metres={distanceM}
        size={numeralSize.countdown * scale}
        color={ink}
      />
      <ProgressBar share={distanceM / firstM} color={ink} trackColor={track} />
      {isMuted && <MuteButton style={styles.mute} />}
      <CloseWarningButton style={styles.close} />
    </Column>
  );
}

const styles = StyleSheet.create({
  countdown: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  close: { position: 'absolute', top: -space.xs, right: -space.md },
  mute: { position: 'absolute', top: 0, left: -space.sm },
  besideClose: { marginHorizontal: size.target - space.sm },
  place: { maxWidth: '100%' },
});
