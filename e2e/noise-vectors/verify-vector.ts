import {
  answerHandshake,
  deriveKeyPair,
  initiateHandshake,
  type HandshakeOptions,
} from '@remote-mac/protocol';
import { z } from 'zod';

import { nodeCryptoProvider } from '../../dev/fakes/node-crypto-provider';

const bytesSchema = z.hex().transform((text) => Buffer.from(text, 'hex'));
const messageSchema = z.object({ payload: bytesSchema, ciphertext: bytesSchema });

const vectorSchema = z.object({
  init_prologue: bytesSchema.prefault(''),
  init_static: bytesSchema,
  init_ephemeral: bytesSchema,
  resp_prologue: bytesSchema.prefault(''),
  resp_static: bytesSchema,
  resp_ephemeral: bytesSchema,
  handshake_hash: bytesSchema.optional(),
  messages: z.tuple([messageSchema, messageSchema, messageSchema], messageSchema),
});

/** Plays both sides of an XX vector, and throws at the first value that differs from it. */
export function verifyVector(json: unknown): void {
  const vector = vectorSchema.parse(json);
  const [first, second, third, ...transportMessages] = vector.messages;

  const initiator = initiateHandshake(
    createOptions(vector.init_prologue, vector.init_static, vector.init_ephemeral, first.payload),
  );
  assertEqualBytes('message 1', initiator.message1, first.ciphertext);

  const responder = answerHandshake(
    createOptions(vector.resp_prologue, vector.resp_static, vector.resp_ephemeral, second.payload),
    first.ciphertext,
  );
  assertEqualBytes('payload 1', responder.payload, first.payload);
  assertEqualBytes('message 2', responder.message2, second.ciphertext);

  const answered = initiator.readMessage2(second.ciphertext);
  assertEqualBytes('payload 2', answered.payload, second.payload);
  const { message3, ciphers: initiatorCiphers } = answered.writeMessage3(third.payload);
  assertEqualBytes('message 3', message3, third.ciphertext);

  const { payload, ciphers: responderCiphers } = responder.readMessage3(third.ciphertext);
  assertEqualBytes('payload 3', payload, third.payload);
  if (vector.handshake_hash) {
    assertEqualBytes(
      "the initiator's handshake hash",
      initiatorCiphers.handshakeHash,
      vector.handshake_hash,
    );
    assertEqualBytes(
      "the responder's handshake hash",
      responderCiphers.handshakeHash,
      vector.handshake_hash,
    );
  }

  // The sides keep alternating, so the responder sends the first transport message.
  transportMessages.forEach((message, index) => {
    const [sender, receiver] =
      index % 2 === 0 ? [responderCiphers, initiatorCiphers] : [initiatorCiphers, responderCiphers];
    assertEqualBytes(
      `message ${index + 4}`,
      sender.sendCipher.encryptMessage(message.payload),
      message.ciphertext,
    );
    assertEqualBytes(
      `payload ${index + 4}`,
      receiver.receiveCipher.decryptMessage(message.ciphertext),
      message.payload,
    );
  });
}

function createOptions(
  prologue: Uint8Array,
  staticKey: Uint8Array,
  ephemeralKey: Uint8Array,
  payload: Uint8Array,
): HandshakeOptions {
  return {
    // The ephemeral key is the handshake's only use of randomness.
    cryptoProvider: { ...nodeCryptoProvider, getRandomBytes: () => ephemeralKey },
    staticKeyPair: deriveKeyPair(nodeCryptoProvider, staticKey),
    prologue,
    payload,
  };
}

function assertEqualBytes(description: string, actual: Uint8Array, expected: Buffer): void {
  if (!expected.equals(actual)) throw new Error(`${description} differs from the vector`);
}
