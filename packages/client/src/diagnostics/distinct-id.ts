import { DISTINCT_ID_LENGTH, distinctIdSchema, type CryptoProvider } from '@remote-mac/protocol';
import { customRandom, urlAlphabet } from 'nanoid';

import type { KeyValueStorage } from '../client-services';
import { StorageError } from '../storage/storage-error';
import { StoredRecord } from '../storage/stored-record';

function openRecord(storage: KeyValueStorage): StoredRecord<string> {
  return new StoredRecord(storage, 'diagnostics', distinctIdSchema);
}

/** Returns the stored id, or stores a new random one. It is unrelated to `deviceId`. */
export async function loadDistinctId(
  storage: KeyValueStorage,
  cryptoProvider: CryptoProvider,
): Promise<string> {
  const record = openRecord(storage);
  const storedId = await record.readValue().catch((error: unknown) => {
    // Nothing depends on the id, so a corrupt one is replaced.
    if (error instanceof StorageError && error.reason === 'corrupt') return null;
    throw error;
  });
  if (storedId !== null) return storedId;
  const distinctId = customRandom(urlAlphabet, DISTINCT_ID_LENGTH, cryptoProvider.getRandomBytes)();
  await record.writeValue(distinctId);
  return distinctId;
}

export function deleteDistinctId(storage: KeyValueStorage): Promise<void> {
  return openRecord(storage).removeValue();
}
