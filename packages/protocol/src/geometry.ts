export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Point, Size {}

/** Where the pixels of one video frame lie on the window. */
export interface FrameGeometry {
  /** Points, including the title bar. For a simulator, the device screen. */
  windowSize: Size;
  /**
   * The area that the picture covers, in points from the window's top-left corner. It exceeds the
   * window when a menu or dialog does, and by the padding that makes `pixelSize` even.
   */
  captureRect: Rect;
  pixelSize: Size;
}

export function isSameSize(first: Size, second: Size): boolean {
  return first.width === second.width && first.height === second.height;
}
