import { beforeEach, describe, expect, it } from 'vitest';

import { FakeClock } from '../../dev/fakes/fake-clock';
import { MemoryStorage } from '../../dev/fakes/memory-storage';
import { waitUntil } from '../../dev/fakes/wait-until';
import { openTestDatabase, startTestServer } from './fixtures';
import { createHttpDiagnostics, startListener } from './phone-fixtures';

let listener, appStorage, clock, diagnostics;

beforeEach(async () => {
  listener = await startListener();
  appStorage = new MemoryStorage();
  clock = new FakeClock();
  diagnostics = createHttpDiagnostics(listener.url, { appStorage, clock });
});

const readBatches = () => listener.bodies.map((body) => JSON.parse(body));
const readDurations = () =>
  readBatches().flatMap((batch) => batch.events.map((event) => event.props.durationSeconds));

function trackDuration(durationSeconds) {
  diagnostics.track('session_ended', { durationSeconds, layoutMode: 'readable' });
}

async function sendDuration(durationSeconds) {
  diagnostics.setEnabled(true);
  trackDuration(durationSeconds);
  await diagnostics.waitUntilIdle();
}

async function startUnansweredRequest() {
  listener.isResponding = false;
  diagnostics.setEnabled(true);
  trackDuration(0);
  await waitUntil('the first request arrives', () => listener.bodies.length === 1);
}

describe('while enabled', () => {
  it('posts the documented body', async () => {
    await sendDuration(42);
    expect(readBatches()).toEqual([
      {
        version: 1,
        distinctId: expect.stringMatching(/^[\w-]{21}$/),
        platform: 'android',
        appVersion: '1.2.3',
        events: [
          { event: 'session_ended', props: { durationSeconds: 42, layoutMode: 'readable' } },
        ],
      },
    ]);
  });

  it('sends no title, text or address that a caller passes', async () => {
    diagnostics.setEnabled(true);
    diagnostics.track('session_started', { layoutMode: 'fitWidth', title: 'Salary review' });
    diagnostics.track('pairing_failed', { reason: 'No route to 192.168.1.24' });
    diagnostics.reportCrash(new RangeError('Cannot type "héllo" into studio.local'));
    await diagnostics.waitUntilIdle();

    expect(readBatches()[0].events.map(({ event }) => event)).toEqual(['session_started', 'crash']);
    expect(listener.bodies.join()).not.toMatch(/Salary|192\.168|héllo|studio\.local|\.test\.ts/);
  });

  it('keeps its id across launches', async () => {
    await sendDuration(1);
    diagnostics = createHttpDiagnostics(listener.url, { appStorage });
    await sendDuration(2);

    const [firstBatch, secondBatch] = readBatches();
    expect(secondBatch.distinctId).toBe(firstBatch.distinctId);
  });

  it('replaces an unreadable id', async () => {
    appStorage.items.set('diagnostics', '{"formatVersion":');
    await sendDuration(1);
    expect(JSON.parse(appStorage.items.get('diagnostics'))).toEqual({
      formatVersion: 1,
      value: readBatches()[0].distinctId,
    });
  });

  it('keeps the newest 100 events while a request is unanswered', async () => {
    await startUnansweredRequest();
    for (let seconds = 1; seconds <= 150; seconds += 1) trackDuration(seconds);
    listener.resumeResponding();
    await diagnostics.waitUntilIdle();

    expect(readDurations()).toEqual([0, ...Array.from({ length: 100 }, (_, index) => index + 51)]);
  });

  it('abandons an unanswered request after 10 s, without a retry', async () => {
    await startUnansweredRequest();
    listener.isResponding = true;
    trackDuration(1);
    await clock.advanceTime(10_000);
    await diagnostics.waitUntilIdle();

    expect(readDurations()).toEqual([0, 1]);
  });

  it('drops events when the endpoint is unreachable', async () => {
    listener.close();
    await expect(sendDuration(1)).resolves.toBeUndefined();
    expect(clock.pendingTimerCount).toBe(0);
  });

  it('drops events while storage fails, and sends later ones', async () => {
    appStorage.readError = new Error('Disk unavailable');
    await sendDuration(1);
    appStorage.readError = null;
    await sendDuration(2);

    expect(readDurations()).toEqual([2]);
  });

  it('stores and sends nothing without an endpoint', async () => {
    diagnostics = createHttpDiagnostics(null, { appStorage });
    await sendDuration(1);
    expect(appStorage.items.size).toBe(0);
  });

  it('delivers every kind of event to the real server', async () => {
    const database = await openTestDatabase();
    const server = await startTestServer(database);
    diagnostics = createHttpDiagnostics(`${server.url}/v1/events`);
    diagnostics.setEnabled(true);
    diagnostics.track('session_started', { layoutMode: 'fitHeight' });
    diagnostics.track('pairing_failed', { reason: 'timedOut' });
    diagnostics.reportCrash(new TypeError('x is undefined'));
    await sendDuration(5);

    const rows = await database.readRows('SELECT name FROM events ORDER BY id');
    expect(rows.map((row) => row.name)).toEqual([
      'session_started',
      'pairing_failed',
      'crash',
      'session_ended',
    ]);
  });
});

describe('while disabled', () => {
  it('opens no connection before the setting is known', async () => {
    trackDuration(1);
    diagnostics.reportCrash(new Error());
    await diagnostics.waitUntilIdle();

    expect(listener.connectionCount).toBe(0);
  });

  it('opens no connection for an event tracked just before the switch', async () => {
    diagnostics.setEnabled(true);
    trackDuration(1);
    diagnostics.setEnabled(false);
    await diagnostics.waitUntilIdle();

    expect(listener.connectionCount).toBe(0);
  });

  it('opens no connection when the switch comes while the id is loading', async () => {
    appStorage.getItem = async () => {
      diagnostics.setEnabled(false);
      return null;
    };
    await sendDuration(1);

    expect(listener.connectionCount).toBe(0);
    expect(appStorage.items.size).toBe(0);
  });

  it('never sends what was queued or tracked meanwhile', async () => {
    await startUnansweredRequest();
    trackDuration(1);
    diagnostics.setEnabled(false);
    trackDuration(2);
    listener.resumeResponding();
    await sendDuration(3);

    expect(readDurations()).toEqual([0, 3]);
  });

  it('uses a new id after being enabled again', async () => {
    await sendDuration(1);
    diagnostics.setEnabled(false);
    await sendDuration(2);

    const [firstBatch, secondBatch] = readBatches();
    expect(secondBatch.distinctId).not.toBe(firstBatch.distinctId);
  });
});
