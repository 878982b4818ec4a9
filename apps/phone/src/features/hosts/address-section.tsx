import { sizes } from '@remote-mac/theme';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';

import { useClient } from '../../contexts';
import { useRootNavigation } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { Notice } from '../../ui/notice';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { useSaveAction } from '../../ui/use-save-action';
import type { HostSnapshot } from './use-host';

export function AddressSection({ host }: { host: HostSnapshot }) {
  const client = useClient();
  const navigation = useRootNavigation();
  const { runSave, errorMessage } = useSaveAction();
  const lastUsedLabel = (
    <Text variant="secondary" color="textSecondary">
      Last used
    </Text>
  );

  return (
    <>
      <Section title="Addresses" footer="The first address that answers is used.">
        {host.addresses.map((address) => (
          <Row
            key={address}
            title={address}
            trailing={address === host.lastAddress && lastUsedLabel}
          />
        ))}
        {host.customAddresses.map((address) => (
          <Row
            key={`custom:${address}`}
            title={address}
            description="Added by you"
            trailing={
              <IconButton
                icon={CircleMinus}
                label={`Remove ${address}`}
                variant="plain"
                color="danger"
                onPress={() => runSave(() => client.hosts.removeCustomAddress(host.id, address))}
              />
            }
          />
        ))}
        <Button
          label="Add an address"
          icon={Plus}
          variant="plain"
          onPress={() => navigation.navigate('AddAddress', { hostId: host.id })}
          style={styles.addButton}
        />
      </Section>
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
    </>
  );
}

const styles = StyleSheet.create({
  addButton: { minHeight: sizes.button, alignItems: 'flex-start' },
});
