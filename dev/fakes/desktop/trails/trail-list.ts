import type { Point, Rect } from '@remote-mac/protocol';

import type { PointerAction } from '../../../../apps/companion/src/desktop/desktop';
import {
  drawClipped,
  drawGlyph,
  drawLabel,
  fillRect,
  type DrawingContext,
} from '../drawing/shapes';
import { clampNumber, containsPoint } from '../rect';
import { drawLandscape } from './landscape';
import { FEATURED_TRAIL, formatTrailSummary, TRAILS, type Trail } from './trail';

export const TRAILS_BACKGROUND_COLOR = '#F3F6F4';

const MARGIN = 16;
const ROW_GAP = 8;
const HEADING_HEIGHT = 60;
const FEATURE_HEIGHT = 180;
const FIRST_ROW_TOP = HEADING_HEIGHT + FEATURE_HEIGHT + 52;
const BOTTOM_PADDING = 40;
const TAP_TOLERANCE = 8;
const HEART_GLYPH = 'M12 20 4.6 12.6a4.7 4.7 0 1 1 7.4-5.6 4.7 4.7 0 1 1 7.4 5.6Z';

/** The sample app's screen: it scrolls by dragging, and a tap on a row toggles a favorite. */
export class TrailList {
  readonly favoriteNames = new Set<string>();
  scrollOffset = 0;
  rowHeight = 72;
  private drag: { startPoint: Point; lastPoint: Point; isTap: boolean } | null = null;

  constructor(private readonly getViewport: () => Rect) {}

  /** Positive `deltaY` moves the content down. */
  scrollContent(deltaY: number): void {
    const contentHeight =
      FIRST_ROW_TOP + TRAILS.length * (this.rowHeight + ROW_GAP) + BOTTOM_PADDING;
    const maxOffset = contentHeight - this.getViewport().height;
    this.scrollOffset = clampNumber(this.scrollOffset - deltaY, 0, maxOffset);
  }

  handlePointer({ type, point }: PointerAction): void {
    if (type === 'down') this.drag = { startPoint: point, lastPoint: point, isTap: true };
    if (!this.drag) return;
    const { startPoint, lastPoint } = this.drag;
    this.scrollContent(point.y - lastPoint.y);
    this.drag.lastPoint = point;
    this.drag.isTap &&= Math.hypot(point.x - startPoint.x, point.y - startPoint.y) < TAP_TOLERANCE;
    if (type !== 'up') return;
    if (this.drag.isTap) this.toggleFavorite(point);
    this.drag = null;
  }

  cancelDrag(): void {
    this.drag = null;
  }

  drawList(context: DrawingContext): void {
    const viewport = this.getViewport();
    drawClipped(context, viewport, 0, () => {
      this.drawHeader(context);
      TRAILS.forEach((trail, index) => this.drawRow(context, trail, this.getRowRect(index)));
    });
  }

  private toggleFavorite(point: Point): void {
    const trail = TRAILS.find((_, index) => containsPoint(this.getRowRect(index), point));
    if (trail && !this.favoriteNames.delete(trail.name)) this.favoriteNames.add(trail.name);
  }

  /** `top` is measured from the start of the scrolled content. */
  private getContentRect(top: number, height: number): Rect {
    const { x, y, width } = this.getViewport();
    const scrolledTop = y + top - Math.round(this.scrollOffset);
    return { x: x + MARGIN, y: scrolledTop, width: width - 2 * MARGIN, height };
  }

  private getRowRect(index: number): Rect {
    return this.getContentRect(FIRST_ROW_TOP + index * (this.rowHeight + ROW_GAP), this.rowHeight);
  }

  private drawHeader(context: DrawingContext): void {
    const feature = this.getContentRect(HEADING_HEIGHT, FEATURE_HEIGHT);
    const heading = { x: feature.x + 2, color: '#10231B', weight: 700 } as const;
    const bottom = feature.y + feature.height;
    const x = feature.x + 18;
    drawLabel(context, 'Trails', { ...heading, y: feature.y - 30, size: 32 });
    drawLandscape(context, feature, 20, FEATURED_TRAIL.hue);
    drawLabel(context, FEATURED_TRAIL.name, {
      x,
      y: bottom - 44,
      size: 20,
      weight: 700,
      color: '#FFFFFF',
    });
    drawLabel(context, formatTrailSummary(FEATURED_TRAIL), {
      x,
      y: bottom - 21,
      size: 13,
      color: '#D5F2E5',
    });
    drawLabel(context, 'Nearby', { ...heading, y: bottom + 30, size: 19 });
  }

  private drawRow(context: DrawingContext, trail: Trail, rect: Rect): void {
    const pictureSize = rect.height - 20;
    const centerY = rect.y + rect.height / 2;
    const x = rect.x + pictureSize + 24;
    const heartRect = { x: rect.x + rect.width - 40, y: centerY - 12, width: 24, height: 24 };
    const isFavorite = this.favoriteNames.has(trail.name);
    fillRect(context, rect, isFavorite ? '#FFECEE' : '#FFFFFF', 16);
    drawLandscape(
      context,
      { x: rect.x + 10, y: rect.y + 10, width: pictureSize, height: pictureSize },
      10,
      trail.hue,
    );
    drawLabel(context, trail.name, { x, y: centerY - 10, size: 16, weight: 600, color: '#10231B' });
    drawLabel(context, formatTrailSummary(trail), {
      x,
      y: centerY + 11,
      size: 13,
      color: '#5C6B64',
    });
    drawGlyph(context, HEART_GLYPH, heartRect, isFavorite ? '#E5334B' : '#B4BFB9');
  }
}
