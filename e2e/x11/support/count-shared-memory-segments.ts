import { readFile } from 'node:fs/promises';

/** The System V segments that the process created and that still exist. Only Linux lists them. */
export async function countSharedMemorySegments(processId: number): Promise<number> {
  if (process.platform !== 'linux') return 0;
  const [header = [], ...rows] = (await readFile('/proc/sysvipc/shm', 'utf8'))
    .split('\n')
    .map((line) => line.trim().split(/\s+/));
  return rows.filter((row) => row[header.indexOf('cpid')] === String(processId)).length;
}
