import type { Rect } from '@remote-mac/protocol';

import { catchRequestError } from '../connection/request-tracker';
import { NONE, type XConnection } from '../connection/x-connection';
import { intersectRects, toRelativeRect } from '../../rects';
import { queryTree, readGeometry } from '../windows/read-screen-snapshot';
import type { TopLevelWindow } from '../windows/screen-snapshot';

export const OPAQUE_BLACK = [0, 0, 0, 1];

/** The off-screen pixels of one top-level window, which other windows cannot cover. */
export class WindowLayer {
  readonly pixmap: number;
  readonly picture: number;
  readonly damage: number;
  /** The server gives a window a new pixmap whenever it is mapped or resized. */
  isStale = false;

  constructor(
    private readonly connection: XConnection,
    public window: TopLevelWindow,
  ) {
    const { client } = connection;
    const { composite, damage, render } = connection.extensions;
    this.pixmap = client.AllocID();
    this.picture = client.AllocID();
    this.damage = client.AllocID();
    // Lasts until the connection closes: the library's UnredirectWindow request is malformed.
    composite.RedirectWindow(window.topLevelId, composite.Redirect.Automatic);
    composite.NameWindowPixmap(window.topLevelId, this.pixmap);
    render.CreatePicture(this.picture, this.pixmap, render.findVisualFormat(window.visual));
    damage.Create(this.damage, window.topLevelId, damage.ReportLevel.BoundingBox);
  }

  /**
   * The server initializes a window's pixmap with whatever the screen shows there, which may be
   * another app. This blanks `rects` (in root coordinates) and makes the window draw them again.
   */
  async eraseRects(rects: Rect[]): Promise<void> {
    const { render, shape } = this.connection.extensions;
    const { topLevelId, rect: windowRect, borderWidth } = this.window;
    const { boundingShaped } = await this.connection.sendRequest<{ boundingShaped: boolean }>(
      (done) => shape.QueryExtents(topLevelId, done),
    );
    // A shaped window never draws outside its shape.
    const pixmapRects = (boundingShaped ? [windowRect] : rects).map((rect) =>
      toRelativeRect(rect, windowRect),
    );
    if (pixmapRects.length === 0) return;
    const coordinates = pixmapRects.flatMap(({ x, y, width, height }) => [x, y, width, height]);
    render.FillRectangles(render.PictOp.Src, this.picture, OPAQUE_BLACK, coordinates);
    const contentOrigin = { x: borderWidth, y: borderWidth };
    await this.exposeRects(
      topLevelId,
      pixmapRects.map((rect) => toRelativeRect(rect, contentOrigin)),
    );
  }

  /** Makes the next change report damage again. */
  clearDamage(): void {
    this.connection.extensions.damage.Subtract(this.damage, NONE, NONE);
  }

  release(): void {
    const { client, extensions } = this.connection;
    extensions.damage.Destroy(this.damage);
    extensions.render.FreePicture(this.picture);
    client.FreePixmap(this.pixmap);
  }

  /** `rects` are relative to the window. `ClearArea` does not reach child windows by itself. */
  private async exposeRects(windowId: number, rects: Rect[]): Promise<void> {
    if (rects.length === 0) return;
    for (const { x, y, width, height } of rects) {
      this.connection.client.ClearArea(windowId, x, y, width, height, 1);
    }
    const { children } = await queryTree(this.connection, windowId);
    await Promise.all(
      children.map((childId) => catchRequestError(this.exposeChild(childId, rects))),
    );
  }

  private async exposeChild(childId: number, parentRects: Rect[]): Promise<void> {
    const { xPos, yPos, width, height, borderWidth } = await readGeometry(this.connection, childId);
    const childRect = { x: xPos + borderWidth, y: yPos + borderWidth, width, height };
    const overlaps = parentRects.flatMap((rect) => intersectRects(rect, childRect) ?? []);
    await this.exposeRects(
      childId,
      overlaps.map((rect) => toRelativeRect(rect, childRect)),
    );
  }
}
