import { ActivityIndicator } from 'react-native';

import { useColors, type ColorName } from './theme';

interface Props {
  size?: 'small' | 'large';
  color?: ColorName;
}

/** Hidden from screen readers: the text beside it says what is in progress. */
export function Spinner({ size = 'small', color = 'accent' }: Props) {
  return <ActivityIndicator aria-hidden size={size} color={useColors()[color]} />;
}
