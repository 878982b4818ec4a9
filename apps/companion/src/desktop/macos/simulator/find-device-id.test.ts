import { expect, it } from 'vitest';

import { findDeviceId } from './find-device-id';

const listDevices = async () =>
  JSON.stringify({
    devices: {
      'com.apple.CoreSimulator.SimRuntime.iOS-26-0': [{ name: 'iPhone 17', udid: 'A' }],
      'com.apple.CoreSimulator.SimRuntime.iOS-27-1': [
        { name: 'iPhone 17', udid: 'B' },
        { name: 'iPhone 17 Pro', udid: 'C' },
      ],
    },
  });

it.each([
  ['iPhone 17 Pro', 'C'],
  ['iPhone 17 Pro – iOS 27.1', 'C'],
  ['iPhone 17 – iOS 26.0', 'A'],
])('finds the device of the title "%s"', async (title, expected) => {
  expect(await findDeviceId(listDevices, title)).toBe(expected);
});

it.each(['iPhone 17', 'iPad'])('refuses to guess for the title "%s"', async (title) => {
  await expect(findDeviceId(listDevices, title)).rejects.toMatchObject({ code: 'UNSUPPORTED' });
});
