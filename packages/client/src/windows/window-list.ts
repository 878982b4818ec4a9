import type { RunningWindow } from '@remote-mac/protocol';
import { proxy } from 'valtio/vanilla';

import type { HostChannel } from '../connection/reconnecting-connection';
import { RequestError } from '../connection/request-error';

interface WindowListState {
  /** Null until the first list arrives. */
  items: RunningWindow[] | null;
  isTruncated: boolean;
  hasFailed: boolean;
  /** The first window of an app that launched while connected. */
  launchedWindow: RunningWindow | null;
}

/** The host's windows, which it pushes on every change. */
export class WindowList {
  readonly state = proxy<WindowListState>({
    items: null,
    isTruncated: false,
    hasFailed: false,
    launchedWindow: null,
  });

  constructor(private readonly channel: HostChannel) {}

  /** Never rejects for a failed request; it sets `hasFailed`. */
  async refreshWindows(): Promise<void> {
    try {
      await this.channel.sendRequest({ t: 'list' });
    } catch (error) {
      if (!(error instanceof RequestError)) throw error;
      if (error.code !== 'DISCONNECTED') this.state.hasFailed = true;
    }
  }

  replaceWindows(items: RunningWindow[], isTruncated: boolean): void {
    const previousItems = this.state.items;
    const previousLaunchedId = this.state.launchedWindow?.windowId;
    const launchedWindow =
      (previousItems && findLaunchedWindow(previousItems, items)) ??
      items.find(
        ({ windowId, isJustLaunched }) => windowId === previousLaunchedId && isJustLaunched,
      ) ??
      null;
    Object.assign(this.state, { items, isTruncated, hasFailed: false, launchedWindow });
  }

  dismissLaunchedWindow(): void {
    this.state.launchedWindow = null;
  }
}

function findLaunchedWindow(
  previousItems: readonly RunningWindow[],
  items: readonly RunningWindow[],
): RunningWindow | undefined {
  const previousIds = new Set(previousItems.map(({ windowId }) => windowId));
  const runningBundleIds = new Set(
    items.filter(({ windowId }) => previousIds.has(windowId)).map(({ bundleId }) => bundleId),
  );
  return items.find(
    ({ bundleId, isJustLaunched }) => isJustLaunched && !runningBundleIds.has(bundleId),
  );
}
