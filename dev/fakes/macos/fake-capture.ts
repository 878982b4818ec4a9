import { createCanvas } from '@napi-rs/canvas';
import type { Rect, Size } from '@remote-mac/protocol';

import type { CaptureSource } from '../../../apps/companion/src/desktop/macos/bridge/message-values';
import type { Picture } from '../../../apps/companion/src/encoding/picture-source';
import { SoftwareCapture } from '../../../apps/companion/src/encoding/software-capture';
import { registerFonts } from '../desktop/drawing/fonts';
import type { FakeWindow } from '../desktop/fake-window';
import { FakePlatformError } from './fake-platform-error';
import type { FakeWindowServer } from './fake-window-server';

const NO_CAPTURE_SOURCE = -3815;
const TARGET_BYTES = 200_000;
const NO_DOWNSCALING = {
  pixelsPerPoint: 1,
  decoderLimits: { maxWidth: 4096, maxHeight: 4096, maxPixelCount: 4096 * 4096 },
};

/** A ScreenCaptureKit stream with its encoder. It ignores the bitrate, and encodes real H.264. */
export class FakeCapture {
  private readonly encoder: SoftwareCapture;
  /** Back to front. */
  private readonly windows: FakeWindow[];
  private isFrameAnnounced = false;
  private frameCount = 0;

  constructor(
    private readonly server: FakeWindowServer,
    private readonly source: CaptureSource,
    private readonly pixelSize: Size,
    private readonly onFrameAvailable: () => void,
  ) {
    this.windows = this.selectWindows().toReversed();
    if (this.windows.length === 0) throw new FakePlatformError(NO_CAPTURE_SOURCE);
    this.encoder = new SoftwareCapture(
      { readPicture: async () => this.drawPicture(), close: async () => undefined },
      NO_DOWNSCALING,
      { onContentChanged: () => undefined, onStopped: () => undefined },
    );
    for (const window of this.windows) window.events.on('contentChanged', this.announceFrame);
  }

  readonly announceFrame = () => {
    if (!this.isFrameAnnounced) this.onFrameAvailable();
    this.isFrameAnnounced = true;
  };

  moveSource(sourceRect: Rect): void {
    if ('display' in this.source) this.source.display.sourceRect = sourceRect;
    this.announceFrame();
  }

  async encodeFrame(isKeyframe: boolean): Promise<{ isKeyframe: boolean; payload: Uint8Array }> {
    this.isFrameAnnounced = false;
    const frame = await this.encoder.encodeFrame({
      targetBytes: TARGET_BYTES,
      purpose: 'update',
      isKeyframe,
    });
    return { isKeyframe: frame?.isKeyframe ?? false, payload: frame?.data ?? new Uint8Array() };
  }

  async stop(): Promise<void> {
    for (const window of this.windows) window.events.off('contentChanged', this.announceFrame);
    await this.encoder.close();
  }

  private selectWindows(): FakeWindow[] {
    const { source, server } = this;
    if ('window' in source) {
      return server.desktop.windows.filter(({ windowId }) => windowId === source.window.windowId);
    }
    const { processIds, excludedWindowIds } = source.display;
    return server.visibleWindows.filter(
      (window) =>
        processIds.includes(server.getProcessId(window)) &&
        !excludedWindowIds.includes(window.windowId),
    );
  }

  private getGlobalRect(): Rect {
    const { source, server, windows } = this;
    const [window] = windows;
    if ('window' in source && window) return server.getFrame(window);
    if ('window' in source) throw new FakePlatformError(NO_CAPTURE_SOURCE);
    const { displayId, sourceRect } = source.display;
    const display = server.layout.displays.find((other) => other.displayId === displayId);
    if (!display) throw new FakePlatformError(NO_CAPTURE_SOURCE);
    return { ...sourceRect, x: display.frame.x + sourceRect.x, y: display.frame.y + sourceRect.y };
  }

  private drawPicture(): Picture {
    registerFonts();
    const { pixelSize } = this;
    const rect = this.getGlobalRect();
    const canvas = createCanvas(pixelSize.width, pixelSize.height);
    const context = canvas.getContext('2d');
    context.scale(pixelSize.width / rect.width, pixelSize.height / rect.height);
    for (const window of this.windows) {
      context.save();
      context.translate(window.frame.x - rect.x, window.frame.y - rect.y);
      window.drawWindow(context);
      context.restore();
    }
    // VideoToolbox encodes a repeated picture too, and the software encoder needs a change for that.
    this.frameCount += 1;
    const pixels = canvas.data().fill((this.frameCount % 2) * 255, 0, 3);
    return {
      pixels,
      format: 'rgba',
      stride: pixelSize.width * 4,
      pixelSize,
      windowSize: pixelSize,
      captureRect: { x: 0, y: 0, ...pixelSize },
      changedRows: { top: 0, bottom: pixelSize.height },
    };
  }
}
