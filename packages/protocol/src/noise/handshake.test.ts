import { describe, expect, it } from 'vitest';

import { nodeCryptoProvider as cryptoProvider } from '../../../../dev/fakes/node-crypto-provider';
import { encodeUtf8 } from '../bytes';
import { generateKeyPair } from '../crypto/key-pair';
import { ProtocolError } from '../protocol-error';
import { answerHandshake, initiateHandshake } from './handshake';

const phone = { cryptoProvider, staticKeyPair: generateKeyPair(cryptoProvider) };
const host = { cryptoProvider, staticKeyPair: generateKeyPair(cryptoProvider) };
const HELLO = encodeUtf8('hello');
const MESSAGE_LENGTHS = [
  [1, 32],
  [2, 96],
  [3, 69],
];

function runHandshake(alterMessage = (_messageNumber: number, message: Uint8Array) => message) {
  const initiator = initiateHandshake(phone);
  const responder = answerHandshake(host, alterMessage(1, initiator.message1));
  const answered = initiator.readMessage2(alterMessage(2, responder.message2));
  const { message3, ciphers } = answered.writeMessage3(HELLO);
  const accepted = responder.readMessage3(alterMessage(3, message3));
  return { initiator, responder, answered, message3, phoneCiphers: ciphers, accepted };
}

it("gives each side the other's static key", () => {
  const { answered, accepted } = runHandshake();
  expect([...answered.remoteStaticKey]).toEqual([...host.staticKeyPair.publicKey]);
  expect([...accepted.remoteStaticKey]).toEqual([...phone.staticKeyPair.publicKey]);
});

it('derives fresh keys for each connection', () => {
  const firstCiphertext = runHandshake().phoneCiphers.sendCipher.encryptMessage(HELLO);
  expect(runHandshake().phoneCiphers.sendCipher.encryptMessage(HELLO)).not.toEqual(firstCiphertext);
});

describe.each(MESSAGE_LENGTHS)('message %i', (targetNumber, byteCount) => {
  function runAlteredHandshake(alterMessage: (message: Uint8Array) => Uint8Array) {
    runHandshake((messageNumber, message) => {
      if (messageNumber !== targetNumber) return message;
      expect(message).toHaveLength(byteCount);
      return alterMessage(message);
    });
  }

  it.each([0x01, 0x80])('fails when any byte has bit %i flipped', (mask) => {
    for (let byteIndex = 0; byteIndex < byteCount; byteIndex += 1) {
      const corruptByte = (message: Uint8Array) =>
        message.map((byte, index) => (index === byteIndex ? byte ^ mask : byte));
      expect(() => runAlteredHandshake(corruptByte)).toThrow(ProtocolError);
    }
  });

  it('fails when truncated at any length', () => {
    for (let length = 0; length < byteCount; length += 1) {
      expect(() => runAlteredHandshake((message) => message.subarray(0, length))).toThrow(
        ProtocolError,
      );
    }
  });
});

it('fails between protocol versions', () => {
  const initiator = initiateHandshake({ ...phone, prologue: encodeUtf8('remote-mac/2') });
  const { message2 } = answerHandshake(host, initiator.message1);
  expect(() => initiator.readMessage2(message2)).toThrow(ProtocolError);
});

it('refuses a low-order ephemeral key', () => {
  expect(() => answerHandshake(host, new Uint8Array(32))).toThrow('invalid public key');
});

it('refuses a recorded message 3 on a new connection', () => {
  const recording = runHandshake();
  const responder = answerHandshake(host, recording.initiator.message1);
  expect(() => responder.readMessage3(recording.message3)).toThrow(ProtocolError);
});

it('refuses to run a step twice', () => {
  expect(() => runHandshake().answered.writeMessage3(HELLO)).toThrow('already used');
});
