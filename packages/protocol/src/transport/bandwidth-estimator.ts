import { MedianFilter } from './median-filter';

/** 10 Mbit/s, until a measurement exists. */
const INITIAL_BYTES_PER_MS = 1250;
const MIN_BYTES_PER_MS = 16;
const MAX_BYTES_PER_MS = 125_000;

// Wi-Fi delivers acknowledgements in bunches, so one sample spans several times the jitter.
const MIN_SAMPLE_MS = 15;
const JITTER_MULTIPLE = 4;
/** A sample also ends at this multiple of its expected bytes, so that a low estimate recovers soon. */
const MAX_SAMPLE_BYTES_MULTIPLE = 3;

/** Estimates the rate of the slowest hop from the time that it spends on each fragment. */
export class BandwidthEstimator {
  bytesPerMs = INITIAL_BYTES_PER_MS;
  hasMeasurement = false;
  private readonly samples = new MedianFilter();
  private pendingBytes = 0;
  private pendingMs = 0;

  /** The slowest hop delivered `byteCount` in `durationMs`. */
  recordTransfer(byteCount: number, durationMs: number, jitterMs: number): void {
    this.hasMeasurement = true;
    this.pendingBytes += byteCount;
    this.pendingMs += durationMs;
    const pendingBytesPerMs = this.pendingBytes / this.pendingMs;
    const sampleMs = MIN_SAMPLE_MS + JITTER_MULTIPLE * jitterMs;
    const sampleBytes = MAX_SAMPLE_BYTES_MULTIPLE * this.bytesPerMs * sampleMs;
    if (this.pendingMs >= sampleMs || this.pendingBytes >= sampleBytes) {
      this.samples.recordSample(pendingBytesPerMs);
      this.pendingBytes = 0;
      this.pendingMs = 0;
    }

    // A few bunched acknowledgements say little: until there is a sample, the estimate only doubles.
    const bytesPerMs = this.samples.median ?? Math.min(pendingBytesPerMs, 2 * INITIAL_BYTES_PER_MS);
    this.bytesPerMs = Math.min(Math.max(bytesPerMs, MIN_BYTES_PER_MS), MAX_BYTES_PER_MS);
  }
}
