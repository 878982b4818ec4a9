import { useNavigation } from '@react-navigation/native';
import { sizes, spacing } from '@remote-mac/theme';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column } from './column';
import { IconButton } from './icon-button';
import { Text } from './text';
import { useIsShortScreen } from './use-is-short-screen';

interface StackHeaderProps {
  title: string;
  subtitle?: ReactNode;
}

interface TabHeaderProps {
  title: string;
  action?: ReactNode;
}

export function StackHeader({ title, subtitle }: StackHeaderProps) {
  const navigation = useNavigation();
  return (
    <View style={styles.stackHeader}>
      <IconButton icon={ChevronLeft} label="Back" onPress={navigation.goBack} />
      <View style={styles.stackTitle}>
        <Text role="heading" variant="headline" numberOfLines={1} style={styles.boundedTitle}>
          {title}
        </Text>
        {subtitle}
      </View>
    </View>
  );
}

export function TabHeader({ title, action }: TabHeaderProps) {
  const paddingTop = useIsShortScreen() ? spacing.sm : spacing.lg;
  return (
    <Column style={[styles.tabHeader, { paddingTop }]}>
      <Text role="heading" variant="title" style={styles.tabTitle}>
        {title}
      </Text>
      {action}
    </Column>
  );
}

const styles = StyleSheet.create({
  stackHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  // The right margin mirrors the back button, which centers the title.
  stackTitle: {
    flex: 1,
    alignItems: 'center',
    marginRight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
  },
  boundedTitle: { maxWidth: '100%' },
  tabHeader: { flexDirection: 'row', alignItems: 'center', paddingBottom: spacing.md },
  tabTitle: { flex: 1, paddingVertical: 2, paddingLeft: spacing.xs },
});
