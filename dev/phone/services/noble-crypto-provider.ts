import { gcm } from '@noble/ciphers/aes.js';
import { x25519 } from '@noble/curves/ed25519.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { randomBytes } from '@noble/hashes/utils.js';
import type { CryptoProvider } from '@remote-mac/protocol';

/** Web Crypto is asynchronous, and CryptoProvider is not. */
export const nobleCryptoProvider: CryptoProvider = {
  getRandomBytes: (byteCount) => randomBytes(byteCount),
  computeSha256: (data) => sha256(data),
  computeHmacSha256: (key, data) => hmac(sha256, key, data),
  computeX25519: (privateKey, publicKey) => x25519.getSharedSecret(privateKey, publicKey),
  encryptAesGcm: ({ key, iv, associatedData }, plaintext) =>
    gcm(key, iv, associatedData).encrypt(plaintext),
  decryptAesGcm: ({ key, iv, associatedData }, ciphertext) =>
    gcm(key, iv, associatedData).decrypt(ciphertext),
};
