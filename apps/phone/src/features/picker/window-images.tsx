import type { HostController } from '@remote-mac/client';
import type { RunningWindow } from '@remote-mac/protocol';
import { radii } from '@remote-mac/theme';
import AppWindow from 'lucide-react-native/icons/app-window';
import { useEffect } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';

import { AppIcon } from '../../ui/app-icon';
import { Icon } from '../../ui/icon';
import { useColors } from '../../ui/theme';
import { THUMBNAIL_ASPECT_RATIO } from './grid';

interface Props {
  controller: HostController;
  window: RunningWindow;
}

export function WindowIcon({ controller, window, size }: Props & { size?: number }) {
  const { icons } = useSnapshot(controller.images.state);
  useEffect(() => controller.images.loadIcon(window), [controller, window]);
  return <AppIcon uri={icons[window.bundleId]} size={size} />;
}

/** Shows the top of the window, where its title and first lines are. */
export function WindowThumbnail({ controller, window }: Props) {
  const colors = useColors();
  const uri = useSnapshot(controller.images.state).thumbnails[window.windowId];
  useEffect(() => controller.images.loadThumbnail(window), [controller, window]);

  const aspectRatio = window.width / window.height || THUMBNAIL_ASPECT_RATIO;
  return (
    <View
      aria-hidden
      style={[styles.frame, { backgroundColor: colors.fill, borderColor: colors.separator }]}
    >
      {uri ? (
        <Image
          source={{ uri }}
          fadeDuration={0}
          style={[
            window.isSimulator ? [styles.device, { borderColor: colors.black }] : styles.window,
            { aspectRatio: Math.min(aspectRatio, THUMBNAIL_ASPECT_RATIO) },
          ]}
        />
      ) : (
        <Icon icon={AppWindow} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: THUMBNAIL_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radii.control,
  },
  window: { position: 'absolute', top: 0, width: '100%' },
  device: {
    position: 'absolute',
    top: '10%',
    width: '44%',
    borderWidth: 2,
    borderRadius: radii.control,
  },
});
