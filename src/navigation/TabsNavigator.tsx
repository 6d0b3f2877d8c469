import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { DriveScreen } from '../screens/main/drive/DriveScreen';
import { CheckListScreen } from '../screens/main/list/CheckListScreen';
import { CheckMapScreen } from '../screens/main/map/CheckMapScreen';
import { PreferencesScreen } from '../screens/settings/PreferencesScreen';
import type { TabRoutes } from '../types/routes.types';
import { crashLayout } from './crashLayout';
import { TabBar } from './TabBar';
import { useSignInLinkRoute } from './useSignInLinkRoute';

const Tabs = createBottomTabNavigator<TabRoutes>();

const tabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function TabsNavigator() {
  useSignInLinkRoute();
  return (
    <Tabs.Navigator
      tabBar={tabBar}
      screenLayout={crashLayout}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Drive" component={DriveScreen} />
      <Tabs.Screen name="CheckList" component={CheckListScreen} />
      <Tabs.Screen name="CheckMap" component={CheckMapScreen} />
      <Tabs.Screen name="Preferences" component={PreferencesScreen} />
    </Tabs.Navigator>
  );
}
