import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { onTestFinished } from 'vitest';

/** Removed when the current test finishes, after the cleanups that the test registers later. */
export async function createTemporaryDirectory(): Promise<string> {
  const directory = await mkdtemp(path.join(os.tmpdir(), 'remote-mac-'));
  onTestFinished(() => rm(directory, { recursive: true, force: true }));
  return directory;
}
