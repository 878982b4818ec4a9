import { spacing } from '@remote-mac/theme';
import { format } from 'date-fns/format';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { StyleSheet, View } from 'react-native';

import { useClient } from '../../contexts';
import type { RouteProps } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { IconTile } from '../../ui/icon-tile';
import { Notice } from '../../ui/notice';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { ScreenBody } from '../../ui/screen-body';
import { StackHeader } from '../../ui/screen-header';
import { Section } from '../../ui/section';
import { StatusLabel } from '../../ui/status-label';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { AddressSection } from './address-section';
import { getHostTile, HOST_STATUSES } from './host-presentation';
import { useHost } from './use-host';
import { useRemoveHost } from './use-remove-host';

export function HostDetailsScreen({ navigation, route }: RouteProps<'HostDetails'>) {
  const { hostId } = route.params;
  const client = useClient();
  const host = useHost(hostId);
  const { removeHost, errorMessage } = useRemoveHost();
  if (!host || !client.hosts.findHost(hostId)) return <Screen />;

  const removeHostAndGoBack = async () => {
    await removeHost(host);
    if (!client.hosts.findHost(hostId)) navigation.goBack();
  };

  return (
    <Screen>
      <StackHeader title="Desktop" subtitle={<StatusLabel {...HOST_STATUSES[host.status]} />} />
      <ScreenBody>
        <Section>
          <Touchable
            aria-label={`Rename ${host.nickname}`}
            onPress={() => navigation.navigate('RenameHost', { hostId })}
          >
            <Row
              title={host.nickname}
              description={`Paired on ${format(host.pairedAt, 'd MMMM yyyy')}`}
              isProminent
              leading={<IconTile {...getHostTile(host)} />}
              trailing={<Icon icon={Pencil} />}
            />
          </Touchable>
          {host.hostName !== host.nickname && (
            <Row title={host.hostName} description="The desktop’s own name" />
          )}
        </Section>
        <AddressSection host={host} />
        <Section title="Key fingerprint" footer="This phone trusts only this key for this desktop.">
          <Fingerprint text={client.getKeyFingerprint(hostId)} />
        </Section>
        {errorMessage && <Notice tone="danger" message={errorMessage} />}
        <Button
          label="Remove this desktop"
          icon={Trash}
          variant="destructive"
          onPress={removeHostAndGoBack}
          style={styles.removeButton}
        />
      </ScreenBody>
    </Screen>
  );
}

/** Shows the groups of digits four to a row, which makes two fingerprints easy to compare. */
function Fingerprint({ text }: { text: string }) {
  return (
    <View accessible role="img" aria-label={text} style={styles.fingerprint}>
      {text.split(' ').map((group, groupIndex) => (
        <Text
          key={groupIndex}
          isCentered
          isTabular
          maxFontSizeMultiplier={1.5}
          style={styles.digitGroup}
        >
          {group}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fingerprint: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs, padding: spacing.md },
  digitGroup: { minWidth: '25%', flexGrow: 1 },
  removeButton: { marginTop: spacing.sm },
});
