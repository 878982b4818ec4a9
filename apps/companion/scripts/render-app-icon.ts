import { readFile } from 'node:fs/promises';

import { createCanvas, loadImage } from '@napi-rs/canvas';

const ICON_SIZE_PIXELS = 1024;
/** The margin of Apple's icon grid. */
const MARGIN_PIXELS = 100;

/** An ICNS file with one 1024-pixel PNG, from which macOS derives the other sizes. */
export async function renderAppIcon(svgPath: string): Promise<Buffer> {
  const artworkPixels = ICON_SIZE_PIXELS - 2 * MARGIN_PIXELS;
  const image = await loadImage(await readFile(svgPath));
  const canvas = createCanvas(ICON_SIZE_PIXELS, ICON_SIZE_PIXELS);
  canvas
    .getContext('2d')
    .drawImage(image, MARGIN_PIXELS, MARGIN_PIXELS, artworkPixels, artworkPixels);
  return createChunk('icns', createChunk('ic10', await canvas.encode('png')));
}

/** A type, a big-endian length that includes these 8 bytes, and the data. */
function createChunk(type: string, data: Buffer): Buffer {
  const header = Buffer.alloc(8);
  header.write(type);
  header.writeUInt32BE(header.length + data.length, 4);
  return Buffer.concat([header, data]);
}
