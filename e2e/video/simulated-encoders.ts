import type { EncodeRequest } from '../../apps/companion/src/desktop/desktop';

/** The size of the next update at full and at the lowest quality. */
export interface ContentCost {
  fullBytes: number;
  minBytes: number;
}

/** Frame sizes only: no pixels. */
export interface EncoderModel {
  readonly isRefinable: boolean;
  encodeFrame(request: EncodeRequest, cost: ContentCost, nowMs: number): number;
}

export const KEYFRAME_COST: ContentCost = { fullBytes: 80_000, minBytes: 35_000 };
const SHARP_PICTURE_BYTES = 120_000;

function clampToCost(byteCount: number, cost: ContentCost): number {
  return Math.round(Math.min(Math.max(byteCount, cost.minBytes), cost.fullBytes));
}

/** Like `SoftwareCapture`: it follows each frame's budget, and refines part by part. */
class BudgetEncoder implements EncoderModel {
  private remainingRefinementBytes = 0;

  get isRefinable(): boolean {
    return this.remainingRefinementBytes > 0;
  }

  encodeFrame({ purpose, targetBytes }: EncodeRequest, cost: ContentCost): number {
    if (purpose === 'update') {
      this.remainingRefinementBytes = SHARP_PICTURE_BYTES;
      return clampToCost(targetBytes, cost);
    }
    const byteCount = Math.min(targetBytes, this.remainingRefinementBytes);
    this.remainingRefinementBytes -= byteCount;
    return byteCount;
  }
}

/** The encoder follows 63% of a bitrate change in this time. */
const BITRATE_TIME_CONSTANT_MS = 200;
/** Frame sizes cycle through these multiples of the average. */
const SIZE_FACTORS = [1, 0.6, 1.5, 0.8, 0.5, 2.2, 0.7, 0.7];
const REPEAT_COUNT = 8;

/** Like VideoToolbox: an average bitrate that it follows late and unevenly, and repeated frames. */
class BitrateEncoder implements EncoderModel {
  private averageBytes = 0;
  private lastFrameAtMs = -Infinity;
  private frameCount = 0;
  private remainingRepeatCount = 0;

  get isRefinable(): boolean {
    return this.remainingRepeatCount > 0;
  }

  encodeFrame({ purpose, targetBytes }: EncodeRequest, cost: ContentCost, nowMs: number): number {
    const response = 1 - Math.exp((this.lastFrameAtMs - nowMs) / BITRATE_TIME_CONSTANT_MS);
    this.lastFrameAtMs = nowMs;
    this.averageBytes += response * (targetBytes - this.averageBytes);
    const byteCount =
      this.averageBytes * (SIZE_FACTORS[this.frameCount % SIZE_FACTORS.length] ?? 1);
    this.frameCount += 1;

    if (purpose === 'update') {
      this.remainingRepeatCount = REPEAT_COUNT;
      return clampToCost(byteCount, cost);
    }
    this.remainingRepeatCount -= 1;
    return clampToCost(byteCount, { minBytes: 200, fullBytes: SHARP_PICTURE_BYTES / 2 });
  }
}

export const ENCODER_MODELS = { budget: BudgetEncoder, bitrate: BitrateEncoder };
