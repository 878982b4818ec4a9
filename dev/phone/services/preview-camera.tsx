import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';

import type { Camera, ScannerProps } from '../../../apps/phone/src/services';
import { fetchPairingCode } from '../dev-api';
import type { PreviewOptions } from '../preview-api';

const SCAN_INTERVAL_MS = 400;
const SCENE_BACKGROUND = 'radial-gradient(circle at 50% 42%, #39414F, #0B0D11 70%)';

/** Its scanner reads a test's code, the dev companion's current code, or text pasted on the page. */
export function createPreviewCamera(options: PreviewOptions): Camera {
  function Scanner({ isActive, onScan, onUnavailable, style }: ScannerProps) {
    const reportCode = useEffectEvent((text: string | null | undefined) => {
      if (isActive && text) onScan(text);
    });
    const scanScene = useEffectEvent(async () => {
      if (!options.hasCamera) onUnavailable();
      // A stopped dev companion shows no code.
      else reportCode(options.visibleCode ?? (await fetchPairingCode().catch(() => null)));
    });

    useEffect(() => {
      const handlePaste = (event: ClipboardEvent) =>
        reportCode(event.clipboardData?.getData('text'));
      const timer = setInterval(() => scanScene(), SCAN_INTERVAL_MS);
      document.addEventListener('paste', handlePaste);
      return () => {
        clearInterval(timer);
        document.removeEventListener('paste', handlePaste);
      };
    }, []);

    return (
      <View style={style}>
        <div data-testid="camera-scene" style={{ flex: 1, background: SCENE_BACKGROUND }} />
      </View>
    );
  }

  return {
    Scanner,
    getPermission: () => options.cameraPermission,
    async requestPermission() {
      options.cameraPermission = 'granted';
      return options.cameraPermission;
    },
  };
}
