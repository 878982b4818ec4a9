import type { Session, Settings } from '@remote-mac/client';
import { spacing } from '@remote-mac/theme';
import Pointer from 'lucide-react-native/icons/pointer';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';

import { useClient } from '../../../contexts';
import { Button } from '../../../ui/button';
import { Separator } from '../../../ui/card';
import { IconButton } from '../../../ui/icon-button';
import { LayoutModeControl } from '../../../ui/layout-mode-control';
import { Notice } from '../../../ui/notice';
import { SegmentedControl } from '../../../ui/segmented-control';
import { SwitchRow } from '../../../ui/switch-row';
import { useSaveAction } from '../../../ui/use-save-action';
import { FloatingSurface } from '../floating-surface';

const MENU_WIDTH = 304;
const ZOOM_STEP = 1.25;
const POINTER_MODES = [
  { value: 'touch', label: 'Touch' },
  { value: 'trackpad', label: 'Trackpad' },
] as const;

interface Props {
  session: Session;
  maxHeight: number;
  onShowGuide(): void;
}

export function LayoutMenu({ session, maxHeight, onShowGuide }: Props) {
  const { settings } = useClient();
  const { pointerMode } = useSnapshot(settings.state);
  const { view, shouldResizeWindow } = useSnapshot(session.state);
  const { runSave, errorMessage } = useSaveAction();

  function setPointerMode(mode: Settings['pointerMode']) {
    void runSave(() => settings.updateSettings({ pointerMode: mode }));
  }

  function multiplyZoom(factor: number) {
    session.setView({ layoutMode: view.layoutMode, zoom: view.zoom * factor });
  }

  return (
    <FloatingSurface shape="card" style={[styles.menu, { maxHeight }]}>
      <ScrollView alwaysBounceVertical={false}>
        <View style={styles.section}>
          <LayoutModeControl
            label="Layout mode"
            value={view.layoutMode}
            onChange={(layoutMode) => session.setView({ layoutMode, zoom: 1 })}
          />
        </View>
        <Separator />
        <SwitchRow
          title="Resize window to phone"
          value={shouldResizeWindow}
          onChange={(value) => session.setShouldResizeWindow(value)}
        />
        <Separator />
        <View style={styles.section}>
          <SegmentedControl
            label="Pointer"
            options={POINTER_MODES}
            value={pointerMode}
            onChange={setPointerMode}
          />
        </View>
        {errorMessage !== undefined && <Notice tone="danger" message={errorMessage} />}
        <Separator />
        <View style={styles.footer}>
          <IconButton icon={ZoomOut} label="Zoom out" onPress={() => multiplyZoom(1 / ZOOM_STEP)} />
          <IconButton icon={ZoomIn} label="Zoom in" onPress={() => multiplyZoom(ZOOM_STEP)} />
          <Button
            label="Gestures"
            icon={Pointer}
            variant="plain"
            size="small"
            onPress={onShowGuide}
            style={styles.guideButton}
          />
        </View>
      </ScrollView>
    </FloatingSurface>
  );
}

const styles = StyleSheet.create({
  menu: { width: MENU_WIDTH, overflow: 'hidden' },
  section: { padding: spacing.sm },
  footer: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  guideButton: { marginLeft: 'auto', flexShrink: 1 },
});
