import type { InputMessage, Point } from '@remote-mac/protocol';

import type { MessageOfType } from '../connections/answer-request';
import type { Desktop, DesktopWindow, PointerAction, SimulatorCommand } from '../desktop/desktop';
import { getErrorCode } from '../errors';
import { ClickCounter } from './click-counter';
import { splitText } from './split-text';

type PointerMessage = MessageOfType<'input'>;
type Press = Omit<PointerAction, 'type'>;

export interface QueuedInput {
  message: InputMessage;
  /** Clicks are counted by arrival, because the queue changes their spacing. */
  receivedAtMs: number;
}

interface InputInjectorOptions {
  desktop: Desktop;
  window: DesktopWindow;
  getGeometryGeneration(): number;
  /** Once it aborts, no further event is injected. */
  signal: AbortSignal;
}

/** Turns input messages into events on one window, one message at a time. */
export class InputInjector {
  private readonly desktop: Desktop;
  private readonly windowId: number;
  private readonly clickCounter = new ClickCounter();
  private heldPress: Press | null = null;

  constructor(private readonly options: InputInjectorOptions) {
    this.desktop = options.desktop;
    this.windowId = options.window.windowId;
  }

  async injectInput({ message, receivedAtMs }: QueuedInput): Promise<void> {
    if (message.t === 'input') return this.injectPointer(message, receivedAtMs);
    this.clickCounter.resetCount();
    switch (message.t) {
      case 'scroll': {
        const point = { x: message.x, y: message.y };
        await this.verifyFocus(point);
        const delta = { x: message.deltaX, y: message.deltaY };
        return this.desktop.sendScroll(this.windowId, point, delta);
      }
      case 'text':
        return this.injectText(message);
      case 'key':
        await this.verifyFocus();
        return this.desktop.pressKey(this.windowId, message.key, message.modifiers ?? []);
      case 'simulator.rotate':
        return this.sendSimulatorCommand({ type: 'rotate', orientation: message.orientation });
      case 'simulator.home':
        return this.sendSimulatorCommand({ type: 'home' });
      case 'simulator.pinch': {
        const { phase, scale } = message;
        return this.sendSimulatorCommand({ type: 'pinch', phase, scale });
      }
    }
  }

  private async verifyFocus(point?: Point): Promise<void> {
    this.options.signal.throwIfAborted();
    await this.desktop.focusWindow(this.windowId, point);
    this.options.signal.throwIfAborted();
  }

  private async injectText({ s, deleteCount = 0 }: MessageOfType<'text'>): Promise<void> {
    for (const step of splitText(s, deleteCount)) {
      await this.verifyFocus();
      if (step.type === 'text') {
        await this.desktop.typeText(this.windowId, step.text);
        continue;
      }
      for (let pressIndex = 0; pressIndex < step.pressCount; pressIndex += 1) {
        this.options.signal.throwIfAborted();
        await this.desktop.pressKey(this.windowId, step.key, []);
      }
    }
  }

  private async sendSimulatorCommand(command: SimulatorCommand): Promise<void> {
    await this.verifyFocus();
    await this.desktop.sendSimulatorCommand(this.windowId, command);
  }

  private async injectPointer(message: PointerMessage, receivedAtMs: number): Promise<void> {
    const point = { x: message.x, y: message.y };
    if (message.kind === 'up') return this.releaseButton(point);
    if (message.kind === 'move')
      return this.heldPress ? this.sendDrag(point) : this.sendHover(point);

    await this.releaseButton();
    const currentGeneration = this.options.getGeometryGeneration();
    if ((message.geometryGeneration ?? currentGeneration) !== currentGeneration) return;
    const press = this.createPress(message, receivedAtMs);
    await this.verifyFocus(press.point);
    await this.desktop.sendPointer(this.windowId, { type: 'down', ...press });
    this.heldPress = press;
    if (message.kind !== 'down') await this.releaseButton();
  }

  private createPress({ kind, x, y, modifiers = [] }: PointerMessage, timeMs: number): Press {
    const button = kind === 'rightClick' ? 'right' : 'left';
    // A simulated device recognizes double taps itself, and needs each touch where it was.
    if (button === 'right' || this.options.window.isSimulator) {
      this.clickCounter.resetCount();
      return { point: { x, y }, clickCount: 1, button, modifiers };
    }
    return { ...this.clickCounter.countClick({ x, y }, timeMs), button, modifiers };
  }

  private async sendDrag(point: Point): Promise<void> {
    if (!this.heldPress) return;
    this.clickCounter.resetCount();
    this.heldPress = { ...this.heldPress, point };
    await this.desktop.sendPointer(this.windowId, { type: 'move', ...this.heldPress });
  }

  private async sendHover(point: Point): Promise<void> {
    try {
      await this.verifyFocus(point);
    } catch (error) {
      // A hover over a covered point is skipped, and the input queued after it still runs.
      if (getErrorCode(error) === 'FOCUS_FAILED') return;
      throw error;
    }
    const hover: Press = { point, button: 'left', clickCount: 1, modifiers: [] };
    await this.desktop.sendPointer(this.windowId, { type: 'move', ...hover });
  }

  /** Releases at `point`, or else where the pointer is. */
  private async releaseButton(point?: Point): Promise<void> {
    const press = this.heldPress;
    if (!press) return;
    this.heldPress = null;
    await this.desktop.sendPointer(this.windowId, {
      type: 'up',
      ...press,
      point: point ?? press.point,
    });
  }
}
