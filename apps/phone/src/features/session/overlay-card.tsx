import { spacing } from '@remote-mac/theme';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '../../ui/theme';
import { FloatingSurface } from './floating-surface';

interface Props extends PropsWithChildren {
  maxWidth: number;
  /** Stays visible below the content, which scrolls when the screen is short. */
  action?: ReactNode;
  /** Hides the video instead of dimming it. */
  isOpaque?: boolean;
}

/** A card in the middle of the dimmed window. */
export function OverlayCard({ maxWidth, action, isOpaque = false, children }: Props) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const backgroundColor = isOpaque ? colors.background : colors.scrim;
  return (
    <View testID="overlay" style={[StyleSheet.absoluteFill, { backgroundColor }]}>
      <View style={[styles.safeArea, insets]}>
        <FloatingSurface shape="card" style={[styles.card, { maxWidth }]}>
          <ScrollView
            tabIndex={0}
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {Boolean(action) && <View style={styles.action}>{action}</View>}
        </FloatingSurface>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  safeArea: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  card: { width: '100%', maxHeight: '100%' },
  content: { padding: spacing.lg },
  action: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
