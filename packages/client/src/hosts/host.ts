import type { HostPlatform, LayoutMode } from '@remote-mac/protocol';

export type HostStatus = 'unknown' | 'online' | 'offline' | 'revoked' | 'identityChanged';

export interface Host {
  id: string;
  nickname: string;
  hostName: string;
  platform: HostPlatform;
  /** Reported by the host. */
  addresses: string[];
  /** Added by the user, and kept when the host reports new addresses. */
  customAddresses: string[];
  /** The address that last answered. */
  lastAddress: string;
  port: number;
  /** Base64. */
  hostPublicKey: string;
  /** ISO 8601. */
  pairedAt: string;
  lastConnectedAt: string | null;
  status: HostStatus;
  lastWindow: LastWindow | null;
}

export interface View {
  layoutMode: LayoutMode;
  /** The pinch factor on top of the layout's scale. */
  zoom: number;
}

/** What Resume reopens. It holds no title, because it is stored. */
export interface LastWindow {
  windowId: number;
  bundleId: string;
  appName: string;
  view: View;
}
