export const KEY_BYTES = 32;
export const TAG_BYTES = 16;

export interface AeadParameters {
  key: Uint8Array;
  /** 12 bytes. */
  iv: Uint8Array;
  associatedData: Uint8Array;
}

/** The primitives of `Noise_XX_25519_AESGCM_SHA256`, on raw bytes. */
export interface CryptoProvider {
  getRandomBytes(byteCount: number): Uint8Array;
  computeSha256(data: Uint8Array): Uint8Array;
  computeHmacSha256(key: Uint8Array, data: Uint8Array): Uint8Array;
  /** Throws when `publicKey` has low order. */
  computeX25519(privateKey: Uint8Array, publicKey: Uint8Array): Uint8Array;
  /** Returns the ciphertext followed by its 16-byte tag. */
  encryptAesGcm(parameters: AeadParameters, plaintext: Uint8Array): Uint8Array;
  /** Throws unless `ciphertext` ends with a valid 16-byte tag. */
  decryptAesGcm(parameters: AeadParameters, ciphertext: Uint8Array): Uint8Array;
}
