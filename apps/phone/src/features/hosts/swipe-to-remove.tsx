import { radii, spacing } from '@remote-mac/theme';
import Trash from 'lucide-react-native/icons/trash-2';
import { useRef, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useServices } from '../../contexts';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';

interface Props extends PropsWithChildren {
  /** The row closes again when this settles. */
  onRemove(): Promise<unknown>;
}

export function SwipeToRemove({ onRemove, children }: Props) {
  const services = useServices();
  const swipeableRef = useRef<SwipeableMethods>(null);

  async function handleOpen() {
    services.playHaptic('impact');
    await onRemove();
    swipeableRef.current?.close();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={() => <RemovePane />}
      onSwipeableOpen={handleOpen}
      containerStyle={styles.container}
    >
      {children}
    </Swipeable>
  );
}

function RemovePane() {
  return (
    <View aria-hidden style={[styles.pane, { backgroundColor: useColors().danger }]}>
      <Icon icon={Trash} color="onAccent" />
      <Text variant="caption" color="onAccent">
        Remove
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: radii.card },
  pane: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginLeft: spacing.sm,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.card,
  },
});
