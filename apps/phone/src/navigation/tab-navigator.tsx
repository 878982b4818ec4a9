import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { sizes } from '@remote-mac/theme';
import Monitor from 'lucide-react-native/icons/monitor';
import Settings from 'lucide-react-native/icons/settings';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HostsScreen } from '../features/hosts/hosts-screen';
import { SettingsScreen } from '../features/settings/settings-screen';
import { FONT_FAMILIES, useColors } from '../ui/theme';
import { useIsShortScreen } from '../ui/use-is-short-screen';
import type { TabParams } from './routes';

const TAB_BAR_HEIGHT = 54;

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator() {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const barHeight = useIsShortScreen() ? sizes.touchTarget : TAB_BAR_HEIGHT;
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelStyle: styles.label,
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: barHeight + bottom },
      }}
    >
      <Tabs.Screen
        name="Hosts"
        component={HostsScreen}
        options={{ tabBarIcon: ({ color }) => <Monitor color={color} /> }}
      />
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={{ tabBarIcon: ({ color }) => <Settings color={color} /> }}
      />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  // The font file is already semibold. Another weight would make Android use its system font.
  label: { fontFamily: FONT_FAMILIES.semibold, fontWeight: 'normal', fontSize: 11, lineHeight: 14 },
});
