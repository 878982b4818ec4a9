import { render, screen, waitFor } from '@testing-library/react-native';
import { getDefaultCameraDevice } from 'react-native-vision-camera';

import { Scanner } from './scanner';

// Each fake output exposes its library's callback as `reportCodes`.
jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  getDefaultCameraDevice: jest.fn(),
  isScannedCode: (object) => 'value' in object,
  useObjectOutput: ({ onObjectsScanned }) => ({
    reportCodes: (texts) => onObjectsScanned(texts.map((value) => ({ value }))),
  }),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: ({ onBarcodeScanned }) => ({
    reportCodes: (texts) => onBarcodeScanned(texts.map((rawValue) => ({ rawValue }))),
  }),
}));

function renderScanner() {
  const callbacks = { onScan: jest.fn(), onUnavailable: jest.fn() };
  render(<Scanner isActive {...callbacks} />);
  return callbacks;
}

const findCamera = () => waitFor(() => screen.UNSAFE_getByType('Camera'));

it('reports the text of a code, and nothing for a frame without one', async () => {
  getDefaultCameraDevice.mockResolvedValue({ id: 'back' });
  const { onScan } = renderScanner();
  const [output] = (await findCamera()).props.outputs;

  output.reportCodes([]);
  output.reportCodes(['pairing code']);

  expect(onScan.mock.calls).toEqual([['pairing code']]);
});

it('reports a device without a back camera', async () => {
  getDefaultCameraDevice.mockResolvedValue(undefined);
  const { onUnavailable } = renderScanner();

  await waitFor(() => expect(onUnavailable).toHaveBeenCalledTimes(1));
});

it('reports a camera that fails after it has opened', async () => {
  getDefaultCameraDevice.mockResolvedValue({ id: 'back' });
  const { onUnavailable } = renderScanner();

  (await findCamera()).props.onError(new Error('Camera disabled by policy'));

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});
