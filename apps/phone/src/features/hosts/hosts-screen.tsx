import Plus from 'lucide-react-native/icons/plus';
import { useSnapshot } from 'valtio';

import { useClient } from '../../contexts';
import { useRootNavigation } from '../../navigation/routes';
import { IconButton } from '../../ui/icon-button';
import { Notice } from '../../ui/notice';
import { CONNECTION_PROBLEMS } from '../../ui/problems';
import { Screen } from '../../ui/screen';
import { ScreenBody } from '../../ui/screen-body';
import { TabHeader } from '../../ui/screen-header';
import { useRefreshControl } from '../../ui/use-refresh-control';
import { HostCard } from './host-card';
import { NoHosts } from './no-hosts';
import { SwipeToRemove } from './swipe-to-remove';
import type { HostSnapshot } from './use-host';
import { useHostProbes } from './use-host-probes';
import { useRemoveHost } from './use-remove-host';

export function HostsScreen() {
  const navigation = useRootNavigation();
  const { hosts } = useSnapshot(useClient().hosts.state);
  const hasHosts = hosts.length > 0;
  const pairButton = (
    <IconButton
      icon={Plus}
      label="Pair a desktop"
      color="accent"
      onPress={() => navigation.navigate('Pair')}
    />
  );
  return (
    <Screen hasBottomInset={false}>
      <TabHeader title="Hosts" action={hasHosts && pairButton} />
      {hasHosts ? <HostList hosts={hosts} /> : <NoHosts />}
    </Screen>
  );
}

function HostList({ hosts }: { hosts: readonly HostSnapshot[] }) {
  const client = useClient();
  const { nowEpochMs, hasLocalNetwork } = useHostProbes();
  const { removeHost, errorMessage } = useRemoveHost();
  const refreshControl = useRefreshControl(() => client.probeHosts());
  // A VPN over cellular is invisible to the phone, so a host that answers overrules it.
  const isOffNetwork = !hasLocalNetwork && hosts.every((host) => host.status !== 'online');

  return (
    <ScreenBody refreshControl={refreshControl}>
      {isOffNetwork && <Notice tone="warning" {...CONNECTION_PROBLEMS.noNetwork} />}
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      {hosts.map((host) => (
        <SwipeToRemove key={host.id} onRemove={() => removeHost(host)}>
          <HostCard host={host} nowEpochMs={nowEpochMs} onRemove={() => removeHost(host)} />
        </SwipeToRemove>
      ))}
    </ScreenBody>
  );
}
