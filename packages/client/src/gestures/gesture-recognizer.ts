import type { CancelTimer, Clock, Point } from '@remote-mac/protocol';

import { measureDistance } from '../layout';
import type { TouchInput, TouchSample } from './touch-input';
import type { FingerPair } from './touch-tracker';

const LONG_PRESS_TIMEOUT_MS = 500;
/** A drag does not start until a second finger has had this long to land. */
const SECOND_FINGER_TIMEOUT_MS = 80;
/** A finger that stays within this distance of where it landed has not moved. */
const TOUCH_SLOP_POINTS = 10;

/** Positions are viewport points. */
export type Gesture =
  | { type: 'touchStart' | 'twoFingerTap' | 'cancel' }
  | { type: 'tap' | 'longPress' | 'longPressRelease'; position: Point }
  | { type: 'dragStart'; position: Point; isAfterLongPress: boolean }
  | { type: 'dragMove' | 'panStart' | 'panMove'; position: Point }
  | { type: 'dragEnd' | 'panEnd' };

export interface GestureHandler {
  handleGesture(gesture: Gesture, sample: TouchSample): void;
}

type RecognizerState =
  | { type: 'idle' | 'dragging' | 'panning' | 'pairing' | 'pairLifting' | 'ignoring' }
  | { type: 'pressing'; start: Point; latest: Point; hasMoved: boolean; canDrag: boolean }
  | { type: 'holding'; start: Point };

/** Classifies finger movement. The handler decides what each gesture does on the host. */
export class GestureRecognizer implements TouchInput {
  private state: RecognizerState = { type: 'idle' };
  private sample: TouchSample | null = null;
  private timers: CancelTimer[] = [];

  constructor(
    private readonly clock: Clock,
    private readonly handler: GestureHandler,
  ) {}

  handleSample(sample: TouchSample): void {
    this.sample = sample;
    const [touch] = sample.touches;
    if (!touch) this.handleLift();
    else if (sample.pair) this.handlePair(sample.pair);
    else this.handleSingleTouch({ x: touch.x, y: touch.y });
  }

  cancelGesture(): void {
    this.setState({ type: this.sample?.touches.length ? 'ignoring' : 'idle' });
    this.emitGesture({ type: 'cancel' });
  }

  private handleSingleTouch(position: Point): void {
    const { state } = this;
    switch (state.type) {
      case 'idle':
        return this.startPress(position);
      case 'pressing':
        state.latest = position;
        state.hasMoved ||= measureDistance(state.start, position) > TOUCH_SLOP_POINTS;
        if (state.hasMoved && state.canDrag) this.startDrag(state.start, position, false);
        return;
      case 'holding':
        if (measureDistance(state.start, position) > TOUCH_SLOP_POINTS) {
          this.startDrag(state.start, position, true);
        }
        return;
      case 'dragging':
        return this.emitGesture({ type: 'dragMove', position });
      case 'panning':
        this.setState({ type: 'ignoring' });
        return this.emitGesture({ type: 'panEnd' });
      case 'pairing':
        return this.setState({ type: 'pairLifting' });
    }
  }

  private handlePair(pair: FingerPair): void {
    if (this.state.type === 'idle') this.emitGesture({ type: 'touchStart' });
    if (this.state.type === 'dragging') this.emitGesture({ type: 'dragEnd' });

    if (this.state.type === 'panning') {
      if (pair.kind === 'pan') return this.emitGesture({ type: 'panMove', position: pair.center });
      this.setState({ type: 'ignoring' });
      return this.emitGesture({ type: 'cancel' });
    }
    // A finger that stays down between two pans must not block the second one.
    if (this.state.type === 'ignoring' && pair.kind !== 'undecided') return;

    if (pair.kind === 'pan') {
      this.setState({ type: 'panning' });
      this.emitGesture({ type: 'panStart', position: pair.startCenter });
      this.emitGesture({ type: 'panMove', position: pair.center });
    } else {
      this.setState({ type: pair.kind === 'pinch' ? 'ignoring' : 'pairing' });
    }
  }

  private handleLift(): void {
    const { state } = this;
    if (state.type === 'pressing' && state.hasMoved) {
      this.startDrag(state.start, state.latest, false);
      return this.handleLift();
    }
    this.setState({ type: 'idle' });
    switch (state.type) {
      case 'pressing':
        return this.emitGesture({ type: 'tap', position: state.start });
      case 'holding':
        return this.emitGesture({ type: 'longPressRelease', position: state.start });
      case 'dragging':
        return this.emitGesture({ type: 'dragEnd' });
      case 'panning':
        return this.emitGesture({ type: 'panEnd' });
      case 'pairing':
      case 'pairLifting':
        return this.emitGesture({ type: 'twoFingerTap' });
    }
  }

  private startPress(start: Point): void {
    const press = {
      type: 'pressing' as const,
      start,
      latest: start,
      hasMoved: false,
      canDrag: false,
    };
    this.setState(press);
    this.timers = [
      this.clock.startTimer(SECOND_FINGER_TIMEOUT_MS, () => {
        press.canDrag = true;
        this.handleSingleTouch(press.latest);
      }),
      this.clock.startTimer(LONG_PRESS_TIMEOUT_MS, () => {
        this.setState({ type: 'holding', start });
        this.emitGesture({ type: 'longPress', position: start });
      }),
    ];
    this.emitGesture({ type: 'touchStart' });
  }

  private startDrag(start: Point, position: Point, isAfterLongPress: boolean): void {
    this.setState({ type: 'dragging' });
    this.emitGesture({ type: 'dragStart', position: start, isAfterLongPress });
    this.emitGesture({ type: 'dragMove', position });
  }

  private setState(state: RecognizerState): void {
    this.timers.forEach((cancelTimer) => cancelTimer());
    this.timers = [];
    this.state = state;
  }

  private emitGesture(gesture: Gesture): void {
    if (this.sample) this.handler.handleGesture(gesture, this.sample);
  }
}
