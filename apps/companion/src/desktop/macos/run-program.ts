import { execFile } from 'node:child_process';
import path from 'node:path';

import { DesktopError } from '../desktop-error';

const PROGRAM_TIMEOUT_MS = 10_000;

/** Resolves with the standard output. `file` is an absolute path, and no shell is involved. */
export type RunProgram = (file: string, args: string[], input?: string) => Promise<string>;

export const runProgram: RunProgram = (file, args, input = '') =>
  new Promise((resolve, reject) => {
    const options = { timeout: PROGRAM_TIMEOUT_MS, killSignal: 'SIGKILL' } as const;
    const child = execFile(file, args, options, (error, output) => {
      if (!error) return resolve(output);
      // The error's own message is omitted because the program can echo `input` into it.
      const message = `${path.basename(file)} failed with ${error.code ?? error.signal}`;
      reject(new DesktopError(error.killed ? 'TIMEOUT' : 'UNSUPPORTED', message));
    });
    // A program that exits without reading breaks the pipe. Its exit status decides the result.
    child.stdin?.on('error', () => child.stdin?.destroy());
    child.stdin?.end(input);
  });
