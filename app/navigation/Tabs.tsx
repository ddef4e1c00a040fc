import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { TEXT_STYLES } from '@/constants/tokens';
import { BoardScreen } from '@/screens/BoardScreen';
import { ChatScreen } from '@/screens/ChatScreen';
import { MapHomeScreen } from '@/screens/MapHomeScreen';
import { MyScreen } from '@/screens/MyScreen';
import type { TabRoutes } from '@/constants/routes';
import { ScreenFrame } from './ScreenFrame';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactElement {
  const { t } = useTranslation();
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={({ route }) => ({
        title: t(`tabs.${route.name}`),
        headerTitleAlign: 'left',
        headerShadowVisible: false,
        headerTitleStyle: TEXT_STYLES.title,
      })}
      screenLayout={({ children }) => <ScreenFrame>{children}</ScreenFrame>}
      detachInactiveScreens={Platform.OS !== 'web'}
    >
      <Tab.Screen name="Map" component={MapHomeScreen} options={{ headerShown: false }} />
      <Tab.Screen name="Board" component={BoardScreen} />
      <Tab.Screen name="Chat" component={ChatScreen} />
      <Tab.Screen name="My" component={MyScreen} />
    </Tab.Navigator>
  );
}
