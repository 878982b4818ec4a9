/** Old samples expire, because a roaming phone's path can get longer on the same socket. */
const PERIOD_MS = 2000;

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

  recordRoundTrip(roundTripMs: number, nowMs: number): void {
    if (nowMs - this.periodStartMs >= PERIOD_MS) {
      this.periodStartMs = nowMs;
      this.previousMinMs = this.currentMinMs;
      this.currentMinMs = Infinity;
    }
    this.currentMinMs = Math.min(this.currentMinMs, roundTripMs);
  }
}
