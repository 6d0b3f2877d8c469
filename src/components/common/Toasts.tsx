import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { radius, shadow, size, space } from '../../theme/metrics';
import { Banner } from './Banner';

type Tone = 'good' | 'info' | 'caution' | 'danger';

const config: ToastConfig = {
  banner: ({ isVisible, text1, text2, props }) => (
    <View aria-hidden={!isVisible} style={styles.toast}>
      <Banner accent={props.tone} title={text1} text={text2} />
    </View>
  ),
};

export function toast(tone: Tone, title: string, text?: string): void {
  // A frame later, so that a sheet which is closing does not take it along.
  requestAnimationFrame(() =>
    Toast.show({ type: 'banner', text1: title, text2: text, props: { tone } }),
  );
  AccessibilityInfo.announceForAccessibility(title);
}

export const Toasts = () => (
  <Toast config={config} topOffset={useSafeAreaInsets().top + space.sm} />
);

const styles = StyleSheet.create({
  toast: {
    width: '92%',
    maxWidth: size.column,
    borderRadius: radius.control,
    // The header's buttons beneath it stay usable.
    pointerEvents: 'none',
    ...shadow.raised,
  },
});
