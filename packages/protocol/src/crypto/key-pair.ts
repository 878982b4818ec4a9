import { KEY_BYTES, type CryptoProvider } from './crypto-provider';

export interface KeyPair {
  privateKey: Uint8Array;
  publicKey: Uint8Array;
}

// RFC 7748 section 4.1: the base point has u = 9, little-endian.
const BASE_POINT = new Uint8Array(KEY_BYTES).fill(9, 0, 1);

export function deriveKeyPair(cryptoProvider: CryptoProvider, privateKey: Uint8Array): KeyPair {
  return { privateKey, publicKey: cryptoProvider.computeX25519(privateKey, BASE_POINT) };
}

export function generateKeyPair(cryptoProvider: CryptoProvider): KeyPair {
  return deriveKeyPair(cryptoProvider, cryptoProvider.getRandomBytes(KEY_BYTES));
}
