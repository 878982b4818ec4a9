import type { Session, SessionEnd } from '@remote-mac/client';
import { SESSION_RESUME_TIMEOUT_MS } from '@remote-mac/protocol';
import Pause from 'lucide-react-native/icons/pause';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useEffect, useEffectEvent, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSnapshot } from 'valtio';

import { useServices } from '../../../contexts';
import { BlockingState } from '../../../ui/blocking-state';
import { Button } from '../../../ui/button';
import { IconTile } from '../../../ui/icon-tile';
import { OpenSettingsButton } from '../../../ui/open-settings-button';
import { BLOCKER_PROBLEMS, needsPairing, type Problem } from '../../../ui/problems';
import { useColors } from '../../../ui/theme';
import { VpnHint } from '../../../ui/vpn-hint';
import { useAppState } from '../../../use-app-state';
import type { SessionNavigation } from '../session-navigation';
import { describeEnd } from './describe-end';
import { ProgressCard } from './progress-card';

interface Actions extends SessionNavigation {
  onReconnect(): void;
}

/** Covers the window whenever it is not live. */
export function StatusOverlay({ session, ...actions }: Actions & { session: Session }) {
  const { status, window } = useSnapshot(session.state);
  const isAppActive = useAppState() === 'active';
  const disconnectAction = { label: 'Disconnect', onPress: actions.onDisconnect };

  if (status.type === 'ended') return <EndedState {...status} {...actions} />;
  // iOS shows the app switcher while the app is only inactive and the stream still runs.
  if (status.type === 'paused' || !isAppActive) {
    return (
      <ProgressCard
        isOpaque
        picture={<IconTile icon={Pause} />}
        title="Paused"
        message={`Come back within ${SESSION_RESUME_TIMEOUT_MS / 1000} seconds to continue.`}
      />
    );
  }
  switch (status.type) {
    case 'streaming':
      return null;
    case 'connecting':
      return (
        <ProgressCard
          title="Connecting…"
          message={`Opening ${window.appName}`}
          action={{ label: 'Cancel', onPress: actions.onExit }}
        />
      );
    case 'reconnecting':
      return (
        <ProgressCard
          title="Reconnecting…"
          message={`Connection lost. Try ${status.attempt} of ${status.maxAttemptCount}.`}
          action={disconnectAction}
        />
      );
    case 'blocked':
      return (
        <ProblemScreen
          problem={BLOCKER_PROBLEMS[status.blocker]}
          actions={<Button variant="tinted" {...disconnectAction} />}
        />
      );
  }
}

interface EndedProps extends Actions {
  reason: SessionEnd;
  deviceName?: string;
}

function EndedState({
  reason,
  deviceName,
  onReconnect,
  onExit,
  onDisconnect,
  onPairAgain,
}: EndedProps) {
  const services = useServices();
  const problem = describeEnd(reason, deviceName);

  const handleEnd = useEffectEvent(() => {
    if (reason === 'windowClosed' || reason === 'expired') onExit();
    else if (problem) services.playHaptic('error');
  });
  useEffect(() => handleEnd(), []);

  if (!problem) return null;
  const actions = needsPairing(reason) ? (
    <>
      <Button label="Pair again" icon={ScanLine} onPress={onPairAgain} />
      <Button label="Back to hosts" variant="plain" onPress={onDisconnect} />
    </>
  ) : (
    <>
      <Button label="Reconnect" icon={RotateCw} onPress={onReconnect} />
      {reason === 'localNetworkDenied' && <OpenSettingsButton variant="tinted" />}
      <Button label="Back to apps" variant="plain" onPress={onExit} />
    </>
  );
  return (
    <ProblemScreen problem={problem} actions={actions}>
      {reason === 'unreachable' && <VpnHint />}
    </ProblemScreen>
  );
}

interface ProblemProps extends PropsWithChildren {
  problem: Problem;
  actions: ReactNode;
}

/** Opaque, so that a locked or revoked desktop's last frame is not left on screen. */
function ProblemScreen({ problem, actions, children }: ProblemProps) {
  const backgroundColor = useColors().background;
  const insets = useSafeAreaInsets();
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor }]}>
      <View style={[StyleSheet.absoluteFill, insets]}>
        <BlockingState {...problem} actions={actions}>
          {children}
        </BlockingState>
      </View>
    </View>
  );
}
