import type { Point, Rect } from '@remote-mac/protocol';

import { drawLabel, fillRect, type DrawingContext } from './drawing/shapes';
import type { MenuCommand } from './menu-command';
import { containsPoint, insetRect } from './rect';

const WIDTH = 176;
const ITEM_HEIGHT = 30;
const PADDING = 6;
const TEXT_INSET = 10;

/** Opens below and to the right of the click, so it extends outside the window near an edge. */
export class ContextMenu {
  readonly rect: Rect;
  private readonly items: { command: MenuCommand; rect: Rect }[];

  constructor(point: Point, commands: readonly MenuCommand[]) {
    const x = Math.round(point.x);
    const y = Math.round(point.y);
    this.rect = { x, y, width: WIDTH, height: commands.length * ITEM_HEIGHT + 2 * PADDING };
    this.items = commands.map((command, index) => ({
      command,
      rect: {
        x: x + PADDING,
        y: y + PADDING + index * ITEM_HEIGHT,
        width: WIDTH - 2 * PADDING,
        height: ITEM_HEIGHT,
      },
    }));
  }

  /** In window points. */
  getItemCenter(title: string): Point {
    const rect = this.items.find(({ command }) => command.title === title)?.rect;
    if (!rect) throw new Error(`The context menu has no item with title "${title}"`);
    return { x: rect.x + rect.width / 2, y: rect.y + rect.height / 2 };
  }

  findCommand(point: Point): MenuCommand | undefined {
    return this.items.find(({ rect }) => containsPoint(rect, point))?.command;
  }

  drawMenu(context: DrawingContext): void {
    fillRect(context, this.rect, '#565B67', 10);
    fillRect(context, insetRect(this.rect, 1), '#33373F', 9);
    for (const { command, rect } of this.items) {
      const isEnabled = command.isEnabled ?? true;
      const style = { y: rect.y + rect.height / 2, size: 13 };
      drawLabel(context, command.title, {
        ...style,
        x: rect.x + TEXT_INSET,
        color: isEnabled ? '#F2F4F8' : '#7B818D',
      });
      drawLabel(context, command.shortcut ?? '', {
        ...style,
        x: rect.x + rect.width - TEXT_INSET,
        color: isEnabled ? '#A5ACB8' : '#666C78',
        align: 'right',
      });
    }
  }
}
