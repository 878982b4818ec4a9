import type { Point, Rect, Size } from '@remote-mac/protocol';

import {
  CELL_WIDTH_PER_FONT_SIZE,
  countColumns,
  drawSpans,
  findOffsetAtColumn,
} from '../drawing/monospace';
import { drawClipped, fillRect, type DrawingContext } from '../drawing/shapes';
import { TITLE_BAR_HEIGHT } from '../drawing/title-bar';
import { clampNumber, createRectAtOrigin } from '../rect';
import { highlightLine } from './syntax-highlighter';
import type { TextDocument } from './text-document';

export const DEFAULT_FONT_SIZE = 12.5;

const PADDING = 10;
const GUTTER_COLUMN_COUNT = 4;
/** Bounds the cost of a frame after a large paste. The document keeps the rest of the line. */
const MAX_DRAWN_LINE_LENGTH = 1000;
const COLORS = {
  background: '#1E2127',
  currentLine: '#272B33',
  selection: '#31487A',
  caret: '#86ABFF',
  lineNumber: '#667080',
  currentLineNumber: '#C5CAD3',
  scrollBar: '#4A505C',
};

/** Lays out, scrolls and draws a document. Points are window points. */
export class EditorView {
  fontSize = DEFAULT_FONT_SIZE;
  hasLineNumbers = true;
  scrollOffset: Point = { x: 0, y: 0 };

  constructor(
    private readonly document: TextDocument,
    private readonly getWindowSize: () => Size,
  ) {}

  get lineHeight(): number {
    return Math.round(this.fontSize * 1.5);
  }

  private get cellWidth(): number {
    return this.fontSize * CELL_WIDTH_PER_FONT_SIZE;
  }

  private get textRect(): Rect {
    const { width, height } = this.getWindowSize();
    const x = PADDING + (this.hasLineNumbers ? GUTTER_COLUMN_COUNT * this.cellWidth : 0);
    const y = TITLE_BAR_HEIGHT + PADDING;
    return { x, y, width: width - x - PADDING, height: height - y - PADDING };
  }

  /** The center of a caret at `offset`. */
  getPointAtOffset(offset: number): Point {
    const lines = this.document.text.slice(0, offset).split('\n');
    const columnCount = countColumns((lines.at(-1) ?? '').slice(0, MAX_DRAWN_LINE_LENGTH));
    return {
      x: this.textRect.x - this.scrollOffset.x + columnCount * this.cellWidth,
      y: this.getLineTop(lines.length - 1) + this.lineHeight / 2,
    };
  }

  findOffsetAtPoint(point: Point): number {
    const lines = this.document.text.split('\n');
    const row = Math.floor((point.y - this.getLineTop(0)) / this.lineHeight);
    if (row >= lines.length) return this.document.text.length;
    const lineIndex = Math.max(0, row);
    const column = (point.x - this.textRect.x + this.scrollOffset.x) / this.cellWidth;
    const lineStart = lines.slice(0, lineIndex).reduce((sum, line) => sum + line.length + 1, 0);
    return lineStart + findOffsetAtColumn(lines[lineIndex] ?? '', column);
  }

  /** Positive `delta.y` moves the content down. */
  scrollContent(delta: Point): void {
    const contentSize = this.getContentSize();
    const { width, height } = this.textRect;
    this.scrollOffset = {
      x: clampNumber(this.scrollOffset.x - delta.x, 0, contentSize.width - width),
      y: clampNumber(this.scrollOffset.y - delta.y, 0, contentSize.height - height),
    };
  }

  revealCaret(): void {
    const caret = this.getPointAtOffset(this.document.head);
    const { x, y, width, height } = this.textRect;
    const margin = this.lineHeight / 2;
    this.scrollContent({
      x: clampNumber(caret.x, x, x + width) - caret.x,
      y: clampNumber(caret.y, y + margin, y + height - margin) - caret.y,
    });
  }

  drawDocument(context: DrawingContext): void {
    const windowRect = createRectAtOrigin(this.getWindowSize());
    fillRect(context, windowRect, COLORS.background);
    drawClipped(context, windowRect, 0, () => {
      let lineStart = 0;
      this.document.text.split('\n').forEach((line, lineIndex) => {
        const top = this.getLineTop(lineIndex);
        if (top > 0 && top < windowRect.height) this.drawLine(context, line, lineIndex, lineStart);
        lineStart += line.length + 1;
      });
    });
    this.drawScrollBar(context);
  }

  private drawLine(
    context: DrawingContext,
    line: string,
    lineIndex: number,
    lineStart: number,
  ): void {
    const { head, selectionStart, selectionEnd } = this.document;
    const { fontSize, lineHeight, cellWidth, textRect } = this;
    const row = {
      ...createRectAtOrigin(this.getWindowSize()),
      y: this.getLineTop(lineIndex),
      height: lineHeight,
    };
    const centerY = row.y + lineHeight / 2;
    const drawnText = line.slice(0, MAX_DRAWN_LINE_LENGTH);
    const originX = textRect.x - this.scrollOffset.x;
    const getX = (offset: number) =>
      originX + countColumns(drawnText.slice(0, Math.max(0, offset - lineStart))) * cellWidth;
    const lineEnd = lineStart + line.length;
    const hasCaret = head >= lineStart && head <= lineEnd;

    if (hasCaret) fillRect(context, row, COLORS.currentLine);
    if (this.hasLineNumbers) {
      const color = hasCaret ? COLORS.currentLineNumber : COLORS.lineNumber;
      const text = String(lineIndex + 1);
      const x = textRect.x - (text.length + 1.6) * cellWidth;
      drawSpans(context, [{ text, color }], { x, y: centerY }, fontSize);
    }
    drawClipped(context, { ...row, x: textRect.x - 1 }, 0, () => {
      if (selectionStart <= lineEnd && selectionEnd > lineStart) {
        const x = getX(selectionStart);
        const newlineWidth = selectionEnd > lineEnd ? cellWidth : 0;
        const width = getX(selectionEnd) + newlineWidth - x;
        fillRect(context, { ...row, x, width }, COLORS.selection);
      }
      drawSpans(context, highlightLine(drawnText), { x: originX, y: centerY }, fontSize);
      if (hasCaret) fillRect(context, { ...row, x: getX(head) - 1, width: 2 }, COLORS.caret, 1);
    });
  }

  private drawScrollBar(context: DrawingContext): void {
    const { x, y, width, height } = this.textRect;
    const visibleFraction = height / this.getContentSize().height;
    if (visibleFraction >= 1) return;
    const thumb = {
      x: x + width + 2,
      y: y + this.scrollOffset.y * visibleFraction,
      width: 5,
      height: height * visibleFraction,
    };
    fillRect(context, thumb, COLORS.scrollBar, 2.5);
  }

  /** Whole points, so that scrolling shifts pixels instead of resampling the glyphs. */
  private getLineTop(lineIndex: number): number {
    return this.textRect.y + lineIndex * this.lineHeight - Math.round(this.scrollOffset.y);
  }

  private getContentSize(): Size {
    const lines = this.document.text.split('\n');
    const longestLine = lines.reduce((longest, line) =>
      line.length > longest.length ? line : longest,
    );
    return {
      width: countColumns(longestLine.slice(0, MAX_DRAWN_LINE_LENGTH)) * this.cellWidth,
      height: lines.length * this.lineHeight,
    };
  }
}
