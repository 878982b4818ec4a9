import { drawLabel, fillCircle, fillRect, type DrawingContext } from './shapes';

export const TITLE_BAR_HEIGHT = 32;

const BUTTON_COLORS = ['#FF5F57', '#FEBC2E', '#28C840'];
const COLORS_BY_SCHEME = {
  dark: { background: '#2B2E36', text: '#C5CAD3' },
  light: { background: '#E9EBEE', text: '#3C434E' },
};

export function drawTitleBar(
  context: DrawingContext,
  width: number,
  title: string,
  scheme: 'dark' | 'light',
): void {
  const colors = COLORS_BY_SCHEME[scheme];
  const y = TITLE_BAR_HEIGHT / 2;
  fillRect(context, { x: 0, y: 0, width, height: TITLE_BAR_HEIGHT }, colors.background);
  BUTTON_COLORS.forEach((color, index) => fillCircle(context, { x: 18 + index * 19, y }, 6, color));
  drawLabel(context, title, {
    x: width / 2,
    y,
    size: 12,
    weight: 600,
    color: colors.text,
    align: 'center',
  });
}
