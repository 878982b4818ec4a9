import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabParams = { Hosts: undefined; Settings: undefined };

export type RootParams = {
  Tabs: NavigatorScreenParams<TabParams>;
  Pair: undefined;
  Setup: undefined;
  HostDetails: { hostId: string };
  RenameHost: { hostId: string };
  AddAddress: { hostId: string };
  /** With `shouldResume`, the picker reopens the host's last window as soon as it is listed. */
  Picker: { hostId: string; shouldResume?: boolean };
  Session: undefined;
  RenamePhone: undefined;
  About: undefined;
};

export type RouteProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;

export function useRootNavigation() {
  return useNavigation<NativeStackNavigationProp<RootParams>>();
}
