import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

import { AddAddressScreen } from '../features/hosts/add-address-screen';
import { HostDetailsScreen } from '../features/hosts/host-details-screen';
import { RenameHostScreen } from '../features/hosts/rename-host-screen';
import { PairScreen } from '../features/pairing/pair-screen';
import { SetupScreen } from '../features/pairing/setup-screen';
import { PickerScreen } from '../features/picker/picker-screen';
import { AboutScreen } from '../features/settings/about-screen';
import { RenamePhoneScreen } from '../features/settings/rename-phone-screen';
import { useColors, useScheme } from '../ui/theme';
import { HostConnectionProvider } from './host-connection';
import type { RootParams } from './routes';
import { SessionRoute } from './session-route';
import { TabNavigator } from './tab-navigator';

const Stack = createNativeStackNavigator<RootParams>();

export function RootNavigator() {
  const animation = useReducedMotion() ? 'fade' : 'default';
  return (
    <HostConnectionProvider>
      <NavigationContainer theme={useNavigationTheme()}>
        <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Pair" component={PairScreen} />
          <Stack.Screen name="Setup" component={SetupScreen} />
          <Stack.Screen name="HostDetails" component={HostDetailsScreen} />
          <Stack.Screen name="RenameHost" component={RenameHostScreen} />
          <Stack.Screen name="AddAddress" component={AddAddressScreen} />
          <Stack.Screen name="Picker" component={PickerScreen} />
          <Stack.Screen
            name="Session"
            component={SessionRoute}
            // A drag from the screen's edge belongs to the desktop window.
            options={{ gestureEnabled: false, animation: 'fade', autoHideHomeIndicator: true }}
          />
          <Stack.Screen name="RenamePhone" component={RenamePhoneScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </HostConnectionProvider>
  );
}

function useNavigationTheme(): Theme {
  const colors = useColors();
  return {
    dark: useScheme() === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.separator,
      notification: colors.danger,
    },
  };
}
