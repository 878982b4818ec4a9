import type { HostController } from '@remote-mac/client';
import type { RunningWindow } from '@remote-mac/protocol';
import { radii, spacing } from '@remote-mac/theme';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { WindowIcon, WindowThumbnail } from './window-images';
import type { AppCardData } from './window-search';

interface Props {
  controller: HostController;
  card: AppCardData;
}

export function AppCard({ hasLargeThumbnail, ...props }: Props & { hasLargeThumbnail: boolean }) {
  if (props.card.matchCount > 1) return <WindowGroupCard {...props} />;
  return hasLargeThumbnail ? <LargeWindowCard {...props} /> : <SingleWindowCard {...props} />;
}

function LargeWindowCard({ controller, card: { firstWindow: window } }: Props) {
  return (
    <Card>
      <WindowButton controller={controller} window={window} style={styles.largeWindow}>
        <WindowThumbnail controller={controller} window={window} />
        <View style={styles.largeCaption}>
          <WindowIcon controller={controller} window={window} size={36} />
          <View style={styles.fill}>
            <WindowLabels window={window} lineCount={1} />
          </View>
          {window.isJustLaunched && <LaunchBadge />}
        </View>
      </WindowButton>
    </Card>
  );
}

function SingleWindowCard({ controller, card: { firstWindow: window } }: Props) {
  return (
    <Card>
      <WindowButton controller={controller} window={window} style={styles.singleWindow}>
        <View style={styles.fill}>
          <WindowThumbnail controller={controller} window={window} />
        </View>
        <View style={styles.fill}>
          <View style={styles.iconRow}>
            <WindowIcon controller={controller} window={window} />
            {window.isJustLaunched && <LaunchBadge />}
          </View>
          <WindowLabels window={window} lineCount={2} />
        </View>
      </WindowButton>
    </Card>
  );
}

function WindowGroupCard({ controller, card }: Props) {
  const { firstWindow, windows } = card;
  return (
    <Card style={styles.group}>
      <View style={styles.groupHeader}>
        <WindowIcon controller={controller} window={firstWindow} />
        <Text variant="headline" numberOfLines={1} style={styles.fill}>
          {firstWindow.appName}
        </Text>
        {firstWindow.isJustLaunched ? (
          <LaunchBadge />
        ) : (
          <Text variant="secondary" color="textSecondary">
            {describeWindowRange(card)}
          </Text>
        )}
      </View>
      <View style={styles.tiles}>
        {/* Index keys let the list reuse these views when it recycles the card. */}
        {windows.map((window, tileIndex) => (
          <WindowButton key={tileIndex} controller={controller} window={window} style={styles.tile}>
            <WindowThumbnail controller={controller} window={window} />
            <Text variant="caption" numberOfLines={1}>
              {getTitle(window)}
            </Text>
          </WindowButton>
        ))}
      </View>
    </Card>
  );
}

interface WindowButtonProps extends PropsWithChildren {
  controller: HostController;
  window: RunningWindow;
  style: StyleProp<ViewStyle>;
}

function WindowButton({ controller, window, style, children }: WindowButtonProps) {
  const launchSuffix = window.isJustLaunched ? ', just launched' : '';
  return (
    <Touchable
      aria-label={`${window.appName}, ${getTitle(window)}${launchSuffix}`}
      onPress={() => controller.startSession(window)}
      style={style}
    >
      {children}
    </Touchable>
  );
}

function WindowLabels({ window, lineCount }: { window: RunningWindow; lineCount: number }) {
  return (
    <>
      <Text variant="headline" numberOfLines={lineCount}>
        {window.appName}
      </Text>
      <Text variant="secondary" color="textSecondary" numberOfLines={lineCount}>
        {getTitle(window)}
      </Text>
    </>
  );
}

function LaunchBadge() {
  return (
    <View style={[styles.badge, { backgroundColor: useColors().accentTint }]}>
      <Text variant="caption" color="accent">
        Just launched
      </Text>
    </View>
  );
}

function getTitle(window: RunningWindow): string {
  return window.title || 'Untitled window';
}

function describeWindowRange({ windows, startIndex, matchCount }: AppCardData): string {
  if (windows.length === matchCount) return `${matchCount} windows`;
  const lastNumber = startIndex + windows.length;
  const range = windows.length === 1 ? lastNumber : `${startIndex + 1}–${lastNumber}`;
  return `${range} of ${matchCount}`;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  singleWindow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  largeWindow: { gap: spacing.md, padding: spacing.md },
  largeCaption: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  iconRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.xs,
  },
  group: { padding: spacing.md / 2 },
  groupHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md / 2,
  },
  tiles: { flexDirection: 'row', flexWrap: 'wrap' },
  tile: { width: '50%', gap: spacing.sm, padding: spacing.md / 2 },
  badge: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.control,
  },
});
