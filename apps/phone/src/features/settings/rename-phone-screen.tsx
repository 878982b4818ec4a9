import { StorageError } from '@remote-mac/client';
import { MAX_NAME_LENGTH } from '@remote-mac/protocol';

import { useClient } from '../../contexts';
import type { RouteProps } from '../../navigation/routes';
import { EMPTY_NAME_MESSAGE } from '../../ui/problems';
import { Screen } from '../../ui/screen';
import { StackHeader } from '../../ui/screen-header';
import { SingleFieldForm } from '../../ui/single-field-form';

export function RenamePhoneScreen({ navigation }: RouteProps<'RenamePhone'>) {
  const { settings } = useClient();
  return (
    <Screen>
      <StackHeader title="Rename this phone" />
      <SingleFieldForm
        label="Name"
        hint="A desktop shows the new name after the next connection."
        defaultText={settings.state.displayName}
        inputProps={{ autoFocus: true, autoCapitalize: 'words', maxLength: MAX_NAME_LENGTH }}
        saveText={(displayName) => settings.updateSettings({ displayName })}
        describeInputError={(error) =>
          error instanceof StorageError ? undefined : EMPTY_NAME_MESSAGE
        }
        onSaved={navigation.goBack}
      />
    </Screen>
  );
}
