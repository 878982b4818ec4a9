import type { RouteProps } from '../../navigation/routes';
import { Screen } from '../../ui/screen';
import { StackHeader } from '../../ui/screen-header';
import { NicknameForm } from './nickname-form';

export function RenameHostScreen({ navigation, route }: RouteProps<'RenameHost'>) {
  return (
    <Screen>
      <StackHeader title="Rename desktop" />
      <NicknameForm hostId={route.params.hostId} shouldFocus onSaved={navigation.goBack} />
    </Screen>
  );
}
