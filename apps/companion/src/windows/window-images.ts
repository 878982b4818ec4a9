import PQueue from 'p-queue';

import type { MessageOfType } from '../connections/answer-request';
import type { PhoneConnection } from '../connections/phone-connection';
import type { Desktop } from '../desktop/desktop';
import { RefusalError } from '../errors';
import type { HostStatus } from '../host-status';

const THUMBNAIL_WIDTH_PIXELS = 480;
/** For each kind of image. Further requests are refused. */
const MAX_QUEUED_IMAGE_COUNT = 1000;

/** Loads one image of each kind at a time, so that a long picker cannot starve the video. */
export class WindowImages {
  private readonly queues = {
    icon: new PQueue({ concurrency: 1 }),
    thumbnail: new PQueue({ concurrency: 1 }),
  };

  constructor(
    private readonly desktop: Desktop,
    private readonly hostStatus: HostStatus,
  ) {}

  /** Resolves with a data URI, or null when the window has no such image. */
  async loadImage(
    connection: PhoneConnection,
    request: MessageOfType<'image.get'>,
  ): Promise<string | null> {
    const queue = this.queues[request.kind];
    if (queue.size >= MAX_QUEUED_IMAGE_COUNT) throw new RefusalError('HOST_BUSY');
    return queue.add(async () => (connection.state === 'closed' ? null : this.readImage(request)), {
      throwOnTimeout: true,
    });
  }

  private async readImage({ kind, windowId }: MessageOfType<'image.get'>): Promise<string | null> {
    this.hostStatus.assertNotBlocked();
    const image = await (kind === 'icon'
      ? this.desktop.getAppIcon(windowId)
      : this.desktop.captureThumbnail(windowId, THUMBNAIL_WIDTH_PIXELS));
    // A pairing code may have appeared in the window during the capture.
    this.hostStatus.assertNotBlocked();
    return image && `data:${image.mimeType};base64,${Buffer.from(image.data).toString('base64')}`;
  }
}
