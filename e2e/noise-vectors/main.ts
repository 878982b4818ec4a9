// npm run test:vectors -- FILE
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { NOISE_PROTOCOL_NAME } from '@remote-mac/protocol';
import { z } from 'zod';

import { verifyVector } from './verify-vector';

// Noise-C's files have `name` where the others have `protocol_name`.
const vectorFileSchema = z.object({
  vectors: z.array(
    z.looseObject({ protocol_name: z.string().optional(), name: z.string().optional() }),
  ),
});

function verifyVectorFile(filePath: string | undefined): number {
  if (filePath === undefined) throw new Error('Usage: npm run test:vectors -- FILE');
  const text = readFileSync(resolve(process.env.INIT_CWD ?? '.', filePath), 'utf8');
  const { vectors } = vectorFileSchema.parse(JSON.parse(text));
  const matchingVectors = vectors.filter(
    (vector) => (vector.protocol_name ?? vector.name) === NOISE_PROTOCOL_NAME,
  );
  if (matchingVectors.length === 0)
    throw new Error(`${filePath} has no ${NOISE_PROTOCOL_NAME} vector`);
  matchingVectors.forEach(verifyVector);
  return matchingVectors.length;
}

try {
  console.log(`${verifyVectorFile(process.argv[2])} passed, 0 failed`);
} catch (error) {
  console.error(error instanceof z.ZodError ? z.prettifyError(error) : String(error));
  process.exitCode = 1;
}
