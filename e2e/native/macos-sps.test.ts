import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import {
  convertToBits,
  convertToNalUnit,
} from '../../apps/companion/src/desktop/macos/capture/bit-string';
import { rewriteKeyframeSps } from '../../apps/companion/src/desktop/macos/capture/rewrite-sps';
import { runCommand } from './support/run-command';

const FRAME_COUNT = 12;
const RESTRICTION_FIELDS =
  /^(bitstream_restriction|motion_vectors|max_bytes|max_bits|log2_max_mv|max_num_reorder|max_dec|rbsp_)/;

/** Arguments for libx264, chosen so that each optional part of the SPS appears. */
const ENCODINGS: Record<string, string[]> = {
  'High profile with four reference frames': ['-refs', '4'],
  'Baseline profile': ['-profile:v', 'baseline'],
  'color tags and an extended aspect ratio': [
    '-vf',
    'setsar=257/100',
    '-colorspace',
    'bt709',
    '-chroma_sample_location',
    'topleft',
    '-x264-params',
    'overscan=show',
  ],
  'HRD parameters': ['-b:v', '500k', '-x264-params', 'nal-hrd=vbr:vbv-maxrate=500:vbv-bufsize=500'],
  'interlaced coding': ['-flags', '+ildct'],
  '4:4:4 chroma': ['-pix_fmt', 'yuv444p'],
};

interface Field {
  bitOffset: number;
  name: string;
  value: number;
}

let directory: string;
beforeAll(async () => {
  directory = await mkdtemp(path.join(os.tmpdir(), 'remote-mac-sps-'));
});
afterAll(() => rm(directory, { recursive: true, force: true }));

async function encodeStream(args: string[]): Promise<Buffer> {
  const streamPath = path.join(directory, 'encoded.h264');
  const input = ['-f', 'lavfi', '-i', 'testsrc2=size=322x204', '-frames:v', `${FRAME_COUNT}`];
  const output = ['-c:v', 'libx264', '-bf', '0', ...args, '-y', streamPath];
  await runCommand('ffmpeg', ['-v', 'error', ...input, ...output]);
  return readFile(streamPath);
}

/** The SPS fields as FFmpeg's `trace_headers` filter parses them, and each decoded frame's checksum. */
async function inspectStream(stream: Buffer): Promise<{ fields: Field[]; checksums: string[] }> {
  await writeFile(path.join(directory, 'stream.h264'), stream);
  const input = ['-xerror', '-err_detect', 'explode', '-i', 'stream.h264'];
  await runCommand(
    'ffmpeg',
    [...input, '-c', 'copy', '-bsf:v', 'trace_headers', '-f', 'null', '-'],
    {
      cwd: directory,
      env: { FFREPORT: 'file=trace.log:level=32' },
    },
  );
  const trace = await readFile(path.join(directory, 'trace.log'), 'utf8');
  const spsTrace = trace.split('Sequence Parameter Set')[1]!.split('Picture Parameter Set')[0]!;
  const fields = [...spsTrace.matchAll(/\] (\d+) +(\S+) +[01]+ = (-?\d+)/g)].map(
    ([, bitOffset, name, value]) => ({
      bitOffset: Number(bitOffset),
      name: name!,
      value: Number(value),
    }),
  );
  const frameList = await runCommand('ffmpeg', [...input, '-f', 'framemd5', '-'], {
    cwd: directory,
  });
  return { fields, checksums: frameList.match(/[\da-f]{32}$/gm) ?? [] };
}

/** Clears a flag of the SPS and cuts what it governed, which libx264 has no option for. */
async function clearSpsFlag(stream: Buffer, flagName: string): Promise<Buffer> {
  const { bitOffset } = (await inspectStream(stream)).fields.find(({ name }) => name === flagName)!;
  const [start, end] = [4, stream.indexOf(Buffer.from([0, 0, 0, 1]), 4)];
  const bits = convertToBits(stream.subarray(start, end)).slice(0, bitOffset);
  return Buffer.concat([
    stream.subarray(0, start),
    convertToNalUnit(`${bits}01`),
    stream.subarray(end),
  ]);
}

function toValues(fields: Field[]): Record<string, number> {
  return Object.fromEntries(fields.map(({ name, value }) => [name, value]));
}

async function expectCorrectRewrite(stream: Buffer): Promise<void> {
  const original = await inspectStream(stream);
  const rewritten = await inspectStream(rewriteKeyframeSps(stream));
  const keptValues = toValues(original.fields.filter(({ name }) => !RESTRICTION_FIELDS.test(name)));
  expect(toValues(rewritten.fields)).toMatchObject({
    ...keptValues,
    vui_parameters_present_flag: 1,
    bitstream_restriction_flag: 1,
    max_num_reorder_frames: 0,
    max_dec_frame_buffering: keptValues.max_num_ref_frames,
    rbsp_stop_one_bit: 1,
  });
  expect(rewritten.checksums).toHaveLength(FRAME_COUNT);
  expect(rewritten.checksums).toEqual(original.checksums);
}

describe.each(Object.entries(ENCODINGS))(
  'FFmpeg confirms the rewritten SPS of a stream with %s',
  (_, args) => {
    it('that had a bitstream restriction', async () => {
      await expectCorrectRewrite(await encodeStream(args));
    });

    it('that had none, like the streams of VideoToolbox', async () => {
      await expectCorrectRewrite(
        await clearSpsFlag(await encodeStream(args), 'bitstream_restriction_flag'),
      );
    });
  },
);

it('FFmpeg confirms the rewritten SPS of a stream without VUI', async () => {
  await expectCorrectRewrite(
    await clearSpsFlag(await encodeStream([]), 'vui_parameters_present_flag'),
  );
});
