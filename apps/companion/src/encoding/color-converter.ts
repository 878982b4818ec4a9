import type { Size } from '@remote-mac/protocol';
import { AV_PIX_FMT_BGR0, AV_PIX_FMT_RGB0 } from 'node-av/constants';
import { FFmpegError, SoftwareScaleContext, type Frame } from 'node-av/lib';

import type { Picture, RowRange } from './picture-source';
import {
  allocateFrame,
  allocateYuvFrame,
  MACROBLOCK_SIDE,
  BYTES_PER_PIXEL,
  getBandRows,
  getPlane,
  getPlaneRows,
  getYuvPlanes,
  listBands,
  PLANE_NAMES,
  THREAD_COUNT,
  type Plane,
  type YuvPlanes,
} from './video-frames';

const PIXEL_FORMATS = { bgra: AV_PIX_FMT_BGR0, rgba: AV_PIX_FMT_RGB0 };
/** Above this share of the rows, one threaded pass over the picture is faster than band by band. */
const MAX_BANDWISE_SHARE = 0.3;

/** Converts pictures of one size and format to BT.709 YUV 4:2:0, padded or scaled to `outputSize`. */
export class ColorConverter {
  private readonly pictureScaler: Scaler;
  /** Null when the picture is scaled, since output rows then depend on neighboring bands. */
  private readonly bandScaler: Scaler | null;

  constructor(
    { pixelSize, format }: Pick<Picture, 'pixelSize' | 'format'>,
    private readonly outputSize: Size,
  ) {
    const isScaled = outputSize.width < pixelSize.width || outputSize.height < pixelSize.height;
    const bandSize = { width: outputSize.width, height: MACROBLOCK_SIDE };
    const inputSize = isScaled ? pixelSize : outputSize;
    this.pictureScaler = new Scaler(format, inputSize, outputSize, THREAD_COUNT);
    this.bandScaler = isScaled ? null : new Scaler(format, bandSize, bandSize, 1);
  }

  /** Holds the latest converted picture. */
  get outputFrame(): Frame {
    return this.pictureScaler.outputFrame;
  }

  get outputPlanes(): YuvPlanes {
    return this.pictureScaler.outputPlanes;
  }

  /** Converts at least `rows` of `picture`, and returns the output bands that it wrote. */
  convertRows(picture: Picture, rows: RowRange): number[] {
    const { height } = this.outputSize;
    const bands = listBands(rows);
    if (bands.length === 0) return bands;
    if (!this.bandScaler || rows.bottom - rows.top > height * MAX_BANDWISE_SHARE) {
      this.pictureScaler.convertFromRow(picture, 0);
      return listBands({ top: 0, bottom: height });
    }

    for (const bandIndex of bands) {
      const bandRows = getBandRows(bandIndex, height);
      this.bandScaler.convertFromRow(picture, bandRows.top);
      for (const name of PLANE_NAMES) {
        this.bandScaler.outputPlanes[name].bytes.copy(
          getPlaneRows(this.outputPlanes[name], bandRows),
        );
      }
    }
    return bands;
  }

  close(): void {
    this.pictureScaler.close();
    this.bandScaler?.close();
  }
}

/** One swscale context with its input and output frames. */
class Scaler {
  readonly outputFrame: Frame;
  readonly outputPlanes: YuvPlanes;
  private readonly inputFrame: Frame;
  private readonly inputPlane: Plane;
  private readonly context = new SoftwareScaleContext();

  constructor(
    format: Picture['format'],
    private readonly inputSize: Size,
    outputSize: Size,
    threadCount: number,
  ) {
    this.inputFrame = allocateFrame(inputSize, PIXEL_FORMATS[format]);
    this.inputPlane = getPlane(this.inputFrame, 0);
    this.outputFrame = allocateYuvFrame(outputSize);
    this.outputPlanes = getYuvPlanes(this.outputFrame);
    // A context that is not initialized takes its matrix from the frames; an initialized one uses BT.601.
    this.context.allocContext();
    this.context.setOption('sws_flags', 'area');
    this.context.setOption('threads', String(threadCount));
  }

  /** Fills the input from row `top` of `picture`, repeating the last row and column as padding. */
  convertFromRow({ pixels, stride, pixelSize }: Picture, top: number): void {
    const input = this.inputPlane;
    const rowBytes = pixelSize.width * BYTES_PER_PIXEL;
    const isPadded = this.inputSize.width > pixelSize.width;
    for (let row = 0; row < this.inputSize.height; row += 1) {
      const sourceOffset = Math.min(top + row, pixelSize.height - 1) * stride;
      input.bytes.set(pixels.subarray(sourceOffset, sourceOffset + rowBytes), row * input.stride);
      const rowEnd = row * input.stride + rowBytes;
      if (isPadded) input.bytes.copyWithin(rowEnd, rowEnd - BYTES_PER_PIXEL, rowEnd);
    }
    const result = this.context.scaleFrameSync(this.outputFrame, this.inputFrame);
    FFmpegError.throwIfError(result, 'Converting a picture');
  }

  close(): void {
    this.context.freeContext();
    this.inputFrame.free();
    this.outputFrame.free();
  }
}
