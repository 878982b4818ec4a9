import type { BirpcReturn } from 'birpc';

import type { Companion } from '../../apps/companion/src/companion';
import { waitUntil } from '../../dev/fakes/wait-until';
import {
  openNodeClient,
  pairWithCode,
  type PairedNodeClient,
} from '../../dev/node-client/node-client';

type Owner = Pick<BirpcReturn<Companion>, 'createOffer' | 'getState' | 'approveDevice'>;

export async function createPairingCode(owner: Owner): Promise<string> {
  await owner.createOffer();
  const { offer } = await owner.getState();
  if (offer.type !== 'valid') throw new Error(`The companion's offer is "${offer.type}"`);
  return offer.code;
}

export async function approvePendingDevice(owner: Owner): Promise<void> {
  const approval = await waitUntil(
    'an approval is pending',
    async () => (await owner.getState()).approval,
  );
  await owner.approveDevice(approval.approvalId);
}

/** Pairs a new client with a companion in a child process. */
export async function pairWithProcess(owner: Owner): Promise<PairedNodeClient> {
  const code = await createPairingCode(owner);
  return pairWithCode(await openNodeClient(), code, () => approvePendingDevice(owner));
}
