import type { PairingOffer } from '@remote-mac/protocol';

import type { Companion } from '../../../apps/companion/src/companion';
import { waitUntil } from '../../../dev/fakes/wait-until';

/** Has `companion` show a new code, and returns its text with `overrides` applied. */
export function createPairingCode(
  companion: Companion,
  overrides: Partial<PairingOffer> = {},
): string {
  companion.createOffer();
  const { offer } = companion.getState();
  if (offer.type !== 'valid') throw new Error(`Offer has type "${offer.type}", expected "valid"`);
  return JSON.stringify({ ...JSON.parse(offer.code), ...overrides });
}

/** Answers the approval request as the desktop's owner would. */
export async function answerApproval(
  companion: Companion,
  answer: 'approve' | 'reject',
): Promise<void> {
  const { approvalId } = await waitUntil(
    'an approval is pending',
    () => companion.getState().approval,
  );
  if (answer === 'approve') await companion.approveDevice(approvalId);
  else companion.rejectDevice(approvalId);
}

export async function revokeAllDevices(companion: Companion): Promise<void> {
  for (const { publicKey } of companion.getState().devices) await companion.revokeDevice(publicKey);
}
