import { isSameSize, type Size } from '@remote-mac/protocol';

import type { RowRange } from '../../../encoding/picture-source';
import { NONE, type XConnection } from '../connection/x-connection';
import { intersectRects, toRelativeRect } from '../../rects';
import type { CapturePlan } from './capture-plan';
import type { LayerSet } from './layer-set';
import { SharedImage } from './shared-image';
import { OPAQUE_BLACK } from './window-layer';

const OPAQUE_DEPTH = 24;

/** Draws the layers of a capture into one shared image. */
export class Compositor {
  readonly image: SharedImage;
  private readonly pixmap: number;
  private readonly picture: number;

  constructor(
    private readonly connection: XConnection,
    size: Size,
  ) {
    const { client, root, extensions } = connection;
    this.image = new SharedImage(connection, { width: size.width, height: size.height });
    this.pixmap = client.AllocID();
    this.picture = client.AllocID();
    client.CreatePixmap(this.pixmap, root, OPAQUE_DEPTH, size.width, size.height);
    extensions.render.CreatePicture(this.picture, this.pixmap, extensions.render.rgb24);
  }

  /** Updates `rows` of `image` in one round trip. */
  drawRows(plan: CapturePlan, layers: LayerSet, rows: RowRange): Promise<void> {
    const [first, ...others] = plan.layers;
    const firstLayer = first && layers.findLayer(first.window.topLevelId);
    const isSingleOpaqueLayer =
      others.length === 0 &&
      first?.window.depth === OPAQUE_DEPTH &&
      isSameSize(first.visibleRect, plan.bounds);
    if (firstLayer && isSingleOpaqueLayer) {
      const origin = toRelativeRect(plan.bounds, first.window.rect);
      return this.image.readRows(firstLayer.pixmap, origin, rows);
    }
    this.compositeRows(plan, layers, rows);
    return this.image.readRows(this.pixmap, { x: 0, y: 0 }, rows);
  }

  release(): void {
    this.connection.extensions.render.FreePicture(this.picture);
    this.connection.client.FreePixmap(this.pixmap);
    this.image.release();
  }

  private compositeRows(plan: CapturePlan, layers: LayerSet, { top, bottom }: RowRange): void {
    const { render } = this.connection.extensions;
    const { bounds } = plan;
    const band = { ...bounds, y: bounds.y + top, height: bottom - top };
    render.FillRectangles(render.PictOp.Src, this.picture, OPAQUE_BLACK, [
      0,
      top,
      band.width,
      band.height,
    ]);
    for (const { window, visibleRect } of plan.layers) {
      const layer = layers.findLayer(window.topLevelId);
      const rect = intersectRects(visibleRect, band);
      if (!layer || !rect) continue;
      const source = toRelativeRect(rect, window.rect);
      const { x, y, width, height } = toRelativeRect(rect, bounds);
      // prettier-ignore
      render.Composite(
        render.PictOp.Over, layer.picture, NONE, this.picture,
        source.x, source.y, 0, 0, x, y, width, height,
      );
    }
  }
}
