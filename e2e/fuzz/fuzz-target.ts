import type { Arbitrary } from 'fast-check';

/** A parser under test. A `*.fuzz.ts` file in this directory exports an array of them as `targets`. */
export interface FuzzTarget {
  name: string;
  /** Valid inputs, which the runner mutates. */
  samples: Uint8Array[];
  /** Further inputs that byte mutation is unlikely to reach. */
  arbitrary?: Arbitrary<Uint8Array>;
  /** Returns, or throws an error that `isRefusal` recognizes. Anything else is a failure. */
  parseInput(input: Uint8Array): void;
  isRefusal(error: unknown): boolean;
}
