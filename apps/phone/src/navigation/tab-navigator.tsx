import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Monitor from 'lucide-react-native/icons/monitor';
import Settings from 'lucide-react-native/icons/settings';
import { StyleSheet } from 'react-native';

import { HostsScreen } from '../features/hosts/hosts-screen';
import { SettingsScreen } from '../features/settings/settings-screen';
import { FONT_FAMILIES, useColors } from '../ui/theme';

const Tabs = createBottomTabNavigator<{ Hosts: undefined; Settings: undefined }>();

export function TabNavigator() {
  const colors = useColors();
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelStyle: styles.label,
        tabBarAllowFontScaling: false,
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
  label: { fontFamily: FONT_FAMILIES.semibold, fontWeight: 'normal' },
});
