import { spacing } from '@remote-mac/theme';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';

import { Column } from './column';
import { useIsShortScreen } from './use-is-short-screen';

interface Props extends PropsWithChildren, Pick<ScrollViewProps, 'refreshControl'> {
  /** Buttons that stay within thumb reach while the content scrolls. */
  actions?: ReactNode;
  isCentered?: boolean;
}

export function ScreenBody({ actions, isCentered = false, refreshControl, children }: Props) {
  const isShortScreen = useIsShortScreen();
  const isSideBySide = isShortScreen && Boolean(actions);
  return (
    <View style={[styles.fill, isSideBySide && styles.sideBySide]}>
      <ScrollView
        tabIndex={0}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, isCentered && styles.centered]}
      >
        <Column>{children}</Column>
      </ScrollView>
      {Boolean(actions) && (
        <Column style={[styles.actions, isSideBySide && styles.sideActions]}>{actions}</Column>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  content: { flexGrow: 1, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  centered: { justifyContent: 'center' },
  actions: { gap: spacing.xs, paddingTop: spacing.sm, paddingBottom: spacing.md },
  sideActions: { width: '40%' },
});
