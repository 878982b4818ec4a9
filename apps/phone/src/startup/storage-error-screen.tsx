import { resetClientStorage, type StorageError } from '@remote-mac/client';
import KeyRound from 'lucide-react-native/icons/key-round';
import RotateCw from 'lucide-react-native/icons/rotate-cw';

import { useServices } from '../contexts';
import { BlockingState } from '../ui/blocking-state';
import { Button } from '../ui/button';
import { Notice } from '../ui/notice';
import { Screen } from '../ui/screen';
import { useSaveAction } from '../ui/use-save-action';

interface Props {
  reason: StorageError['reason'];
  onRetry(): void;
}

const MESSAGES: Record<StorageError['reason'], string> = {
  unavailable: 'This phone’s storage didn’t answer. Unlock the phone, then try again.',
  corrupt: 'The saved data is damaged. Reset the app, then pair your desktops again.',
  missingKey: 'This phone’s key is missing. Reset the app, then pair your desktops again.',
  newerVersion: 'A newer version of Remote Mac saved this data. Update the app to use it.',
};

export function StorageErrorScreen({ reason, onRetry }: Props) {
  const services = useServices();
  const { runSave, isSaving, errorMessage } = useSaveAction();

  async function resetStorage() {
    const isConfirmed = await services.confirmAction({
      title: 'Reset Remote Mac?',
      message: 'This deletes this phone’s key and its paired desktops.',
      confirmLabel: 'Reset',
      isDestructive: true,
    });
    if (isConfirmed && (await runSave(() => resetClientStorage(services)))) onRetry();
  }

  return (
    <Screen>
      <BlockingState
        icon={KeyRound}
        iconColor="warning"
        title="Can’t read your saved data"
        message={MESSAGES[reason]}
        actions={
          <>
            <Button label="Try again" icon={RotateCw} onPress={onRetry} />
            <Button label="Reset" variant="plain" isBusy={isSaving} onPress={resetStorage} />
          </>
        }
      >
        {errorMessage && <Notice tone="danger" message={errorMessage} />}
      </BlockingState>
    </Screen>
  );
}
