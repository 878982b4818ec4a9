// Writes the PNG files in assets/. Run it with `npx tsx apps/phone/scripts/draw-icons.mts`.
import { writeFile } from 'node:fs/promises';

import { createCanvas, loadImage } from '@napi-rs/canvas';

const SIZE = 1024;
/** Android shows the central 72 of 108 units, and may mask that to a circle. */
const ADAPTIVE_ICON_SCALE = 0.56;

const DEFINITIONS = `
  <linearGradient id="ground" x1="0" y1="0" x2="0" y2="1">
    <stop offset="0" stop-color="#4A86FF"/><stop offset="1" stop-color="#1443D2"/>
  </linearGradient>
  <linearGradient id="screen" x1="0" y1="0" x2="0" y2="1">
    <stop offset="0" stop-color="#14265C"/><stop offset="1" stop-color="#0B1530"/>
  </linearGradient>`;

const BACKGROUND = `<rect width="${SIZE}" height="${SIZE}" fill="url(#ground)"/>`;

/** The outline of a desktop window, with a gap around the phone in front of it. */
const WINDOW_PATH = `M232 216h452a76 76 0 0 1 76 76v10H612a120 120 0 0 0-120 120v254H232
  a76 76 0 0 1-76-76V292a76 76 0 0 1 76-76z`;
const PHONE_PATH = `M612 334h172a88 88 0 0 1 88 88v342a88 88 0 0 1-88 88H612a88 88 0 0 1-88-88V422
  a88 88 0 0 1 88-88z`;
const PHONE_SCREEN_PATH = `M614 360h168a64 64 0 0 1 64 64v338a64 64 0 0 1-64 64H614
  a64 64 0 0 1-64-64V424a64 64 0 0 1 64-64z`;

function drawCirclePath(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
}

function drawBarPath(x: number, y: number, length: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 0 1 0`;
  return `M${x} ${y}h${length}${arc} ${2 * radius}h${-length}${arc} ${-2 * radius}z`;
}

const WINDOW_BUTTON_PATHS = [232, 294, 356].map((x) => drawCirclePath(x, 290, 21));
const WINDOW_LINE_PATHS = [190, 110, 150].map((length, row) =>
  drawBarPath(230, 396 + row * 76, length, 18),
);
const PHONE_LINE_PATHS = [168, 96, 132].map((length, row) =>
  drawBarPath(614, 500 + row * 76, length, 18),
);
const PHONE_ISLAND_PATH = drawBarPath(670, 388, 56, 13);

function fillPaths(paths: string[], color: string): string {
  return `<path d="${paths.join('')}" fill="${color}" fill-rule="evenodd"/>`;
}

const COLOR_MARK = [
  fillPaths([WINDOW_PATH], '#FFFFFF'),
  ...['#FF6259', '#FFBD2E', '#2BC840'].map((color, index) =>
    fillPaths(WINDOW_BUTTON_PATHS.slice(index, index + 1), color),
  ),
  fillPaths(WINDOW_LINE_PATHS, '#A9C3FF'),
  fillPaths([PHONE_PATH], '#FFFFFF'),
  fillPaths([PHONE_SCREEN_PATH], 'url(#screen)'),
  fillPaths(PHONE_LINE_PATHS, '#86ABFF'),
  fillPaths([PHONE_ISLAND_PATH], '#FFFFFF'),
].join('');

const MONOCHROME_MARK = [
  fillPaths([WINDOW_PATH, ...WINDOW_BUTTON_PATHS, ...WINDOW_LINE_PATHS], '#FFFFFF'),
  fillPaths([PHONE_PATH, PHONE_SCREEN_PATH, PHONE_ISLAND_PATH, ...PHONE_LINE_PATHS], '#FFFFFF'),
].join('');

function scaleMark(mark: string, scale: number): string {
  return `<g transform="translate(512 512) scale(${scale}) translate(-514 -534)">${mark}</g>`;
}

const IMAGES = {
  'icon.png': BACKGROUND + scaleMark(COLOR_MARK, 0.98),
  'icon-background.png': BACKGROUND,
  'icon-foreground.png': scaleMark(COLOR_MARK, ADAPTIVE_ICON_SCALE),
  'icon-monochrome.png': scaleMark(MONOCHROME_MARK, ADAPTIVE_ICON_SCALE),
  'splash.png': BACKGROUND.replace('/>', ' rx="230"/>') + scaleMark(COLOR_MARK, 0.98),
};

for (const [fileName, body] of Object.entries(IMAGES)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE}" height="${SIZE}">
    <defs>${DEFINITIONS}</defs>${body}</svg>`;
  const canvas = createCanvas(SIZE, SIZE);
  canvas.getContext('2d').drawImage(await loadImage(Buffer.from(svg)), 0, 0);
  await writeFile(new URL(`../assets/${fileName}`, import.meta.url), await canvas.encode('png'));
}
