import type { HostController } from '@remote-mac/client';
import { spacing } from '@remote-mac/theme';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';

import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Notice } from '../../ui/notice';
import { Spinner } from '../../ui/spinner';
import { Text } from '../../ui/text';
import { useAnnouncement } from '../../ui/use-announcement';
import { useKeepAwake } from '../../use-keep-awake';
import { useHost } from '../hosts/use-host';
import { CELL_PADDING } from './grid';
import { WindowIcon } from './window-images';

interface Props {
  controller: HostController;
  isSearching: boolean;
  /** The user came here by Resume, and so is told when there is nothing to resume. */
  isResumeRequested: boolean;
}

/** The first row: the wait for a relaunching app, or else the window that was streamed last. */
export function ContinueRow({ controller, isSearching, isResumeRequested }: Props) {
  const { appName: awaitedAppName } = useSnapshot(controller.relaunch.state);
  const { lastWindow, resumableWindow } = useLastWindow(controller);
  const waitTitle = awaitedAppName === null ? undefined : `Waiting for ${awaitedAppName} to reopen`;
  useAnnouncement(waitTitle);
  // A build can outlast the phone's auto-lock, which would close the connection.
  useKeepAwake(awaitedAppName !== null);

  if (waitTitle) {
    return (
      <Banner leading={<Spinner />} title={waitTitle} description="It opens here by itself">
        <Button
          label="Cancel"
          variant="tinted"
          size="small"
          onPress={() => controller.relaunch.cancelWait()}
        />
      </Banner>
    );
  }
  if (!lastWindow || isSearching) return null;
  if (!resumableWindow) {
    if (!isResumeRequested) return null;
    return (
      <View style={styles.notice}>
        <Notice
          message={`${lastWindow.appName} isn’t open on the desktop. Choose another window.`}
        />
      </View>
    );
  }
  return (
    <Banner
      leading={<WindowIcon controller={controller} window={resumableWindow} size={36} />}
      title={resumableWindow.appName}
      description={resumableWindow.title || 'Where you left off'}
    >
      <Button
        label="Resume"
        accessibilityLabel={`Resume ${resumableWindow.appName}`}
        icon={Play}
        size="small"
        onPress={() => controller.startSession(resumableWindow)}
      />
    </Banner>
  );
}

function useLastWindow(controller: HostController) {
  // Reading both snapshots renders the caller again when either input of the lookup changes.
  const lastWindow = useHost(controller.hostId)?.lastWindow;
  const { items } = useSnapshot(controller.windows.state);
  return { lastWindow, resumableWindow: items ? controller.findResumableWindow() : null };
}

interface BannerProps {
  leading: ReactNode;
  title: string;
  description: string;
  children: ReactNode;
}

function Banner({ leading, title, description, children }: BannerProps) {
  return (
    <Card style={styles.banner}>
      {leading}
      <View style={styles.labels}>
        <Text variant="label" numberOfLines={3}>
          {title}
        </Text>
        <Text variant="secondary" color="textSecondary" numberOfLines={1}>
          {description}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { margin: CELL_PADDING },
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    margin: CELL_PADDING,
    padding: spacing.md,
  },
  labels: { flexGrow: 1, flexBasis: '33%' },
});
