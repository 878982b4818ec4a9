import type { HostController } from '@remote-mac/client';
import { spacing } from '@remote-mac/theme';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useSnapshot } from 'valtio';

import { AppIcon } from '../../../ui/app-icon';
import { Button } from '../../../ui/button';
import { IconButton } from '../../../ui/icon-button';
import { Text } from '../../../ui/text';
import { useAnnouncement } from '../../../ui/use-announcement';
import { FloatingSurface } from '../floating-surface';

/** A longer name would push the rest of the message out of the banner's two lines. */
const MAX_APP_NAME_LENGTH = 20;

function truncateAppName(appName: string): string {
  const characters = [...appName];
  if (characters.length <= MAX_APP_NAME_LENGTH) return appName;
  return `${characters.slice(0, MAX_APP_NAME_LENGTH - 1).join('')}…`;
}

/** Offers an app that has just been launched on the host. It never switches by itself. */
export function LaunchBanner({ controller }: { controller: HostController }) {
  const { windows, images } = controller;
  const { launchedWindow } = useSnapshot(windows.state);
  const { icons } = useSnapshot(images.state);
  const message = launchedWindow
    ? `${truncateAppName(launchedWindow.appName)} just launched`
    : undefined;
  useAnnouncement(message);

  useEffect(() => {
    if (launchedWindow) images.loadIcon(launchedWindow);
  }, [images, launchedWindow]);

  if (!launchedWindow) return null;
  return (
    <FloatingSurface shape="card" style={styles.banner}>
      <AppIcon uri={icons[launchedWindow.bundleId]} />
      <Text variant="label" numberOfLines={2} maxFontSizeMultiplier={1.4} style={styles.message}>
        {message}
      </Text>
      <Button
        label="Show"
        accessibilityLabel={`Show ${launchedWindow.appName}`}
        size="small"
        onPress={() => controller.startSession(launchedWindow)}
      />
      <IconButton
        variant="plain"
        icon={X}
        label="Dismiss"
        color="textSecondary"
        onPress={() => windows.dismissLaunchedWindow()}
      />
    </FloatingSurface>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    paddingLeft: spacing.md,
  },
  message: { flex: 1, marginHorizontal: spacing.md },
});
