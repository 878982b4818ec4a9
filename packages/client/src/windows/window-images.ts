import type { RunningWindow } from '@remote-mac/protocol';
import { proxy } from 'valtio/vanilla';

import type { HostChannel } from '../connection/reconnecting-connection';
import { RequestError } from '../connection/request-error';

/** Past it the oldest request is dropped, since its row has scrolled away. */
const MAX_QUEUED_IMAGE_COUNT = 64;

interface ImageRequest {
  kind: 'icon' | 'thumbnail';
  windowId: number;
  bundleId: string;
}

interface WindowImagesState {
  /** Data URIs by bundle id. */
  icons: Record<string, string>;
  /** Data URIs by window id. */
  thumbnails: Record<number, string>;
}

/** Loads the icons and thumbnails of visible rows, one at a time. */
export class WindowImages {
  readonly state = proxy<WindowImagesState>({ icons: {}, thumbnails: {} });
  private readonly queue: ImageRequest[] = [];
  private readonly requests = new Map<string, ImageRequest>();
  private isLoading = false;
  private isEnabled = false;

  constructor(private readonly channel: HostChannel) {}

  loadIcon({ windowId, bundleId }: RunningWindow): void {
    this.enqueueRequest({ kind: 'icon', windowId, bundleId });
  }

  loadThumbnail({ windowId, bundleId }: RunningWindow): void {
    this.enqueueRequest({ kind: 'thumbnail', windowId, bundleId });
  }

  /** Requests wait while disabled: the host is disconnected or blocked. */
  setEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
    void this.drainQueue();
  }

  /** Loads the most recently requested thumbnails again. The old ones show meanwhile. */
  refreshThumbnails(): void {
    for (const [key, request] of [...this.requests]) {
      if (request.kind !== 'thumbnail' || this.queue.includes(request)) continue;
      this.requests.delete(key);
      this.enqueueRequest(request);
    }
  }

  /** Releases the thumbnails of windows that have closed. */
  retainWindows(windows: readonly RunningWindow[]): void {
    const windowIds = new Set(windows.map(({ windowId }) => windowId));
    for (const [key, { windowId }] of this.requests) {
      if (!windowIds.has(windowId)) this.requests.delete(key);
    }
    const thumbnails = Object.entries(this.state.thumbnails);
    const retainedThumbnails = thumbnails.filter(([windowId]) => windowIds.has(Number(windowId)));
    if (retainedThumbnails.length < thumbnails.length)
      this.state.thumbnails = Object.fromEntries(retainedThumbnails);
  }

  private enqueueRequest(request: ImageRequest): void {
    const key = getRequestKey(request);
    if (this.requests.has(key)) return;
    this.requests.set(key, request);
    this.queue.push(request);
    const droppedRequest = this.queue.length > MAX_QUEUED_IMAGE_COUNT ? this.queue.shift() : null;
    if (droppedRequest) this.requests.delete(getRequestKey(droppedRequest));
    void this.drainQueue();
  }

  private async drainQueue(): Promise<void> {
    if (this.isLoading) return;
    this.isLoading = true;
    while (this.isEnabled) {
      const request = this.queue.shift();
      if (!request) break;
      await this.loadImage(request);
    }
    this.isLoading = false;
  }

  private async loadImage(request: ImageRequest): Promise<void> {
    const { kind, windowId, bundleId } = request;
    try {
      const { dataUri } = await this.channel.sendRequest({ t: 'image.get', kind, windowId });
      if (dataUri === null) return;
      if (kind === 'icon') this.state.icons[bundleId] = dataUri;
      else this.state.thumbnails[windowId] = dataUri;
    } catch (error) {
      if (!(error instanceof RequestError)) throw error;
      // Any other failure leaves the row with its placeholder.
      if (!this.isEnabled) this.queue.unshift(request);
    }
  }
}

function getRequestKey({ kind, windowId, bundleId }: ImageRequest): string {
  return kind === 'icon' ? `icon:${bundleId}` : `thumbnail:${windowId}`;
}
