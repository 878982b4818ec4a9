import type { Rect, Size } from '@remote-mac/protocol';

/** Pixel rows from `top` up to, but not including, `bottom`. */
export interface RowRange {
  top: number;
  bottom: number;
}

export interface Picture {
  /**
   * The whole picture, 4 bytes per pixel, alpha ignored. The reader is done with it before it yields
   * to the event loop, so a source may reuse one buffer.
   */
  pixels: Uint8Array;
  format: 'bgra' | 'rgba';
  /** Bytes per row. */
  stride: number;
  pixelSize: Size;
  /** In points. */
  windowSize: Size;
  /** The area that `pixels` covers, in points from the window's top-left corner. */
  captureRect: Rect;
  /** Covers every row that changed since the previous read. Empty when none did. */
  changedRows: RowRange;
}

/** The pixels of one window, for `SoftwareCapture`. */
export interface PictureSource {
  /** The latest picture, changed or not. Null while there is none. One call at a time. */
  readPicture(): Promise<Picture | null>;
  close(): Promise<void>;
}
