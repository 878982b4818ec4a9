import { setTimeout as delay } from 'node:timers/promises';

import type { Modifier, Orientation } from '@remote-mac/protocol';

import type { MenuNode, SimulatorCommand } from '../../desktop';
import { DesktopError } from '../../desktop-error';
import { pollUntil } from '../../poll-until';
import { clampNumber } from '../../rects';
import type { WindowInfo } from '../bridge/message-values';
import { runWithClipboardText } from '../host/clipboard';
import type { InputDevices } from '../input/input-devices';
import { readKeystrokes } from '../input/keyboard-layout';
import type { MacContext } from '../mac-context';
import { pressMenuItem } from '../menus/app-menus';
import { listCommands, readMenuBar } from '../menus/read-menu-bar';
import type { WindowSnapshot } from '../windows/window-directory';
import type { WindowServices } from '../windows/window-services';
import type { Simulator } from './detect-simulator';
import { findDeviceId, XCRUN_PATH } from './find-device-id';
import { findCommand, getOrientation, planRotation } from './plan-rotation';

const ROTATION_TIMEOUT_MS = 2_000;
/** No event tells that a simulator has taken over a clipboard, or has finished pasting it. */
const CLIPBOARD_DELAY_MS = 200;
const ANDROID_PASTE_KEY = '279';
/** While this key is held, the simulator mirrors a second touch about the screen's center. */
const PINCH_MODIFIERS: Record<Simulator['type'], Modifier | null> = {
  simulator: 'alt',
  android: 'meta',
  deviceHub: null,
};
/** A touch's distance from the center, as fractions of the screen's height. */
const PINCH_OFFSETS = { minimum: 0.02, initial: 0.12, maximum: 0.45 };

type PinchCommand = Extract<SimulatorCommand, { type: 'pinch' }>;
type AndroidEmulator = Extract<Simulator, { type: 'android' }>;

export class SimulatorControls {
  constructor(
    private readonly context: MacContext,
    private readonly windows: WindowServices,
    private readonly input: InputDevices,
    private readonly ownProcessId: number,
  ) {}

  async sendCommand(snapshot: WindowSnapshot, command: SimulatorCommand): Promise<void> {
    const { simulator, window } = snapshot;
    if (!simulator) {
      throw new DesktopError('UNSUPPORTED', `Window ${window.windowId} is not a simulator`);
    }
    if (command.type === 'rotate')
      return this.rotateDevice(snapshot, simulator, command.orientation);
    if (command.type === 'pinch') return this.sendPinch(snapshot, simulator, command);
    if (simulator.type === 'android') {
      return this.runAdb(simulator, ['shell', 'input', 'keyevent', 'KEYCODE_HOME']);
    }
    const homeCommand = findCommand(await this.readCommands(snapshot), ['Home']);
    if (!homeCommand) throw new DesktopError('UNSUPPORTED', 'The simulator has no Home command');
    await pressMenuItem(this.context.bridge, homeCommand.index);
  }

  /** A simulator reads only key codes, so text with any other character is pasted. */
  async typeText({ window }: WindowSnapshot, simulator: Simulator, text: string): Promise<void> {
    const { bridge, runProgram } = this.context;
    const keystrokes = await readKeystrokes(bridge, 'text');
    const hasKey = (character: string) => /[ -~]/.test(character) && keystrokes.has(character);
    if ([...text].every(hasKey)) return this.input.typeText(text);
    if (simulator.type === 'android') return this.pasteIntoEmulator(window, simulator, text);

    const deviceId = await findDeviceId(runProgram, window.title);
    await runProgram(XCRUN_PATH, ['simctl', 'pbcopy', deviceId], text);
    await this.windows.focus.focusWindow(window.windowId);
    await this.input.pressKey('v', ['meta']);
    await delay(CLIPBOARD_DELAY_MS);
  }

  /** The emulator shares the Mac's clipboard, but Qt reads it only when the app becomes active. */
  private pasteIntoEmulator(window: WindowInfo, emulator: AndroidEmulator, text: string) {
    return runWithClipboardText(this.context.bridge, text, async () => {
      await this.windows.focus.reactivateWindow(window, this.ownProcessId);
      await delay(CLIPBOARD_DELAY_MS);
      await this.runAdb(emulator, ['shell', 'input', 'keyevent', ANDROID_PASTE_KEY]);
      await delay(CLIPBOARD_DELAY_MS);
    });
  }

  private async rotateDevice(
    snapshot: WindowSnapshot,
    simulator: Simulator,
    orientation: Orientation,
  ): Promise<void> {
    const { bridge, runProgram } = this.context;
    const { directory, contentRects } = this.windows;
    const { window } = snapshot;
    const commands = simulator.type === 'android' ? [] : await this.readCommands(snapshot);
    const screenRect = await contentRects.getContentRect(snapshot);
    const plan = planRotation(simulator.type, screenRect, orientation, commands);
    if (plan.type === 'unsupported') {
      throw new DesktopError('UNSUPPORTED', 'The simulator has no rotation command');
    }
    if (plan.type === 'menu') await pressMenuItem(bridge, plan.elementId);
    if (plan.type === 'devicectl') {
      const deviceId = await findDeviceId(runProgram, window.title);
      const args = ['devicectl', 'device', 'orientation', 'set', plan.orientation];
      await runProgram(XCRUN_PATH, [...args, '--device', deviceId]);
    }
    if (plan.type === 'adb' && simulator.type === 'android') {
      for (let step = 0; step < plan.stepCount; step += 1)
        await this.runAdb(simulator, ['emu', 'rotate']);
    }
    // Each way reports success whether or not anything turned, and the next plan needs the result.
    const hasRotated = async () => {
      const rect = await contentRects.getContentRect(await directory.getSnapshot(window.windowId));
      return getOrientation(rect) === orientation;
    };
    if (!(await pollUntil(hasRotated, ROTATION_TIMEOUT_MS))) {
      throw new DesktopError('UNSUPPORTED', `The simulator did not turn to ${orientation}`);
    }
  }

  private async sendPinch(
    snapshot: WindowSnapshot,
    simulator: Simulator,
    { phase, scale }: PinchCommand,
  ): Promise<void> {
    const modifier = PINCH_MODIFIERS[simulator.type];
    if (!modifier) throw new DesktopError('UNSUPPORTED', 'Device Hub has no known way to pinch');
    const { contentRects, focus } = this.windows;
    const screenRect = await contentRects.getContentRect(snapshot);
    const { minimum, initial, maximum } = PINCH_OFFSETS;
    const offset = clampNumber(initial * scale, minimum, maximum);
    const point = { x: screenRect.width / 2, y: screenRect.height * (0.5 + offset) };
    if (phase === 'begin') {
      await focus.focusWindow(snapshot.window.windowId, (latest) =>
        contentRects.convertToGlobal(latest, point),
      );
    }
    const type = ({ begin: 'down', move: 'move', end: 'up' } as const)[phase];
    await this.input.sendPointer(
      { type, point, button: 'left', clickCount: 1, modifiers: [modifier] },
      async () => screenRect,
    );
  }

  private async readCommands({ window }: WindowSnapshot): Promise<MenuNode[]> {
    return listCommands((await readMenuBar(this.context, window.processId)).menus);
  }

  /** The device's shell parses what follows `shell`, so `args` never holds typed text. */
  private async runAdb({ adbPath, serial }: AndroidEmulator, args: string[]): Promise<void> {
    await this.context.runProgram(adbPath, ['-s', serial, ...args]);
  }
}
