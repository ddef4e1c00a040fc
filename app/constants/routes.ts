import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Map: undefined;
  Board: { spotId?: string } | undefined;
  Chat: { roomId?: string } | undefined;
  My: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Spot: { id: string };
  Sos: undefined;
  SignIn: undefined;
  Settings: undefined;
  Credits: undefined;
  Post: { id: string };
  Viewer: { ids: readonly string[]; index: number };
  AddSpot: undefined;
  RequestEdit: { spotId: string };
  Headcount: { spotId: string };
  Reserve: { spotId: string };
  WriteReview: { spotId: string };
  WritePost: { spotId?: string; postId?: string } | undefined;
  Favorites: undefined;
  MySpots: undefined;
  MyReservations: undefined;
  MyEdits: undefined;
  MyPosts: undefined;
  MyReviews: undefined;
  MyComments: undefined;
  Blocks: undefined;
  Console: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export type TabProps<Name extends keyof TabRoutes> = BottomTabScreenProps<TabRoutes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads its route types from here.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
