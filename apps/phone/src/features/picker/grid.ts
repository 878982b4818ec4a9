import { spacing } from '@remote-mac/theme';
import { useWindowDimensions } from 'react-native';

const MIN_COLUMN_WIDTH = 340;
const MAX_COLUMN_COUNT = 3;

export const THUMBNAIL_ASPECT_RATIO = 1.56;
/** Half the gap between two cards. Each cell has it on both sides. */
export const CELL_PADDING = spacing.md / 2;
export const GRID_PADDING = spacing.lg - CELL_PADDING;

export function useColumnCount(): number {
  const fittingCount = Math.floor(useWindowDimensions().width / MIN_COLUMN_WIDTH);
  return Math.min(MAX_COLUMN_COUNT, Math.max(1, fittingCount));
}
