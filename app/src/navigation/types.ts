import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { FeatureParams } from './routes';

export type TabParams = Record<
  'Home' | 'Map' | 'Chats' | 'Groups' | 'Profile' | 'Moderation',
  undefined
>;
export type RootParams = FeatureParams & { Tabs: NavigatorScreenParams<TabParams> | undefined };
export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;

/* eslint-disable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type -- the library's way to type useNavigation */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootParams {}
  }
}
