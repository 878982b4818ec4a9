import type { Orientation, Point, Rect } from '@remote-mac/protocol';

import type {
  PointerAction,
  SimulatorCommand,
} from '../../../../apps/companion/src/desktop/desktop';
import { APP_ICONS } from '../drawing/app-icon';
import { fillRect, type DrawingContext } from '../drawing/shapes';
import { FakeWindow, type AppHost, type WindowOptions } from '../fake-window';
import type { MenuCommand } from '../menu-command';
import { clampNumber, containsPoint, createRectAtOrigin } from '../rect';
import { TrailList, TRAILS_BACKGROUND_COLOR } from '../trails/trail-list';
import {
  drawHomeScreen,
  drawSystemOverlays,
  getHomeIconRect,
  STATUS_BAR_HEIGHT,
} from './system-screens';

const SCREEN_SIZES = {
  portrait: { width: 402, height: 874 },
  landscape: { width: 874, height: 402 },
};
const MIN_ROW_HEIGHT = 60;
const MAX_ROW_HEIGHT = 140;

const SIMULATOR_OPTIONS: WindowOptions = {
  appName: 'Simulator',
  bundleId: 'dev.example.simulator',
  icon: APP_ICONS.simulator,
  title: 'iPhone 17 Pro',
  frame: { x: 1060, y: 40, ...SCREEN_SIZES.portrait },
  minimumSize: { width: 402, height: 402 },
};

/** A phone simulator, already cropped to its device screen. */
export class SimulatorWindow extends FakeWindow {
  override readonly isSimulator = true;
  readonly list = new TrailList(() => this.getSafeArea());
  orientation: Orientation = 'portrait';
  screen: 'app' | 'home' = 'app';
  private rowHeightAtPinchStart = this.list.rowHeight;

  constructor(host: AppHost) {
    super(host, SIMULATOR_OPTIONS);
  }

  /** The device fixes the size. */
  override setFrame(changes: Partial<Rect>): void {
    super.setFrame({ ...changes, ...SCREEN_SIZES[this.orientation] });
  }

  handleCommand(command: SimulatorCommand): void {
    if (command.type === 'rotate') this.setOrientation(command.orientation);
    if (command.type === 'home') this.screen = 'home';
    if (command.type === 'pinch') {
      if (command.phase === 'begin') this.rowHeightAtPinchStart = this.list.rowHeight;
      const rowHeight = Math.round(this.rowHeightAtPinchStart * command.scale);
      this.list.rowHeight = clampNumber(rowHeight, MIN_ROW_HEIGHT, MAX_ROW_HEIGHT);
    }
  }

  override cancelDrag(): void {
    this.list.cancelDrag();
  }

  override handleScroll(delta: Point): void {
    this.list.scrollContent(delta.y);
  }

  protected override handlePointer(action: PointerAction): void {
    if (this.screen === 'app') this.list.handlePointer(action);
    else if (action.type === 'up' && containsPoint(getHomeIconRect(0), action.point)) {
      this.screen = 'app';
    }
  }

  protected createMenus(): MenuCommand[] {
    const createOrientationCommand = (title: string, orientation: Orientation): MenuCommand => ({
      title,
      isChecked: this.orientation === orientation,
      run: () => this.setOrientation(orientation),
    });
    const orientationCommands = [
      createOrientationCommand('Portrait', 'portrait'),
      createOrientationCommand('Landscape', 'landscape'),
    ];
    const homeCommand = { title: 'Home', shortcut: '⇧⌘H', run: () => (this.screen = 'home') };
    return [
      {
        title: 'Device',
        children: [homeCommand, { title: 'Orientation', children: orientationCommands }],
      },
    ];
  }

  protected drawContent(context: DrawingContext): void {
    if (this.screen === 'home') {
      drawHomeScreen(context, this.frame);
    } else {
      fillRect(context, createRectAtOrigin(this.frame), TRAILS_BACKGROUND_COLOR);
      this.list.drawList(context);
    }
    drawSystemOverlays(context, this.frame);
  }

  private setOrientation(orientation: Orientation): void {
    this.orientation = orientation;
    this.setFrame({});
  }

  private getSafeArea(): Rect {
    const { width, height } = this.frame;
    const inset = STATUS_BAR_HEIGHT;
    if (this.orientation === 'portrait') return { x: 0, y: inset, width, height: height - inset };
    return { x: inset, y: 0, width: width - 2 * inset, height };
  }
}
