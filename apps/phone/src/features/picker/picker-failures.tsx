import type { ConnectionFailure } from '@remote-mac/client';
import type { HostBlocker } from '@remote-mac/protocol';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ScanLine from 'lucide-react-native/icons/scan-line';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { useRootNavigation } from '../../navigation/routes';
import { BlockingState } from '../../ui/blocking-state';
import { Button } from '../../ui/button';
import { OpenSettingsButton } from '../../ui/open-settings-button';
import { BLOCKER_PROBLEMS, CONNECTION_PROBLEMS } from '../../ui/problems';
import { VpnHint } from '../../ui/vpn-hint';

interface RetryProps {
  onRetry(): void;
}

export function ConnectionFailed({ reason, onRetry }: RetryProps & { reason: ConnectionFailure }) {
  const navigation = useRootNavigation();
  const problem = CONNECTION_PROBLEMS[reason];
  switch (reason) {
    case 'unreachable':
    case 'noNetwork':
      return (
        <BlockingState {...problem} actions={<RetryButton onRetry={onRetry} />}>
          <VpnHint />
        </BlockingState>
      );
    case 'localNetworkDenied':
      return (
        <BlockingState
          {...problem}
          actions={
            <>
              <OpenSettingsButton />
              <Button label="Retry" variant="plain" onPress={onRetry} />
            </>
          }
        />
      );
    case 'revoked':
    case 'identityChanged':
      return (
        <BlockingState
          {...problem}
          actions={
            <Button label="Pair again" icon={ScanLine} onPress={() => navigation.replace('Pair')} />
          }
        />
      );
  }
}

export function HostBlocked({ blocker, onRetry }: RetryProps & { blocker: HostBlocker }) {
  return (
    <BlockingState
      {...BLOCKER_PROBLEMS[blocker]}
      actions={<Button label="Check again" icon={RotateCw} variant="tinted" onPress={onRetry} />}
    />
  );
}

export function ListFailed({ onRetry }: RetryProps) {
  return (
    <BlockingState
      icon={TriangleAlert}
      iconColor="warning"
      title="Couldn’t list the windows"
      message="The desktop is connected, but it didn’t send its windows. Try again in a moment."
      actions={<RetryButton onRetry={onRetry} />}
    />
  );
}

function RetryButton({ onRetry }: RetryProps) {
  return <Button label="Retry" icon={RotateCw} onPress={onRetry} />;
}
