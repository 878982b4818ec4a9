import type { KeyValueStorage } from '@remote-mac/client';

export class MemoryStorage implements KeyValueStorage {
  readonly items = new Map<string, string>();
  /** When set, reads reject with it, as a locked keychain's do. */
  readError: Error | null = null;
  /** When set, writes reject with it, as a full disk's do. */
  writeError: Error | null = null;

  async getItem(key: string): Promise<string | null> {
    if (this.readError) throw this.readError;
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.writeError) throw this.writeError;
    this.items.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    if (this.writeError) throw this.writeError;
    this.items.delete(key);
  }
}
