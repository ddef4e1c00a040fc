import { createNativeStackNavigator, type NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MembersOnly } from '@/components/accounts/MembersOnly';
import { TEXT_STYLES } from '@/constants/tokens';
import { usePalette } from '@/hooks/ui/usePalette';
import { AddSpotScreen } from '@/screens/AddSpotScreen';
import { BlocksScreen } from '@/screens/BlocksScreen';
import { ConsoleScreen } from '@/screens/ConsoleScreen';
import { CreditsScreen } from '@/screens/CreditsScreen';
import { FavoritesScreen } from '@/screens/FavoritesScreen';
import { HeadcountScreen } from '@/screens/HeadcountScreen';
import { MyCommentsScreen } from '@/screens/MyCommentsScreen';
import { MyEditsScreen } from '@/screens/MyEditsScreen';
import { MyPostsScreen } from '@/screens/MyPostsScreen';
import { MyReservationsScreen } from '@/screens/MyReservationsScreen';
import { MyReviewsScreen } from '@/screens/MyReviewsScreen';
import { MySpotsScreen } from '@/screens/MySpotsScreen';
import { PostScreen } from '@/screens/PostScreen';
import { RequestEditScreen } from '@/screens/RequestEditScreen';
import { ReserveScreen } from '@/screens/ReserveScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { SignInScreen } from '@/screens/SignInScreen';
import { SosScreen } from '@/screens/SosScreen';
import { SpotScreen } from '@/screens/SpotScreen';
import { ViewerScreen } from '@/screens/ViewerScreen';
import { WritePostScreen } from '@/screens/WritePostScreen';
import { WriteReviewScreen } from '@/screens/WriteReviewScreen';
import { PLATFORM_STACK_OPTIONS, ScreenFrame } from './ScreenFrame';
import type { StackRoutes } from '@/constants/routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

export function RootStack(): ReactElement {
  const { t } = useTranslation();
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
    <Stack.Navigator
      screenOptions={({ route }) => ({ ...options, title: t(`screens.${route.name}`) })}
      screenLayout={({ children }) => <ScreenFrame>{children}</ScreenFrame>}
    >
      <Stack.Screen name="Tabs" component={Tabs} options={{ headerShown: false }} />
      <Stack.Screen name="Spot" component={SpotScreen} getId={({ params }) => params.id} />
      <Stack.Screen name="Sos" component={SosScreen} />
      <Stack.Screen
        name="SignIn"
        component={SignInScreen}
        options={{ presentation: PLATFORM_STACK_OPTIONS.presentation ?? 'modal' }}
      />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Credits" component={CreditsScreen} />
      <Stack.Screen name="Post" component={PostScreen} getId={({ params }) => params.id} />
      <Stack.Screen name="Viewer" component={ViewerScreen} options={{ headerShown: false, orientation: 'all' }} />
      <Stack.Group
        screenLayout={({ children }) => (
          <ScreenFrame>
            <MembersOnly>{children}</MembersOnly>
          </ScreenFrame>
        )}
      >
        <Stack.Screen name="AddSpot" component={AddSpotScreen} />
        <Stack.Screen name="RequestEdit" component={RequestEditScreen} />
        <Stack.Screen name="Headcount" component={HeadcountScreen} />
        <Stack.Screen name="Reserve" component={ReserveScreen} />
        <Stack.Screen name="WriteReview" component={WriteReviewScreen} />
        <Stack.Screen name="WritePost" component={WritePostScreen} />
        <Stack.Screen name="Favorites" component={FavoritesScreen} />
        <Stack.Screen name="MySpots" component={MySpotsScreen} />
        <Stack.Screen name="MyReservations" component={MyReservationsScreen} />
        <Stack.Screen name="MyEdits" component={MyEditsScreen} />
        <Stack.Screen name="MyPosts" component={MyPostsScreen} />
        <Stack.Screen name="MyReviews" component={MyReviewsScreen} />
        <Stack.Screen name="MyComments" component={MyCommentsScreen} />
        <Stack.Screen name="Blocks" component={BlocksScreen} />
        <Stack.Screen name="Console" component={ConsoleScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
