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

  /** The detail that did not merely scroll. Call it once per picture, with the regions that changed. */
  measureNewDetail(changedRegions: readonly Rect[]): number {
    this.previousHashTable.fill(0);
    for (const { y, height } of changedRegions) this.indexPreviousRows(y, y + height);

    let detail = 0;
    for (const { y, height } of changedRegions) {
      for (let row = y; row < y + height; row += 1) this.hashRow(row);
      for (let row = y; row < y + height; row += ROW_SAMPLING_INTERVAL) {
        detail += this.measureNewSegments(row);
      }
    }
    return detail * ROW_SAMPLING_INTERVAL;
  }

  private indexPreviousRows(top: number, bottom: number): void {
    for (let index = top * this.columnCount; index < bottom * this.columnCount; index += 1) {
      const hash = this.segmentHashes[index] ?? 0;
      this.previousHashTable[hash >>> this.slotShift] = hash;
    }
  }

  private hashRow(row: number): void {
    const { words, columnCount } = this;
    let wordIndex = (row * this.luma.stride) / SAMPLES_PER_WORD;
    for (let column = 0; column < columnCount; column += 1) {
      let hash = column;
      for (const end = wordIndex + WORDS_PER_SEGMENT; wordIndex < end; wordIndex += 1) {
        hash = Math.imul(hash ^ (words[wordIndex] ?? 0), HASH_MULTIPLIER);
      }
      this.segmentHashes[row * columnCount + column] = hash;
    }
  }

  private measureNewSegments(row: number): number {
    let detail = 0;
    for (let column = 0; column < this.columnCount; column += 1) {
      const hash = this.segmentHashes[row * this.columnCount + column] ?? 0;
      if (this.previousHashTable[hash >>> this.slotShift] === hash) continue;
      detail += this.measureEdges(row * this.luma.stride + column * SEGMENT_WIDTH, SEGMENT_WIDTH);
    }
    return detail;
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
