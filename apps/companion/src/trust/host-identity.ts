import crypto from 'node:crypto';

import {
  base64KeySchema,
  createCryptoProvider,
  decodeBase64,
  deriveKeyPair,
  encodeBase64,
  generateKeyPair,
  type HandshakeOptions,
} from '@remote-mac/protocol';
import { nanoid } from 'nanoid';
import { z } from 'zod';

import type { KeyValueStore } from '../storage/key-value-store';
import { readRecord, writeRecord } from '../storage/record-format';
import { StorageError } from '../storage/storage-error';

const identitySchema = z.object({ hostId: z.string().min(1), privateKey: base64KeySchema });
const cryptoProvider = createCryptoProvider(crypto);

export interface HostIdentity {
  hostId: string;
  handshakeOptions: HandshakeOptions;
}

/** Creates an identity only on first use, because a new key locks every paired phone out. */
export async function loadHostIdentity(
  secretStore: KeyValueStore,
  hasPairedDevices: boolean,
): Promise<HostIdentity> {
  const location = { store: secretStore, name: 'identity' };
  let identity = await readRecord(location, identitySchema);
  if (!identity && hasPairedDevices) {
    throw new StorageError(
      'corrupt',
      `Phones are paired, but ${secretStore.describeEntry('identity')} is missing. ` +
        `Restore it, or delete ${secretStore.describeEntry('devices')} and pair them again.`,
    );
  }
  if (!identity) {
    const privateKey = encodeBase64(generateKeyPair(cryptoProvider).privateKey);
    identity = { hostId: nanoid(), privateKey };
    await writeRecord(location, identity);
  }
  const staticKeyPair = deriveKeyPair(cryptoProvider, decodeBase64(identity.privateKey));
  return { hostId: identity.hostId, handshakeOptions: { cryptoProvider, staticKeyPair } };
}
