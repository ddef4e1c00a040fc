import { createNativeStackNavigator, type NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TEXT_STYLES } from '@/constants/tokens';
import { usePalette } from '@/hooks/usePalette';
import { SosScreen } from '@/screens/SosScreen';
import { SpotScreen } from '@/screens/SpotScreen';
import { PLATFORM_STACK_OPTIONS, ScreenFrame } from './ScreenFrame';
import type { StackRoutes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

export function RootStack(): ReactElement {
  const { t } = useTranslation(['map', 'spot']);
  const { fontSize, fontWeight } = TEXT_STYLES.heading;
  const options: NativeStackNavigationOptions = {
    headerTintColor: usePalette().ink,
    headerTitleStyle: { fontSize, fontWeight },
    headerShadowVisible: false,
    headerBackButtonDisplayMode: 'minimal',
    orientation: 'portrait',
    ...PLATFORM_STACK_OPTIONS,
  };
  return (
    <Stack.Navigator screenOptions={options} screenLayout={({ children }) => <ScreenFrame>{children}</ScreenFrame>}>
      <Stack.Screen name="Tabs" component={Tabs} options={{ headerShown: false }} />
      <Stack.Screen
        name="Spot"
        component={SpotScreen}
        options={{ title: t('spot:title') }}
        getId={({ params }) => params.id}
      />
      <Stack.Screen name="Sos" component={SosScreen} options={{ title: t('sos') }} />
    </Stack.Navigator>
  );
}
