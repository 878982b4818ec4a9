import { expect, it } from 'vitest';

import { detectSimulator } from './detect-simulator';

const EMULATOR = {
  executablePath: '/Users/a b/sdk/emulator/qemu/darwin-aarch64/qemu-system-aarch64',
};

it.each([
  [{}, { bundleId: 'com.apple.iphonesimulator' }, { type: 'simulator' }],
  [{}, { bundleId: 'com.apple.dt.Devices' }, { type: 'deviceHub' }],
  [{ ownerName: 'DeviceHub' }, {}, { type: 'deviceHub' }],
  [
    { title: 'Android Emulator - Pixel_9:5556' },
    EMULATOR,
    { type: 'android', serial: 'emulator-5556', adbPath: '/Users/a b/sdk/platform-tools/adb' },
  ],
  [{ title: 'Extended Controls' }, EMULATOR, null],
  [{ title: 'Android Emulator - Pixel_9:5556' }, { bundleId: 'com.apple.Safari' }, null],
])('detects the window %j of the app %j', (window, application, expected) => {
  expect(detectSimulator({ title: '', ownerName: '', ...window }, application)).toEqual(expected);
});
