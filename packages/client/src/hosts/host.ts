import { base64KeySchema, hostPlatformSchema, layoutModeSchema } from '@remote-mac/protocol';
import { z } from 'zod';

const viewSchema = z.object({
  layoutMode: layoutModeSchema,
  /** The pinch factor on top of the layout's scale. */
  zoom: z.number().positive(),
});
export type View = z.infer<typeof viewSchema>;

/** What Resume reopens. It holds no title, because it is stored. */
const lastWindowSchema = z.object({
  windowId: z.int(),
  bundleId: z.string(),
  appName: z.string(),
  view: viewSchema,
});
export type LastWindow = z.infer<typeof lastWindowSchema>;

export const storedHostSchema = z.object({
  id: z.string(),
  nickname: z.string(),
  hostName: z.string(),
  platform: hostPlatformSchema,
  /** Reported by the host. */
  addresses: z.array(z.string()),
  /** Added by the user, and kept when the host reports new addresses. */
  customAddresses: z.array(z.string()),
  /** The address that last answered. */
  lastAddress: z.string(),
  port: z.int(),
  hostPublicKey: base64KeySchema,
  pairedAt: z.iso.datetime(),
  lastConnectedAt: z.iso.datetime().nullable(),
  lastWindow: lastWindowSchema.nullable(),
  isRevoked: z.boolean(),
});
export type StoredHost = z.infer<typeof storedHostSchema>;

export type HostStatus = 'unknown' | 'online' | 'offline' | 'revoked' | 'identityChanged';

export interface Host extends Omit<StoredHost, 'isRevoked'> {
  status: HostStatus;
}
