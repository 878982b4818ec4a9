import {
  decodeBase64,
  deriveKeyPair,
  encodeBase64,
  generateKeyPair,
  type CryptoProvider,
  type KeyPair,
} from '@remote-mac/protocol';
import { customRandom, urlAlphabet } from 'nanoid';

import type { Records } from './records';
import { StorageError } from './storage-error';

const DEVICE_ID_LENGTH = 21;

export interface PhoneIdentity {
  deviceId: string;
  keyPair: KeyPair;
}

/** Creates an identity on a fresh install only. An unreadable one is an error. */
export async function loadIdentity(
  records: Records,
  cryptoProvider: CryptoProvider,
): Promise<PhoneIdentity> {
  const isFreshInstall = (await records.installMarker.readValue()) === null;
  if (isFreshInstall) return createIdentity(records, cryptoProvider);

  const identity = await records.identity.readValue();
  // Android deletes entries that it cannot decrypt.
  if (!identity)
    throw new StorageError('missingKey', 'The install marker exists without an identity');
  return {
    deviceId: identity.deviceId,
    keyPair: deriveKeyPair(cryptoProvider, decodeBase64(identity.privateKey)),
  };
}

async function createIdentity(
  records: Records,
  cryptoProvider: CryptoProvider,
): Promise<PhoneIdentity> {
  // The iOS keychain outlives an uninstall.
  await removeStoredHosts(records);
  const generateDeviceId = customRandom(urlAlphabet, DEVICE_ID_LENGTH, (byteCount) =>
    cryptoProvider.getRandomBytes(byteCount),
  );
  const deviceId = generateDeviceId();
  const keyPair = generateKeyPair(cryptoProvider);
  await records.identity.writeValue({ deviceId, privateKey: encodeBase64(keyPair.privateKey) });
  await records.installMarker.writeValue(true);
  return { deviceId, keyPair };
}

async function removeStoredHosts(records: Records): Promise<void> {
  // Without a readable index the host records are unreachable, and they hold no secret.
  const hostIds = await records.hostIndex.readValue().catch(() => null);
  for (const hostId of hostIds ?? []) await records.getHostRecord(hostId).removeValue();
  await records.hostIndex.removeValue();
}
