import type { Rect } from '@remote-mac/protocol';

import { insetRect } from '../rect';
import { drawGlyph, fillRect, type DrawingContext } from './shapes';

export interface AppIcon {
  color: string;
  /** SVG path data on a 24-unit square. */
  glyph: string;
}

export const APP_ICONS = {
  editor: { color: '#2F7BF6', glyph: 'M8 6.5 2.5 12 8 17.5M16 6.5l5.5 5.5L16 17.5' },
  terminal: { color: '#2B303B', glyph: 'M4 6l6 5.5L4 17M12.5 18H20' },
  simulator: {
    color: '#6C5CE7',
    glyph: 'M8 2h8q2.5 0 2.5 2.5v15Q18.5 22 16 22H8q-2.5 0-2.5-2.5v-15Q5.5 2 8 2M11 18.5h2',
  },
  trails: { color: '#1E9E76', glyph: 'M2 20 9 5l4.5 9L17 10l5 10Z' },
  notes: { color: '#E0A106', glyph: 'M5 6h14M5 12h14M5 18h8' },
  clock: { color: '#101318', glyph: 'M12 2a10 10 0 0 0 0 20 10 10 0 0 0 0-20M12 7v5l3.5 2' },
  mail: { color: '#2F7BF6', glyph: 'M3 5h18v14H3ZM3 6l9 7 9-7' },
} satisfies Record<string, AppIcon>;

export function drawAppIcon(context: DrawingContext, icon: AppIcon, rect: Rect): void {
  fillRect(context, rect, icon.color, rect.width * 0.24);
  drawGlyph(context, icon.glyph, insetRect(rect, rect.width * 0.21), '#FFFFFF');
}
