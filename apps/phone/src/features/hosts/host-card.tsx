import { spacing } from '@remote-mac/theme';
import Info from 'lucide-react-native/icons/info';
import Play from 'lucide-react-native/icons/play';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRootNavigation } from '../../navigation/routes';
import { AppIcon } from '../../ui/app-icon';
import { Button } from '../../ui/button';
import { Card, Separator } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { IconTile } from '../../ui/icon-tile';
import { needsPairing } from '../../ui/problems';
import { StatusLabel } from '../../ui/status-label';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { describeLastConnection, getHostTile, HOST_STATUSES } from './host-presentation';
import type { HostSnapshot } from './use-host';

interface Props {
  host: HostSnapshot;
  nowEpochMs: number;
  /** The screen reader's alternative to the swipe. */
  onRemove(): void;
}

const PAIR_AGAIN_REASONS = {
  revoked: 'It no longer trusts this phone',
  identityChanged: 'It answered with a different key',
};

export function HostCard({ host, nowEpochMs, onRemove }: Props) {
  const navigation = useRootNavigation();
  const status = HOST_STATUSES[host.status];
  const lastConnection = describeLastConnection(host.lastConnectedAt, nowEpochMs);
  return (
    <Card>
      <View style={styles.summary}>
        <Touchable
          aria-label={`${host.nickname}, ${status.label}, ${host.lastAddress}, ${lastConnection}`}
          accessibilityActions={[{ name: 'remove', label: 'Remove' }]}
          onAccessibilityAction={onRemove}
          onPress={() => navigation.navigate('Picker', { hostId: host.id })}
          style={styles.target}
        >
          <IconTile {...getHostTile(host)} />
          <View style={styles.labels}>
            <Text variant="headline" numberOfLines={2}>
              {host.nickname}
            </Text>
            <StatusLabel
              {...status}
              detail={needsPairing(host.status) ? undefined : host.lastAddress}
            />
            <Text variant="secondary" color="textSecondary">
              {lastConnection}
            </Text>
          </View>
        </Touchable>
        <IconButton
          icon={Info}
          label={`Details of ${host.nickname}`}
          variant="plain"
          color="textSecondary"
          onPress={() => navigation.navigate('HostDetails', { hostId: host.id })}
        />
      </View>
      <HostAction host={host} />
    </Card>
  );
}

function HostAction({ host }: { host: HostSnapshot }) {
  const navigation = useRootNavigation();
  if (needsPairing(host.status)) {
    return (
      <Footer>
        <Text variant="secondary" color="textSecondary" style={styles.footerText}>
          {PAIR_AGAIN_REASONS[host.status]}
        </Text>
        <Button
          label="Pair again"
          variant="tinted"
          size="small"
          onPress={() => navigation.navigate('Pair')}
        />
      </Footer>
    );
  }
  if (host.lastWindow === null || host.status === 'offline') return null;
  return (
    <Footer>
      <AppIcon />
      <Text numberOfLines={1} style={styles.footerText}>
        {host.lastWindow.appName}
      </Text>
      <Button
        label="Resume"
        accessibilityLabel={`Resume ${host.lastWindow.appName}`}
        icon={Play}
        variant="tinted"
        size="small"
        onPress={() => navigation.navigate('Picker', { hostId: host.id, shouldResume: true })}
      />
    </Footer>
  );
}

function Footer({ children }: PropsWithChildren) {
  return (
    <>
      <Separator />
      <View style={styles.footer}>{children}</View>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.lg,
    paddingLeft: spacing.lg,
  },
  labels: { flex: 1, gap: 1 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  footerText: { flex: 1 },
});
