/** 10 Mbit/s, until a measurement exists. */
const INITIAL_BYTES_PER_MS = 1250;
const MIN_BYTES_PER_MS = 16;
const MAX_BYTES_PER_MS = 125_000;

// Wi-Fi delivers acknowledgements in bunches, so one sample spans this much time or data.
const SAMPLE_DURATION_MS = 10;
const SAMPLE_BYTES = 64 * 1024;
/** The median of this many ignores a stall and the burst after it, and follows a drop in three. */
const SAMPLE_COUNT = 5;

/** Estimates the rate of the slowest hop from the time that it spends on each fragment. */
export class BandwidthEstimator {
  bytesPerMs = INITIAL_BYTES_PER_MS;
  hasMeasurement = false;
  private readonly samples: number[] = [];
  private pendingBytes = 0;
  private pendingMs = 0;

  /** The slowest hop delivered `byteCount` in `durationMs`. */
  recordTransfer(byteCount: number, durationMs: number): void {
    this.hasMeasurement = true;
    this.pendingBytes += byteCount;
    this.pendingMs += durationMs;
    const pendingBytesPerMs = this.pendingBytes / this.pendingMs;

    if (this.pendingMs >= SAMPLE_DURATION_MS || this.pendingBytes >= SAMPLE_BYTES) {
      this.samples.push(pendingBytesPerMs);
      if (this.samples.length > SAMPLE_COUNT) this.samples.shift();
      this.pendingBytes = 0;
      this.pendingMs = 0;
    }

    const sortedSamples = [...this.samples].sort((first, second) => first - second);
    // A few bunched acknowledgements say little: until there is a sample, the estimate only doubles.
    const median =
      sortedSamples[Math.floor((sortedSamples.length - 1) / 2)] ??
      Math.min(pendingBytesPerMs, 2 * INITIAL_BYTES_PER_MS);
    this.bytesPerMs = Math.min(Math.max(median, MIN_BYTES_PER_MS), MAX_BYTES_PER_MS);
  }

  /** The same, but `maxDurationMs` includes unknown delays, so it can only raise the estimate. */
  recordLowerBound(byteCount: number, maxDurationMs: number): void {
    const isFaster = byteCount > this.bytesPerMs * maxDurationMs;
    if (this.hasMeasurement && isFaster) this.recordTransfer(byteCount, maxDurationMs);
  }
}
