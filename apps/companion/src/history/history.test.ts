import { pino } from 'pino';
import { expect, it } from 'vitest';

import { MemorySecretStore } from '../../../../dev/fakes/companion/memory-secret-store';
import { FakeClock } from '../../../../dev/fakes/fake-clock';
import { openStoredRecord } from '../storage/stored-record';
import { History, historySchema } from './history';

const DAY_MS = 24 * 60 * 60 * 1000;
const DEVICE = { publicKey: 'key', deviceId: 'k3Fz9', displayName: 'Work phone', model: 'Pixel' };

async function openHistory(store = new MemorySecretStore()) {
  const clock = new FakeClock(Date.UTC(2027, 0, 10, 12));
  const context = { clock, logger: pino({ enabled: false }), notifyChange: () => undefined };
  const record = await openStoredRecord(context, { store, name: 'history' }, historySchema, []);
  const history = new History(record, clock);
  function recordSession(appName) {
    history.recordApp(DEVICE, appName);
    history.closeLiveEntry();
  }
  const listAppNames = () => history.listEntries().flatMap(({ appNames }) => appNames);
  return { clock, store, history, recordSession, listAppNames };
}

it('stores the device, the times and the distinct app names, and nothing else', async () => {
  const { clock, store, history } = await openHistory();
  for (const appName of ['Editor', 'Terminal', 'Editor']) history.recordApp(DEVICE, appName);
  await clock.advanceTime(90_000);
  history.closeLiveEntry();
  await clock.advanceTime(DAY_MS);

  expect(store.entries.get('history')).toBe(
    '{"version":1,"value":[{"deviceId":"k3Fz9","deviceName":"Work phone",' +
      '"startedAt":"2027-01-10T12:00:00.000Z","endedAt":"2027-01-10T12:01:30.000Z",' +
      '"appNames":["Editor","Terminal"]}]}',
  );
});

it('leaves an entry that ends at the last checkpoint when the session never closes', async () => {
  const { clock, store, history } = await openHistory();
  history.recordApp(DEVICE, 'Editor');
  await clock.advanceTime(150_000);
  const entries = (await openHistory(store)).history.listEntries();
  expect(entries).toMatchObject([{ appNames: ['Editor'], endedAt: '2027-01-10T12:02:00.000Z' }]);
});

it('lists the newest entry first, and none older than 30 days', async () => {
  const { clock, recordSession, listAppNames } = await openHistory();
  recordSession('First');
  await clock.advanceTime(30 * DAY_MS - 1);
  recordSession('Second');
  expect(listAppNames()).toEqual(['Second', 'First']);
  await clock.advanceTime(1);
  expect(listAppNames()).toEqual(['Second']);
});

it('reopens no entry that ended three minutes ago', async () => {
  const { clock, history, recordSession } = await openHistory();
  recordSession('Editor');
  await clock.advanceTime(180_000);
  history.reopenNewestEntry();
  recordSession('Terminal');
  expect(history.listEntries()).toHaveLength(2);
});

it('keeps only the live entry when it is cleared', async () => {
  const { store, history, recordSession, listAppNames } = await openHistory();
  recordSession('Finished');
  history.recordApp(DEVICE, 'Live');
  await history.clearEntries();
  expect(listAppNames()).toEqual(['Live']);
  expect(store.entries.get('history')).not.toContain('Finished');
});
