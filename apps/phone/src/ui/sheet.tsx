import { radii, sizes, spacing } from '@remote-mac/theme';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren } from 'react';
import { Modal, Platform, Pressable, StyleSheet, View, type ModalProps } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './icon-button';
import { Text } from './text';
import { useColors } from './theme';

interface Props extends PropsWithChildren {
  title: string;
  isOpen: boolean;
  onClose(): void;
}

// An iOS modal is portrait only unless it says otherwise.
const ALL_ORIENTATIONS: ModalProps['supportedOrientations'] = [
  'portrait',
  'portrait-upside-down',
  'landscape',
];
const MAX_BOTTOM_SHEET_HEIGHT = 680;

/** The system's page sheet on iOS, and a modal bottom sheet on Android. */
export function Sheet(props: Props) {
  return Platform.OS === 'ios' ? <PageSheet {...props} /> : <BottomSheet {...props} />;
}

function PageSheet({ isOpen, ...contentProps }: Props) {
  const colors = useColors();
  const { left, right } = useSafeAreaInsets();
  return (
    <Modal
      visible={isOpen}
      onRequestClose={contentProps.onClose}
      presentationStyle="pageSheet"
      animationType={useReducedMotion() ? 'fade' : 'slide'}
      allowSwipeDismissal
      supportedOrientations={ALL_ORIENTATIONS}
      backdropColor={colors.background}
    >
      <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.fill}>
        <View style={[styles.fill, { paddingLeft: left, paddingRight: right }]}>
          <SheetContent {...contentProps} />
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

function BottomSheet({ isOpen, ...contentProps }: Props) {
  const colors = useColors();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <Modal
      aria-label={contentProps.title}
      visible={isOpen}
      onRequestClose={contentProps.onClose}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={contentProps.onClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={[
          styles.anchor,
          { marginTop: top + spacing.sm, marginLeft: left, marginRight: right },
        ]}
      >
        <View
          style={[
            styles.bottomSheet,
            { backgroundColor: colors.background, borderColor: colors.separator },
          ]}
        >
          <SheetContent {...contentProps} />
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

function SheetContent({ title, onClose, children }: Omit<Props, 'isOpen'>) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View onAccessibilityEscape={onClose} style={[styles.fill, { paddingBottom: bottom }]}>
      <View style={styles.header}>
        <Text role="heading" variant="heading" numberOfLines={1} style={styles.fill}>
          {title}
        </Text>
        <IconButton icon={X} label="Close" onPress={onClose} />
      </View>
      <View style={styles.fill}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  anchor: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  bottomSheet: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.column,
    maxHeight: MAX_BOTTOM_SHEET_HEIGHT,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card + spacing.sm,
    borderTopRightRadius: radii.card + spacing.sm,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
    paddingLeft: spacing.lg + spacing.xs,
    paddingRight: spacing.lg,
  },
});
