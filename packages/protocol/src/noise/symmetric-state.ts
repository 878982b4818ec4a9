import { concatBytes, encodeUtf8 } from '../bytes';
import type { CryptoProvider } from '../crypto/crypto-provider';
import { ProtocolError } from '../protocol-error';
import { CipherState } from './cipher-state';

export const NOISE_PROTOCOL_NAME = 'Noise_XX_25519_AESGCM_SHA256';
const HASH_BYTES = 32;

/** The handshake's chaining key and transcript hash (Noise specification, section 5.2). */
export class SymmetricState {
  private hash: Uint8Array = new Uint8Array(HASH_BYTES);
  private chainingKey: Uint8Array;
  private cipher: CipherState | null = null;

  constructor(
    private readonly cryptoProvider: CryptoProvider,
    prologue: Uint8Array,
  ) {
    this.hash.set(encodeUtf8(NOISE_PROTOCOL_NAME));
    this.chainingKey = this.hash;
    this.mixHash(prologue);
  }

  get handshakeHash(): Uint8Array {
    return this.hash;
  }

  mixHash(data: Uint8Array): void {
    this.hash = this.cryptoProvider.computeSha256(concatBytes([this.hash, data]));
  }

  /** MixKey(DH(privateKey, publicKey)). */
  mixSharedSecret(privateKey: Uint8Array, publicKey: Uint8Array): void {
    let sharedSecret: Uint8Array;
    try {
      sharedSecret = this.cryptoProvider.computeX25519(privateKey, publicKey);
    } catch (cause) {
      throw new ProtocolError('Handshake holds an invalid public key', { cause });
    }
    const [chainingKey, key] = this.deriveKeys(sharedSecret);
    this.chainingKey = chainingKey;
    this.cipher = new CipherState(this.cryptoProvider, key);
  }

  encryptAndHash(plaintext: Uint8Array): Uint8Array {
    const ciphertext = this.cipher ? this.cipher.encryptMessage(plaintext, this.hash) : plaintext;
    this.mixHash(ciphertext);
    return ciphertext;
  }

  decryptAndHash(ciphertext: Uint8Array): Uint8Array {
    const plaintext = this.cipher ? this.cipher.decryptMessage(ciphertext, this.hash) : ciphertext;
    this.mixHash(ciphertext);
    return plaintext;
  }

  splitCiphers(): { initiatorCipher: CipherState; responderCipher: CipherState } {
    const [initiatorKey, responderKey] = this.deriveKeys(new Uint8Array(0));
    return {
      initiatorCipher: new CipherState(this.cryptoProvider, initiatorKey),
      responderCipher: new CipherState(this.cryptoProvider, responderKey),
    };
  }

  /** HKDF with two outputs (section 4.3). */
  private deriveKeys(inputKeyMaterial: Uint8Array): [Uint8Array, Uint8Array] {
    const provider = this.cryptoProvider;
    const temporaryKey = provider.computeHmacSha256(this.chainingKey, inputKeyMaterial);
    const firstKey = provider.computeHmacSha256(temporaryKey, Uint8Array.of(1));
    const secondKey = provider.computeHmacSha256(
      temporaryKey,
      concatBytes([firstKey, Uint8Array.of(2)]),
    );
    return [firstKey, secondKey];
  }
}
