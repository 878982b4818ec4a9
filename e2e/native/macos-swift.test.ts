import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import fixtures from '../../apps/companion/macos/bridge-fixtures.json';
import { SWIFT_PACKAGE_DIRECTORY } from '../../apps/companion/scripts/app-layout';
import {
  PacketParser,
  serializePacket,
} from '../../apps/companion/src/desktop/macos/bridge/framing';
import { methods } from '../../apps/companion/src/desktop/macos/bridge/messages';
import { runCommand } from './support/run-command';

const SOURCE_DIRECTORY = path.join(SWIFT_PACKAGE_DIRECTORY, 'Sources/RemoteMac');
const RUNNER_DIRECTORY = path.join(import.meta.dirname, 'macos-runner');

let directory: string;

async function runSwift(command: string, filePath: string) {
  const args = ['run', '--skip-build', 'FixtureRunner', command, filePath];
  return JSON.parse(await runCommand('swift', args, { cwd: directory }));
}

/** Resolves with each exit of a companion that is a shell script. */
async function superviseScript(script: string): Promise<string[]> {
  const scriptPath = path.join(directory, 'companion.sh');
  await writeFile(scriptPath, `cd "${directory}"\n${script}`);
  return runSwift('supervise', scriptPath);
}

/** Sends `packets` from a companion that then quits, and resolves with all that it received. */
async function exchangePackets(packets: Buffer[], replyByteCount: number) {
  await writeFile(path.join(directory, 'requests'), Buffer.concat(packets));
  await superviseScript(`cat requests; head -c ${replyByteCount} >replies`);
  const replies = new PacketParser().parseChunk(await readFile(path.join(directory, 'replies')));
  return replies.map(({ header, payload }) => ({ ...JSON.parse(header.toString()), payload }));
}

beforeAll(async () => {
  directory = await mkdtemp(path.join(os.tmpdir(), 'remote-mac-swift-'));
  const targetDirectory = path.join(directory, 'Sources/FixtureRunner');
  await cp(path.join(SOURCE_DIRECTORY, 'Bridge'), targetDirectory, { recursive: true });
  await cp(
    path.join(RUNNER_DIRECTORY, 'FixtureRunner.swift'),
    path.join(targetDirectory, 'FixtureRunner.swift'),
  );
  await cp(path.join(RUNNER_DIRECTORY, 'Package.swift'), path.join(directory, 'Package.swift'));
  await runCommand('swift', ['build', '-Xswiftc', '-warnings-as-errors'], { cwd: directory });
});

afterAll(() => rm(directory, { recursive: true, force: true }));

describe('the Swift bridge code on the shared fixtures', () => {
  let results: Record<string, unknown[]>;
  beforeAll(async () => {
    results = await runSwift(
      'fixtures',
      path.join(SWIFT_PACKAGE_DIRECTORY, 'bridge-fixtures.json'),
    );
  });

  it('decodes and encodes every request and result unchanged', () => {
    expect(results.requests).toEqual(fixtures.requests);
  });

  it('decodes and encodes every event and error unchanged', () => {
    expect([results.events, results.errors]).toEqual([fixtures.events, fixtures.errors]);
  });

  it('parses and serializes packets, however the stream is split', () => {
    expect(results.packetsByChunkSize!.length).toBeGreaterThan(1);
    for (const packets of results.packetsByChunkSize!) expect(packets).toEqual(fixtures.packets);
  });

  it('refuses an oversized packet from its prefix', () => {
    expect(results.isOversizedPacketRefused).toEqual(fixtures.oversizedPacketHex.map(() => true));
  });

  it('converts samples to Annex B, and refuses truncated ones', () => {
    expect(results.annexBHex).toEqual(fixtures.accessUnits.map(({ annexBHex }) => annexBHex));
  });

  it('gives equal elements one id, and never reuses a dropped id', () => {
    expect(results.handleIds).toEqual([1, 2, 1, 3]);
    expect(results.handleObjects).toEqual([null, null, 'c']);
  });
});

describe('CompanionProcess', () => {
  it('ends when the companion exits with status 0', async () => {
    expect(await superviseScript('exit 0')).toEqual(['finished']);
  });

  it('restarts the companion after a crash', async () => {
    expect(await superviseScript('test -e crashed || { touch crashed; kill -9 $$; }')).toEqual([
      'restarting',
      'finished',
    ]);
  });

  it('gives up after five crashes at start', async () => {
    expect(await superviseScript('exit 1')).toEqual([...Array(4).fill('restarting'), 'failed']);
  });

  it('restarts a companion that corrupts its output', async () => {
    const script = 'test -e corrupted || { touch corrupted; echo "not a packet"; exec sleep 60; }';
    expect(await superviseScript(script)).toEqual(['restarting', 'finished']);
  });

  it('kills a companion that ignores Quit, without restarting it', async () => {
    await writeFile(
      path.join(directory, 'quit'),
      serializePacket({ id: 1, request: { wakeDisplay: {} } }),
    );
    expect(await superviseScript('trap "" TERM; cat quit; exec sleep 600')).toEqual(['finished']);
  });

  it('withholds its own environment from the companion', async () => {
    await superviseScript('env >environment');
    const lines = (await readFile(path.join(directory, 'environment'), 'utf8')).trim().split('\n');
    const names = lines
      .map((line) => line.split('=')[0])
      .filter((name) => !/PWD|SHLVL|^_$/.test(name!));
    expect(names.sort()).toEqual(['HOME', 'LANG', 'PATH', 'TMPDIR']);
  });

  it('carries an event and a payload larger than the pipe buffer', async () => {
    const payload = Buffer.alloc(1024 * 1024, 'é');
    const request = serializePacket({ id: 7, request: { writeClipboard: {} } }, payload);
    const expected = [
      serializePacket({ event: { appReopened: {} } }),
      serializePacket({ id: 7, result: {} }, payload),
    ];
    const [event, reply] = await exchangePackets([request], Buffer.concat(expected).length);
    expect(event.event).toEqual({ appReopened: {} });
    expect([reply.id, reply.result, reply.payload.equals(payload)]).toEqual([7, {}, true]);
  });

  it('replies with the error of a failed request', async () => {
    const expected = { id: 8, error: { code: -1, message: 'No' } };
    const request = serializePacket({ id: 8, request: { getHostInfo: {} } });
    expect(await exchangePackets([request], serializePacket(expected).length)).toMatchObject([
      expected,
    ]);
  });
});

// The compiler checks this on a Mac, where the router's frameworks exist.
it('routes every method', async () => {
  const router = await readFile(path.join(SOURCE_DIRECTORY, 'App/RequestRouter.swift'), 'utf8');
  const routedMethods = [...router.matchAll(/case \.(\w+)/g)].map(([, method]) => method);
  expect(routedMethods).toEqual(Object.keys(methods));
});
