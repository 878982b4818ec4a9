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

interface FigureSummary {
  figure: keyof Usage;
  early: number;
  late: number;
  peak: number;
  isFlat: boolean;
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
export function summarizeUsage(samples: Usage[]): FigureSummary[] {
  const quarterLength = Math.floor(samples.length / 4);
  return GROWTH_TOLERANCES.map(([figure, tolerance]) => {
    const values = samples.map((sample) => Math.round(sample[figure] * 10) / 10);
    const early = computeMedian(values.slice(quarterLength, 2 * quarterLength));
    const late = computeMedian(values.slice(-quarterLength));
    return { figure, early, late, peak: Math.max(...values), isFlat: late - early <= tolerance };
  });
}
