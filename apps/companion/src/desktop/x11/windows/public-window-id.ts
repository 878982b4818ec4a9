import type { ManagedWindow } from './screen-snapshot';

/** An X resource id has 29 bits, and a process id at most 22. */
const RESOURCE_ID_COUNT = 2 ** 29;

/**
 * The id that `Desktop` reports. The X server gives the ids of an app that quit to the next app, so
 * the process id is included. The result stays the same across a restart of the companion.
 */
export function getPublicWindowId({ windowId, processId }: ManagedWindow): number {
  return (processId ?? 0) * RESOURCE_ID_COUNT + windowId;
}

export function getXWindowId(publicWindowId: number): number {
  return publicWindowId % RESOURCE_ID_COUNT;
}
