import { createRequire } from 'node:module';

import { GlobalFonts } from '@napi-rs/canvas';

const require = createRequire(import.meta.url);

// One family per weight: the canvas does not select among the weights of an aliased family.
const FONT_FILES_BY_FAMILY = {
  FakeSans400: 'inter/400Regular/Inter_400Regular.ttf',
  FakeSans600: 'inter/600SemiBold/Inter_600SemiBold.ttf',
  FakeSans700: 'inter/700Bold/Inter_700Bold.ttf',
  FakeMono: 'jetbrains-mono/400Regular/JetBrainsMono_400Regular.ttf',
  FakeEmoji: 'noto-color-emoji/400Regular/NotoColorEmoji_400Regular.ttf',
};

let areFontsRegistered = false;

/** Deferred to the first picture, because most tests never draw one. */
export function registerFonts(): void {
  if (areFontsRegistered) return;
  for (const [family, file] of Object.entries(FONT_FILES_BY_FAMILY)) {
    GlobalFonts.registerFromPath(require.resolve(`@expo-google-fonts/${file}`), family);
  }
  areFontsRegistered = true;
}

export function getSansFont(size: number, weight: 400 | 600 | 700): string {
  return `${size}px FakeSans${weight}, FakeEmoji`;
}

export function getMonoFont(size: number): string {
  return `${size}px FakeMono, FakeSans400, FakeEmoji`;
}
