import { onTestFinished } from 'vitest';

import { startDiagnosticsServer } from '../../apps/diagnostics/src/start-diagnostics-server';
import { FakeClock } from '../../dev/fakes/fake-clock';
import { createTestDatabase, type TestDatabase } from './test-database';

export const DAY_MS = 24 * 60 * 60 * 1000;
export const SESSION_STARTED = { event: 'session_started', props: { layoutMode: 'fitWidth' } };

type ServerOptions = Partial<Parameters<typeof startDiagnosticsServer>[0]>;

export function createBatch(overrides: object = {}): object {
  return {
    version: 1,
    distinctId: 'V1StGXR8_Z5jdHi6B-myT',
    platform: 'ios',
    appVersion: '1.0.0',
    events: [SESSION_STARTED],
    ...overrides,
  };
}

/** The database is dropped when the current test finishes. */
export async function openTestDatabase(): Promise<TestDatabase> {
  const database = await createTestDatabase();
  onTestFinished(() => database.drop());
  return database;
}

/** The server is closed when the current test finishes. */
export async function startTestServer(database: TestDatabase, overrides: ServerOptions = {}) {
  const clock = new FakeClock();
  const logLines: string[] = [];
  const { url, close } = await startDiagnosticsServer({
    databaseUrl: database.url,
    host: '127.0.0.1',
    port: 0,
    clock,
    logStream: { write: (line) => logLines.push(line) },
    ...overrides,
  });
  onTestFinished(close);

  function postBody(body: string, headers: Record<string, string> = {}): Promise<Response> {
    return fetch(`${url}/v1/events`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', ...headers },
      body,
    });
  }

  return {
    url,
    clock,
    logLines,
    postBody,
    postBatch: (batch = createBatch(), headers: Record<string, string> = {}) =>
      postBody(JSON.stringify(batch), headers),
    getHealth: () => fetch(`${url}/health`),
  };
}
