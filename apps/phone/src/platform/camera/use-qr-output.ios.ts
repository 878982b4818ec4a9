import {
  isScannedCode,
  useObjectOutput,
  type CameraOutput,
  type ScannedObjectType,
} from 'react-native-vision-camera';

// A new array would create a new output.
const OBJECT_TYPES: ScannedObjectType[] = ['qr'];

/** Scans with AVFoundation, so the iOS app does not link ML Kit. */
export function useQrOutput(onScan: (text: string) => void): CameraOutput {
  return useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned(objects) {
      const text = objects.find(isScannedCode)?.value;
      if (text) onScan(text);
    },
  });
}
