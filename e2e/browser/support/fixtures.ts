import { test as baseTest, expect } from '@playwright/test';
import { systemClock } from '@remote-mac/protocol';

import type { Companion } from '../../../apps/companion/src/companion';
import type { CompanionOptions } from '../../../apps/companion/src/start-companion';
import { startTestCompanion } from '../../../dev/fakes/companion/start-test-companion';
import { FakeDesktop } from '../../../dev/fakes/desktop/fake-desktop';
import { Phone } from './phone';

interface Fixtures {
  desktop: FakeDesktop;
  /** Set it with `test.use`. A `desktop` in it replaces the `desktop` fixture's. */
  companionOptions: Partial<CompanionOptions>;
  /** The real companion, in the test's process. */
  companion: Companion;
  phone: Phone;
}

export const test = baseTest.extend<Fixtures>({
  companionOptions: [{}, { option: true }],

  // Playwright reads a fixture's dependencies from this pattern, so it cannot be omitted.
  // eslint-disable-next-line no-empty-pattern
  async desktop({}, provideFixture) {
    await provideFixture(new FakeDesktop({ clock: systemClock }));
  },

  async companion({ desktop, companionOptions }, provideFixture) {
    const testCompanion = await startTestCompanion({ desktop, ...companionOptions });
    await provideFixture(testCompanion.companion);
    await testCompanion.close();
  },

  async phone({ page }, provideFixture) {
    const pageErrors: string[] = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
    await provideFixture(new Phone(page));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
