import { computeMedian } from '../../bench/measurement';

export interface Usage {
  residentMegabytes: number;
  /** After a garbage collection. */
  heapMegabytes: number;
  fileDescriptorCount: number;
  /** Sockets, timers and requests that keep the event loop alive. */
  handleCount: number;
  sharedMemorySegmentCount: number;
}

interface MetricSummary {
  metric: keyof Usage;
  baseline: number;
  final: number;
  peak: number;
  isStable: boolean;
}

/** What the allocator and the timing of a sample can explain. */
const GROWTH_TOLERANCES: [keyof Usage, number][] = [
  ['residentMegabytes', 20],
  ['heapMegabytes', 2],
  ['fileDescriptorCount', 1],
  ['handleCount', 2],
  ['sharedMemorySegmentCount', 0],
];

/** Compares the medians of the second and the last quarter. The first quarter is the warm-up. */
export function summarizeUsage(samples: Usage[]): MetricSummary[] {
  const quarterLength = Math.floor(samples.length / 4);
  return GROWTH_TOLERANCES.map(([metric, tolerance]) => {
    const values = samples.map((sample) => Math.round(sample[metric] * 10) / 10);
    const baseline = computeMedian(values.slice(quarterLength, 2 * quarterLength));
    const final = computeMedian(values.slice(-quarterLength));
    return {
      metric,
      baseline,
      final,
      peak: Math.max(...values),
      isStable: final - baseline <= tolerance,
    };
  });
}
