/** Old samples expire, because a roaming phone's path can get longer on the same socket. */
const PERIOD_MS = 1000;

/** The shortest round trip of the current and the previous period: the path without queueing. */
export class RoundTripFilter {
  private periodStartMs = -Infinity;
  private currentMinMs = Infinity;
  private previousMinMs = Infinity;

  /** 0 before the first sample. */
  get minRoundTripMs(): number {
    const minMs = Math.min(this.currentMinMs, this.previousMinMs);
    return minMs === Infinity ? 0 : minMs;
  }

  recordRoundTrip(roundTripMs: number): void {
    this.currentMinMs = Math.min(this.currentMinMs, roundTripMs);
  }

  /**
   * For a fragment that was sent with nothing ahead of it. Only such a sample starts a new period, so
   * that a long queue is never taken for a long path.
   */
  recordIdleRoundTrip(roundTripMs: number, nowMs: number): void {
    if (nowMs - this.periodStartMs >= PERIOD_MS) {
      this.periodStartMs = nowMs;
      this.previousMinMs = this.currentMinMs;
      this.currentMinMs = Infinity;
    }
    this.recordRoundTrip(roundTripMs);
  }
}
