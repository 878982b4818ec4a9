import { createCanvas } from '@napi-rs/canvas';
import type { Size } from '@remote-mac/protocol';

import { getMonoFont, registerFonts } from './desktop/drawing/fonts';
import { createRandom } from './seeded-random';

export const CODE_LINE_HEIGHT = 18;
const FONT_SIZE = 13;
const INDENT_WIDTH = 16;
const MAX_INDENT_LEVEL = 5;
const BACKGROUND_COLOR = '#1e1e1e';
const TOKENS_BY_COLOR = {
  '#569cd6': 'const let return if else for await async function class import export new',
  '#9cdcfe': 'options request buffer index socket result window length offset session value',
  '#dcdcaa': 'readFile( parseHeader( createServer( sendMessage( findIndex( toString( map(',
  '#ce9178': "'utf8' 'connection-closed' './settings' 'Invalid%20argument' 'GET'",
  '#b5cea8': '0 1 16 255 1024 0x7f 3.14',
  '#d4d4d4': '= => ) ); { } += === && , [ ] :',
};
const TOKENS = Object.entries(TOKENS_BY_COLOR).flatMap(([color, words]) =>
  words.split(' ').map((text) => ({ color, text: `${text} ` })),
);

/** Syntax-colored text in which no two lines are alike, as RGBA. Every call draws the same text. */
export function drawCode({ width, height }: Size): Uint8Array {
  registerFonts();
  const getRandom = createRandom();
  const context = createCanvas(width, height).getContext('2d');
  context.fillStyle = BACKGROUND_COLOR;
  context.fillRect(0, 0, width, height);
  context.font = getMonoFont(FONT_SIZE);
  const characterWidth = context.measureText('m').width;

  for (let baseline = FONT_SIZE; baseline < height; baseline += CODE_LINE_HEIGHT) {
    const lineEnd = width * (0.1 + 0.6 * getRandom());
    let x = INDENT_WIDTH * Math.ceil(getRandom() * MAX_INDENT_LEVEL);
    while (x < lineEnd) {
      const token = TOKENS[Math.floor(getRandom() * TOKENS.length)];
      if (!token) break;
      context.fillStyle = token.color;
      context.fillText(token.text, x, baseline);
      x += token.text.length * characterWidth;
    }
  }
  return new Uint8Array(context.getImageData(0, 0, width, height).data.buffer);
}
