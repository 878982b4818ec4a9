import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useEffect, useState } from 'react';

import { useServices } from '../../contexts';
import { BlockingState } from '../../ui/blocking-state';
import { Button } from '../../ui/button';
import { OpenSettingsButton } from '../../ui/open-settings-button';
import { DarkScheme } from '../../ui/theme';
import { PairFrame } from './pair-frame';
import { Viewfinder } from './viewfinder';

/** The camera, or the reason why it cannot be shown. */
export function ScanStep({ onScan }: { onScan(text: string): void }) {
  const { permission, requestPermission } = useCameraPermission();
  const [isCameraAvailable, setIsCameraAvailable] = useState(true);

  if (permission === 'granted' && isCameraAvailable) {
    return (
      <DarkScheme>
        <Viewfinder onScan={onScan} onUnavailable={() => setIsCameraAvailable(false)} />
      </DarkScheme>
    );
  }
  return (
    <PairFrame>
      {permission === 'undetermined' && (
        <BlockingState
          icon={Camera}
          title="Scan a code to pair"
          message="Remote Mac uses the camera only to read the code on your desktop."
          actions={<Button label="Continue" onPress={requestPermission} />}
        />
      )}
      {permission === 'denied' && (
        <BlockingState
          icon={CameraOff}
          iconColor="warning"
          title="Camera access is off"
          message="Remote Mac needs the camera to read the code on your desktop. Turn it on in Settings."
          actions={<OpenSettingsButton />}
        />
      )}
      {permission === 'granted' && (
        <BlockingState
          icon={CameraOff}
          iconColor="warning"
          title="No camera available"
          message="Pairing needs a working back camera. Close other apps that use it, then try again."
          actions={
            <Button label="Try again" icon={RotateCw} onPress={() => setIsCameraAvailable(true)} />
          }
        />
      )}
    </PairFrame>
  );
}

function useCameraPermission() {
  const { camera, appState } = useServices();
  const [permission, setPermission] = useState(() => camera.getPermission());
  // The user can change the permission in the system settings, and come back.
  useEffect(
    () => appState.subscribe(() => setPermission(camera.getPermission())),
    [appState, camera],
  );
  return { permission, requestPermission: () => camera.requestPermission().then(setPermission) };
}
