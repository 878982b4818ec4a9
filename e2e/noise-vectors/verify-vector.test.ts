import { expect, it } from 'vitest';

import exampleConnection from './example-connection.json';
import { verifyVector } from './verify-vector';

const [vector] = exampleConnection.vectors;

function alterLastDigit(hexText: string) {
  return hexText.slice(0, -1) + (hexText.endsWith('0') ? '1' : '0');
}

it('reproduces the documented example connection', () => {
  expect(() => verifyVector(vector)).not.toThrow();
});

it('accepts a vector without a handshake hash', () => {
  expect(() => verifyVector({ ...vector, handshake_hash: undefined })).not.toThrow();
});

it.each([0, 1, 2, 3, 4])('fails when the ciphertext at index %i is altered', (messageIndex) => {
  const messages = structuredClone(vector.messages);
  messages[messageIndex].ciphertext = alterLastDigit(messages[messageIndex].ciphertext);
  expect(() => verifyVector({ ...vector, messages })).toThrow(
    `message ${messageIndex + 1} differs`,
  );
});

it('fails when the handshake hash is altered', () => {
  const alteredVector = { ...vector, handshake_hash: alterLastDigit(vector.handshake_hash) };
  expect(() => verifyVector(alteredVector)).toThrow('handshake hash differs');
});
