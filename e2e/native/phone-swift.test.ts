import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { beforeAll, describe, expect, it } from 'vitest';

import { H264Decoder } from '../../dev/node-client/h264-decoder';
import { ACCESS_UNIT_CASES, recordAccessUnits } from './support/access-units';
import { describeFileStore } from './support/file-store-contract';
import { DRIVERS_DIRECTORY, MODULES_DIRECTORY } from './support/paths';
import { runCommand } from './support/run-command';
import { createSuiteDirectory } from './support/temporary-directory';

const SOURCE_PATHS = [
  path.join(MODULES_DIRECTORY, 'video-decoder/ios/AccessUnit.swift'),
  path.join(MODULES_DIRECTORY, 'host-socket/ios/NameResolver.swift'),
  path.join(MODULES_DIRECTORY, 'app-storage/ios/FileStore.swift'),
  path.join(DRIVERS_DIRECTORY, 'PhoneDriver.swift'),
];
const START_CODE = Buffer.from('00000001', 'hex');

const directory = createSuiteDirectory();
const scriptPath = path.join(directory, 'main.swift');

beforeAll(async () => {
  const sources = await Promise.all(SOURCE_PATHS.map((sourcePath) => readFile(sourcePath, 'utf8')));
  await writeFile(scriptPath, sources.join('\n'));
});

async function runCommands(...commands) {
  const input = commands.map((words) => `${JSON.stringify(words)}\n`).join('');
  const swiftArguments = ['-swift-version', '5', '-warnings-as-errors', scriptPath];
  const output = await runCommand('swift', swiftArguments, { input });
  return output
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
}

function convertToAnnexB({ sps, pps, sampleData }) {
  const nalUnits = sps ? [Buffer.from(sps, 'hex'), Buffer.from(pps, 'hex')] : [];
  for (let rest = Buffer.from(sampleData, 'hex'); rest.length > 0;) {
    const end = 4 + rest.readUInt32BE(0);
    nalUnits.push(rest.subarray(4, end));
    rest = rest.subarray(end);
  }
  return Buffer.concat(nalUnits.flatMap((nalUnit) => [START_CODE, nalUnit]));
}

function decodeLastPicture(accessUnits) {
  const decoder = new H264Decoder();
  const pictures = accessUnits.map((data) => decoder.decodeFrame({ data }));
  decoder.close();
  return Buffer.from(pictures.at(-1).pixels);
}

describe('AccessUnit', () => {
  it.each(ACCESS_UNIT_CASES)('parses $name', async ({ accessUnit, sps, pps, slices }) => {
    const [result] = await runCommands([
      'parse',
      Buffer.from(accessUnit, 'hex').toString('base64'),
    ]);
    const sampleData = slices.map((slice) => `0000000${slice.length / 2}${slice}`).join('');
    expect(result).toEqual({ sps, pps, sampleData });
  });

  it("keeps everything that a decoder needs of the companion's stream", async () => {
    const accessUnits = await recordAccessUnits();

    const results = await runCommands(
      ...accessUnits.map((data) => ['parse', data.toString('base64')]),
    );

    const picture = decodeLastPicture(results.map(convertToAnnexB));
    expect(picture.equals(decodeLastPicture(accessUnits))).toBe(true);
  });
});

describe('resolveHostName', () => {
  it('returns IP literals', async () => {
    const [addresses] = await runCommands(['resolve', 'localhost']);
    expect(addresses).toContain('127.0.0.1');
  });

  it('throws for an empty name', async () => {
    expect(await runCommands(['resolve', ''])).toEqual(['error']);
  });
});

describeFileStore(directory, runCommands);
