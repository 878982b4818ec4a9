import { z } from 'zod';

import { DesktopError } from '../../desktop-error';
import type { RunProgram } from '../run-program';

export const XCRUN_PATH = '/usr/bin/xcrun';

const deviceListSchema = z.object({
  /** By runtime: `com.apple.CoreSimulator.SimRuntime.iOS-27-1`. */
  devices: z.record(z.string(), z.array(z.object({ name: z.string(), udid: z.string() }))),
});

/** The UDID of the booted device that a window title such as "iPhone 17 – iOS 27.1" names. */
export async function findDeviceId(runProgram: RunProgram, windowTitle: string): Promise<string> {
  const output = await runProgram(XCRUN_PATH, ['simctl', 'list', 'devices', 'booted', '-j']);
  const runtimes = Object.entries(deviceListSchema.parse(JSON.parse(output)).devices);
  const devices = runtimes.flatMap(([runtime, entries]) =>
    entries.map((entry) => ({ ...entry, runtime })),
  );
  const [, name = windowTitle, version = ''] = /^(.+) [–—] \D*([\d.]+)$/.exec(windowTitle) ?? [];
  const nameMatches = devices.filter((device) => device.name === name);
  const matches =
    nameMatches.length > 1
      ? nameMatches.filter(({ runtime }) => runtime.endsWith(`-${version.replaceAll('.', '-')}`))
      : nameMatches;
  const [device] = matches;
  if (!device || matches.length > 1) {
    throw new DesktopError('UNSUPPORTED', `${matches.length} booted devices match the window`);
  }
  return device.udid;
}
