import path from 'node:path';

import type { ApplicationInfo, WindowInfo } from '../bridge/message-values';

const SIMULATOR_BUNDLE_ID = 'com.apple.iphonesimulator';
const DEVICE_HUB_BUNDLE_ID = 'com.apple.dt.Devices';
/** The emulator is `<sdk>/emulator/qemu/<platform>/qemu-system-<architecture>`. */
const EMULATOR_PATH = /^(?<sdkDirectory>.+)\/emulator\/qemu\/[^/]+\/qemu-system-[^/]+$/;
const EMULATOR_TITLE = /^Android Emulator - .+:(?<port>\d+)$/;

/** Device Hub replaces Simulator from Xcode 27. */
export type Simulator =
  | { type: 'simulator' }
  | { type: 'deviceHub' }
  | { type: 'android'; serial: string; adbPath: string };

/** By the owner, because Catalyst apps have the same Accessibility elements as a simulator. */
export function detectSimulator(
  { title, ownerName }: Pick<WindowInfo, 'title' | 'ownerName'>,
  { bundleId, executablePath = '' }: Pick<ApplicationInfo, 'bundleId' | 'executablePath'>,
): Simulator | null {
  if (bundleId === SIMULATOR_BUNDLE_ID) return { type: 'simulator' };
  // Device Hub starts through a launcher, so its process can lack a bundle id.
  if (bundleId === DEVICE_HUB_BUNDLE_ID || (!bundleId && ownerName === 'DeviceHub')) {
    return { type: 'deviceHub' };
  }
  const sdkDirectory = EMULATOR_PATH.exec(executablePath)?.groups?.sdkDirectory;
  const port = EMULATOR_TITLE.exec(title)?.groups?.port;
  if (!sdkDirectory || !port) return null;
  // An app that Finder opened lacks the shell's PATH and ANDROID_HOME.
  const adbPath = path.join(sdkDirectory, 'platform-tools', 'adb');
  return { type: 'android', serial: `emulator-${port}`, adbPath };
}
