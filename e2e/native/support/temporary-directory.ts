import { mkdtempSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { afterAll } from 'vitest';

/** Call it at the top of a test file. The directory is removed after the file's last test. */
export function createSuiteDirectory(): string {
  const directory = mkdtempSync(path.join(os.tmpdir(), 'remote-mac-native-'));
  afterAll(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}
