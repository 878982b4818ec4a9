import { hex } from '@scure/base';

import { concatBytes, encodeBase64 } from '../bytes';
import { TAG_BYTES, type CryptoProvider } from './crypto-provider';

interface Digest {
  update(data: Uint8Array): unknown;
  digest(): Uint8Array;
}

interface GcmCipher {
  setAAD(data: Uint8Array): unknown;
  update(data: Uint8Array): Uint8Array;
  final(): Uint8Array;
}

/** The part of `node:crypto` that react-native-quick-crypto also implements. */
export interface CryptoModule<Key> {
  randomBytes(byteCount: number): Uint8Array;
  createHash(algorithm: 'sha256'): Digest;
  createHmac(algorithm: 'sha256', key: Uint8Array): Digest;
  createPrivateKey(pem: string): Key;
  createPublicKey(pem: string): Key;
  diffieHellman(keys: { privateKey: Key; publicKey: Key }): unknown;
  createCipheriv(
    algorithm: 'aes-256-gcm',
    key: Uint8Array,
    iv: Uint8Array,
  ): GcmCipher & { getAuthTag(): Uint8Array };
  createDecipheriv(
    algorithm: 'aes-256-gcm',
    key: Uint8Array,
    iv: Uint8Array,
  ): GcmCipher & { setAuthTag(tag: Uint8Array): unknown };
}

// RFC 8410: the DER headers that precede a raw X25519 key.
const PKCS8_PREFIX = hex.decode('302e020100300506032b656e04220420');
const SPKI_PREFIX = hex.decode('302a300506032b656e032100');

export function createCryptoProvider<Key>(cryptoModule: CryptoModule<Key>): CryptoProvider {
  return {
    getRandomBytes: (byteCount) => cryptoModule.randomBytes(byteCount),
    computeSha256: (data) => computeDigest(cryptoModule.createHash('sha256'), data),
    computeHmacSha256: (key, data) => computeDigest(cryptoModule.createHmac('sha256', key), data),

    computeX25519(privateKey, publicKey) {
      const sharedSecret = cryptoModule.diffieHellman({
        privateKey: cryptoModule.createPrivateKey(encodePem('PRIVATE', PKCS8_PREFIX, privateKey)),
        publicKey: cryptoModule.createPublicKey(encodePem('PUBLIC', SPKI_PREFIX, publicKey)),
      });
      // react-native-quick-crypto types the result as `Buffer | void`.
      if (!ArrayBuffer.isView(sharedSecret)) throw new Error('diffieHellman returned no secret');
      return new Uint8Array(sharedSecret.buffer, sharedSecret.byteOffset, sharedSecret.byteLength);
    },

    encryptAesGcm({ key, iv, associatedData }, plaintext) {
      const cipher = cryptoModule.createCipheriv('aes-256-gcm', key, iv);
      if (associatedData.length > 0) cipher.setAAD(associatedData);
      return concatBytes([cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
    },

    decryptAesGcm({ key, iv, associatedData }, ciphertext) {
      // Both modules accept truncated tags, so the length is enforced here.
      const tagOffset = ciphertext.length - TAG_BYTES;
      if (tagOffset < 0)
        throw new Error(`Ciphertext of ${ciphertext.length} bytes has no full tag`);
      const decipher = cryptoModule.createDecipheriv('aes-256-gcm', key, iv);
      if (associatedData.length > 0) decipher.setAAD(associatedData);
      decipher.setAuthTag(ciphertext.subarray(tagOffset));
      const plaintext = decipher.update(ciphertext.subarray(0, tagOffset));
      // GCM is a stream mode: final() verifies the tag and returns no bytes.
      decipher.final();
      return plaintext;
    },
  };
}

function computeDigest(digest: Digest, data: Uint8Array): Uint8Array {
  digest.update(data);
  return digest.digest();
}

function encodePem(label: 'PRIVATE' | 'PUBLIC', derPrefix: Uint8Array, key: Uint8Array): string {
  const body = encodeBase64(concatBytes([derPrefix, key]));
  return `-----BEGIN ${label} KEY-----\n${body}\n-----END ${label} KEY-----\n`;
}
