import { expect, it } from 'vitest';

import { FakeClock } from '../../../../dev/fakes/fake-clock';
import { OfferIssuer } from './offer-issuer';

it('refuses a nonce whose lifetime passed while timers stood still', () => {
  const clock = new FakeClock();
  const issuer = new OfferIssuer(clock, () => undefined);
  issuer.createOffer({ addresses: ['192.168.1.24'] });
  const { nonce } = JSON.parse(issuer.state.code);

  clock.skipTime(119_999);
  expect(issuer.isValidNonce(nonce)).toBe(true);
  clock.skipTime(1);
  expect(issuer.isValidNonce(nonce)).toBe(false);
});
