import type { CompanionState } from '../../apps/companion/src/companion-state';
import { waitUntil } from '../fakes/wait-until';

/** A `Companion` in this process, or an RPC proxy for one in a child process. */
export interface PairingCommands {
  createOffer(): void | Promise<void>;
  getState(): CompanionState | Promise<CompanionState>;
  approveDevice(approvalId: string): Promise<void>;
}

export async function createPairingCode(companion: PairingCommands): Promise<string> {
  await companion.createOffer();
  const { offer } = await companion.getState();
  if (offer.type !== 'valid') throw new Error(`The companion's offer is "${offer.type}"`);
  return offer.code;
}

export async function approvePendingDevice(companion: PairingCommands): Promise<void> {
  const approval = await waitUntil(
    'an approval is pending',
    async () => (await companion.getState()).approval,
  );
  await companion.approveDevice(approval.approvalId);
}
