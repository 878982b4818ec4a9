import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { getSystemErrorCode } from '../errors';
import type { KeyValueStore } from './key-value-store';

/** One JSON file for each entry, readable by the user only. */
export class FileStore implements KeyValueStore {
  constructor(private readonly directory: string) {}

  describeEntry(name: string): string {
    return `the file ${this.getFilePath(name)}`;
  }

  async readEntry(name: string): Promise<string | null> {
    try {
      return await readFile(this.getFilePath(name), 'utf8');
    } catch (error) {
      if (getSystemErrorCode(error) === 'ENOENT') return null;
      throw error;
    }
  }

  // write-file-atomic ignores a short write, so on a full disk it renames a truncated file over
  // the good one. `writeFile` continues after a short write, and then reports the error.
  async writeEntry(name: string, text: string): Promise<void> {
    const filePath = this.getFilePath(name);
    const temporaryPath = `${filePath}.tmp`;
    await mkdir(this.directory, { recursive: true, mode: 0o700 });
    try {
      await writeFile(temporaryPath, text, { mode: 0o600, flush: true });
      await rename(temporaryPath, filePath);
    } finally {
      await rm(temporaryPath, { force: true });
    }
  }

  private getFilePath(name: string): string {
    return path.join(this.directory, `${name}.json`);
  }
}
