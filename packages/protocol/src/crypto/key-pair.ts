import { hex } from '@scure/base';

import { KEY_BYTES, type CryptoProvider } from './crypto-provider';

export interface KeyPair {
  privateKey: Uint8Array;
  publicKey: Uint8Array;
}

const FINGERPRINT_BYTES = 16;
// RFC 7748 section 4.1: the base point has u = 9, little-endian.
const BASE_POINT = new Uint8Array(KEY_BYTES).fill(9, 0, 1);

export function deriveKeyPair(cryptoProvider: CryptoProvider, privateKey: Uint8Array): KeyPair {
  return { privateKey, publicKey: cryptoProvider.computeX25519(privateKey, BASE_POINT) };
}

export function generateKeyPair(cryptoProvider: CryptoProvider): KeyPair {
  return deriveKeyPair(cryptoProvider, cryptoProvider.getRandomBytes(KEY_BYTES));
}

/** The first 16 bytes of the key's SHA-256, in groups of four hexadecimal digits. */
export function formatKeyFingerprint(
  cryptoProvider: CryptoProvider,
  publicKey: Uint8Array,
): string {
  const digits = hex.encode(cryptoProvider.computeSha256(publicKey).subarray(0, FINGERPRINT_BYTES));
  return digits.toUpperCase().replace(/(.{4})(?=.)/g, '$1 ');
}
