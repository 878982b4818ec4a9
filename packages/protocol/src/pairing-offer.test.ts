import { expect, it } from 'vitest';

import { parsePairingOffer } from './pairing-offer';

const NOW_EPOCH_MS = 1_800_000_000_000;
const OFFER = {
  v: 1,
  hostId: 'k3Fz9',
  hostName: 'Studio',
  addresses: ['192.168.1.24'],
  port: 4800,
  hostPublicKey: 'AAECAwQFBgcICQoLDA0ODxAREhMUFRYXGBkaGxwdHh8=',
  nonce: 'nonce',
  expiresAt: 1_800_000_120,
};

function parseOffer(overrides: object, nowEpochMs = NOW_EPOCH_MS) {
  return parsePairingOffer(JSON.stringify({ ...OFFER, ...overrides }), nowEpochMs);
}

it('reads a valid offer and ignores unknown fields', () => {
  expect(parseOffer({ color: 'blue' })).toEqual({ type: 'valid', offer: OFFER });
});

it('rejects an offer older than 120 s', () => {
  expect(parseOffer({}, NOW_EPOCH_MS + 120_000)).toEqual({ type: 'invalid', reason: 'expired' });
});

it('drops public addresses', () => {
  const result = parseOffer({ addresses: ['203.0.113.9', '100.88.12.7', 'example.com'] });
  expect(result).toMatchObject({ offer: { addresses: ['100.88.12.7'] } });
});

it('rejects an offer with no private address', () => {
  expect(parseOffer({ addresses: ['203.0.113.9'] })).toEqual({
    type: 'invalid',
    reason: 'publicAddress',
  });
});

it('recognizes an offer from a newer version', () => {
  expect(parseOffer({ v: 2, port: undefined })).toEqual({
    type: 'invalid',
    reason: 'newerVersion',
  });
});

it.each(['', 'https://example.com', '{"v":7}', 'null', '[]'])(
  'rejects the foreign code %j',
  (text) => {
    expect(parsePairingOffer(text, NOW_EPOCH_MS)).toEqual({
      type: 'invalid',
      reason: 'notOurCode',
    });
  },
);

it.each([{ hostPublicKey: 'AAAA' }, { port: 0 }, { hostId: '../identity' }])(
  'rejects the field %j',
  (field) => {
    expect(parseOffer(field)).toEqual({ type: 'invalid', reason: 'notOurCode' });
  },
);
