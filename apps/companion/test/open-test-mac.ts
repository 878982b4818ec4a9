import { onTestFinished } from 'vitest';

import { startTestMac } from '../../../dev/fakes/macos/start-test-mac';

/** A `MacDesktop` on its test double, closed when the test ends. `fake` is what the double serves. */
export async function openTestMac(options?: Parameters<typeof startTestMac>[0]) {
  const mac = await startTestMac(options);
  onTestFinished(mac.close);
  const fake = mac.app.desktop;
  return { ...mac, fake, editorId: fake.editor.windowId };
}
