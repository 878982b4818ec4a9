import { beforeEach, describe, expect, it } from 'vitest';

import { FakeClock } from '../../dev/fakes/fake-clock';
import { waitUntil } from '../../dev/fakes/wait-until';
import {
  createBatch,
  DAY_MS,
  openTestDatabase,
  SESSION_STARTED,
  startTestServer,
} from './fixtures';

let database;

beforeEach(async () => {
  database = await openTestDatabase();
});

const countEvents = async () => (await database.readRows('SELECT id FROM events')).length;
const forwardFor = (address) => ({ 'x-forwarded-for': address });

describe('POST /v1/events', () => {
  it('stores each event of a batch, and nothing else', async () => {
    const server = await startTestServer(database);
    const failure = { event: 'pairing_failed', props: { reason: 'expired', title: 'Draft' } };

    const response = await server.postBatch(createBatch({ events: [SESSION_STARTED, failure] }));

    const commonColumns = {
      format_version: 1,
      received_at: new Date(server.clock.getEpochMs()),
      distinct_id: 'V1StGXR8_Z5jdHi6B-myT',
      platform: 'ios',
      app_version: '1.0.0',
    };
    expect(response.status).toBe(204);
    expect(await database.readRows('SELECT * FROM events ORDER BY id')).toEqual([
      { ...commonColumns, id: '1', name: 'session_started', props: { layoutMode: 'fitWidth' } },
      { ...commonColumns, id: '2', name: 'pairing_failed', props: { reason: 'expired' } },
    ]);
  });

  it('refuses a whole batch with one invalid event, and names the field', async () => {
    const server = await startTestServer(database);
    const invalidEvent = { event: 'pairing_failed', props: { reason: '192.168.1.24' } };

    const response = await server.postBatch(
      createBatch({ events: [SESSION_STARTED, invalidEvent] }),
    );

    expect(response.status).toBe(400);
    expect((await response.json()).message).toContain('events[1].props.reason');
    expect(await countEvents()).toBe(0);
  });

  it.each([
    ['malformed JSON', '{"version":', 400],
    ['a newer format', JSON.stringify(createBatch({ version: 2 })), 400],
    ['21 events', JSON.stringify(createBatch({ events: Array(21).fill(SESSION_STARTED) })), 400],
    ['a body over 96 KiB', JSON.stringify(createBatch()).padEnd(96 * 1024 + 1), 413],
  ])('refuses %s', async (_, body, expectedStatus) => {
    const server = await startTestServer(database);
    expect((await server.postBody(body)).status).toBe(expectedStatus);
  });

  it('accepts the largest batch that the schema allows', async () => {
    const server = await startTestServer(database);
    const frame = { functionName: 'f'.repeat(64), line: 2 ** 31 - 1, column: 2 ** 31 - 1 };
    const props = { errorType: `${'A'.repeat(48)}Exception`, frames: Array(30).fill(frame) };

    await server.postBatch(createBatch({ events: Array(20).fill({ event: 'crash', props }) }));

    expect(await countEvents()).toBe(20);
  });
});

describe('rate limit', () => {
  it('answers 429 past the limit, whatever X-Forwarded-For claims', async () => {
    const server = await startTestServer(database, { maxRequestsPerMinute: 1 });
    await server.postBatch(createBatch(), forwardFor('203.0.113.1'));

    const response = await server.postBatch(createBatch(), forwardFor('203.0.113.2'));

    expect(response.status).toBe(429);
    expect(await countEvents()).toBe(1);
  });

  it('counts each client behind a trusted proxy separately', async () => {
    const options = { maxRequestsPerMinute: 1, trustedProxies: '127.0.0.1' };
    const server = await startTestServer(database, options);
    await server.postBatch(createBatch(), forwardFor('203.0.113.1'));

    expect((await server.postBatch(createBatch(), forwardFor('203.0.113.2'))).status).toBe(204);
  });

  it('does not apply to the health route', async () => {
    const server = await startTestServer(database, { maxRequestsPerMinute: 1 });
    await server.getHealth();

    expect(await (await server.getHealth()).json()).toEqual({ status: 'ok' });
  });
});

describe('database outage', () => {
  it('answers 503 on both routes', async () => {
    const server = await startTestServer(database);
    await database.setAvailable(false);

    expect((await server.postBatch()).status).toBe(503);
    expect((await server.getHealth()).status).toBe(503);
  });

  it('recovers without a restart', async () => {
    const server = await startTestServer(database);
    await database.setAvailable(false);
    await server.postBatch();
    await database.setAvailable(true);

    expect((await server.postBatch()).status).toBe(204);
    expect(await countEvents()).toBe(1);
  });

  it('starts during an outage, and migrates when the database is back', async () => {
    await database.setAvailable(false);
    const server = await startTestServer(database);
    expect(server.logLines.join()).toContain('Database unavailable');
    await database.setAvailable(true);

    expect((await server.postBatch()).status).toBe(204);
  });
});

it('logs no client address for stored, refused, limited or failed requests', async () => {
  const options = { maxRequestsPerMinute: 3, trustedProxies: '127.0.0.1' };
  const server = await startTestServer(database, options);
  const headers = forwardFor('203.0.113.77');
  const responses = [
    await server.postBatch(createBatch(), headers),
    await server.postBody('{', headers),
    await fetch(`${server.url}/unknown`, { headers }),
  ];
  await database.setAvailable(false);
  responses.push(await server.postBatch(createBatch(), headers));
  responses.push(await server.postBatch(createBatch(), headers));

  expect(responses.map((response) => response.status)).toEqual([204, 400, 404, 503, 429]);
  expect(server.logLines).not.toEqual([]);
  expect(server.logLines.join()).not.toMatch(/203\.0\.113\.77|remoteAddress/);
});

it('serves one database from two processes that start together', async () => {
  const servers = await Promise.all([startTestServer(database), startTestServer(database)]);
  for (const server of servers) await server.postBatch();

  expect(await countEvents()).toBe(2);
});

describe('retention', () => {
  it('deletes events older than 90 days while running, and keeps newer ones', async () => {
    const server = await startTestServer(database);
    await server.postBatch(createBatch({ appVersion: '1.0.0' }));
    server.clock.skipTime(2 * DAY_MS);
    await server.postBatch(createBatch({ appVersion: '1.0.1' }));

    server.clock.skipTime(89 * DAY_MS);
    await server.clock.advanceTime(0);

    await waitUntil('an event is deleted', async () => (await countEvents()) < 2);
    expect(await database.readRows('SELECT app_version FROM events')).toEqual([
      { app_version: '1.0.1' },
    ]);
  });

  it('deletes a backlog larger than one statement at startup', async () => {
    const server = await startTestServer(database);
    await server.postBatch();
    await database.readRows(
      `INSERT INTO events (format_version, received_at, distinct_id, platform, app_version, name, props)
       SELECT format_version, received_at, distinct_id, platform, app_version, name, props
       FROM events, generate_series(1, 10000)`,
    );

    const clock = new FakeClock(server.clock.getEpochMs() + 91 * DAY_MS);
    await startTestServer(database, { clock });

    expect(await countEvents()).toBe(0);
  });
});
