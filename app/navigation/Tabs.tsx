import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { MapHomeScreen } from '@/screens/MapHomeScreen';
import type { TabRoutes } from './routes';
import { ScreenFrame } from './ScreenFrame';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactElement {
  const { t } = useTranslation();
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={({ route }) => ({ headerShown: false, title: t(`tabs.${route.name}`) })}
      screenLayout={({ children }) => <ScreenFrame>{children}</ScreenFrame>}
      detachInactiveScreens={Platform.OS !== 'web'}
    >
      <Tab.Screen name="Map" component={MapHomeScreen} />
    </Tab.Navigator>
  );
}
