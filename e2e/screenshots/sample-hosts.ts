import type { Host } from '@remote-mac/client';

import type { Companion } from '../../apps/companion/src/companion';
import { openNodeClient, pairNodeClient } from '../../dev/node-client/node-client';
import type { Phone } from '../browser/support/phone';
import { expect } from './fixtures';

export const LONG_NAME = 'Upstairs office build-and-release 16-inch MacBook Pro (2026)';

const DAY_MS = 24 * 60 * 60_000;
/** Reserved, so nothing on loopback listens on it. */
export const CLOSED_PORT = 1;
/** A well-formed public key that no companion has. */
export const UNKNOWN_HOST_KEY = Buffer.alloc(32, 7).toString('base64');

function createUnreachableHost(
  template: Host,
  name: string,
  ageDays: number,
  overrides: Partial<Host>,
): Host {
  return {
    ...template,
    id: name.replaceAll(' ', '-'),
    nickname: name,
    hostName: name,
    port: CLOSED_PORT,
    lastConnectedAt: new Date(Date.now() - ageDays * DAY_MS).toISOString(),
    lastWindow: null,
    ...overrides,
  };
}

/** Opens Hosts with `companion` online, one host offline and one revoked. */
export async function openWithThreeHosts(phone: Phone, companion: Companion): Promise<void> {
  const nodeClient = await pairNodeClient(companion, await openNodeClient());
  const { hosts } = nodeClient.client;
  const host = hosts.getHost(nodeClient.hostId);
  await hosts.saveHost({
    ...host,
    lastConnectedAt: new Date(Date.now() - 12 * 60_000).toISOString(),
    lastWindow: {
      windowId: 1,
      bundleId: 'editor',
      appName: 'Editor',
      view: { layoutMode: 'fitWidth', zoom: 1 },
    },
  });
  await hosts.saveHost(
    createUnreachableHost(host, 'Office Mac mini', 1, {
      addresses: ['100.88.12.7'],
      lastAddress: '100.88.12.7',
    }),
  );
  await hosts.saveHost(createUnreachableHost(host, 'Studio iMac', 21, { status: 'revoked' }));
  await phone.copyStorage(nodeClient);
  await phone.openApp();
  await expect(phone.getButton(/, Online, /)).toBeVisible();
  await expect(phone.getButton(/, Offline, /)).toBeVisible();
}
