import type { AeadParameters, CryptoProvider } from '../crypto/crypto-provider';
import { ProtocolError } from '../protocol-error';

const IV_BYTES = 12;
const NO_ASSOCIATED_DATA = new Uint8Array(0);

/** One direction's key and nonce counter (Noise specification, section 5.1). */
export class CipherState {
  private nonce = 0;

  constructor(
    private readonly cryptoProvider: CryptoProvider,
    private readonly key: Uint8Array,
  ) {}

  encryptMessage(
    plaintext: Uint8Array,
    associatedData: Uint8Array = NO_ASSOCIATED_DATA,
  ): Uint8Array {
    return this.cryptoProvider.encryptAesGcm(this.takeParameters(associatedData), plaintext);
  }

  /** Throws `ProtocolError` for an altered, replayed or reordered message. */
  decryptMessage(
    ciphertext: Uint8Array,
    associatedData: Uint8Array = NO_ASSOCIATED_DATA,
  ): Uint8Array {
    const parameters = this.takeParameters(associatedData);
    try {
      return this.cryptoProvider.decryptAesGcm(parameters, ciphertext);
    } catch (cause) {
      throw new ProtocolError(`Message ${this.nonce - 1} failed authentication`, { cause });
    }
  }

  private takeParameters(associatedData: Uint8Array): AeadParameters {
    if (this.nonce === Number.MAX_SAFE_INTEGER) throw new ProtocolError('Nonces are exhausted');
    // Section 12.4: 32 zero bits, then the nonce as a big-endian 64-bit integer.
    const iv = new Uint8Array(IV_BYTES);
    const view = new DataView(iv.buffer);
    view.setUint32(4, Math.floor(this.nonce / 2 ** 32));
    view.setUint32(8, this.nonce % 2 ** 32);
    this.nonce += 1;
    return { key: this.key, iv, associatedData };
  }
}
