import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

import { describe, expect, it, onTestFinished } from 'vitest';

import { FakeClock } from '../../dev/fakes/fake-clock';
import {
  createBatch,
  DAY_MS,
  openTestDatabase,
  SESSION_STARTED,
  startTestServer,
} from './fixtures';

const SERVER_ARGUMENTS = ['--import', 'tsx', 'apps/diagnostics/src/main.ts'];
const REPORT_ARGUMENTS = ['--import', 'tsx', 'apps/diagnostics/src/main-report.ts'];

const runNode = (nodeArguments, env) =>
  promisify(execFile)(process.execPath, nodeArguments, { env });
const createSessionEnd = (durationSeconds, layoutMode) => ({
  event: 'session_ended',
  props: { durationSeconds, layoutMode },
});
const createFailure = (reason) => ({ event: 'pairing_failed', props: { reason } });
const createCrash = (errorType, frames) => ({ event: 'crash', props: { errorType, frames } });

describe('npm run diagnostics', () => {
  it('serves until SIGTERM, then exits with 0', async () => {
    const database = await openTestDatabase();
    const env = { DATABASE_URL: database.url, PORT: '0' };
    const child = spawn(process.execPath, SERVER_ARGUMENTS, { env });
    onTestFinished(() => void child.kill('SIGKILL'));
    const [firstLine] = await once(createInterface(child.stdout), 'line');

    const response = await fetch(new URL('/health', /http\S+/.exec(firstLine)[0]));
    child.kill('SIGTERM');

    expect(response.status).toBe(200);
    expect(await once(child, 'exit')).toEqual([0, null]);
  });

  it('exits with 1 and names DATABASE_URL when it is missing', async () => {
    await expect(runNode(SERVER_ARGUMENTS, {})).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('DATABASE_URL: must be set'),
    });
  });
});

describe('npm run diagnostics:report', () => {
  it('summarizes the last 30 days', async () => {
    const database = await openTestDatabase();
    const clock = new FakeClock(Date.now() - 31 * DAY_MS);
    const server = await startTestServer(database, { clock });
    await server.postBatch(createBatch({ events: [SESSION_STARTED, createFailure('busy')] }));
    clock.skipTime(2 * DAY_MS);
    const frames = [{ functionName: 'renderHost', line: 1, column: 482 }];
    const events = [
      ...[SESSION_STARTED, SESSION_STARTED],
      ...[10, 20, 90].map((seconds) => createSessionEnd(seconds, 'fitWidth')),
      createSessionEnd(600, 'readable'),
      ...['expired', 'rejected', 'rejected'].map(createFailure),
      ...[createCrash('Error', []), ...Array(2).fill(createCrash('TypeError', frames))],
    ];
    await server.postBatch(createBatch({ events }));
    await server.postBatch(createBatch({ distinctId: 'a'.repeat(21) }));

    const { stdout } = await runNode([...REPORT_ARGUMENTS, '--json'], {
      DATABASE_URL: database.url,
    });

    const build = { platform: 'ios', appVersion: '1.0.0' };
    expect(JSON.parse(stdout)).toEqual({
      sessions: [{ startedCount: 3, installCount: 2 }],
      durations: [
        { layoutMode: 'all', endedCount: 4, medianSeconds: 20, p95Seconds: 600 },
        { layoutMode: 'fitWidth', endedCount: 3, medianSeconds: 20, p95Seconds: 90 },
        { layoutMode: 'readable', endedCount: 1, medianSeconds: 600, p95Seconds: 600 },
      ],
      pairingFailures: [
        { reason: 'rejected', count: 2 },
        { reason: 'expired', count: 1 },
      ],
      topCrashes: [
        { ...build, errorType: 'TypeError', location: 'renderHost:1:482', count: 2 },
        { ...build, errorType: 'Error', location: '', count: 1 },
      ],
    });
  });

  it('prints each section for an empty database', async () => {
    const database = await openTestDatabase();
    const { stdout } = await runNode(REPORT_ARGUMENTS, { DATABASE_URL: database.url });
    expect(stdout).toMatch(/Sessions.*Durations\nNone.*Pairing failures\nNone.*Top crashes\nNone/s);
  });

  it('refuses a period beyond the retention', async () => {
    await expect(runNode([...REPORT_ARGUMENTS, '--days', '91'], {})).rejects.toMatchObject({
      stderr: expect.stringContaining('from 1 to 90'),
    });
  });
});
