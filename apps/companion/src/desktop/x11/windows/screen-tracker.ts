import { EventEmitter } from 'node:events';

import x11, { type XEvent } from 'x11';

import type { AtomName } from '../connection/atoms';
import type { XConnection } from '../connection/x-connection';
import { readScreenSnapshot } from './read-screen-snapshot';
import type { ScreenSnapshot } from './screen-snapshot';

const SNAPSHOT_PROPERTIES: AtomName[] = [
  'WM_NAME',
  'WM_TRANSIENT_FOR',
  '_GTK_FRAME_EXTENTS',
  '_NET_CLIENT_LIST',
  '_NET_FRAME_EXTENTS',
  '_NET_WM_NAME',
  '_NET_WM_STATE',
  '_NET_WORKAREA',
];

interface SnapshotCache {
  snapshot: Promise<ScreenSnapshot>;
  /** Null while the snapshot is being read. */
  windowIds: number[] | null;
}

interface TrackerEvents {
  /** The cached snapshot became invalid. */
  change: [];
  /** A new snapshot was read. */
  snapshot: [ScreenSnapshot];
}

/** Caches a snapshot of all windows until an event invalidates it. */
export class ScreenTracker extends EventEmitter<TrackerEvents> {
  private cache: SnapshotCache | null = null;
  private readonly snapshotAtoms: number[];

  constructor(private readonly connection: XConnection) {
    super();
    this.snapshotAtoms = SNAPSHOT_PROPERTIES.map(connection.getAtom);
    connection.client.ChangeWindowAttributes(connection.root, {
      eventMask: x11.eventMask.SubstructureNotify | x11.eventMask.PropertyChange,
    });
    connection.on('event', (event) => {
      if (!this.affectsSnapshot(event)) return;
      this.cache = null;
      this.emit('change');
    });
    connection.on('disconnect', () => (this.cache = null));
  }

  /**
   * Costs no round trip while nothing changes. The server sends events before later replies, so a
   * snapshot requested after a reply is at least as new as that reply.
   */
  getSnapshot(): Promise<ScreenSnapshot> {
    if (this.cache) return this.cache.snapshot;
    const cache: SnapshotCache = {
      snapshot: readScreenSnapshot(this.connection),
      windowIds: null,
    };
    cache.snapshot.then(
      (snapshot) => {
        cache.windowIds = [
          ...snapshot.managedWindows.flatMap(({ windowId, topLevelId }) => [windowId, topLevelId]),
          ...snapshot.topLevelWindows.map(({ topLevelId }) => topLevelId),
        ];
        this.emit('snapshot', snapshot);
      },
      () => (this.cache = null),
    );
    this.cache = cache;
    return cache.snapshot;
  }

  private affectsSnapshot(event: XEvent): boolean {
    switch (event.name) {
      case 'PropertyNotify':
        return this.snapshotAtoms.includes(event.atom);
      case 'ConfigureNotify':
        return this.cache?.windowIds?.includes(event.wid1) ?? true;
      case 'MapNotify':
      case 'UnmapNotify':
        return true;
      default:
        return false;
    }
  }
}
