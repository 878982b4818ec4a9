import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const RESET_ENTRY_PATH = fileURLToPath(new URL('main-reset-input.ts', import.meta.url));

/**
 * The X server keeps an injected button or key down after its client dies. This starts a shell that
 * waits on a pipe, and resets the input if the pipe closes without a line: that is, on a crash.
 * Resolves with a function that dismisses it.
 */
export async function startInputWatchdog(displayName: string): Promise<() => void> {
  const resetCommand = [process.execPath, ...process.execArgv, RESET_ENTRY_PATH, displayName];
  const watchdog = spawn('/bin/sh', ['-c', 'read -r line || exec "$@"', 'sh', ...resetCommand], {
    // Its own process group, so that a signal to the companion's group spares it.
    detached: true,
    stdio: ['pipe', 'ignore', 'ignore'],
  });
  await once(watchdog, 'spawn');
  // EPIPE: something else has ended the watchdog, so there is none to dismiss.
  watchdog.stdin.on('error', () => watchdog.stdin.destroy());
  return () => watchdog.stdin.end('\n');
}
