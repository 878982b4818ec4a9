import { mkdir, mkdtemp, readdir } from 'node:fs/promises';
import path from 'node:path';

import { beforeEach, describe, expect, it } from 'vitest';

/** Runs commands in order. Each answer is the item's text, null, "done" or "error". */
type RunCommands = (...commands: string[][]) => Promise<unknown[]>;

/** The behavior that the Swift and the Kotlin FileStore share. */
export function describeFileStore(parentDirectory: string, runCommands: RunCommands): void {
  describe('FileStore', () => {
    let directory: string;

    beforeEach(async () => {
      directory = await mkdtemp(path.join(parentDirectory, 'store-'));
    });

    it('reads an absent key as null', async () => {
      expect(await runCommands(['read', directory, 'settings'])).toEqual([null]);
    });

    it('replaces a value, and leaves no temporary file', async () => {
      const answers = await runCommands(
        ['write', directory, 'settings', 'a longer first value'],
        ['write', directory, 'settings', 'héllo 👋'],
        ['read', directory, 'settings'],
      );
      expect(answers).toEqual(['done', 'done', 'héllo 👋']);
      expect(await readdir(directory)).toEqual(['settings']);
    });

    it('removes a key, also when it is absent', async () => {
      const answers = await runCommands(
        ['write', directory, 'settings', '1'],
        ['remove', directory, 'settings'],
        ['remove', directory, 'settings'],
        ['read', directory, 'settings'],
      );
      expect(answers).toEqual(['done', 'done', 'done', null]);
    });

    it('reports an unreadable file as an error, not as absent', async () => {
      await mkdir(path.join(directory, 'settings'));
      expect(await runCommands(['read', directory, 'settings'])).toEqual(['error']);
    });

    it('reports a failed write', async () => {
      await mkdir(path.join(directory, 'settings/child'), { recursive: true });
      expect(await runCommands(['write', directory, 'settings', '1'])).toEqual(['error']);
    });
  });
}
