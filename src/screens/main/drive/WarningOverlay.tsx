import { NavigationContext } from '@react-navigation/native';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStoreValue } from '../../../hooks/useStore';
import {
  selectHasPassingCard,
  selectOpenWarning,
} from '../../../store/selectors/driveSelectors';
import { radius, shadow, size, space } from '../../../theme/metrics';
import { SectionResultCard } from './cruise/SectionResultCard';
import { StillThere } from './StillThere';
import { CloseWarningButton } from './warning/CloseWarningButton';
import { WarningStrip } from './warning/WarningStrip';

/** Clears the tab bar, or the button at the foot of a form. */
const FOOT_CLEARANCE = size.control + space.lg;

function Floating({ style, children, ...rest }: ViewProps) {
  const { left, right } = useSafeAreaInsets();
  return (
    <View {...rest} style={[styles.layer, { left, right }, style]}>
      <View style={styles.floating}>{children}</View>
    </View>
  );
}

function Layer() {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const warning = useStoreValue(selectOpenWarning);
  const hasPassingCard = useStoreValue(selectHasPassingCard);
  return (
    <>
      {warning && (
        <Floating
          role="region"
          aria-label={t('drive.warning.label')}
          style={{ top }}
        >
          <WarningStrip warning={warning} action={<CloseWarningButton />} />
        </Floating>
      )}
      {hasPassingCard && (
        <Floating style={{ bottom: bottom + FOOT_CLEARANCE }}>
          <StillThere />
          <SectionResultCard />
        </Floating>
      )}
    </>
  );
}

/** Keeps warnings in sight wherever the Dashboard is not. */
export function WarningOverlay() {
  // Only the copy that a sheet draws is inside a screen, and that covers the Dashboard too.
  const isOverSheet = useContext(NavigationContext) !== undefined;
  const isDashboardShown = useStoreValue(state => state.drive.isDashboardShown);
  return isOverSheet || !isDashboardShown ? <Layer /> : null;
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    alignItems: 'center',
    padding: space.sm,
    pointerEvents: 'box-none',
  },
  floating: {
    width: '100%',
    maxWidth: size.column,
    borderRadius: radius.card,
    ...shadow.raised,
  },
});
