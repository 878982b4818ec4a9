import type { HostController, InputComposer, Session } from '@remote-mac/client';
import type { Size } from '@remote-mac/protocol';
import { spacing } from '@remote-mac/theme';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSnapshot } from 'valtio';

import { useColors } from '../../../ui/theme';
import { useIsShortScreen } from '../../../ui/use-is-short-screen';
import { KeyRow } from '../keyboard/key-row';
import type { Panel } from '../use-panel';
import { LaunchBanner } from './launch-banner';
import { LayoutMenu } from './layout-menu';
import { RefusedInputNotice } from './refused-input-notice';
import { Toolbar } from './toolbar';
import { ToolbarHandle } from './toolbar-handle';

const MAX_POPOVER_WIDTH = 420;

interface Props {
  controller: HostController;
  session: Session;
  composer: InputComposer;
  viewportSize: Size;
  /** The height of the keyboard within the viewport, or null while the user is not typing. */
  keyboardHeight: number | null;
  /** The measured height of the toolbar and the key row. */
  height: number;
  isHidden: boolean;
  panel: Panel | null;
  onHeightChange(height: number): void;
  onPanelChange(panel: Panel | null): void;
  onSwitchApp(): void;
  onDisconnect(): void;
}

/** The controls at the bottom of the screen. They stay above the keyboard. */
export function ControlDock(props: Props) {
  const { controller, session, composer, viewportSize, height, panel, onPanelChange } = props;
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { platform } = useSnapshot(controller.state);
  const { isSimulator } = useSnapshot(session.state).window;
  const [isCollapsed, setIsCollapsed] = useState(false);
  const [keyBarHeight, setKeyBarHeight] = useState(0);
  const handlePosition = useSharedValue({ x: 1, y: 1 });
  const isTyping = panel === 'keyboard';
  // In landscape the keyboard leaves room for one row only.
  const isSingleRow = useIsShortScreen() && isTyping;
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  const barColor = { backgroundColor: colors.surface };
  const heightAboveKeyboard = viewportSize.height - (props.keyboardHeight ?? 0);
  // `height` includes the toolbar until the layout after it collapses, so the handle would jump.
  const handleAreaHeight = heightAboveKeyboard - (isTyping ? keyBarHeight : 0);

  function collapseToolbar() {
    if (panel === 'layout') onPanelChange(null);
    setIsCollapsed(true);
  }

  if (props.isHidden) return null;
  const toolbar = !isCollapsed && (
    <Toolbar
      panel={panel}
      onHome={isSimulator ? () => session.sendInput({ t: 'simulator.home' }) : undefined}
      onPanelChange={onPanelChange}
      onSwitchApp={props.onSwitchApp}
      onDisconnect={props.onDisconnect}
      onCollapse={collapseToolbar}
    />
  );

  return (
    <>
      {panel === 'layout' && (
        <Pressable
          role="button"
          aria-label="Close layout menu"
          onPress={() => onPanelChange(null)}
          style={[StyleSheet.absoluteFill, styles.backdrop, { backgroundColor: colors.scrim }]}
        />
      )}
      <KeyboardStickyView
        pointerEvents="box-none"
        offset={{ opened: insets.bottom }}
        style={styles.dock}
      >
        <View style={styles.popovers}>
          <RefusedInputNotice session={session} />
          {panel === 'layout' ? (
            <LayoutMenu
              session={session}
              maxHeight={heightAboveKeyboard - height - spacing.sm}
              onShowGuide={() => onPanelChange('guide')}
            />
          ) : (
            !isSingleRow && <LaunchBanner controller={controller} />
          )}
        </View>
        <View
          testID="controls"
          onLayout={({ nativeEvent }) => props.onHeightChange(nativeEvent.layout.height)}
          style={[styles.passThrough, isSingleRow && [styles.singleRow, barColor, sideInsets]]}
        >
          {toolbar && <View style={isSingleRow ? undefined : styles.toolbarRow}>{toolbar}</View>}
          {isTyping && (
            <View
              onLayout={({ nativeEvent }) => setKeyBarHeight(nativeEvent.layout.height)}
              style={[styles.keyBar, barColor, !isSingleRow && sideInsets]}
            >
              <KeyRow composer={composer} platform={platform} />
            </View>
          )}
        </View>
        <View style={[styles.homeBar, { height: insets.bottom }, isTyping && barColor]} />
      </KeyboardStickyView>
      {isCollapsed && (
        <View style={[styles.handleArea, insets]}>
          <ToolbarHandle
            areaSize={{ width: viewportSize.width, height: handleAreaHeight }}
            position={handlePosition}
            onExpand={() => setIsCollapsed(false)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // On Android, gestures pass through a view without a background and would click on the desktop.
  backdrop: { opacity: 0.25 },
  dock: { position: 'absolute', right: 0, bottom: 0, left: 0 },
  passThrough: { pointerEvents: 'box-none' },
  popovers: {
    width: '100%',
    maxWidth: MAX_POPOVER_WIDTH,
    alignSelf: 'center',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    pointerEvents: 'box-none',
  },
  toolbarRow: { alignItems: 'center', paddingVertical: spacing.sm, pointerEvents: 'box-none' },
  singleRow: { flexDirection: 'row', alignItems: 'center' },
  keyBar: { flexGrow: 1 },
  homeBar: { pointerEvents: 'none' },
  handleArea: { position: 'absolute', pointerEvents: 'box-none' },
});
