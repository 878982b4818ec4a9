import { fileURLToPath } from 'node:url';

import { waitUntil } from '../../../dev/fakes/wait-until';
import type { VirtualDesktop } from './virtual-desktop';

const SCRIPT_TIMEOUT_MS = 60_000;

/** Runs a TypeScript file, given relative to the repository, on the virtual desktop. */
export function startScript(
  virtualDesktop: VirtualDesktop,
  scriptPath: string,
  args: string[],
  environment: Record<string, string> = {},
) {
  const filePath = fileURLToPath(new URL(`../../../${scriptPath}`, import.meta.url));
  const child = virtualDesktop.startProcess(
    process.execPath,
    ['--import', 'tsx', filePath, ...args],
    {
      stdio: ['ignore', 'pipe', 'pipe'],
      environment,
    },
  );
  const output = { stdout: '', stderr: '' };
  let isClosed = false;
  child.stdout?.on('data', (chunk) => (output.stdout += chunk));
  child.stderr?.on('data', (chunk) => (output.stderr += chunk));
  child.on('close', () => (isClosed = true));

  return {
    child,
    /** Resolves with the first match of `pattern` in the standard output. */
    waitForOutput: (pattern: RegExp) =>
      waitUntil(
        `${scriptPath} prints ${pattern}`,
        () => {
          const match = pattern.exec(output.stdout)?.[0];
          if (!match && isClosed) throw new Error(`${scriptPath} exited: ${output.stderr}`);
          return match;
        },
        SCRIPT_TIMEOUT_MS,
      ),
    async waitForExit() {
      await waitUntil(`${scriptPath} exits`, () => isClosed, SCRIPT_TIMEOUT_MS);
      return { exitCode: child.exitCode, ...output };
    },
  };
}
