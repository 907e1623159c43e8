import {
  useNavigation,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { AuthParams } from '../screens/auth/params';
import type { AreaParams } from './areaParams';

export type TabParams = {
  Home: undefined;
  Pay: undefined;
  Investments: undefined;
  Shop: undefined;
  Impact: undefined;
};

export type RootParams = AreaParams &
  AuthParams & {
    Welcome: undefined;
    Impact: undefined;
    Tabs: NavigatorScreenParams<TabParams> | undefined;
  };

export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<
  RootParams,
  Name
>;

export const useAppNavigation = () =>
  useNavigation<NativeStackNavigationProp<RootParams>>();
