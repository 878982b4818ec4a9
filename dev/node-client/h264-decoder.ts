import type { Size, VideoFrame } from '@remote-mac/protocol';
import {
  AV_CODEC_FLAG_LOW_DELAY,
  AV_CODEC_ID_H264,
  AV_PIX_FMT_BGRA,
  AV_PIX_FMT_RGBA,
  FF_THREAD_SLICE,
} from 'node-av/constants';
import { Codec, CodecContext, FFmpegError, Frame, Packet, SoftwareScaleContext } from 'node-av/lib';

import {
  allocateFrame,
  BYTES_PER_PIXEL,
  getPlane,
  THREAD_COUNT,
} from '../../apps/companion/src/encoding/video-frames';

const PIXEL_FORMATS = { bgra: AV_PIX_FMT_BGRA, rgba: AV_PIX_FMT_RGBA };

export interface DecodedPicture {
  /** 4 bytes per pixel. */
  pixels: Uint8Array;
  /** Bytes per row. */
  stride: number;
  pixelSize: Size;
}

interface H264DecoderOptions {
  format?: keyof typeof PIXEL_FORMATS;
  /** Trades exact colors for speed: about one level per channel. */
  shouldApproximateColors?: boolean;
}

/** Decodes a stream with FFmpeg, using the color matrix that the stream is tagged with. */
export class H264Decoder {
  private readonly context = new CodecContext();
  private readonly scaler = new SoftwareScaleContext();
  private readonly packet = new Packet();
  private readonly yuvFrame = new Frame();
  private rgbFrame: Frame | null = null;
  private readonly format: keyof typeof PIXEL_FORMATS;

  constructor({ format = 'rgba', shouldApproximateColors = false }: H264DecoderOptions = {}) {
    this.format = format;
    const codec = Codec.findDecoder(AV_CODEC_ID_H264);
    this.context.allocContext3(codec);
    this.context.setFlags(AV_CODEC_FLAG_LOW_DELAY);
    this.context.threadType = FF_THREAD_SLICE;
    this.context.threadCount = THREAD_COUNT;
    this.context.setOption('err_detect', 'explode');
    FFmpegError.throwIfError(this.context.open2Sync(codec), 'Opening the H.264 decoder');
    this.packet.alloc();
    this.yuvFrame.alloc();
    this.scaler.allocContext();
    const flags = shouldApproximateColors ? 'neighbor' : 'neighbor+accurate_rnd+full_chroma_int';
    this.scaler.setOption('sws_flags', flags);
  }

  /** Takes every frame in order, from a keyframe on. Throws for a corrupt one. Returns a copy. */
  decodeFrame(frame: Pick<VideoFrame, 'data'>): DecodedPicture {
    const picture = this.decodeFrameInPlace(frame);
    return { ...picture, pixels: Uint8Array.from(picture.pixels) };
  }

  /** The same, but the pixels are valid only until the next call. */
  decodeFrameInPlace({ data }: Pick<VideoFrame, 'data'>): DecodedPicture {
    this.packet.data = Buffer.from(data.buffer, data.byteOffset, data.length);
    FFmpegError.throwIfError(this.context.sendPacketSync(this.packet), 'Decoding a frame');
    FFmpegError.throwIfError(this.context.receiveFrameSync(this.yuvFrame), 'Reading a picture');

    const pixelSize = { width: this.yuvFrame.width, height: this.yuvFrame.height };
    if (this.rgbFrame?.width !== pixelSize.width || this.rgbFrame.height !== pixelSize.height) {
      this.rgbFrame?.free();
      this.rgbFrame = allocateFrame(pixelSize, PIXEL_FORMATS[this.format]);
    }
    const result = this.scaler.scaleFrameSync(this.rgbFrame, this.yuvFrame);
    FFmpegError.throwIfError(result, 'Converting a picture');
    const { bytes, stride } = getPlane(this.rgbFrame, 0);
    return { pixels: bytes, stride, pixelSize };
  }

  close(): void {
    this.context.freeContext();
    this.scaler.freeContext();
    this.packet.free();
    this.yuvFrame.free();
    this.rgbFrame?.free();
  }
}

/** The first three channels of one pixel, in the decoder's format. */
export function getPixel({ pixels, stride }: DecodedPicture, x: number, y: number): number[] {
  const offset = y * stride + x * BYTES_PER_PIXEL;
  return [...pixels.subarray(offset, offset + 3)];
}
