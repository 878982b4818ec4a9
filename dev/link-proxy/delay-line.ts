import type { CancelTimer, Clock } from '@remote-mac/protocol';

const BYTES_PER_MS_PER_MEGABIT = 125;

export interface LinkConditions {
  roundTripMs: number;
  /** In each direction. Infinity is unlimited. */
  megabitsPerSecond: number;
  /** Each packet is delayed by up to this much more, in order. */
  jitterMs?: number;
  /** Nothing is carried during the last `durationMs` of every `intervalMs`. */
  stalls?: { intervalMs: number; durationMs: number };
}

export const UNLIMITED_LINK: LinkConditions = { roundTripMs: 0, megabitsPerSecond: Infinity };

export function getBytesPerMs({ megabitsPerSecond }: LinkConditions): number {
  return megabitsPerSecond * BYTES_PER_MS_PER_MEGABIT;
}

interface DelayLineOptions {
  clock: Clock;
  /** Read for each packet when its turn comes, so a change also applies to those that wait. */
  getConditions(): LinkConditions;
  /** From 0 to 1, for jitter. */
  getRandom(): number;
}

interface Packet {
  byteCount: number;
  enqueuedAtMs: number;
  deliver(): void;
}

/** One direction of a link: a queue in front of a rate limit, then a propagation delay. */
export class DelayLine {
  /** Bytes that have not passed the rate limit. The sender must bound them. */
  queuedBytes = 0;
  private readonly queue: Packet[] = [];
  private readonly inTransit: { dueAtMs: number; deliver(): void }[] = [];
  private idleAtMs = -Infinity;
  private cancelTimer: CancelTimer | null = null;
  private isClosed = false;

  constructor(private readonly options: DelayLineOptions) {}

  sendPacket(byteCount: number, deliver: () => void): void {
    this.queue.push({ byteCount, deliver, enqueuedAtMs: this.options.clock.getMonotonicMs() });
    this.queuedBytes += byteCount;
    this.scheduleNextEvent();
  }

  close(): void {
    this.isClosed = true;
    this.cancelTimer?.();
  }

  private scheduleNextEvent(): void {
    this.cancelTimer?.();
    if (this.isClosed) return;
    const nowMs = this.options.clock.getMonotonicMs();
    while (this.queue[0] && this.idleAtMs <= nowMs) this.transmitPacket(this.queue[0]);

    const transmitAtMs = this.queue.length > 0 ? this.idleAtMs : Infinity;
    const eventAtMs = Math.min(transmitAtMs, this.inTransit[0]?.dueAtMs ?? Infinity);
    if (eventAtMs === Infinity) return;
    this.cancelTimer = this.options.clock.startTimer(Math.max(0, eventAtMs - nowMs), () => {
      this.deliverDuePackets();
      this.scheduleNextEvent();
    });
  }

  private transmitPacket(packet: Packet): void {
    const conditions = this.options.getConditions();
    const startAtMs = skipStall(Math.max(this.idleAtMs, packet.enqueuedAtMs), conditions);
    this.idleAtMs = startAtMs + packet.byteCount / getBytesPerMs(conditions);
    const jitterMs = (conditions.jitterMs ?? 0) * this.options.getRandom();
    const dueAtMs = this.idleAtMs + conditions.roundTripMs / 2 + jitterMs;
    this.inTransit.push({ dueAtMs, deliver: packet.deliver });
    this.queue.shift();
    this.queuedBytes -= packet.byteCount;
  }

  private deliverDuePackets(): void {
    const nowMs = this.options.clock.getMonotonicMs();
    while (!this.isClosed && (this.inTransit[0]?.dueAtMs ?? Infinity) <= nowMs) {
      this.inTransit.shift()?.deliver();
    }
  }
}

function skipStall(timeMs: number, { stalls }: LinkConditions): number {
  if (!stalls) return timeMs;
  const remainingMs = stalls.intervalMs - (timeMs % stalls.intervalMs);
  return remainingMs <= stalls.durationMs ? timeMs + remainingMs : timeMs;
}
