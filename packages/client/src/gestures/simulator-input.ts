import { clampNumber, mapToWindow } from '../layout';
import type { RemoteMouse } from './remote-mouse';
import type { GestureOutput, TouchInput, TouchSample } from './touch-input';

const MIN_PINCH_SCALE = 0.05;
const MAX_PINCH_SCALE = 20;

type SimulatorState =
  | { type: 'idle' | 'ignoring' }
  | { type: 'touching'; touchId: number }
  | { type: 'pinching'; startDistance: number; scale: number };

/**
 * Passes the first finger to a simulator as it lands, moves and lifts. The simulated app recognizes
 * taps, long presses and flicks itself, and a two-finger pan reaches it as a drag.
 */
export class SimulatorInput implements TouchInput {
  private state: SimulatorState = { type: 'idle' };

  constructor(
    private readonly mouse: RemoteMouse,
    private readonly output: GestureOutput,
  ) {}

  handleSample(sample: TouchSample): void {
    const [touch] = sample.touches;
    if (!touch) {
      this.cancelGesture();
      this.state = { type: 'idle' };
      return;
    }
    const { state } = this;
    const point = mapToWindow(touch, sample.transform);
    const pinchDistance = sample.pair?.kind === 'pinch' ? sample.pair.distance : null;
    switch (state.type) {
      case 'idle':
        this.state = { type: 'touching', touchId: touch.id };
        this.mouse.pressButton(point, sample);
        if (this.mouse.isDragging) this.mouse.showFeedback('click', point, sample);
        return;
      case 'touching':
        if (touch.id !== state.touchId) return this.cancelGesture();
        if (pinchDistance !== null) return this.startPinch(pinchDistance);
        return this.mouse.dragTo(point, sample);
      case 'pinching':
        if (pinchDistance === null) return this.cancelGesture();
        state.scale = clampNumber(
          pinchDistance / state.startDistance,
          MIN_PINCH_SCALE,
          MAX_PINCH_SCALE,
        );
        return this.output.sendInput({ t: 'simulator.pinch', phase: 'move', scale: state.scale });
    }
  }

  cancelGesture(): void {
    const { state } = this;
    if (state.type === 'idle') return;
    this.state = { type: 'ignoring' };
    this.mouse.releaseButton();
    if (state.type === 'pinching') {
      this.output.sendInput({ t: 'simulator.pinch', phase: 'end', scale: state.scale });
    }
  }

  private startPinch(startDistance: number): void {
    this.mouse.releaseButton();
    this.state = { type: 'pinching', startDistance, scale: 1 };
    this.output.sendInput({ t: 'simulator.pinch', phase: 'begin', scale: 1 });
  }
}
