// The XX pattern. The phone initiates and the host responds:
//
//   message 1  -> e
//   message 2  <- e, ee, s, es
//   message 3  -> s, se
//
// Each step returns the function for the next one, which can be called once.
import { concatBytes, encodeUtf8 } from '../bytes';
import { KEY_BYTES, TAG_BYTES, type CryptoProvider } from '../crypto/crypto-provider';
import { generateKeyPair, type KeyPair } from '../crypto/key-pair';
import { PROTOCOL_VERSION } from '../limits';
import { ProtocolError } from '../protocol-error';
import type { CipherState } from './cipher-state';
import { SymmetricState } from './symmetric-state';

const DEFAULT_PROLOGUE = encodeUtf8(`remote-mac/${PROTOCOL_VERSION}`);
const EMPTY_PAYLOAD = new Uint8Array(0);
const ENCRYPTED_KEY_BYTES = KEY_BYTES + TAG_BYTES;

export interface HandshakeOptions {
  cryptoProvider: CryptoProvider;
  staticKeyPair: KeyPair;
  prologue?: Uint8Array;
  /** The payload of this side's first message. The product sends none. */
  payload?: Uint8Array;
}

export interface TransportCiphers {
  sendCipher: CipherState;
  receiveCipher: CipherState;
  handshakeHash: Uint8Array;
}

export interface InitiatorHandshake {
  message1: Uint8Array;
  readMessage2(message2: Uint8Array): AnsweredHandshake;
}

export interface AnsweredHandshake {
  /** Compare it with the trusted key before writing message 3. */
  remoteStaticKey: Uint8Array;
  payload: Uint8Array;
  writeMessage3(payload: Uint8Array): { message3: Uint8Array; ciphers: TransportCiphers };
}

export interface ResponderHandshake {
  /** The payload of message 1, which is neither encrypted nor authenticated. */
  payload: Uint8Array;
  message2: Uint8Array;
  readMessage3(message3: Uint8Array): {
    remoteStaticKey: Uint8Array;
    payload: Uint8Array;
    ciphers: TransportCiphers;
  };
}

export function initiateHandshake(options: HandshakeOptions): InitiatorHandshake {
  const { cryptoProvider, staticKeyPair } = options;
  const state = new SymmetricState(cryptoProvider, options.prologue ?? DEFAULT_PROLOGUE);
  const ephemeralKeyPair = generateKeyPair(cryptoProvider);
  state.mixHash(ephemeralKeyPair.publicKey);
  const message1 = concatBytes([
    ephemeralKeyPair.publicKey,
    state.encryptAndHash(options.payload ?? EMPTY_PAYLOAD),
  ]);

  function readMessage2(message2: Uint8Array): AnsweredHandshake {
    const [remoteEphemeralKey, encryptedPart] = splitMessage(message2, KEY_BYTES);
    const [encryptedStaticKey, encryptedPayload] = splitMessage(encryptedPart, ENCRYPTED_KEY_BYTES);
    state.mixHash(remoteEphemeralKey);
    state.mixSharedSecret(ephemeralKeyPair.privateKey, remoteEphemeralKey);
    const remoteStaticKey = state.decryptAndHash(encryptedStaticKey);
    state.mixSharedSecret(ephemeralKeyPair.privateKey, remoteStaticKey);
    return {
      remoteStaticKey,
      payload: state.decryptAndHash(encryptedPayload),
      writeMessage3: restrictToOneCall((payload) => {
        const encryptedOwnKey = state.encryptAndHash(staticKeyPair.publicKey);
        state.mixSharedSecret(staticKeyPair.privateKey, remoteEphemeralKey);
        const message3 = concatBytes([encryptedOwnKey, state.encryptAndHash(payload)]);
        const { initiatorCipher, responderCipher } = state.splitCiphers();
        const { handshakeHash } = state;
        return {
          message3,
          ciphers: { sendCipher: initiatorCipher, receiveCipher: responderCipher, handshakeHash },
        };
      }),
    };
  }

  return { message1, readMessage2: restrictToOneCall(readMessage2) };
}

export function answerHandshake(
  options: HandshakeOptions,
  message1: Uint8Array,
): ResponderHandshake {
  const { cryptoProvider, staticKeyPair } = options;
  const state = new SymmetricState(cryptoProvider, options.prologue ?? DEFAULT_PROLOGUE);
  const [remoteEphemeralKey, firstPayload] = splitMessage(message1, KEY_BYTES);
  state.mixHash(remoteEphemeralKey);
  state.mixHash(firstPayload);

  const ephemeralKeyPair = generateKeyPair(cryptoProvider);
  state.mixHash(ephemeralKeyPair.publicKey);
  state.mixSharedSecret(ephemeralKeyPair.privateKey, remoteEphemeralKey);
  const encryptedOwnKey = state.encryptAndHash(staticKeyPair.publicKey);
  state.mixSharedSecret(staticKeyPair.privateKey, remoteEphemeralKey);
  const encryptedOwnPayload = state.encryptAndHash(options.payload ?? EMPTY_PAYLOAD);

  return {
    payload: firstPayload,
    message2: concatBytes([ephemeralKeyPair.publicKey, encryptedOwnKey, encryptedOwnPayload]),
    readMessage3: restrictToOneCall((message3) => {
      const [encryptedStaticKey, encryptedPayload] = splitMessage(message3, ENCRYPTED_KEY_BYTES);
      const remoteStaticKey = state.decryptAndHash(encryptedStaticKey);
      state.mixSharedSecret(ephemeralKeyPair.privateKey, remoteStaticKey);
      const payload = state.decryptAndHash(encryptedPayload);
      const { initiatorCipher, responderCipher } = state.splitCiphers();
      const { handshakeHash } = state;
      return {
        remoteStaticKey,
        payload,
        ciphers: { sendCipher: responderCipher, receiveCipher: initiatorCipher, handshakeHash },
      };
    }),
  };
}

function splitMessage(message: Uint8Array, headBytes: number): [Uint8Array, Uint8Array] {
  if (message.length < headBytes) {
    throw new ProtocolError(
      `Handshake field needs ${headBytes} bytes, and ${message.length} remain`,
    );
  }
  return [message.subarray(0, headBytes), message.subarray(headBytes)];
}

function restrictToOneCall<Result>(
  step: (bytes: Uint8Array) => Result,
): (bytes: Uint8Array) => Result {
  let isUsed = false;
  return (bytes) => {
    if (isUsed) throw new ProtocolError('Handshake step was already used');
    isUsed = true;
    return step(bytes);
  };
}
