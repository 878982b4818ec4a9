import { readNumbers } from '../connection/properties';
import { CURRENT_TIME, type XConnection } from '../connection/x-connection';
import { pollUntil } from '../../poll-until';
import { readProcessId, readSleepCount } from '../windows/process-info';

const PING_TIMEOUT_MS = 10_000;
const IDLE_TIMEOUT_MS = 1_000;

/** Resolves once the window's app has handled the events that were sent to it so far. */
export async function waitForApp(connection: XConnection, windowId: number): Promise<void> {
  const protocols = await readNumbers(connection, windowId, 'WM_PROTOCOLS');
  if (protocols.includes(connection.getAtom('_NET_WM_PING'))) {
    await pingApp(connection, windowId);
  } else {
    await waitForIdleProcess(connection, windowId);
  }
}

/** The app returns the message to the root window, which `ScreenTracker` listens on. */
async function pingApp(connection: XConnection, windowId: number): Promise<void> {
  const { client, getAtom } = connection;
  const ping = getAtom('_NET_WM_PING');
  const answered = connection.waitForEvent('answer to _NET_WM_PING', PING_TIMEOUT_MS, (event) => {
    if (event.name !== 'ClientMessage') return null;
    const [protocol, time, pingedId] = event.data;
    return protocol === ping && time === CURRENT_TIME && pingedId === windowId ? true : null;
  });
  const message = [ping, CURRENT_TIME, windowId];
  client.SendClientMessage(windowId, windowId, getAtom('WM_PROTOCOLS'), 32, message, 0);
  await answered;
}

/**
 * For apps without ping, such as xterm. A process that slept through a server round trip has no
 * unread event. One that never sleeps has had `IDLE_TIMEOUT_MS` to read them.
 */
async function waitForIdleProcess(connection: XConnection, windowId: number): Promise<void> {
  const processId = await readProcessId(connection, windowId);
  let previousCount: number | null = null;
  await pollUntil(async () => {
    await connection.synchronize();
    const sleepCount = processId === null ? null : await readSleepCount(processId);
    const isIdle = sleepCount !== null && sleepCount === previousCount;
    previousCount = sleepCount;
    return isIdle;
  }, IDLE_TIMEOUT_MS);
}
