import type { KeyValueStore } from '../../../apps/companion/src/storage/key-value-store';

export class MemorySecretStore implements KeyValueStore {
  readonly entries = new Map<string, string>();
  /** When set, reads reject with it, as a locked keychain's do. */
  readError: Error | null = null;
  /** When set, writes reject with it. */
  writeError: Error | null = null;

  describeEntry(name: string): string {
    return `the keychain item "${name}"`;
  }

  async readEntry(name: string): Promise<string | null> {
    if (this.readError) throw this.readError;
    return this.entries.get(name) ?? null;
  }

  async writeEntry(name: string, text: string): Promise<void> {
    if (this.writeError) throw this.writeError;
    this.entries.set(name, text);
  }
}
