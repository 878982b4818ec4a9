import type { Rect, Size } from '@remote-mac/protocol';

import type { RowRange } from './picture-source';
import {
  getBandRows,
  getPlaneRows,
  getPlaneWords,
  MACROBLOCK_SIDE,
  PLANE_NAMES,
  SAMPLES_PER_WORD,
  type Plane,
  type YuvPlanes,
} from './video-frames';

/** A larger change is usually a scroll, and finding its columns would add a millisecond to it. */
const MAX_COLUMN_SEARCH_BAND_COUNT = 12;

/** Macroblock columns from `left` up to, but not including, `right`. */
interface ColumnRange {
  left: number;
  right: number;
}

/** Finds the macroblocks whose pixels differ, since apps report larger areas than they change. */
export class ChangeDetector {
  private readonly planes: { current: Plane; previous: Plane }[];

  /** `planes` is the picture that the caller updates in place. */
  constructor(
    planes: YuvPlanes,
    private readonly size: Size,
  ) {
    this.planes = PLANE_NAMES.map((name) => {
      const current = planes[name];
      return { current, previous: { ...current, bytes: Buffer.alloc(current.bytes.length) } };
    });
  }

  /** One rectangle for each of `bands` that changed since it was last passed. */
  takeChangedRegions(bands: readonly number[]): Rect[] {
    const changedRows = bands
      .map((bandIndex) => getBandRows(bandIndex, this.size.height))
      .filter((rows) => this.hasChanged(rows));
    const isLargeChange = changedRows.length > MAX_COLUMN_SEARCH_BAND_COUNT;
    const regions = changedRows.map((rows) => {
      const span = isLargeChange ? { x: 0, width: this.size.width } : this.findChangedSpan(rows);
      return { ...span, y: rows.top, height: rows.bottom - rows.top };
    });

    for (const { current, previous } of this.planes) {
      for (const rows of changedRows) getPlaneRows(previous, rows).set(getPlaneRows(current, rows));
    }
    return regions;
  }

  private hasChanged(rows: RowRange): boolean {
    return this.planes.some(
      ({ current, previous }) => !getPlaneRows(current, rows).equals(getPlaneRows(previous, rows)),
    );
  }

  private findChangedSpan(rows: RowRange): Pick<Rect, 'x' | 'width'> {
    const columns = { left: Math.ceil(this.size.width / MACROBLOCK_SIDE), right: 0 };
    for (const { current, previous } of this.planes)
      this.extendColumns(columns, current, previous, rows);
    // Converters may write the bytes that align a row, so a band can differ in no column.
    if (columns.right <= columns.left) return { x: 0, width: this.size.width };
    const x = columns.left * MACROBLOCK_SIDE;
    const width = Math.min(columns.right * MACROBLOCK_SIDE, this.size.width) - x;
    return { x, width };
  }

  /** Compares only the words outside `columns`, and widens it over those that differ. */
  private extendColumns(
    columns: ColumnRange,
    current: Plane,
    previous: Plane,
    rows: RowRange,
  ): void {
    const { stride, subsampling } = current;
    const currentWords = getPlaneWords(current);
    const previousWords = getPlaneWords(previous);
    const wordsPerColumn = MACROBLOCK_SIDE / subsampling / SAMPLES_PER_WORD;
    const wordsPerRow = Math.ceil(this.size.width / subsampling / SAMPLES_PER_WORD);

    for (let row = rows.top / subsampling; row < rows.bottom / subsampling; row += 1) {
      const offset = (row * stride) / SAMPLES_PER_WORD;
      const leftLimit = Math.min(columns.left * wordsPerColumn, wordsPerRow);
      let first = 0;
      while (first < leftLimit && currentWords[offset + first] === previousWords[offset + first])
        first += 1;
      if (first < leftLimit) columns.left = Math.floor(first / wordsPerColumn);

      const rightLimit = Math.max(columns.right * wordsPerColumn, first);
      let last = wordsPerRow - 1;
      while (last >= rightLimit && currentWords[offset + last] === previousWords[offset + last])
        last -= 1;
      if (last >= rightLimit) columns.right = Math.floor(last / wordsPerColumn) + 1;
    }
  }
}
