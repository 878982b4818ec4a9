import { spacing } from '@remote-mac/theme';
import { useWindowDimensions } from 'react-native';

import { useIsShortScreen } from '../../ui/use-is-short-screen';

const MIN_COLUMN_WIDTH = 340;
const MAX_COLUMN_COUNT = 3;

export const THUMBNAIL_ASPECT_RATIO = 1.56;
/** Half the gap between two cards. Each cell has it on both sides. */
export const CELL_PADDING = spacing.md / 2;
export const GRID_PADDING = spacing.lg - CELL_PADDING;

export function useGrid() {
  const fittingCount = Math.floor(useWindowDimensions().width / MIN_COLUMN_WIDTH);
  const isShortScreen = useIsShortScreen();
  const columnCount = Math.min(MAX_COLUMN_COUNT, Math.max(1, fittingCount));
  // A tablet has room for a thumbnail as wide as its card.
  return { columnCount, hasLargeThumbnails: columnCount > 1 && !isShortScreen };
}
