import { useEffect, useEffectEvent, useState } from 'react';
import { Camera, getDefaultCameraDevice, type CameraDevice } from 'react-native-vision-camera';

import type { ScannerProps } from '../../services';
import { useQrOutput } from './use-qr-output';

export function Scanner({ isActive, onScan, onUnavailable, style }: ScannerProps) {
  const [device, setDevice] = useState<CameraDevice>();
  const output = useQrOutput(onScan);
  const reportUnavailable = useEffectEvent(onUnavailable);

  // useCameraDevice returns undefined both while it loads and when there is no camera.
  useEffect(() => {
    let isMounted = true;
    void getDefaultCameraDevice('back')
      .catch(() => undefined)
      .then((backCamera) => {
        if (!isMounted) return;
        if (backCamera) setDevice(backCamera);
        else reportUnavailable();
      });
    return () => {
      isMounted = false;
    };
  }, []);

  if (!device) return null;
  return (
    <Camera
      device={device}
      isActive={isActive}
      outputs={[output]}
      resizeMode="cover"
      onError={() => onUnavailable()}
      style={style}
    />
  );
}
