import { NavigationContext } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Warning } from '../../../../domain/drive/drive.types';
import { IconButton } from '../../../components/common/IconButton';
import { useStoreDispatch, useStoreValue } from '../../../hooks/useStore';
import {
  selectOverlayWarning,
  selectQuestion,
} from '../../../store/selectors/driveSelectors';
import { overlayClosed } from '../../../store/slices/driveSlice';
import { instrumentPaint } from '../../../theme/instruments';
import { radius, shadow, size, space } from '../../../theme/metrics';
import { StillThere } from './StillThere';
import { WarningStrip } from './warning/WarningStrip';

function ClosableWarning({ warning }: { warning: Warning }) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  // In a jam it would otherwise cover a screen's header for minutes.
  const close = (
    <IconButton
      icon="close"
      label={t('drive.warning.hide')}
      color={instrumentPaint.ink}
      onPress={() => dispatch(overlayClosed(warning))}
    />
  );
  return <WarningStrip warning={warning} action={close} />;
}

const Floating = ({ children }: { children: ReactNode }) => (
  <View style={styles.floating}>{children}</View>
);

function Layer() {
  const { t } = useTranslation();
  const { top, left, right } = useSafeAreaInsets();
  const warning = useStoreValue(selectOverlayWarning);
  const question = useStoreValue(selectQuestion);
  if (!warning && !question) {
    return null;
  }
  return (
    <View
      role="region"
      aria-label={t('drive.warning.label')}
      style={[styles.layer, { top, left, right }]}
    >
      {warning && (
        <Floating>
          <ClosableWarning warning={warning} />
        </Floating>
      )}
      {question && (
        <Floating>
          <StillThere />
        </Floating>
      )}
    </View>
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
    gap: space.sm,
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
