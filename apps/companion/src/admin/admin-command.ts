import { z } from 'zod';

import type { Companion } from '../companion';

export const adminCommandSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('approveDevice'), approvalId: z.string() }),
  z.object({ type: z.literal('rejectDevice'), approvalId: z.string() }),
  z.object({ type: z.literal('revokeDevice'), publicKey: z.string() }),
  z.object({ type: z.literal('endSession') }),
  z.object({ type: z.literal('clearHistory') }),
  z.object({
    type: z.literal('requestPermission'),
    permission: z.enum(['screenRecording', 'accessibility']),
    action: z.enum(['request', 'reset']),
  }),
  z.object({ type: z.literal('setKeepAwake'), shouldKeepAwake: z.boolean() }),
]);

/** What the companion window posts to `/api/commands`. */
export type AdminCommand = z.infer<typeof adminCommandSchema>;

export async function runAdminCommand(companion: Companion, command: AdminCommand): Promise<void> {
  switch (command.type) {
    case 'approveDevice':
      return companion.approveDevice(command.approvalId);
    case 'rejectDevice':
      return companion.rejectDevice(command.approvalId);
    case 'revokeDevice':
      return companion.revokeDevice(command.publicKey);
    case 'endSession':
      return companion.endSession();
    case 'clearHistory':
      return companion.clearHistory();
    case 'requestPermission':
      return companion.requestPermission(command.permission, command.action);
    case 'setKeepAwake':
      return companion.updateSettings({ shouldKeepAwake: command.shouldKeepAwake });
  }
}
