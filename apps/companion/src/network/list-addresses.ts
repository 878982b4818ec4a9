import os from 'node:os';

import {
  isPrivateIpAddress,
  isResolvableName,
  MAX_ADDRESS_COUNT,
  normalizeAddress,
} from '@remote-mac/protocol';

/** Container and virtual machine networks, which no phone can reach. */
const VIRTUAL_INTERFACE_NAME = /^(docker|br-|veth|virbr|vmnet|vboxnet|podman|lxc|lxd|cni)/;

type NetworkInterfaces = NodeJS.Dict<Pick<os.NetworkInterfaceInfo, 'address'>[]>;

/** The host's private addresses, the preferred one first, then its `.local` name. */
export function listAddresses(
  localHostName: string = os.hostname(),
  interfaces: NetworkInterfaces = os.networkInterfaces(),
): string[] {
  const ipAddresses = Object.entries(interfaces)
    .filter(([name]) => !VIRTUAL_INTERFACE_NAME.test(name))
    .flatMap(([, entries = []]) => entries.map((entry) => entry.address))
    // An IPv6 link-local address is unusable without the phone's own zone index.
    .filter((address) => isPrivateIpAddress(address) && !address.startsWith('fe80:'))
    .sort((first, second) => rankAddress(first) - rankAddress(second))
    .slice(0, MAX_ADDRESS_COUNT - 1);
  if (ipAddresses.length === 0) return [];

  const localName = `${normalizeAddress(localHostName).split('.')[0]}.local`;
  return isResolvableName(localName) ? [...ipAddresses, localName] : ipAddresses;
}

function rankAddress(address: string): number {
  if (address.startsWith('169.254.')) return 3;
  if (address.includes(':')) return 2;
  return address.startsWith('100.') ? 1 : 0;
}
