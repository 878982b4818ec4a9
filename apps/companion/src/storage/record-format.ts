// Every entry is the JSON object `{ "version": 1, "value": ... }`.
import { z } from 'zod';

import { getErrorMessage } from '../errors';
import type { KeyValueStore } from './key-value-store';
import { StorageError } from './storage-error';

const FORMAT_VERSION = 1;
const envelopeSchema = z.object({ version: z.int().positive(), value: z.unknown().optional() });

export interface RecordLocation {
  store: KeyValueStore;
  name: string;
}

/** Null only when the entry is absent. Every other failure is a `StorageError`. */
export async function readRecord<Value>(
  { store, name }: RecordLocation,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  const entry = store.describeEntry(name);
  const text = await store.readEntry(name).catch((cause: unknown) => {
    const message = `Cannot read ${entry} (${getErrorMessage(cause)}). Unlock it or allow access, then start again.`;
    throw new StorageError('unavailable', message, { cause });
  });
  if (text === null) return null;

  const envelope = envelopeSchema.safeParse(parseJson(text)).data;
  if (envelope && envelope.version > FORMAT_VERSION) {
    const message = `A newer Remote Mac wrote ${entry}. Update Remote Mac, then start again.`;
    throw new StorageError('newerVersion', message);
  }
  const result = schema.safeParse(envelope?.value);
  if (!result.success) {
    const message = `Cannot use ${entry} because it is damaged. Restore it from a backup or delete it, then start again.`;
    throw new StorageError('corrupt', message);
  }
  return result.data;
}

export async function writeRecord({ store, name }: RecordLocation, value: unknown): Promise<void> {
  try {
    await store.writeEntry(name, JSON.stringify({ version: FORMAT_VERSION, value }));
  } catch (cause) {
    const message = `Cannot save ${store.describeEntry(name)} (${getErrorMessage(cause)}).`;
    throw new StorageError('saveFailed', message, { cause });
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    // The error quotes the text, which can hold a key.
    return null;
  }
}
