import { spacing } from '@remote-mac/theme';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './card';
import { Text } from './text';
import { useColors, type ColorName } from './theme';
import { useAnnouncement } from './use-announcement';

type Tone = 'info' | 'success' | 'warning' | 'danger';

interface Props {
  tone?: Tone;
  icon?: LucideIcon;
  title?: string;
  message: string;
  action?: ReactNode;
}

const APPEARANCE_BY_TONE: Record<Tone, { icon: LucideIcon; color: ColorName }> = {
  info: { icon: Info, color: 'accent' },
  success: { icon: CircleCheck, color: 'success' },
  warning: { icon: TriangleAlert, color: 'warning' },
  danger: { icon: CircleAlert, color: 'danger' },
};

/** An inline message. Every tone but `info` is announced to screen readers. */
export function Notice({ tone = 'info', icon, title, message, action }: Props) {
  const colors = useColors();
  const appearance = APPEARANCE_BY_TONE[tone];
  const Icon = icon ?? appearance.icon;
  useAnnouncement(tone === 'info' ? undefined : (title ?? message));
  return (
    <Card style={styles.notice}>
      <Icon size={22} color={colors[appearance.color]} />
      <View style={styles.labels}>
        {title !== undefined && <Text variant="label">{title}</Text>}
        <Text variant="secondary" color={title === undefined ? 'text' : 'textSecondary'}>
          {message}
        </Text>
      </View>
      {action}
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  labels: { flex: 1, gap: 2 },
});
