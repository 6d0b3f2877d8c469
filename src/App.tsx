import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { CrashBoundary } from './components/common/CrashBoundary';
import { layout } from './components/common/Layout';
import { TapShield } from './components/common/TapShield';
import { Toasts } from './components/common/Toasts';
import { PaletteContext } from './contexts/PaletteContext';
import { TopLayerContext } from './contexts/TopLayerContext';
import { useStoreValue } from './hooks/useStore';
import { RootNavigator } from './navigation/RootNavigator';
import { WarningOverlay } from './screens/main/drive/WarningOverlay';
import { OutboxToasts } from './screens/main/report/OutboxToasts';
import { palettes } from './theme/palettes';

const topLayer = (
  <>
    <Toasts />
    <WarningOverlay />
    <TapShield />
  </>
);

export function App() {
  const systemScheme = useColorScheme();
  const appearance = useStoreValue(state => state.preferences.appearance);
  const isDark =
    (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const palette = isDark ? palettes.dark : palettes.light;
  return (
    <GestureHandlerRootView
      style={[layout.fill, { backgroundColor: palette.page }]}
    >
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PaletteContext value={palette}>
          <TopLayerContext value={topLayer}>
            <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
            <CrashBoundary>
              <RootNavigator />
              {topLayer}
              <OutboxToasts />
            </CrashBoundary>
          </TopLayerContext>
        </PaletteContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
