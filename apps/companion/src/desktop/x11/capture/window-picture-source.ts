import { EventEmitter } from 'node:events';
import { isDeepStrictEqual } from 'node:util';

import { isSameSize } from '@remote-mac/protocol';
import type { XEvent } from 'x11';

import type { Picture, PictureSource, RowRange } from '../../../encoding/picture-source';
import { XConnection } from '../connection/x-connection';
import { convertToPoints, toRelativeRect } from '../../rects';
import type { ScreenSnapshot } from '../windows/screen-snapshot';
import { ScreenTracker } from '../windows/screen-tracker';
import { type CapturePlan, planCapture } from './capture-plan';
import { Compositor } from './compositor';
import { LayerSet } from './layer-set';

/**
 * The pixels of one window with its menus and dialogs. It has its own X connection, so closing it
 * returns every server resource and ends the redirection of the windows.
 */
export class WindowPictureSource extends EventEmitter<{ damage: [] }> implements PictureSource {
  readonly tracker: ScreenTracker;
  private readonly layers: LayerSet;
  private compositor: Compositor | null = null;
  /** The plan of the previous picture, or null if the next one must be read in full. */
  private drawnPlan: CapturePlan | null = null;
  /** Rows of the picture that changed since it was read. */
  private damagedRows: RowRange | null = null;

  private constructor(
    readonly connection: XConnection,
    private readonly windowId: number,
    private readonly pixelsPerPoint: number,
  ) {
    super();
    this.tracker = new ScreenTracker(connection);
    this.layers = new LayerSet(connection);
    connection.on('event', (event) => this.recordDamage(event));
  }

  static async open(displayName: string, windowId: number, pixelsPerPoint: number) {
    return new WindowPictureSource(await XConnection.open(displayName), windowId, pixelsPerPoint);
  }

  /** Whether the windows in `snapshot` would give another picture than the previous one. */
  isOutdated(snapshot: ScreenSnapshot): boolean {
    const plan = planCapture(snapshot, this.windowId);
    return plan !== null && (this.layers.hasMissingLayer(plan) || !this.isDrawn(plan));
  }

  async readPicture(): Promise<Picture | null> {
    try {
      const plan = await this.preparePlan();
      return plan && (await this.drawPicture(plan));
    } catch (error) {
      this.drawnPlan = null;
      if (this.connection.isClosed) return null;
      throw error;
    }
  }

  async close(): Promise<void> {
    this.compositor?.release();
    this.compositor = null;
    this.connection.close();
  }

  private async preparePlan(): Promise<CapturePlan | null> {
    const plan = planCapture(await this.tracker.getSnapshot(), this.windowId);
    if (!plan || !this.layers.hasMissingLayer(plan)) return plan;

    // No window may move, and no app may draw, between choosing what to erase and erasing it.
    this.connection.client.GrabServer();
    try {
      await this.connection.synchronize();
      const currentPlan = planCapture(await this.tracker.getSnapshot(), this.windowId);
      if (currentPlan) await this.layers.addLayers(currentPlan);
      this.drawnPlan = null;
      return currentPlan;
    } finally {
      this.connection.client.UngrabServer();
    }
  }

  private async drawPicture(plan: CapturePlan): Promise<Picture | null> {
    if (this.connection.isClosed) return null;
    const { bounds, streamedRect } = plan;
    if (!this.compositor || !isSameSize(this.compositor.image.size, bounds)) {
      this.compositor?.release();
      this.compositor = null;
      this.compositor = new Compositor(this.connection, bounds);
    }
    const { compositor } = this;
    const changedRows = this.isDrawn(plan) ? this.damagedRows : { top: 0, bottom: bounds.height };
    this.layers.applyPlan(plan);
    this.drawnPlan = plan;
    this.damagedRows = null;
    if (changedRows) {
      // Damage up to this request is in the image. Its event may still arrive, and repeats a read.
      this.layers.clearDamage();
      await compositor.drawRows(plan, this.layers, changedRows);
    }
    if (this.compositor !== compositor) return null;

    const { width, height } = convertToPoints(streamedRect, this.pixelsPerPoint);
    return {
      pixels: compositor.image.pixels,
      format: 'bgra',
      stride: compositor.image.stride,
      pixelSize: compositor.image.size,
      windowSize: { width, height },
      captureRect: convertToPoints(toRelativeRect(bounds, streamedRect), this.pixelsPerPoint),
      changedRows: changedRows ?? { top: 0, bottom: 0 },
    };
  }

  private isDrawn(plan: CapturePlan): boolean {
    return this.drawnPlan !== null && isDeepStrictEqual(getLayout(plan), getLayout(this.drawnPlan));
  }

  private recordDamage(event: XEvent): void {
    if (event.name !== 'DamageNotify') return;
    const layer = this.layers.findLayerByDamage(event.damage);
    if (!layer) return;
    if (this.drawnPlan) {
      const { bounds } = this.drawnPlan;
      const areaTop = layer.window.rect.y + layer.window.borderWidth + event.area.y - bounds.y;
      const top = Math.max(0, areaTop);
      const bottom = Math.min(bounds.height, areaTop + event.area.h);
      if (top >= bottom) return;
      this.damagedRows = {
        top: Math.min(top, this.damagedRows?.top ?? top),
        bottom: Math.max(bottom, this.damagedRows?.bottom ?? bottom),
      };
    }
    this.emit('damage');
  }
}

/** What determines the picture besides the windows' content. Moving all windows keeps it equal. */
function getLayout({ streamedRect, layers }: CapturePlan) {
  return layers.map(({ window, visibleRect }) => ({
    topLevelId: window.topLevelId,
    rect: toRelativeRect(window.rect, streamedRect),
    visibleRect: toRelativeRect(visibleRect, streamedRect),
  }));
}
