import type { Point, Rect } from '@remote-mac/protocol';

import { DesktopError } from '../../desktop-error';
import { intersectRects } from '../../rects';
import type { Bridge } from '../bridge/bridge';
import type { DisplayInfo } from '../bridge/message-values';

/** In global points. */
export interface Display {
  displayId: number;
  frame: Rect;
  /** Without the menu bar and the Dock. */
  visibleFrame: Rect;
  pixelsPerPoint: number;
}

export class DisplayLayout {
  readonly displays: Display[];
  private readonly primaryHeight: number;

  /** The primary display is first. */
  constructor(displays: DisplayInfo[]) {
    this.primaryHeight = displays[0]?.appKitFrame.height ?? 0;
    this.displays = displays.map(({ appKitFrame, appKitVisibleFrame, ...display }) => ({
      ...display,
      frame: this.convertFromAppKit(appKitFrame),
      visibleFrame: this.convertFromAppKit(appKitVisibleFrame),
    }));
  }

  /** The display that shows most of `rect`, or the primary one. */
  getDisplay(rect: Rect): Display {
    const getOverlap = ({ frame }: Display) => {
      const overlap = intersectRects(frame, rect);
      return overlap ? overlap.width * overlap.height : 0;
    };
    const [display] = [...this.displays].sort(
      (first, second) => getOverlap(second) - getOverlap(first),
    );
    if (!display) throw new DesktopError('HOST_ASLEEP', 'No display is connected');
    return display;
  }

  convertToAppKit({ x, y }: Point): Point {
    return { x, y: this.primaryHeight - y };
  }

  private convertFromAppKit(rect: Rect): Rect {
    return { ...rect, y: this.primaryHeight - rect.y - rect.height };
  }
}

export async function readDisplayLayout(bridge: Bridge): Promise<DisplayLayout> {
  const { displays } = await bridge.sendRequest('listDisplays', {});
  return new DisplayLayout(displays);
}

/** The nearest origin that puts `frame` inside `area`, or at least its top-left corner. */
export function computeOriginInside(frame: Rect, area: Rect): Point {
  return {
    x: Math.max(area.x, Math.min(frame.x, area.x + area.width - frame.width)),
    y: Math.max(area.y, Math.min(frame.y, area.y + area.height - frame.height)),
  };
}
