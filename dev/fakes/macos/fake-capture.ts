import { createCanvas } from '@napi-rs/canvas';
import type { Rect, Size } from '@remote-mac/protocol';

import type { CaptureSource } from '../../../apps/companion/src/desktop/macos/bridge/message-values';
import { ColorConverter } from '../../../apps/companion/src/encoding/color-converter';
import type { Picture } from '../../../apps/companion/src/encoding/picture-source';
import { listBands } from '../../../apps/companion/src/encoding/video-frames';
import { X264Encoder } from '../../../apps/companion/src/encoding/x264-encoder';
import { registerFonts } from '../desktop/drawing/fonts';
import type { FakeWindow } from '../desktop/fake-window';
import { FakePlatformError } from './fake-platform-error';
import type { FakeWindowServer } from './fake-window-server';

const NO_CAPTURE_SOURCE = -3815;
const QUANTIZER = 24;

/** A ScreenCaptureKit stream with its encoder. It ignores the bitrate, and encodes real H.264. */
export class FakeCapture {
  private readonly converter: ColorConverter;
  private readonly encoder: X264Encoder;
  /** Back to front. */
  private readonly windows: FakeWindow[];
  private isFrameAnnounced = false;
  private encoding: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly server: FakeWindowServer,
    private readonly source: CaptureSource,
    private readonly pixelSize: Size,
    private readonly onFrameAvailable: () => void,
  ) {
    this.windows = this.selectWindows().toReversed();
    if (this.windows.length === 0) throw new FakePlatformError(NO_CAPTURE_SOURCE);
    this.converter = new ColorConverter({ pixelSize, format: 'rgba' }, pixelSize);
    this.encoder = new X264Encoder(pixelSize);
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

  encodeFrame(isKeyframe: boolean): Promise<Uint8Array> {
    this.isFrameAnnounced = false;
    const picture = this.drawPicture();
    this.converter.convertRows(picture, picture.changedRows);
    const coding = { quantizer: QUANTIZER, isKeyframe, bands: listBands(picture.changedRows) };
    const accessUnit = this.encoder.encodePicture(this.converter.outputFrame, coding);
    this.encoding = accessUnit;
    return accessUnit;
  }

  async stop(): Promise<void> {
    for (const window of this.windows) window.events.off('contentChanged', this.announceFrame);
    await this.encoding;
    this.encoder.close();
    this.converter.close();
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
    return {
      pixels: canvas.data(),
      format: 'rgba',
      stride: pixelSize.width * 4,
      pixelSize,
      windowSize: rect,
      captureRect: rect,
      changedRows: { top: 0, bottom: pixelSize.height },
    };
  }
}
