import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors, useScheme } from './theme';

interface Props extends PropsWithChildren {
  /** False when a tab bar or the content itself keeps clear of the home indicator. */
  hasBottomInset?: boolean;
  isTransparent?: boolean;
}

/** The root of a screen: its background, safe areas and status bar style. */
export function Screen({ hasBottomInset = true, isTransparent = false, children }: Props) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: hasBottomInset ? insets.bottom : 0,
    paddingLeft: insets.left,
  };
  return (
    <View
      pointerEvents={isTransparent ? 'box-none' : 'auto'}
      style={[styles.screen, padding, !isTransparent && { backgroundColor: colors.background }]}
    >
      <StatusBar style={useScheme() === 'dark' ? 'light' : 'dark'} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
