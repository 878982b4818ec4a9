import { isSameSize } from '@remote-mac/protocol';
import type { XEvent } from 'x11';

import type { XConnection } from '../connection/x-connection';
import type { CapturePlan } from './capture-plan';
import { WindowLayer } from './window-layer';

/** The layers of one capture, by top-level window id. */
export class LayerSet {
  private readonly layers = new Map<number, WindowLayer>();

  constructor(private readonly connection: XConnection) {
    connection.on('event', (event) => this.markStaleLayer(event));
  }

  findLayer(topLevelId: number): WindowLayer | undefined {
    return this.layers.get(topLevelId);
  }

  findLayerByDamage(damage: number): WindowLayer | undefined {
    return [...this.layers.values()].find((layer) => layer.damage === damage);
  }

  /** Whether `plan` needs a pixmap that this set does not hold. */
  hasMissingLayer(plan: CapturePlan): boolean {
    return plan.layers.some(({ window }) => this.layers.get(window.topLevelId)?.isStale ?? true);
  }

  /** Allocates the missing layers. The caller grabs the server, so that `plan` stays true. */
  async addLayers(plan: CapturePlan): Promise<void> {
    for (const { window, foreignRects } of plan.layers) {
      const previous = this.layers.get(window.topLevelId);
      if (previous && !previous.isStale) continue;
      previous?.release();
      const layer = new WindowLayer(this.connection, window);
      this.layers.set(window.topLevelId, layer);
      // Where a replaced pixmap was initialized from is not known any more.
      await layer.eraseRects(previous ? [window.rect] : foreignRects);
    }
  }

  /** Follows the windows that moved, and releases the layers that `plan` does not draw. */
  applyPlan(plan: CapturePlan): void {
    for (const [topLevelId, layer] of this.layers) {
      const planned = plan.layers.find(({ window }) => window.topLevelId === topLevelId);
      if (planned) {
        layer.window = planned.window;
      } else {
        layer.release();
        this.layers.delete(topLevelId);
      }
    }
  }

  clearDamage(): void {
    for (const layer of this.layers.values()) layer.clearDamage();
  }

  private markStaleLayer(event: XEvent): void {
    if (event.name === 'UnmapNotify') {
      const layer = this.layers.get(event.wid);
      if (layer) layer.isStale = true;
    } else if (event.name === 'ConfigureNotify') {
      const layer = this.layers.get(event.wid1);
      const borders = 2 * event.borderWidth;
      const size = { width: event.width + borders, height: event.height + borders };
      if (layer && !isSameSize(layer.window.rect, size)) layer.isStale = true;
    }
  }
}
