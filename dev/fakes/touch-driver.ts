import {
  createTouchInput,
  NO_TOUCHES,
  trackTouches,
  type GestureFeedback,
  type TouchInput,
  type TouchInputMode,
  type TouchPhase,
  type TrackedTouch,
  type ViewTransform,
} from '@remote-mac/client';
import type { InputMessage, Point, Rect } from '@remote-mac/protocol';

import { FakeClock } from './fake-clock';

const FRAME_INTERVAL_MS = 16;
const SLIDE_STEP_COUNT = 10;

/** Plays finger movement into a recognizer and records what it sends. */
export class TouchDriver {
  readonly clock = new FakeClock();
  readonly messages: InputMessage[] = [];
  readonly feedbackKinds: GestureFeedback['kind'][] = [];
  readonly input: TouchInput;
  transform: ViewTransform = { scale: 0.5, offset: { x: 0, y: 100 } };
  contentRect: Rect = { x: 0, y: 0, width: 800, height: 1000 };
  pointer: Point = { x: 400, y: 500 };
  private touchState = NO_TOUCHES;

  constructor(mode: TouchInputMode) {
    this.input = createTouchInput(
      mode,
      this.clock,
      {
        sendInput: (message) => this.messages.push(message),
        showFeedback: ({ kind }) => this.feedbackKinds.push(kind),
        movePointer: (pointer) => (this.pointer = pointer),
      },
      this.pointer,
    );
  }

  /** Each message's pointer kind or type, with consecutive repeats listed once. */
  listKinds(): string[] {
    const kinds = this.messages.map((message) =>
      message.t === 'input' ? message.kind : message.t,
    );
    return kinds.filter((kind, index) => kind !== kinds[index - 1]);
  }

  sumScroll(): Point {
    const scrolls = this.messages.filter((message) => message.t === 'scroll');
    return {
      x: scrolls.reduce((total, { deltaX }) => total + deltaX, 0),
      y: scrolls.reduce((total, { deltaY }) => total + deltaY, 0),
    };
  }

  pressFinger(x: number, y: number, id = 0): void {
    this.sendTouches('down', [{ id, x, y }]);
  }

  moveFinger(x: number, y: number, id = 0): void {
    this.sendTouches('move', [{ id, x, y }]);
  }

  /** Lifts the fingers one after the other, or only the finger `id`. */
  liftFingers(id?: number): void {
    const touches = this.touchState.touches.filter((touch) => id === undefined || touch.id === id);
    for (const touch of touches) this.sendTouches('up', [touch]);
  }

  async tapAt(x: number, y: number): Promise<void> {
    this.pressFinger(x, y);
    await this.clock.advanceTime(50);
    this.liftFingers();
  }

  /** Moves every finger that is down, over ten frames. */
  async slideFingers(deltaX: number, deltaY: number): Promise<void> {
    const startTouches = this.touchState.touches;
    for (let step = 1; step <= SLIDE_STEP_COUNT; step += 1) {
      await this.clock.advanceTime(FRAME_INTERVAL_MS);
      const progress = step / SLIDE_STEP_COUNT;
      this.sendTouches(
        'move',
        startTouches.map(({ id, x, y }) => ({
          id,
          x: x + deltaX * progress,
          y: y + deltaY * progress,
        })),
      );
    }
  }

  private sendTouches(phase: TouchPhase, touches: TrackedTouch[]): void {
    this.touchState = trackTouches(this.touchState, phase, touches);
    const { transform, contentRect } = this;
    this.input.handleSample({ ...this.touchState, transform, contentRect });
  }
}
