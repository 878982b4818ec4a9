import type { Canvas } from '@napi-rs/canvas';
import type { Rect } from '@remote-mac/protocol';

import type {
  CaptureListener,
  CaptureStopReason,
} from '../../../apps/companion/src/desktop/desktop';
import type {
  Picture,
  PictureSource,
  RowRange,
} from '../../../apps/companion/src/encoding/picture-source';
import { rasterizeRect } from './drawing/rasterizer';
import type { FakeWindow } from './fake-window';

/** A Retina display. */
const PIXELS_PER_POINT = 2;
const BYTES_PER_PIXEL = 4;

export class FakePictureSource implements PictureSource {
  private canvas: Canvas | undefined;
  private pixels: Buffer = Buffer.alloc(0);
  private isDirty = true;

  constructor(
    private readonly window: FakeWindow,
    private readonly listener: CaptureListener,
    private readonly onClosed: () => void,
  ) {
    window.events.on('contentChanged', this.handleContentChanged);
    window.events.on('closed', this.handleWindowClosed);
  }

  async readPicture(): Promise<Picture> {
    const captureRect = this.window.getCaptureRect();
    const { width, height } = this.window.frame;
    const stride = captureRect.width * PIXELS_PER_POINT * BYTES_PER_PIXEL;
    const previousPixels = this.pixels;
    if (this.isDirty) this.renderPixels(captureRect);
    return {
      pixels: this.pixels,
      format: 'rgba',
      stride,
      pixelSize: { width: stride / BYTES_PER_PIXEL, height: this.pixels.length / stride },
      windowSize: { width, height },
      captureRect,
      changedRows: findChangedRows(previousPixels, this.pixels, stride),
    };
  }

  stopCapture(reason: CaptureStopReason): void {
    this.detachWindow();
    this.listener.onStopped(reason);
  }

  async close(): Promise<void> {
    this.detachWindow();
    this.onClosed();
  }

  private renderPixels(captureRect: Rect): void {
    const { window } = this;
    this.canvas = rasterizeRect(
      captureRect,
      PIXELS_PER_POINT,
      (context) => window.drawWindow(context),
      this.canvas,
    );
    this.pixels = this.canvas.data();
    this.isDirty = false;
  }

  private detachWindow(): void {
    this.window.events.off('contentChanged', this.handleContentChanged);
    this.window.events.off('closed', this.handleWindowClosed);
  }

  private readonly handleContentChanged = () => {
    this.isDirty = true;
    this.listener.onContentChanged();
  };

  private readonly handleWindowClosed = () => this.stopCapture('windowClosed');
}

function findChangedRows(previousPixels: Buffer, pixels: Buffer, stride: number): RowRange {
  let top = 0;
  let bottom = pixels.length / stride;
  if (previousPixels.length !== pixels.length) return { top, bottom };
  const isRowUnchanged = (row: number) => {
    const start = row * stride;
    return pixels.compare(previousPixels, start, start + stride, start, start + stride) === 0;
  };
  while (top < bottom && isRowUnchanged(bottom - 1)) bottom -= 1;
  while (top < bottom && isRowUnchanged(top)) top += 1;
  return { top, bottom };
}
