import {
  answerHandshake,
  decodeHello,
  decodeHostMessage,
  decodePhoneMessage,
  decodeVideoFrame,
  deriveKeyPair,
  encodeUtf8,
  encodeVideoFrame,
  initiateHandshake,
  isAllowedHostAddress,
  parsePairingOffer,
  ProtocolError,
  SecureLink,
  type CryptoProvider,
  type HandshakeOptions,
  type TransportCiphers,
} from '@remote-mac/protocol';
import fc from 'fast-check';

import { createRunningWindow, ScriptedHost } from '../../dev/fakes/client/scripted-host';
import { FakeClock } from '../../dev/fakes/fake-clock';
import { nodeCryptoProvider } from '../../dev/fakes/node-crypto-provider';
import type { FuzzTarget } from './fuzz-target';

const SIZE = { width: 390, height: 760 };
const DISPLAY = {
  viewportSize: SIZE,
  pixelsPerPoint: 3,
  decoderLimits: { maxWidth: 4096, maxHeight: 4096, maxPixelCount: 9e6 },
  shouldResizeWindow: true,
};
const JSON_MESSAGES = [
  { t: 'hello', deviceId: 'k3Fz9', displayName: 'Phone', nonce: 'nonce' },
  { t: 'input', kind: 'tap', x: 120.5, y: 80, modifiers: ['meta'], geometryGeneration: 1 },
  { t: 'text', s: 'héllo 👋', deleteCount: 2 },
  { t: 'key', key: 'Enter' },
  { t: 'session.start', requestId: 1, windowId: 41, isUserSelection: true, display: DISPLAY },
  { t: 'windows', items: [createRunningWindow()] },
  {
    t: 'host.status',
    hostName: 'Studio',
    platform: 'macos',
    addresses: ['studio.local'],
    blocker: null,
  },
  { t: 'error', code: 'HOST_LOCKED' },
].map((message) => encodeUtf8(JSON.stringify(message)));

function isProtocolError(error: unknown): boolean {
  return error instanceof ProtocolError;
}

const offerTarget: FuzzTarget = {
  name: 'pairing offer',
  samples: [
    encodeUtf8(
      new ScriptedHost(new FakeClock()).createCode({
        addresses: ['10.0.0.7', 'fd7a::1', '::ffff:10.0.0.7', 'a.local'],
      }),
    ),
  ],
  parseInput(input) {
    const result = parsePairingOffer(Buffer.from(input).toString(), 0);
    if (result.type === 'invalid') throw new ProtocolError(result.reason);
    if (!result.offer.addresses.every(isAllowedHostAddress))
      throw new Error('Offer kept a public address');
  },
  isRefusal: isProtocolError,
};

const messageTarget: FuzzTarget = {
  name: 'JSON messages',
  samples: JSON_MESSAGES,
  arbitrary: fc.json().map(encodeUtf8),
  parseInput: (input) =>
    void (decodePhoneMessage(input) ?? decodeHostMessage(input) ?? decodeHello(input)),
  isRefusal: isProtocolError,
};

const videoFrameTarget: FuzzTarget = {
  name: 'video frame',
  samples: [
    encodeVideoFrame({
      windowId: 1,
      isKeyframe: true,
      geometryGeneration: 1,
      geometry: { windowSize: SIZE, pixelSize: SIZE, captureRect: { x: 0, y: 0, ...SIZE } },
      data: new Uint8Array(32),
    }),
  ],
  parseInput: (input) => void decodeVideoFrame(input),
  isRefusal: isProtocolError,
};

/** Fixed ephemeral keys make a recorded handshake valid again. Repeated key agreements are cached. */
function createHandshakeOptions(keyByte: number): HandshakeOptions {
  const sharedSecrets = new Map<string, Uint8Array>();
  const cryptoProvider: CryptoProvider = {
    ...nodeCryptoProvider,
    getRandomBytes: (byteCount) => new Uint8Array(byteCount).fill(keyByte + 1),
    computeX25519(privateKey, publicKey) {
      const cacheKey = Buffer.concat([privateKey, publicKey]).toString('latin1');
      const sharedSecret =
        sharedSecrets.get(cacheKey) ?? nodeCryptoProvider.computeX25519(privateKey, publicKey);
      if (sharedSecrets.size < 8) sharedSecrets.set(cacheKey, sharedSecret);
      return sharedSecret;
    },
  };
  return {
    cryptoProvider,
    staticKeyPair: deriveKeyPair(cryptoProvider, new Uint8Array(32).fill(keyByte)),
  };
}

const phoneOptions = createHandshakeOptions(10);
const hostOptions = createHandshakeOptions(20);
const initiator = initiateHandshake(phoneOptions);
const { message2 } = answerHandshake(hostOptions, initiator.message1);
const { message3 } = initiator.readMessage2(message2).writeMessage3(encodeUtf8('hello'));

const handshakeTarget: FuzzTarget = {
  name: 'handshake',
  // The first byte selects which message the rest replaces.
  samples: [initiator.message1, message2, message3].map((message, index) =>
    Buffer.concat([Buffer.of(index), message]),
  ),
  parseInput(input) {
    const messageIndex = (input[0] ?? 0) % 3;
    const message = input.subarray(1);
    if (messageIndex === 0) answerHandshake(hostOptions, message);
    else if (messageIndex === 1) initiateHandshake(phoneOptions).readMessage2(message);
    else answerHandshake(hostOptions, initiator.message1).readMessage3(message);
  },
  isRefusal: isProtocolError,
};

/** Ciphers that pass bytes through, so that the input reaches the framing as an authenticated peer's would. */
function createTransparentCiphers(): TransportCiphers {
  const cryptoProvider: CryptoProvider = {
    ...phoneOptions.cryptoProvider,
    encryptAesGcm: (_parameters, plaintext) => plaintext,
    decryptAesGcm: (_parameters, ciphertext) => ciphertext,
  };
  return initiateHandshake({ ...phoneOptions, cryptoProvider })
    .readMessage2(message2)
    .writeMessage3(new Uint8Array(0)).ciphers;
}

const transparentCiphers = createTransparentCiphers();

const framingTarget: FuzzTarget = {
  name: 'framing',
  // A sequence of fragments, each after its length as a big-endian u16.
  samples: [
    Buffer.from('0003807b7d' + '00058400000001' + '00058500000001' + '00058300000001', 'hex'),
    Buffer.from(
      `020101${'ab'.repeat(512)}` + '00028100' + `020102${'cd'.repeat(512)}` + '000182',
      'hex',
    ),
  ],
  parseInput(input) {
    const link = new SecureLink({
      ciphers: transparentCiphers,
      socket: { send: () => undefined, close: () => undefined },
      clock: new FakeClock(),
      listener: {
        onMessage: () => undefined,
        onFailure({ type }) {
          throw new ProtocolError(type);
        },
      },
    });
    link.sendMessage('bulk', new Uint8Array(1));
    const bytes = Buffer.from(input);
    for (let offset = 0; offset + 2 <= bytes.length;) {
      const endOffset = offset + 2 + bytes.readUInt16BE(offset);
      link.receiveBytes(bytes.subarray(offset + 2, endOffset));
      offset = endOffset;
    }
  },
  isRefusal: isProtocolError,
};

export const targets: FuzzTarget[] = [
  offerTarget,
  messageTarget,
  videoFrameTarget,
  handshakeTarget,
  framingTarget,
];
