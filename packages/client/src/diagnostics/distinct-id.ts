import {
  DIAGNOSTICS_FORMAT_VERSION,
  DISTINCT_ID_LENGTH,
  distinctIdSchema,
  type CryptoProvider,
} from '@remote-mac/protocol';
import { customRandom, urlAlphabet } from 'nanoid';
import { z } from 'zod';

import type { KeyValueStorage } from '../client-services';

const STORAGE_KEY = 'diagnostics';

const recordSchema = z.object({
  version: z.literal(DIAGNOSTICS_FORMAT_VERSION),
  distinctId: distinctIdSchema,
});

/** Returns the stored id, or stores a new random one. It is unrelated to `deviceId`. */
export async function loadDistinctId(
  storage: KeyValueStorage,
  cryptoProvider: CryptoProvider,
): Promise<string> {
  const storedId = parseRecord(await storage.getItem(STORAGE_KEY));
  if (storedId !== undefined) return storedId;
  const distinctId = customRandom(urlAlphabet, DISTINCT_ID_LENGTH, cryptoProvider.getRandomBytes)();
  const record = { version: DIAGNOSTICS_FORMAT_VERSION, distinctId };
  await storage.setItem(STORAGE_KEY, JSON.stringify(record));
  return distinctId;
}

export function deleteDistinctId(storage: KeyValueStorage): Promise<void> {
  return storage.removeItem(STORAGE_KEY);
}

function parseRecord(text: string | null): string | undefined {
  if (text === null) return undefined;
  try {
    return recordSchema.parse(JSON.parse(text)).distinctId;
  } catch {
    // Nothing depends on the id, so an unreadable one is replaced.
    return undefined;
  }
}
