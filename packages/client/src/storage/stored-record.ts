import { z } from 'zod';

import type { KeyValueStorage } from '../client-services';
import { StorageError } from './storage-error';

const FORMAT_VERSION = 1;
const envelopeSchema = z.object({ formatVersion: z.int().positive(), value: z.unknown() });

/** One versioned JSON value under one key. Every failure rejects with `StorageError`. */
export class StoredRecord<Value> {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly key: string,
    private readonly schema: z.ZodType<Value>,
  ) {}

  /** Null only when the record is absent. */
  async readValue(): Promise<Value | null> {
    const text = await this.accessStorage('read', () => this.storage.getItem(this.key));
    if (text === null) return null;

    const envelope = this.parseOrThrow(() => envelopeSchema.parse(JSON.parse(text)));
    if (envelope.formatVersion > FORMAT_VERSION) {
      throw new StorageError(
        'newerVersion',
        `Record "${this.key}" has format version ${envelope.formatVersion}, expected ${FORMAT_VERSION}`,
      );
    }
    return this.parseOrThrow(() => this.schema.parse(envelope.value));
  }

  async writeValue(value: Value): Promise<void> {
    const text = JSON.stringify({ formatVersion: FORMAT_VERSION, value });
    await this.accessStorage('write', () => this.storage.setItem(this.key, text));
  }

  async removeValue(): Promise<void> {
    await this.accessStorage('remove', () => this.storage.removeItem(this.key));
  }

  private async accessStorage<Result>(
    verb: string,
    operation: () => Promise<Result>,
  ): Promise<Result> {
    try {
      return await operation();
    } catch (cause) {
      throw new StorageError('unavailable', `Cannot ${verb} record "${this.key}"`, { cause });
    }
  }

  private parseOrThrow<Result>(parseValue: () => Result): Result {
    try {
      return parseValue();
    } catch {
      // The original error can quote the record, which can hold the private key.
      throw new StorageError('corrupt', `Record "${this.key}" does not match its format`);
    }
  }
}
