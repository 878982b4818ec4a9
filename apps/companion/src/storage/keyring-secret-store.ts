import { AsyncEntry } from '@napi-rs/keyring';
import PQueue from 'p-queue';

import type { KeyValueStore } from './key-value-store';

const SERVICE_NAME = 'Remote Mac';
/** Long enough to answer the system's unlock prompt. */
const KEYCHAIN_TIMEOUT_MS = 120_000;

/** The login keychain on macOS, and the Secret Service on Linux. */
export class KeyringSecretStore implements KeyValueStore {
  private readonly queue = new PQueue({ concurrency: 1, timeout: KEYCHAIN_TIMEOUT_MS });

  describeEntry(name: string): string {
    return `the keychain item "${name}" of "${SERVICE_NAME}"`;
  }

  readEntry(name: string): Promise<string | null> {
    return this.queue.add(() => openEntry(name).getPassword(), { throwOnTimeout: true });
  }

  writeEntry(name: string, text: string): Promise<void> {
    return this.queue.add(() => openEntry(name).setPassword(text), { throwOnTimeout: true });
  }
}

function openEntry(name: string): AsyncEntry {
  // The library's default on Linux falls back to the kernel keyring, which a reboot empties.
  return new AsyncEntry(SERVICE_NAME, name, { linux: { store: 'secret-service' } });
}
