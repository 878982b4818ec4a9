import type { Rect, Size } from '@remote-mac/protocol';

import { getPlaneWords, SAMPLES_PER_WORD, type Plane } from './video-frames';

/** A segment is 64 pixels of one row: narrow enough to match beside a sidebar that does not scroll. */
const SEGMENT_WIDTH = 64;
const WORDS_PER_SEGMENT = SEGMENT_WIDTH / SAMPLES_PER_WORD;
const ROW_SAMPLING_INTERVAL = 4;
/** A steeper edge costs few more bits. */
const MAX_EDGE_CONTRAST = 64;
const HASH_MULTIPLIER = 0x9e3779b1;
/** The table is lossy; this many slots per segment make a collision rare. */
const SLOTS_PER_SEGMENT = 8;

/**
 * Measures detail, the summed contrast of horizontal luma edges, which is about proportional to the
 * coded size. An encoded frame cannot be discarded, so its size has to be predicted.
 */
export class DetailMeter {
  private readonly words: Int32Array;
  private readonly columnCount: number;
  private readonly segmentHashes: Int32Array;
  private readonly previousHashTable: Int32Array;
  private readonly slotShift: number;

  /** `luma` is the plane that the caller updates in place. */
  constructor(
    private readonly luma: Plane,
    size: Size,
  ) {
    this.words = getPlaneWords(luma);
    this.columnCount = Math.floor(size.width / SEGMENT_WIDTH);
    this.segmentHashes = new Int32Array(this.columnCount * size.height);
    const slotBits = Math.ceil(Math.log2((this.segmentHashes.length + 1) * SLOTS_PER_SEGMENT));
    this.previousHashTable = new Int32Array(2 ** slotBits);
    this.slotShift = 32 - slotBits;
  }

  measureAllDetail({ x, y, width, height }: Rect): number {
    let detail = 0;
    for (let row = y; row < y + height; row += ROW_SAMPLING_INTERVAL) {
      detail += this.measureEdges(row * this.luma.stride + x, width);
    }
    return detail * ROW_SAMPLING_INTERVAL;
  }

  /** The detail in `changedRegions` that did not merely scroll since `recordPicture`. */
  measureNewDetail(changedRegions: readonly Rect[]): number {
    let detail = 0;
    for (const { y, height } of changedRegions) {
      for (let row = y; row < y + height; row += ROW_SAMPLING_INTERVAL) {
        detail += this.measureNewSegments(row);
      }
    }
    return detail * ROW_SAMPLING_INTERVAL;
  }

  /** Makes the current picture the one that later pictures are compared with. */
  recordPicture(changedRegions: readonly Rect[]): void {
    const { columnCount, segmentHashes, previousHashTable, slotShift } = this;
    for (const { y, height } of changedRegions) {
      for (let row = y; row < y + height; row += 1) {
        for (let column = 0; column < columnCount; column += 1) {
          segmentHashes[row * columnCount + column] = this.hashSegment(row, column);
        }
      }
    }
    previousHashTable.fill(0);
    for (const hash of segmentHashes) previousHashTable[hash >>> slotShift] = hash;
  }

  private measureNewSegments(row: number): number {
    let detail = 0;
    for (let column = 0; column < this.columnCount; column += 1) {
      const hash = this.hashSegment(row, column);
      if (this.previousHashTable[hash >>> this.slotShift] === hash) continue;
      detail += this.measureEdges(row * this.luma.stride + column * SEGMENT_WIDTH, SEGMENT_WIDTH);
    }
    return detail;
  }

  private hashSegment(row: number, column: number): number {
    const { words } = this;
    const start = (row * this.luma.stride) / SAMPLES_PER_WORD + column * WORDS_PER_SEGMENT;
    let hash = column;
    for (let index = start; index < start + WORDS_PER_SEGMENT; index += 1) {
      hash = Math.imul(hash ^ (words[index] ?? 0), HASH_MULTIPLIER);
    }
    return hash;
  }

  private measureEdges(offset: number, pixelCount: number): number {
    const { bytes } = this.luma;
    let detail = 0;
    for (let index = offset + 1; index < offset + pixelCount; index += 1) {
      const contrast = Math.abs((bytes[index] ?? 0) - (bytes[index - 1] ?? 0));
      detail += Math.min(contrast, MAX_EDGE_CONTRAST);
    }
    return detail;
  }
}
