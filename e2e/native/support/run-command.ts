import { execFile } from 'node:child_process';

const TIMEOUT_MS = 580_000;
const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

interface CommandOptions {
  cwd?: string;
  /** Added to this process's environment. */
  env?: Record<string, string>;
  input?: string;
}

/** Resolves with stdout. On failure, the error's message holds both stdout and stderr. */
export function runCommand(
  command: string,
  commandArguments: string[],
  { cwd, env, input = '' }: CommandOptions = {},
): Promise<string> {
  return new Promise((resolve, reject) => {
    const child = execFile(
      command,
      commandArguments,
      {
        cwd,
        env: { ...process.env, ...env },
        timeout: TIMEOUT_MS,
        // Expo exits with status 0 on SIGTERM, which would hide the timeout.
        killSignal: 'SIGKILL',
        maxBuffer: MAX_OUTPUT_BYTES,
      },
      (error, stdout) =>
        error ? reject(new Error(`${error.message}\n${stdout}`)) : resolve(stdout),
    );
    // A command that exits before it reads its input is reported by its exit status.
    child.stdin?.on('error', () => undefined).end(input);
  });
}
