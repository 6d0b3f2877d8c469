import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastShowParams,
} from 'react-native-toast-message';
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

let showing: ToastShowParams | null = null;

export function toast(tone: Tone, title: string, text?: string): void {
  showing = {
    type: 'banner',
    text1: title,
    text2: text,
    props: { tone },
    onHide() {
      showing = null;
    },
  };
  Toast.show(showing);
  AccessibilityInfo.announceForAccessibility(title);
}

/** A sheet that closes would otherwise take its toast along. */
function handOver() {
  if (showing) {
    Toast.show(showing);
  }
}

export function Toasts() {
  useEffect(() => handOver, []);
  return (
    <Toast config={config} topOffset={useSafeAreaInsets().top + space.sm} />
  );
}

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
