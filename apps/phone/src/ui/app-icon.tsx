import AppWindow from 'lucide-react-native/icons/app-window';
import { Image, View } from 'react-native';

import { IconTile } from './icon-tile';

interface Props {
  /** A data URI. Without one, a generic window icon is drawn. */
  uri?: string;
  size?: number;
}

/** Hidden from screen readers: the app's name is always beside it. */
export function AppIcon({ uri, size = 28 }: Props) {
  return (
    <View aria-hidden>
      {uri ? (
        <Image source={{ uri }} resizeMode="contain" style={{ width: size, height: size }} />
      ) : (
        <IconTile icon={AppWindow} size={size} />
      )}
    </View>
  );
}
