import type { Rect, Size } from '@remote-mac/protocol';
import {
  AV_FRAME_DATA_REGIONS_OF_INTEREST,
  AV_FRAME_DATA_VIDEO_HINT,
  AV_LOG_ERROR,
  AV_PIX_FMT_YUV420P,
  AV_VIDEO_HINT_TYPE_CHANGED,
  AVCHROMA_LOC_CENTER,
  AVCOL_PRI_BT709,
  AVCOL_RANGE_MPEG,
  AVCOL_SPC_BT709,
  AVCOL_TRC_IEC61966_2_1,
  FF_ENCODER_LIBX264,
} from 'node-av/constants';
import { Codec, CodecContext, FFmpegError, Log, Packet, Rational, type Frame } from 'node-av/lib';

import { THREAD_COUNT } from './video-frames';

const NOMINAL_FRAMES_PER_SECOND = 60;

const X264_PARAMETERS = [
  'keyint=infinite',
  'scenecut=0',
  // These make CRF a constant quantizer. Unlike `qp`, CRF can change on an open encoder.
  'qcomp=1',
  'ipratio=1',
  'qpmax=51',
  // Regions of interest need adaptive quantization, which a strength of 0 would switch off.
  'aq-mode=1',
  'aq-strength=0.001',
  // The default search loses scroll steps above 37 pixels. A range of 256 slows scrolls and pages.
  'me=umh',
  'merange=128',
  'cabac=1',
  // The default dead zone discards the faint edges of glyphs, which costs over 1 dB at the same size.
  'deadzone-inter=6',
  'deadzone-intra=6',
  `threads=${THREAD_COUNT}`,
  `lookahead-threads=${THREAD_COUNT}`,
];

// The sizes of FFmpeg's AVRegionOfInterest, AVVideoHint and AVVideoRect on a 64-bit system.
const REGION_BYTES = 28;
const HINT_HEADER_BYTES = 32;
const HINT_RECT_BYTES = 16;

/**
 * libx264 without delay: each picture yields its access unit. Only the first is a keyframe, because
 * libx264 gives a later one the quantizer of the frames before it, whatever its budget.
 */
export class X264Encoder {
  private readonly context = new CodecContext();
  private readonly packet = new Packet();
  private frameCount = 0n;

  constructor(private readonly size: Size) {
    Log.setLevel(AV_LOG_ERROR);
    const codec = Codec.findEncoderByName(FF_ENCODER_LIBX264);
    const { context } = this;
    context.allocContext3(codec);
    context.width = size.width;
    context.height = size.height;
    context.pixelFormat = AV_PIX_FMT_YUV420P;
    context.timeBase = new Rational(1, NOMINAL_FRAMES_PER_SECOND);
    context.colorPrimaries = AVCOL_PRI_BT709;
    context.colorTrc = AVCOL_TRC_IEC61966_2_1;
    context.colorSpace = AVCOL_SPC_BT709;
    context.colorRange = AVCOL_RANGE_MPEG;
    // Untagged, a decoder would shift the colors left by half a pixel.
    context.chromaLocation = AVCHROMA_LOC_CENTER;
    // Passing these to open2Sync as a Dictionary corrupts the heap in node-av 6.1.
    context.setOption('preset', 'ultrafast');
    context.setOption('tune', 'zerolatency');
    context.setOption('mb_info', '1');
    context.setOption('x264-params', X264_PARAMETERS.join(':'));
    FFmpegError.throwIfError(context.open2Sync(codec), 'Opening libx264');
    this.packet.alloc();
  }

  /**
   * Codes the macroblocks in `regions`; the decoder keeps its pixels in the others. One call at a
   * time, and `frame` must not change until the promise settles.
   */
  async encodePicture(
    frame: Frame,
    regions: readonly Rect[],
    quantizer: number,
  ): Promise<Uint8Array> {
    this.context.setOption('crf', String(quantizer));
    frame.pts = this.frameCount;
    this.frameCount += 1n;
    this.attachQuantizerOffsets(frame, regions);
    attachChangeHint(frame, regions);

    FFmpegError.throwIfError(await this.context.sendFrame(frame), 'Encoding a picture');
    FFmpegError.throwIfError(this.context.receivePacketSync(this.packet), 'Reading a packet');
    const { data } = this.packet;
    if (!data) throw new Error('libx264 returned an empty packet');
    return data;
  }

  close(): void {
    this.context.freeContext();
    this.packet.free();
  }

  /** libx264 skips an unchanged macroblock only if its quantizer is no finer than the last one. */
  private attachQuantizerOffsets(frame: Frame, codedRegions: readonly Rect[]): void {
    // The first region that holds a macroblock applies. An offset of 1 is the coarsest quantizer.
    const fields = [
      ...codedRegions.flatMap((region) => listRegionFields(region, 0)),
      ...listRegionFields({ x: 0, y: 0, ...this.size }, 1),
    ];
    const byteCount = fields.length * Int32Array.BYTES_PER_ELEMENT;
    frame.removeSideData(AV_FRAME_DATA_REGIONS_OF_INTEREST);
    const { buffer, byteOffset } = frame.newSideData(AV_FRAME_DATA_REGIONS_OF_INTEREST, byteCount);
    new Int32Array(buffer, byteOffset).set(fields);
  }
}

/** AVRegionOfInterest: self_size, top, bottom, left, right, qoffset.num, qoffset.den. */
function listRegionFields({ x, y, width, height }: Rect, quantizerOffset: number): number[] {
  return [REGION_BYTES, y, y + height, x, x + width, quantizerOffset, 1];
}

function attachChangeHint(frame: Frame, regions: readonly Rect[]): void {
  const byteCount = HINT_HEADER_BYTES + regions.length * HINT_RECT_BYTES;
  frame.removeSideData(AV_FRAME_DATA_VIDEO_HINT);
  const { buffer, byteOffset } = frame.newSideData(AV_FRAME_DATA_VIDEO_HINT, byteCount);
  // AVVideoHint: nb_rects, rect_offset, rect_size, type. The rectangles follow it.
  const header = [regions.length, HINT_HEADER_BYTES, HINT_RECT_BYTES, AV_VIDEO_HINT_TYPE_CHANGED];
  new BigUint64Array(buffer, byteOffset, header.length).set(header.map(BigInt));
  new Uint32Array(buffer, byteOffset + HINT_HEADER_BYTES).set(
    regions.flatMap(({ x, y, width, height }) => [x, y, width, height]),
  );
}
