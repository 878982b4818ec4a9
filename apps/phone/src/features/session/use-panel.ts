import { useCallback, useState } from 'react';

import { useClient } from '../../contexts';

/** What is open over the window. Opening one closes the other. */
export type Panel = 'keyboard' | 'menus' | 'clipboard' | 'layout' | 'guide';

/** The panel is hidden while the stream is interrupted, and returns with it. */
export function usePanel(isStreaming: boolean, isSimulator: boolean) {
  const { settings } = useClient();
  const [chosenPanel, setPanel] = useState<Panel | null>(
    settings.state.hasSeenGestureGuide || isSimulator ? null : 'guide',
  );
  const panel = isStreaming ? chosenPanel : null;

  const closePanel = useCallback(() => {
    // The keyboard reports that it closed after the panel that replaced it has opened.
    setPanel((currentPanel) => (currentPanel === panel ? null : currentPanel));
    if (panel !== 'guide') return;
    // After a failed write, the guide only appears once more.
    settings.updateSettings({ hasSeenGestureGuide: true }).catch(() => undefined);
  }, [panel, settings]);

  return { panel, setPanel, closePanel };
}
