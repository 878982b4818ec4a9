/** Five samples ignore a stall and the burst after it, and follow a lasting change after three. */
const SAMPLE_COUNT = 5;

/** The median of the latest samples. */
export class MedianFilter {
  /** Null before the first sample. */
  median: number | null = null;
  private readonly samples: number[] = [];

  recordSample(value: number): void {
    this.samples.push(value);
    if (this.samples.length > SAMPLE_COUNT) this.samples.shift();
    const sortedSamples = [...this.samples].sort((first, second) => first - second);
    this.median = sortedSamples[Math.floor((sortedSamples.length - 1) / 2)] ?? null;
  }
}
