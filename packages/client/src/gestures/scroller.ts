import type { CancelTimer, Clock, Point } from '@remote-mac/protocol';

import { clampNumber } from '../layout';
import type { GestureOutput } from './touch-input';

/** The release velocity is measured over the movement in this period before the lift. */
const VELOCITY_WINDOW_MS = 100;
const MOMENTUM_INTERVAL_MS = 16;
const VELOCITY_DECAY_PER_MS = 0.996;
// Viewport points per millisecond.
const MIN_RELEASE_SPEED = 0.3;
const MIN_MOMENTUM_SPEED = 0.03;
const MAX_AXIS_SPEED = 6;

interface TimedPosition extends Point {
  timeMs: number;
}

/** One two-finger scroll, with the momentum that follows it. */
export class Scroller {
  private recentPositions: TimedPosition[] = [];
  private cancelMomentumTimer: CancelTimer | null = null;

  /** `target` is the window point that scrolls; `position` is the fingers' viewport point. */
  constructor(
    private readonly clock: Clock,
    private readonly output: GestureOutput,
    private readonly target: Point,
    private readonly scale: number,
    private position: Point,
  ) {}

  moveFingers(position: Point): void {
    this.sendDelta(position.x - this.position.x, position.y - this.position.y);
    this.position = position;
    this.dropOldPositions();
    this.recentPositions.push({ ...position, timeMs: this.clock.getMonotonicMs() });
    this.output.showFeedback({ kind: 'scroll', position });
  }

  releaseFingers(): void {
    this.dropOldPositions();
    const [oldest] = this.recentPositions;
    if (!oldest) return;
    const durationMs = Math.max(MOMENTUM_INTERVAL_MS, this.clock.getMonotonicMs() - oldest.timeMs);
    const computeSpeed = (distance: number) =>
      clampNumber(distance / durationMs, -MAX_AXIS_SPEED, MAX_AXIS_SPEED);
    const velocity = {
      x: computeSpeed(this.position.x - oldest.x),
      y: computeSpeed(this.position.y - oldest.y),
    };
    if (Math.hypot(velocity.x, velocity.y) >= MIN_RELEASE_SPEED) this.scheduleMomentum(velocity);
  }

  stopMomentum(): void {
    this.cancelMomentumTimer?.();
  }

  private scheduleMomentum(velocity: Point): void {
    if (Math.hypot(velocity.x, velocity.y) < MIN_MOMENTUM_SPEED) return;
    const startMs = this.clock.getMonotonicMs();
    this.cancelMomentumTimer = this.clock.startTimer(MOMENTUM_INTERVAL_MS, () => {
      // The integral of the decaying velocity, so that a late timer does not change the distance.
      const decay = VELOCITY_DECAY_PER_MS ** (this.clock.getMonotonicMs() - startMs);
      const effectiveMs = (decay - 1) / Math.log(VELOCITY_DECAY_PER_MS);
      this.scheduleMomentum({ x: velocity.x * decay, y: velocity.y * decay });
      this.sendDelta(velocity.x * effectiveMs, velocity.y * effectiveMs);
    });
  }

  private dropOldPositions(): void {
    const cutoffMs = this.clock.getMonotonicMs() - VELOCITY_WINDOW_MS;
    this.recentPositions = this.recentPositions.filter(({ timeMs }) => timeMs >= cutoffMs);
  }

  /** Deltas are not rounded: the host carries fractions over. */
  private sendDelta(viewportDeltaX: number, viewportDeltaY: number): void {
    if (viewportDeltaX === 0 && viewportDeltaY === 0) return;
    this.output.sendInput({
      t: 'scroll',
      x: this.target.x,
      y: this.target.y,
      deltaX: viewportDeltaX / this.scale,
      deltaY: viewportDeltaY / this.scale,
    });
  }
}
