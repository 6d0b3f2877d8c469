import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { usePalette } from '../contexts/PaletteContext';
import { useStoreDispatch, useStoreValue } from '../hooks/useStore';
import { AccountScreen } from '../screens/auth/AccountScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { CorrectCameraScreen } from '../screens/main/camera/CorrectCameraScreen';
import { CheckDetailScreen } from '../screens/main/detail/CheckDetailScreen';
import { AmendReportScreen } from '../screens/main/report/AmendReportScreen';
import { ReportCheckScreen } from '../screens/main/report/ReportCheckScreen';
import { EditCameraScreen } from '../screens/moderation/cameras/EditCameraScreen';
import { ModerationScreen } from '../screens/moderation/ModerationScreen';
import { ModeratedCheckScreen } from '../screens/moderation/queue/ModeratedCheckScreen';
import { ModeratedUserScreen } from '../screens/moderation/users/ModeratedUserScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { SuggestionScreen } from '../screens/settings/SuggestionScreen';
import { screenChanged } from '../store/slices/phoneSlice';
import { selectIsModerator } from '../store/slices/sessionSlice';
import type { Palette } from '../theme/palettes';
import type { StackRoutes, TabRoutes } from '../types/routes.types';
import { crashLayout } from './crashLayout';
import { TabsNavigator } from './TabsNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

/** These get a position also while warnings rest. */
const SHOWING_POSITION: (keyof StackRoutes | keyof TabRoutes)[] = [
  'CheckList',
  'CheckMap',
  'CheckDetail',
  'ReportCheck',
];

const themeOf = ({
  isDark,
  primary,
  page,
  card,
  text,
  divider,
}: Palette): Theme => ({
  ...DefaultTheme,
  dark: isDark,
  colors: {
    ...DefaultTheme.colors,
    primary,
    card,
    text,
    background: page,
    border: divider,
  },
});

export function RootNavigator() {
  const isWelcomed = useStoreValue(
    ({ preferences }) =>
      preferences.disclaimerAccepted && preferences.welcomeFinished,
  );
  const isModerator = useStoreValue(selectIsModerator);
  const dispatch = useStoreDispatch();
  const navigation = useNavigationContainerRef();

  function tellScreen() {
    const name = navigation.getCurrentRoute()?.name;
    dispatch(
      screenChanged({
        showsPosition: SHOWING_POSITION.some(each => each === name),
      }),
    );
  }

  return (
    <NavigationContainer
      ref={navigation}
      onReady={tellScreen}
      onStateChange={tellScreen}
      theme={themeOf(usePalette())}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenLayout={crashLayout}
        screenOptions={{ headerShown: false }}
      >
        {isWelcomed ? (
          <>
            <Stack.Screen name="Tabs" component={TabsNavigator} />
            <Stack.Screen name="CheckDetail" component={CheckDetailScreen} />
            <Stack.Screen name="ReportCheck" component={ReportCheckScreen} />
            <Stack.Screen name="AmendReport" component={AmendReportScreen} />
            <Stack.Screen
              name="CorrectCamera"
              component={CorrectCameraScreen}
            />
            <Stack.Screen name="Account" component={AccountScreen} />
            <Stack.Screen name="Suggestion" component={SuggestionScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
            {isModerator && (
              <>
                <Stack.Screen name="Moderation" component={ModerationScreen} />
                <Stack.Screen name="EditCamera" component={EditCameraScreen} />
                <Stack.Screen
                  name="ModeratedCheck"
                  component={ModeratedCheckScreen}
                />
                <Stack.Screen
                  name="ModeratedUser"
                  component={ModeratedUserScreen}
                />
              </>
            )}
          </>
        ) : (
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
