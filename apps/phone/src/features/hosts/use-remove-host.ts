import { useClient, useServices } from '../../contexts';
import { useSaveAction } from '../../ui/use-save-action';
import type { HostSnapshot } from './use-host';

export function useRemoveHost() {
  const services = useServices();
  const client = useClient();
  const { runSave, errorMessage } = useSaveAction();

  /** Asks for confirmation first. Resolves with whether the host was removed. */
  async function removeHost(host: HostSnapshot): Promise<boolean> {
    const isConfirmed = await services.confirmAction({
      title: `Remove “${host.nickname}”?`,
      message: 'To use this desktop again, you will have to pair it again.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    return isConfirmed && runSave(() => client.removeHost(host.id));
  }

  return { removeHost, errorMessage };
}
