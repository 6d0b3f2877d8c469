import { useMemo, type PropsWithChildren } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';

export * from 'react-native-safe-area-context';

const UPRIGHT = { top: 44, bottom: 24, left: 0, right: 0 };
const ON_ITS_SIDE = { top: 0, bottom: 20, left: 44, right: 44 };

/** Gives the insets of a phone with a notch and a home bar. */
export function SafeAreaProvider({ children }: PropsWithChildren) {
  const { width, height } = useWindowDimensions();
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={width > height ? ON_ITS_SIDE : UPRIGHT}>
        {children}
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
