import type { CancelTimer } from '@remote-mac/protocol';
import type { z } from 'zod';

import { coalesceCalls } from '../coalesce-calls';
import type { Context } from '../context';
import { logFailure, runInBackground } from '../errors';
import { readRecord, writeRecord, type RecordLocation } from './record-format';
import { StorageError } from './storage-error';

const SAVE_RETRY_INTERVAL_MS = 10_000;

type RecordContext = Pick<Context, 'clock' | 'logger' | 'notifyChange'>;

/** A value in memory that is saved on each change. A failed save is retried until it succeeds. */
export class StoredRecord<Value> {
  /** Set while the latest save has failed. */
  saveError: StorageError | null = null;
  private savedValue: Value;
  private cancelRetry: CancelTimer | null = null;
  private isClosed = false;

  constructor(
    private readonly context: RecordContext,
    private readonly location: RecordLocation,
    private currentValue: Value,
  ) {
    this.savedValue = currentValue;
  }

  get value(): Readonly<Value> {
    return this.currentValue;
  }

  /** `value` applies at once, and still applies if the promise rejects. */
  setValue(value: Value): Promise<void> {
    this.currentValue = value;
    this.context.notifyChange();
    return this.saveValue();
  }

  /** For a change that no caller waits for. A failure shows in `saveError`. */
  setValueInBackground(value: Value): void {
    runInBackground(this.context.logger, `Saving ${this.location.name}`, this.setValue(value));
  }

  /** Makes a last attempt to save. */
  async close(): Promise<void> {
    this.isClosed = true;
    await this.saveValue().catch((error: unknown) =>
      logFailure(this.context.logger, `Saving ${this.location.name}`, error),
    );
  }

  private readonly saveValue = coalesceCalls(async () => {
    this.cancelRetry?.();
    const value = this.currentValue;
    try {
      if (value !== this.savedValue) await writeRecord(this.location, value);
      this.savedValue = value;
      this.saveError = null;
    } catch (error) {
      if (error instanceof StorageError) this.saveError = error;
      this.scheduleRetry();
      throw error;
    } finally {
      this.context.notifyChange();
    }
  });

  private scheduleRetry(): void {
    if (this.isClosed) return;
    this.cancelRetry = this.context.clock.startTimer(SAVE_RETRY_INTERVAL_MS, () =>
      this.setValueInBackground(this.currentValue),
    );
  }
}

export async function openStoredRecord<Value>(
  context: RecordContext,
  location: RecordLocation,
  schema: z.ZodType<Value>,
  defaultValue: Value,
): Promise<StoredRecord<Value>> {
  const value = await readRecord(location, schema);
  return new StoredRecord(context, location, value ?? defaultValue);
}
