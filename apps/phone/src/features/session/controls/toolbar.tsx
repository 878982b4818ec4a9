import { spacing } from '@remote-mac/theme';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Clipboard from 'lucide-react-native/icons/clipboard';
import Command from 'lucide-react-native/icons/command';
import House from 'lucide-react-native/icons/house';
import Keyboard from 'lucide-react-native/icons/keyboard';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Power from 'lucide-react-native/icons/power';
import Scan from 'lucide-react-native/icons/scan';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { IconButton } from '../../../ui/icon-button';
import { FloatingSurface } from '../floating-surface';
import type { Panel } from '../use-panel';

/** Narrower screens have room for the seven touch targets only. */
const MIN_WIDTH_FOR_GAPS = 370;

interface Props {
  panel: Panel | null;
  /** Given for a simulator, where Home replaces the layout menu. */
  onHome?: () => void;
  onPanelChange(panel: Panel | null): void;
  onSwitchApp(): void;
  onDisconnect(): void;
  onCollapse(): void;
}

export function Toolbar({
  panel,
  onHome,
  onPanelChange,
  onSwitchApp,
  onDisconnect,
  onCollapse,
}: Props) {
  const hasGaps = useWindowDimensions().width >= MIN_WIDTH_FOR_GAPS;

  function getToggleProps(target: Panel) {
    const isSelected = panel === target;
    return { isSelected, onPress: () => onPanelChange(isSelected ? null : target) };
  }

  return (
    <FloatingSurface
      role="toolbar"
      aria-label="Session"
      style={[styles.bar, hasGaps && styles.spaced]}
    >
      <IconButton
        variant="plain"
        icon={Keyboard}
        label="Keyboard"
        {...getToggleProps('keyboard')}
      />
      <IconButton variant="plain" icon={Command} label="Menus" {...getToggleProps('menus')} />
      <IconButton
        variant="plain"
        icon={Clipboard}
        label="Clipboard"
        {...getToggleProps('clipboard')}
      />
      {onHome ? (
        <IconButton variant="plain" icon={House} label="Home" onPress={onHome} />
      ) : (
        <IconButton variant="plain" icon={Scan} label="Layout" {...getToggleProps('layout')} />
      )}
      <IconButton variant="plain" icon={LayoutGrid} label="Switch app" onPress={onSwitchApp} />
      <IconButton
        variant="plain"
        icon={Power}
        label="Disconnect"
        color="danger"
        onPress={onDisconnect}
      />
      <IconButton
        variant="plain"
        icon={ChevronDown}
        label="Hide toolbar"
        color="textSecondary"
        onPress={onCollapse}
      />
    </FloatingSurface>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', padding: 2 },
  spaced: { gap: spacing.xs, padding: spacing.xs },
});
