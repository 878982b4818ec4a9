// `npm run mac`: builds, signs and opens the Mac app. It installs nothing.
import { execFile } from 'node:child_process';
import { readFile, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { program } from 'commander';

import { pollUntil } from '../src/desktop/poll-until';
import { getErrorMessage } from '../src/errors';
import { COMPANION_DIRECTORY, EXECUTABLE_NAME, type RunTool } from './app-layout';
import { assembleMacApp } from './assemble-mac-app';
import {
  AD_HOC_IDENTITY,
  IDENTITY_VARIABLE,
  selectSigningIdentity,
  signMacApp,
} from './sign-mac-app';

const APP_PATH = path.join(COMPANION_DIRECTORY, 'dist', 'Remote Mac.app');
const SELF_TEST_ENTRY_PATH = path.join(COMPANION_DIRECTORY, '../../e2e/macos/self-test-main.ts');
const SELF_TEST_LOG_PATH = path.join(os.homedir(), 'Library/Logs/Remote Mac/self-test.log');
const TOOL_TIMEOUT_MS = 20 * 60_000;
const MAX_TOOL_OUTPUT_BYTES = 16 * 1024 * 1024;
const QUIT_TIMEOUT_MS = 10_000;

const runTool: RunTool = (file, args) =>
  new Promise((resolve, reject) => {
    const options = { timeout: TOOL_TIMEOUT_MS, maxBuffer: MAX_TOOL_OUTPUT_BYTES };
    // The error's message holds only standard error, and Swift reports on standard output.
    execFile(file, args, options, (error, output) =>
      error ? reject(new Error(`${error.message}\n${output}`)) : resolve(output),
    );
  });

async function listRunningApps(): Promise<number[]> {
  const listing = await runTool('ps', ['-xc', '-o', 'pid=', '-o', 'comm=']);
  const rows = listing.split('\n').map((line) => line.trim().split(/\s+/));
  return rows
    .filter(([, name]) => name === EXECUTABLE_NAME)
    .map(([processId]) => Number(processId));
}

/** `open` would only activate an earlier build that still runs. */
async function quitRunningApp(): Promise<void> {
  for (const processId of await listRunningApps()) process.kill(processId, 'SIGTERM');
  if (!(await pollUntil(async () => (await listRunningApps()).length === 0, QUIT_TIMEOUT_MS))) {
    throw new Error('Remote Mac is still running. Quit it from the menu bar, then try again.');
  }
}

/** Resolves with whether every check passed. */
async function runSelfTest(): Promise<boolean> {
  console.log(
    'Running the self-test. Grant any permission that it asks for, then leave the mouse and keyboard alone.',
  );
  await rm(SELF_TEST_LOG_PATH, { force: true });
  await runTool('open', ['-W', APP_PATH, '--args', '--self-test']);
  const report = await readFile(SELF_TEST_LOG_PATH, 'utf8');
  console.log(report);
  return /^\d+ passed, 0 failed$/m.test(report);
}

async function buildAndOpenApp(isSelfTest: boolean): Promise<void> {
  if (process.platform !== 'darwin') {
    throw new Error('The Mac app builds only on macOS. On Linux, run `npm run companion`.');
  }
  const identityListing = await runTool('security', ['find-identity', '-p', 'codesigning']);
  const identity = selectSigningIdentity(identityListing, process.env[IDENTITY_VARIABLE]);

  await quitRunningApp();
  console.log(`Building ${APP_PATH}`);
  await assembleMacApp(runTool, APP_PATH, isSelfTest ? { 'self-test': SELF_TEST_ENTRY_PATH } : {});
  console.log(`Signing: ${identity.name}`);
  await signMacApp(runTool, APP_PATH, identity);
  if (identity === AD_HOC_IDENTITY) {
    console.log(
      'macOS asks for the permissions again after each changed build. See docs/macos.md.',
    );
  }

  // Permissions belong to the app only when Launch Services starts it.
  if (!isSelfTest) await runTool('open', [APP_PATH]);
  else if (!(await runSelfTest())) process.exitCode = 1;
}

const { selfTest = false } = program
  .name('npm run mac --')
  .option('--self-test', 'check each capability against TextEdit, instead of starting the app')
  .parse()
  .opts<{ selfTest?: boolean }>();

await buildAndOpenApp(selfTest).catch((error: unknown) => program.error(getErrorMessage(error)));
