import type { Settings } from '@remote-mac/client';
import { spacing } from '@remote-mac/theme';
import type { LucideIcon } from 'lucide-react-native';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import Menu from 'lucide-react-native/icons/menu';
import MousePointer2 from 'lucide-react-native/icons/mouse-pointer-2';
import MousePointerClick from 'lucide-react-native/icons/mouse-pointer-click';
import Move from 'lucide-react-native/icons/move';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';

import { useClient } from '../../../contexts';
import { Button } from '../../../ui/button';
import { IconTile } from '../../../ui/icon-tile';
import { Text } from '../../../ui/text';
import { useAnnouncement } from '../../../ui/use-announcement';
import { useIsShortScreen } from '../../../ui/use-is-short-screen';
import { OverlayCard } from '../overlay-card';

interface GestureHint {
  icon: LucideIcon;
  gesture: string;
  result: string;
}

const TITLE = 'Control the window';
const TWO_FINGER_HINTS: GestureHint[] = [
  { icon: ChevronsUpDown, gesture: 'Slide two fingers', result: 'Scroll' },
  { icon: ZoomIn, gesture: 'Pinch', result: 'Zoom, then drag the minimap to move' },
];
const HINTS: Record<Settings['pointerMode'], GestureHint[]> = {
  touch: [
    { icon: MousePointerClick, gesture: 'Tap', result: 'Click. Tap twice to double-click' },
    { icon: Menu, gesture: 'Touch and hold', result: 'Right-click' },
    { icon: Move, gesture: 'Slide one finger', result: 'Drag or select' },
    ...TWO_FINGER_HINTS,
  ],
  trackpad: [
    { icon: MousePointer2, gesture: 'Slide one finger', result: 'Move the pointer' },
    { icon: MousePointerClick, gesture: 'Tap', result: 'Click at the pointer' },
    { icon: Move, gesture: 'Hold, then slide', result: 'Drag or select' },
    { icon: Menu, gesture: 'Hold, then lift', result: 'Right-click' },
    ...TWO_FINGER_HINTS,
  ],
};

export function GestureGuide({ onClose }: { onClose(): void }) {
  const { pointerMode } = useSnapshot(useClient().settings.state);
  const hasTwoColumns = useIsShortScreen();
  useAnnouncement(TITLE);
  return (
    <OverlayCard
      maxWidth={hasTwoColumns ? 620 : 360}
      action={<Button label="Got it" onPress={onClose} />}
    >
      <Text role="heading" variant="heading">
        {TITLE}
      </Text>
      <Text variant="secondary" color="textSecondary">
        See this again under Layout in the toolbar.
      </Text>
      <View style={styles.hints}>
        {HINTS[pointerMode].map(({ icon, gesture, result }) => (
          <View key={gesture} accessible style={[styles.hint, hasTwoColumns && styles.halfWidth]}>
            <IconTile icon={icon} size={40} />
            <View style={styles.labels}>
              <Text variant="label">{gesture}</Text>
              <Text variant="secondary" color="textSecondary">
                {result}
              </Text>
            </View>
          </View>
        ))}
      </View>
    </OverlayCard>
  );
}

const styles = StyleSheet.create({
  hints: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md, marginTop: spacing.lg },
  hint: { width: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  halfWidth: { width: '50%' },
  labels: { flex: 1 },
});
