import { expect, it } from 'vitest';

import { nodeCryptoProvider } from '../../../../dev/fakes/node-crypto-provider';
import { deriveKeyPair, formatKeyFingerprint } from './key-pair';

const PARAMETERS = {
  key: new Uint8Array(32),
  iv: new Uint8Array(12),
  associatedData: new Uint8Array(0),
};

it('derives the public key of RFC 7748 section 6.1', () => {
  const privateKey = Buffer.from(
    '77076d0a7318a57d3c16c17251b26645df4c2f87ebc0992ab177fba51db92c2a',
    'hex',
  );
  expect(Buffer.from(deriveKeyPair(nodeCryptoProvider, privateKey).publicKey).toString('hex')).toBe(
    '8520f0098930a754748b7ddcb43ef75a0dbf3a0d26381af4eba4a98eaa9b4e6a',
  );
});

it('refuses a valid tag that is truncated to 12 bytes', () => {
  const tag = nodeCryptoProvider.encryptAesGcm(PARAMETERS, new Uint8Array(0));
  expect(() => nodeCryptoProvider.decryptAesGcm(PARAMETERS, tag.subarray(0, 12))).toThrow(
    'no full tag',
  );
});

it('formats a fingerprint from the SHA-256 of the key', () => {
  expect(formatKeyFingerprint(nodeCryptoProvider, new Uint8Array(32))).toBe(
    '6668 7AAD F862 BD77 6C8F C18B 8E9F 8E20',
  );
});
