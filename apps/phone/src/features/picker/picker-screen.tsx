import type { ConnectionStatus, HostController } from '@remote-mac/client';
import type { HostBlocker } from '@remote-mac/protocol';
import { useSnapshot } from 'valtio';

import { useHostConnection } from '../../navigation/host-connection';
import type { RouteProps } from '../../navigation/routes';
import { Screen } from '../../ui/screen';
import { StackHeader } from '../../ui/screen-header';
import { StatusLabel, type Status } from '../../ui/status-label';
import { useHost } from '../hosts/use-host';
import { ConnectionFailed, HostBlocked, ListFailed } from './picker-failures';
import { PickerSkeleton } from './picker-skeleton';
import { useSessionNavigation } from './use-session-navigation';
import { WindowBrowser } from './window-browser';

export function PickerScreen({ route }: RouteProps<'Picker'>) {
  const { hostId, shouldResume = false } = route.params;
  const controller = useHostConnection(hostId);
  return controller ? <Picker controller={controller} shouldResume={shouldResume} /> : <Screen />;
}

function Picker({
  controller,
  shouldResume,
}: {
  controller: HostController;
  shouldResume: boolean;
}) {
  const host = useHost(controller.hostId);
  const { connection, blocker } = useSnapshot(controller.state);
  const { items, hasFailed } = useSnapshot(controller.windows.state);
  useSessionNavigation(controller, shouldResume);

  const blockingState = renderBlockingState();

  function renderBlockingState() {
    if (connection.type === 'failed') {
      return (
        <ConnectionFailed reason={connection.reason} onRetry={() => controller.retryConnection()} />
      );
    }
    if (blocker)
      return <HostBlocked blocker={blocker} onRetry={() => controller.retryConnection()} />;
    if (hasFailed) return <ListFailed onRetry={() => controller.windows.refreshWindows()} />;
    return items ? null : <PickerSkeleton />;
  }

  return (
    <Screen hasBottomInset={blockingState !== null}>
      <StackHeader
        title={host?.nickname ?? ''}
        subtitle={<StatusLabel {...getConnectionStatus(connection, blocker)} />}
      />
      {blockingState ?? <WindowBrowser controller={controller} isResumeRequested={shouldResume} />}
    </Screen>
  );
}

function getConnectionStatus(connection: ConnectionStatus, blocker: HostBlocker | null): Status {
  switch (connection.type) {
    case 'connecting':
      return { label: 'Connecting…', color: 'textSecondary' };
    case 'reconnecting':
      return { label: 'Reconnecting…', color: 'warning' };
    case 'connected':
      return blocker
        ? { label: 'Waiting', color: 'warning' }
        : { label: 'Connected', color: 'success' };
    case 'failed':
      return {
        label: connection.reason === 'unreachable' ? 'Offline' : 'Not connected',
        color: 'textSecondary',
      };
  }
}
