import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Warning } from '../../../../../domain/drive/drive.types';
import { CHECK_ICONS } from '../../../../components/checks/checkIcons';
import { AppText } from '../../../../components/common/AppText';
import { Icon } from '../../../../components/common/Icon';
import { Column } from '../../../../components/common/Layout';
import { DistanceNumeral } from '../../../../components/instruments/Numeral';
import { PlaceLine } from '../../../../components/instruments/PlaceLine';
import { ProgressBar } from '../../../../components/instruments/ProgressBar';
import { useStoreValue } from '../../../../hooks/useStore';
import { selectAside } from '../../../../store/drive/selectors';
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
  return (
    <Column gap="xs" style={styles.countdown}>
      {hasRoomForSymbol && (
        <Icon name={CHECK_ICONS[check.type]} size={56 * scale} color={ink} />
      )}
      <AppText
        role="alert"
        aria-live="assertive"
        variant="hero"
        color={ink}
        centred
        maxFontSizeMultiplier={1.1}
      >
        {t(`common.type.${check.type}`)}
      </AppText>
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
