import { readdirSync } from 'node:fs';

import fc from 'fast-check';

import type { FuzzTarget } from './fuzz-target';

const MAX_MUTATION_COUNT = 6;
const MAX_RANDOM_INPUT_BYTES = 256;
/** Values at the edges of length fields, and fragments that keep JSON well-formed. */
const DICTIONARY = [
  '\x00\x00\x00\x00',
  '\xff\xff\xff\xff',
  '\x7f\xff\xff\xff',
  '\x00\x00\x01',
  '-1',
  '1e999',
  '0.5',
  'null',
  '[]',
  '{}',
  '\\ud800',
  '"__proto__":{},',
].map((text) => Buffer.from(text, 'latin1'));

const mutationArbitrary = fc.record({
  position: fc.noBias(fc.nat(0xffff)),
  deleteCount: fc.oneof(fc.nat(2), fc.nat(64)),
  insertedBytes: fc.oneof(fc.uint8Array({ maxLength: 2 }), fc.constantFrom(...DICTIONARY)),
});

export async function loadFuzzTargets(): Promise<FuzzTarget[]> {
  const fileNames = readdirSync(import.meta.dirname).filter((name) => name.endsWith('.fuzz.ts'));
  const modules: { targets: FuzzTarget[] }[] = await Promise.all(
    fileNames.map((name) => import(`${import.meta.dirname}/${name}`)),
  );
  return modules.flatMap(({ targets }) => targets);
}

/** Throws, with a shrunk input and its seed, when the parser fails other than by refusing. */
export function runFuzzTarget(
  target: FuzzTarget,
  inputCount: number,
  seed: number,
): { refusedCount: number } {
  let refusedCount = 0;
  const property = fc.property(createInputArbitrary(target), (input) => {
    try {
      target.parseInput(input);
    } catch (error) {
      if (!target.isRefusal(error)) throw error;
      refusedCount += 1;
    }
  });
  fc.assert(property, { numRuns: inputCount, seed });
  return { refusedCount };
}

function createInputArbitrary({ samples, arbitrary }: FuzzTarget): fc.Arbitrary<Uint8Array> {
  const mutatedSample = fc
    .tuple(
      fc.constantFrom(...samples),
      fc.array(mutationArbitrary, { maxLength: MAX_MUTATION_COUNT }),
    )
    .map(([sample, mutations]) => {
      let bytes = sample;
      for (const { position, deleteCount, insertedBytes } of mutations) {
        const offset = position % (bytes.length + 1);
        bytes = Buffer.concat([
          bytes.subarray(0, offset),
          insertedBytes,
          bytes.subarray(offset + deleteCount),
        ]);
      }
      return bytes;
    });
  return fc.oneof(
    { weight: 6, arbitrary: mutatedSample },
    { weight: 1, arbitrary: fc.uint8Array({ maxLength: MAX_RANDOM_INPUT_BYTES, size: 'max' }) },
    { weight: 3, arbitrary: arbitrary ?? mutatedSample },
  );
}
