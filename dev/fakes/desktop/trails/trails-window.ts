import type { Point } from '@remote-mac/protocol';

import type { PointerAction } from '../../../../apps/companion/src/desktop/desktop';
import { APP_ICONS } from '../drawing/app-icon';
import { fillRect, type DrawingContext } from '../drawing/shapes';
import { drawTitleBar, TITLE_BAR_HEIGHT } from '../drawing/title-bar';
import { FakeWindow, type AppHost, type WindowOptions } from '../fake-window';
import type { MenuCommand } from '../menu-command';
import { createRectAtOrigin } from '../rect';
import { TrailList, TRAILS_BACKGROUND_COLOR } from './trail-list';

export const TRAILS_OPTIONS: WindowOptions = {
  appName: 'Trails',
  bundleId: 'dev.example.trails',
  icon: APP_ICONS.trails,
  title: 'Nearby trails',
  frame: { x: 360, y: 140, width: 560, height: 640 },
  minimumSize: { width: 200, height: 120 },
};

/** The desktop build of the sample app. It has no menus. */
export class TrailsWindow extends FakeWindow {
  readonly list = new TrailList(() => ({
    x: 0,
    y: TITLE_BAR_HEIGHT,
    width: this.frame.width,
    height: this.frame.height - TITLE_BAR_HEIGHT,
  }));

  constructor(host: AppHost, overrides: Partial<WindowOptions> = {}) {
    super(host, { ...TRAILS_OPTIONS, ...overrides });
  }

  override cancelDrag(): void {
    this.list.cancelDrag();
  }

  override handleScroll(delta: Point): void {
    this.list.scrollContent(delta.y);
  }

  protected override handlePointer(action: PointerAction): void {
    this.list.handlePointer(action);
  }

  protected createMenus(): MenuCommand[] {
    return [];
  }

  protected drawContent(context: DrawingContext): void {
    fillRect(context, createRectAtOrigin(this.frame), TRAILS_BACKGROUND_COLOR);
    this.list.drawList(context);
    drawTitleBar(context, this.frame.width, this.title, 'light');
  }
}
