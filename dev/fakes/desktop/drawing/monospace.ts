import type { Point } from '@remote-mac/protocol';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { getMonoFont } from './fonts';
import type { DrawingContext } from './shapes';

export interface TextSpan {
  text: string;
  color: string;
}

/** The advance of JetBrains Mono. */
export const CELL_WIDTH_PER_FONT_SIZE = 0.6;

const WIDE_GRAPHEME =
  /\p{Emoji_Presentation}|\uFE0F|[\p{sc=Han}\p{sc=Hang}\p{sc=Hira}\p{sc=Kana}]/u;
/** Splits text into runs of printable ASCII (even indexes) and runs of anything else. */
const NON_ASCII_RUN = /(.?[^ -~]+)/u;

function getCellCount(grapheme: string): number {
  return WIDE_GRAPHEME.test(grapheme) || grapheme === '\t' ? 2 : 1;
}

export function countColumns(text: string): number {
  let columnCount = 0;
  for (const grapheme of splitGraphemes(text)) columnCount += getCellCount(grapheme);
  return columnCount;
}

/** The offset in `line` of the grapheme boundary nearest to `column`, which may be fractional. */
export function findOffsetAtColumn(line: string, column: number): number {
  let offset = 0;
  let currentColumn = 0;
  for (const grapheme of splitGraphemes(line)) {
    const cellCount = getCellCount(grapheme);
    if (currentColumn + cellCount / 2 > column) break;
    currentColumn += cellCount;
    offset += grapheme.length;
  }
  return offset;
}

/** `origin.y` is the vertical center of the line. */
export function drawSpans(
  context: DrawingContext,
  spans: readonly TextSpan[],
  origin: Point,
  fontSize: number,
): void {
  context.font = getMonoFont(fontSize);
  context.textAlign = 'left';
  let x = origin.x;
  for (const span of spans) {
    context.fillStyle = span.color;
    for (const piece of splitIntoGridPieces(span.text)) {
      if (piece.trim() !== '') context.fillText(piece, x, origin.y + fontSize * 0.36);
      x += countColumns(piece) * fontSize * CELL_WIDTH_PER_FONT_SIZE;
    }
  }
}

/** Fallback fonts have other advances, so each non-ASCII grapheme is positioned separately. */
function splitIntoGridPieces(text: string): string[] {
  return text
    .split(NON_ASCII_RUN)
    .flatMap((run, index) => (index % 2 === 0 ? [run] : [...splitGraphemes(run)]));
}
