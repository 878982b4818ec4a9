import { readFile, readlink } from 'node:fs/promises';

import type { XConnection } from '../connection/x-connection';

/** The unit of the times in /proc, on every architecture that Node supports. */
const CLOCK_TICK_MS = 10;
/** In /proc/PID/stat, counted from the first field after the command name. */
const START_TIME_FIELD_INDEX = 19;

/** The process that created the window. Null for a client on another machine. */
export async function readProcessId(
  connection: XConnection,
  windowId: number,
): Promise<number | null> {
  const { res } = connection.extensions;
  const [clientId] = await connection.sendRequest<{ value: number[] }[]>((done) =>
    res.QueryClientIds([{ client: windowId, mask: res.ClientIdMask.LocalClientPID }], done),
  );
  return clientId?.value[0] ?? null;
}

// The readers below return null when the process has exited or belongs to another user.

export async function readExecutablePath(processId: number): Promise<string | null> {
  const path = await readlink(`/proc/${processId}/exe`).catch(() => null);
  // A build replaces the file while the previous process still runs.
  return path?.replace(/ \(deleted\)$/, '') ?? null;
}

export async function readLaunchEpochMs(processId: number): Promise<number | null> {
  const [fields, systemStat] = await Promise.all([
    readStatFields(processId),
    readFile('/proc/stat', 'utf8'),
  ]);
  const startTicks = fields?.[START_TIME_FIELD_INDEX];
  const bootEpochSeconds = /^btime (\d+)$/m.exec(systemStat)?.[1];
  if (startTicks === undefined || bootEpochSeconds === undefined) return null;
  return Number(bootEpochSeconds) * 1000 + Number(startTicks) * CLOCK_TICK_MS;
}

/** How often the main thread has gone to sleep. Null unless it sleeps now. */
export async function readSleepCount(processId: number): Promise<number | null> {
  const status = await readFile(`/proc/${processId}/status`, 'utf8').catch(() => '');
  const match = /^State:\s+S.*^voluntary_ctxt_switches:\s+(\d+)/ms.exec(status);
  return match ? Number(match[1]) : null;
}

async function readStatFields(processId: number): Promise<string[] | null> {
  const stat = await readFile(`/proc/${processId}/stat`, 'utf8').catch(() => null);
  // The command name is in parentheses, and may itself hold spaces and parentheses.
  return stat?.slice(stat.lastIndexOf(')') + 2).split(' ') ?? null;
}
