import { useClient } from '../../contexts';
import type { RouteProps } from '../../navigation/routes';
import { Screen } from '../../ui/screen';
import { StackHeader } from '../../ui/screen-header';
import { SingleFieldForm } from '../../ui/single-field-form';
import { describeHostInputError } from './describe-host-input-error';

export function AddAddressScreen({ navigation, route }: RouteProps<'AddAddress'>) {
  const { hosts } = useClient();
  return (
    <Screen>
      <StackHeader title="Add an address" />
      <SingleFieldForm
        label="Address"
        hint="A private IP address, a .local name, or the desktop’s Tailscale MagicDNS name."
        defaultText=""
        inputProps={{
          autoFocus: true,
          autoCapitalize: 'none',
          inputMode: 'url',
          placeholder: 'my-mac.tail1234.ts.net',
        }}
        saveText={(text) => hosts.addCustomAddress(route.params.hostId, text)}
        describeInputError={describeHostInputError}
        onSaved={navigation.goBack}
      />
    </Screen>
  );
}
