import type { HostController, Session } from '@remote-mac/client';
import type { Size } from '@remote-mac/protocol';
import { useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSnapshot } from 'valtio';

import { useServices } from '../../contexts';
import { useColors } from '../../ui/theme';
import { useKeepAwake } from '../../use-keep-awake';
import { ClipboardSheet } from '../clipboard/clipboard-sheet';
import { MenuPalette } from '../menu-palette/menu-palette';
import { ControlDock } from './controls/control-dock';
import { GestureGuide } from './controls/gesture-guide';
import { HiddenField } from './keyboard/hidden-field';
import { useInputComposer } from './keyboard/use-input-composer';
import type { SessionNavigation } from './session-navigation';
import { StatusOverlay } from './status/status-overlay';
import { useBackButton } from './use-back-button';
import { usePanel } from './use-panel';
import { WindowStage } from './view/window-stage';

interface Props extends SessionNavigation {
  controller: HostController;
  session: Session;
}

export function SessionContent({ controller, session, onExit, onDisconnect, onPairAgain }: Props) {
  const services = useServices();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { status, window } = useSnapshot(session.state);
  const isStreaming = status.type === 'streaming';
  const { panel, setPanel, closePanel } = usePanel(isStreaming, window.isSimulator);
  const composer = useInputComposer(session);
  const [viewportSize, setViewportSize] = useState<Size | null>(null);
  const [controlsHeight, setControlsHeight] = useState(0);
  const systemKeyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const keyboardHeight =
    panel === 'keyboard' ? Math.max(0, systemKeyboardHeight - insets.bottom) : null;

  useKeepAwake(status.type !== 'ended');
  useBackButton(isStreaming, panel === null ? confirmExit : closePanel);

  /** With gesture navigation, a drag that starts at the screen's edge is also Back. */
  async function confirmExit() {
    const isConfirmed = await services.confirmAction({
      title: `Leave ${window.appName}?`,
      message: 'It keeps running on the desktop.',
      confirmLabel: 'Leave',
      isDestructive: false,
    });
    if (isConfirmed) onExit();
  }

  /** The app can have been rebuilt since the session ended, and then has a new window. */
  function reconnectSession() {
    controller.startSession(controller.findResumableWindow() ?? session.state.window);
  }

  function measureViewport({ nativeEvent }: LayoutChangeEvent) {
    const { width, height } = nativeEvent.layout;
    if (width > 0 && height > 0) setViewportSize({ width, height });
  }

  const isCovered = !isStreaming || panel === 'guide';
  return (
    <View style={[styles.screen, { backgroundColor: colors.black }]}>
      {/* Never flattened: `aria-hidden` would then reparent the video and destroy its surface. */}
      <View collapsable={false} aria-hidden={isCovered} style={styles.screen}>
        <View testID="viewport" onLayout={measureViewport} style={[styles.viewport, insets]}>
          {viewportSize && (
            <WindowStage
              session={session}
              composer={composer}
              viewportSize={viewportSize}
              keyboardHeight={keyboardHeight}
              controlsHeight={controlsHeight}
            />
          )}
        </View>
        {panel === 'keyboard' && <HiddenField composer={composer} onClose={closePanel} />}
        {viewportSize && (
          <ControlDock
            controller={controller}
            session={session}
            composer={composer}
            viewportSize={viewportSize}
            keyboardHeight={keyboardHeight}
            height={controlsHeight}
            isHidden={isCovered}
            panel={panel}
            onPanelChange={setPanel}
            onHeightChange={setControlsHeight}
            onSwitchApp={onExit}
            onDisconnect={onDisconnect}
          />
        )}
      </View>
      {panel === 'guide' && <GestureGuide onClose={closePanel} />}
      <MenuPalette
        hostId={controller.hostId}
        session={session}
        isOpen={panel === 'menus'}
        onClose={closePanel}
      />
      <ClipboardSheet
        controller={controller}
        session={session}
        isOpen={panel === 'clipboard'}
        onClose={closePanel}
      />
      <StatusOverlay
        session={session}
        onReconnect={reconnectSession}
        onExit={onExit}
        onPairAgain={onPairAgain}
        onDisconnect={onDisconnect}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  viewport: { position: 'absolute', overflow: 'hidden' },
});
