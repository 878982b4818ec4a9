import { z } from 'zod';

import { layoutModeSchema } from '../messages/common';

export const pairingFailureSchema = z.enum([
  'notOurCode',
  'newerVersion',
  'expired',
  'publicAddress',
  'unreachable',
  'noNetwork',
  'localNetworkDenied',
  'identityChanged',
  'busy',
  'rejected',
  'timedOut',
  'saveFailed',
]);
export type PairingFailure = z.infer<typeof pairingFailureSchema>;

/** Props are closed enums and numbers, so that a title, text or address cannot be expressed. */
export interface DiagnosticsEventProps {
  session_started: { layoutMode: z.infer<typeof layoutModeSchema> };
  session_ended: { durationSeconds: number; layoutMode: z.infer<typeof layoutModeSchema> };
  pairing_failed: { reason: PairingFailure };
}
