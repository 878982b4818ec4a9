import { availableParallelism } from 'node:os';

import type { Size } from '@remote-mac/protocol';
import {
  AV_PIX_FMT_YUV420P,
  AVCHROMA_LOC_CENTER,
  AVCOL_RANGE_MPEG,
  AVCOL_SPC_BT709,
  type AVPixelFormat,
} from 'node-av/constants';
import { FFmpegError, Frame } from 'node-av/lib';

import type { RowRange } from './picture-source';

export const MACROBLOCK_SIDE = 16;
export const SAMPLES_PER_WORD = 4;
export const BYTES_PER_PIXEL = 4;
export const THREAD_COUNT = Math.min(4, availableParallelism());

export interface Plane {
  /** A view of the frame's memory, valid until the frame is freed. */
  bytes: Buffer;
  stride: number;
  /** Picture rows per plane row: 2 for chroma, else 1. */
  subsampling: number;
}

export function allocateFrame(size: Size, format: AVPixelFormat): Frame {
  const frame = new Frame();
  frame.alloc();
  frame.width = size.width;
  frame.height = size.height;
  frame.format = format;
  FFmpegError.throwIfError(frame.getBuffer(), `Allocating a ${size.width}x${size.height} frame`);
  return frame;
}

export function allocateYuvFrame(size: Size): Frame {
  const frame = allocateFrame(size, AV_PIX_FMT_YUV420P);
  frame.colorSpace = AVCOL_SPC_BT709;
  frame.colorRange = AVCOL_RANGE_MPEG;
  frame.chromaLocation = AVCHROMA_LOC_CENTER;
  // Whole rows are compared, including the uninitialized bytes that align them.
  for (const bytes of frame.data ?? []) bytes.fill(0);
  return frame;
}

export function getPlane(frame: Frame, planeIndex: number): Plane {
  const bytes = frame.data?.[planeIndex];
  const stride = frame.linesize[planeIndex];
  if (!bytes || !stride) throw new RangeError(`Frame has no plane ${planeIndex}`);
  return { bytes, stride, subsampling: planeIndex === 0 ? 1 : 2 };
}

export interface YuvPlanes {
  luma: Plane;
  blueChroma: Plane;
  redChroma: Plane;
}

export const PLANE_NAMES = ['luma', 'blueChroma', 'redChroma'] as const;

export function getYuvPlanes(frame: Frame): YuvPlanes {
  return {
    luma: getPlane(frame, 0),
    blueChroma: getPlane(frame, 1),
    redChroma: getPlane(frame, 2),
  };
}

/** A view of the picture rows `rows`, whose bounds are even for a chroma plane. */
export function getPlaneRows({ bytes, stride, subsampling }: Plane, rows: RowRange): Buffer {
  return bytes.subarray((rows.top / subsampling) * stride, (rows.bottom / subsampling) * stride);
}

/** The plane as 32-bit words, which compares and hashes four samples at a time. */
export function getPlaneWords({ bytes }: Plane): Int32Array {
  return new Int32Array(bytes.buffer, bytes.byteOffset, bytes.length / SAMPLES_PER_WORD);
}

/** A band is one row of macroblocks: the unit in which pictures are converted, compared and refined. */
export function getBandRows(bandIndex: number, pictureHeight: number): RowRange {
  const top = bandIndex * MACROBLOCK_SIDE;
  return { top, bottom: Math.min(top + MACROBLOCK_SIDE, pictureHeight) };
}

/** The indexes of the bands that `rows` touches. */
export function listBands({ top, bottom }: RowRange): number[] {
  if (bottom <= top) return [];
  const firstIndex = Math.floor(top / MACROBLOCK_SIDE);
  const length = Math.ceil(bottom / MACROBLOCK_SIDE) - firstIndex;
  return Array.from({ length }, (_, offset) => firstIndex + offset);
}
