import { test as baseTest } from 'vitest';

import type { Desktop } from '../../../apps/companion/src/desktop/desktop';
import { startTestCompanion } from '../../../dev/fakes/companion/start-test-companion';
import { openX11Desktop } from './open-desktop';
import { type PhoneSession, startPhoneSession } from './phone-session';
import { VirtualDesktop } from './virtual-desktop';

interface Fixtures {
  virtualDesktop: VirtualDesktop;
  desktop: Desktop;
  /** Streams a window through the real companion to the phone's real client. */
  startSession: (
    windowId: number,
    options?: Parameters<typeof startPhoneSession>[2],
  ) => Promise<PhoneSession>;
}

/** Gives each test a display of its own. */
export const test = baseTest.extend<Fixtures>({
  // Vitest reads a fixture's dependencies from this pattern, so it cannot be omitted.
  // eslint-disable-next-line no-empty-pattern
  async virtualDesktop({}, provideFixture) {
    const virtualDesktop = await VirtualDesktop.start();
    await provideFixture(virtualDesktop);
    await virtualDesktop.close();
  },

  async desktop({ virtualDesktop }, provideFixture) {
    const desktop = await openX11Desktop(virtualDesktop);
    await provideFixture(desktop);
    await desktop.close();
  },

  async startSession({ desktop }, provideFixture) {
    const testCompanion = await startTestCompanion({ desktop });
    const sessions: PhoneSession[] = [];
    await provideFixture(async (windowId, options) => {
      const session = await startPhoneSession(testCompanion.companion, windowId, options);
      sessions.push(session);
      return session;
    });
    for (const { controller } of sessions) controller.close();
    await testCompanion.close();
  },
});
