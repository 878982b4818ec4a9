import type { HostController } from '@remote-mac/client';
import type { RunningWindow } from '@remote-mac/protocol';
import { onTestFinished } from 'vitest';

import {
  startTestCompanion,
  type TestCompanion,
} from '../../dev/fakes/companion/start-test-companion';
import {
  connectNodeClient,
  pairNodeClient,
  type PairedNodeClient,
} from '../../dev/node-client/node-client';

export interface PairedSetup extends TestCompanion {
  phone: PairedNodeClient;
}

export function isEditorWindow({ appName }: RunningWindow): boolean {
  return appName === 'Editor';
}

/** The real companion on `FakeDesktop`, and the real client paired with it. Closed after the test. */
export async function startPairedSetup(
  addresses: string[] = ['192.168.1.24'],
): Promise<PairedSetup> {
  const testCompanion = await startTestCompanion({ listAddresses: () => addresses });
  onTestFinished(() => testCompanion.close());
  return { ...testCompanion, phone: await pairNodeClient(testCompanion.companion) };
}

/** Closed after the test. */
export async function connectPhone(phone: PairedNodeClient): Promise<HostController> {
  const controller = await connectNodeClient(phone);
  onTestFinished(() => controller.close());
  return controller;
}
