import type { CancelTimer, Clock } from '@remote-mac/protocol';

const REPORT_INTERVAL_MS = 1000;
/** The weight of the latest interval. */
const SMOOTHING_FACTOR = 0.5;

interface LatencyReporterOptions {
  clock: Clock;
  getRoundTripMs(): number | null;
  onLatency(latencyMs: number): void;
}

/** Reports the time from capture to acknowledgement, or the round trip while no frame is sent. */
export class LatencyReporter {
  private smoothedMs: number | null = null;
  private intervalSumMs = 0;
  private intervalFrameCount = 0;
  private cancelTimer: CancelTimer | null = null;

  constructor(private readonly options: LatencyReporterOptions) {}

  /** The first call starts the reports. */
  recordFrame(latencyMs: number): void {
    this.intervalSumMs += latencyMs;
    this.intervalFrameCount += 1;
    if (this.smoothedMs === null) this.reportLatency();
  }

  stop(): void {
    this.cancelTimer?.();
  }

  private reportLatency(): void {
    this.cancelTimer = this.options.clock.startTimer(REPORT_INTERVAL_MS, () =>
      this.reportLatency(),
    );
    const sampleMs =
      this.intervalFrameCount > 0
        ? this.intervalSumMs / this.intervalFrameCount
        : this.options.getRoundTripMs();
    this.intervalSumMs = 0;
    this.intervalFrameCount = 0;
    if (sampleMs === null) return;

    const previousMs = this.smoothedMs ?? sampleMs;
    this.smoothedMs = previousMs + SMOOTHING_FACTOR * (sampleMs - previousMs);
    this.options.onLatency(Math.round(this.smoothedMs));
  }
}
