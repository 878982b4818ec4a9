import assert from 'node:assert/strict';

import { ProtocolError } from '@remote-mac/protocol';

import fixtures from '../../apps/companion/macos/bridge-fixtures.json';
import {
  PacketParser,
  serializePacket,
} from '../../apps/companion/src/desktop/macos/bridge/framing';
import { parseAppMessage } from '../../apps/companion/src/desktop/macos/bridge/messages';
import { rewriteKeyframeSps } from '../../apps/companion/src/desktop/macos/capture/rewrite-sps';
import type { FuzzTarget } from './fuzz-target';

const appMessages = [
  ...fixtures.requests.map(({ result }, id) => ({ id, result })),
  ...fixtures.events.map((event) => ({ event })),
  ...fixtures.errors.map((error) => ({ id: 1, error })),
];

/** Without a restriction, with HRD parameters, and without VUI. */
const SPS_SAMPLES = [
  '27640028ac56c0780227e59a80808081',
  '6764000dacd94151be22f01100000300010000030032602001e840007a12930c01e28532c0',
  '27640028ac5b74',
];

const isRefusal = (error: unknown) => error instanceof ProtocolError;

export const targets: FuzzTarget[] = [
  {
    name: 'bridge packets',
    samples: appMessages.map((message) =>
      Buffer.concat([serializePacket(message, Uint8Array.of(1, 2, 3)), serializePacket(message)]),
    ),
    parseInput(input) {
      const parser = new PacketParser();
      const splitOffset = input.length >> 1;
      for (const chunk of [input.subarray(0, splitOffset), input.subarray(splitOffset)]) {
        for (const { header } of parser.parseChunk(chunk)) parseAppMessage(header);
      }
    },
    isRefusal,
  },
  {
    name: 'SPS rewrite',
    samples: SPS_SAMPLES.map((hex) => Buffer.from(`00000001${hex}0000000128ee3cb0`, 'hex')),
    parseInput(input) {
      const rewritten = rewriteKeyframeSps(Buffer.from(input));
      assert.ok(
        rewriteKeyframeSps(rewritten).equals(rewritten),
        'a second rewrite changes nothing',
      );
    },
    isRefusal,
  },
];
