import type { Companion } from '../../apps/companion/src/companion';
import type { FakeDesktop } from '../../dev/fakes/desktop/fake-desktop';

interface Blocker {
  name: string;
  heading: RegExp;
  setActive(isActive: boolean): unknown;
}

/** Each condition that blocks the host, with the heading that the phone shows for it. */
export function listBlockers(companion: Companion, desktop: FakeDesktop): Blocker[] {
  return [
    { name: 'locked', heading: /is locked$/, setActive: (isActive) => desktop.setLocked(isActive) },
    { name: 'asleep', heading: /is asleep$/, setActive: (isActive) => desktop.setAsleep(isActive) },
    {
      name: 'screen-recording-missing',
      heading: /^Screen Recording/,
      setActive: (isActive) =>
        desktop.setPermission('screenRecording', isActive ? 'denied' : 'granted'),
    },
    {
      name: 'accessibility-missing',
      heading: /^Accessibility/,
      setActive: (isActive) =>
        desktop.setPermission('accessibility', isActive ? 'denied' : 'granted'),
    },
    {
      name: 'pairing-in-progress',
      heading: /is pairing a phone$/,
      setActive: (isActive) => (isActive ? companion.createOffer() : companion.cancelOffer()),
    },
  ];
}
