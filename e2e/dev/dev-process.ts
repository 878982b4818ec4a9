import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { waitUntil } from '../../dev/fakes/wait-until';

const PROJECT_DIRECTORY = path.join(import.meta.dirname, '../..');
const START_TIMEOUT_MS = 600_000;

/** Runs `npm run dev` in its own process group, with no display, D-Bus or database. */
export async function startDevProcess(devArguments: string[]) {
  const dataDirectory = await mkdtemp(path.join(os.tmpdir(), 'remote-mac-dev-'));
  const child = spawn(
    'npm',
    ['run', '--silent', 'dev', '--', '--data-directory', dataDirectory, ...devArguments],
    {
      cwd: PROJECT_DIRECTORY,
      // `CI` stops Expo from reloading the page when a file changes.
      env: {
        PATH: process.env.PATH,
        HOME: os.homedir(),
        TMPDIR: os.tmpdir(),
        CI: '1',
        npm_config_update_notifier: 'false',
      },
      detached: true,
    },
  );
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (chunk) => (output.stdout += chunk));
  child.stderr.on('data', (chunk) => (output.stderr += chunk));

  let isRunning = true;
  // `close` waits for every process that inherited the pipes, including Expo.
  const closed = once(child, 'close').then(async () => {
    isRunning = false;
    await rm(dataDirectory, { recursive: true });
    return { exitCode: child.exitCode, ...output };
  });

  return {
    closed,

    async waitForUrls() {
      await waitUntil(
        'npm run dev is ready',
        () => !isRunning || output.stdout.includes('Ctrl-C'),
        START_TIMEOUT_MS,
      );
      const [windowUrl, previewUrl] = output.stdout.match(/http:\S+/g) ?? [];
      if (!windowUrl || !previewUrl)
        throw new Error(`npm run dev printed no URLs: ${output.stderr}`);
      return { windowUrl, previewUrl };
    },

    /** A terminal sends SIGINT to the whole process group. */
    pressControlC() {
      if (isRunning && child.pid) process.kill(-child.pid, 'SIGINT');
      return closed;
    },
  };
}
