import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { createBirpc } from 'birpc';
import { InvalidArgumentError, Option, program } from 'commander';

import { pairNodeClient } from '../../dev/node-client/node-client';
import { ResourceStack } from '../../dev/resource-stack';
import { createChannelToChild, killProcess, spawnNodeProcess } from '../faults/process-rpc';
import { VirtualDesktop } from '../x11/support/virtual-desktop';
import {
  cycleConnections,
  MIN_SAMPLE_COUNT,
  streamContinuously,
  type PhaseResult,
  type Soak,
} from './phases';
import type { SoakProcess } from './soak-process';
import { summarizeUsage } from './usage';

const ENTRY_PATH = fileURLToPath(new URL('soak-process.ts', import.meta.url));

interface SoakOptions {
  desktop: 'fake' | 'x11';
  minutes: number;
  cycles: number;
}

function createNumberParser(minimum: number): (text: string) => number {
  return (text) => {
    if (Number.isFinite(Number(text)) && Number(text) >= minimum) return Number(text);
    throw new InvalidArgumentError(`Expected a number of at least ${minimum}.`);
  };
}

/** Mousepad on a virtual display, showing a text that is long enough to scroll. */
async function startX11Editor(resources: ResourceStack) {
  const virtualDesktop = await resources.addResource(VirtualDesktop.start());
  const filePath = path.join(virtualDesktop.homeDirectory, 'soak.txt');
  await writeFile(filePath, await readFile(ENTRY_PATH));
  virtualDesktop.startProcess('mousepad', ['--disable-server', filePath]);
  const { displayName, sessionBusAddress } = virtualDesktop;
  return { displayName, sessionBusAddress };
}

async function startSoak(resources: ResourceStack, { desktop }: SoakOptions): Promise<Soak> {
  const directory = await mkdtemp(path.join(os.tmpdir(), 'remote-mac-soak-'));
  await resources.addResource({ close: () => rm(directory, { recursive: true }) });
  const x11 = desktop === 'x11' ? await startX11Editor(resources) : null;
  const child = spawnNodeProcess(ENTRY_PATH, [process.execPath, '--expose-gc']);
  await resources.addResource({ close: () => killProcess(child) });

  const companion = createBirpc<SoakProcess>({}, createChannelToChild(child));
  await companion.startServing({ directory, x11 });
  const phone = await pairNodeClient(companion);
  return { companion, phone, appName: x11 ? 'Mousepad' : 'Editor' };
}

function reportPhase(title: string, { samples, frameCount }: PhaseResult): void {
  const summaries = summarizeUsage(samples);
  console.log(`${title}: ${frameCount} frames, ${samples.length} samples`);
  console.table(summaries);
  if (summaries.some(({ isStable }) => !isStable)) process.exitCode = 1;
}

const options = program
  .description('Fails if the memory, handles or shared-memory segments of the companion grow.')
  .addOption(new Option('--desktop <name>', 'the backend').choices(['fake', 'x11']).default('fake'))
  .option('--minutes <number>', 'the duration of the stream', createNumberParser(0.1), 30)
  .option(
    '--cycles <number>',
    'the number of connections',
    createNumberParser(MIN_SAMPLE_COUNT),
    500,
  )
  .parse()
  .opts<SoakOptions>();

const resources = new ResourceStack();
process.once('SIGINT', () => void resources.close().finally(() => process.exit(130)));
try {
  const soak = await startSoak(resources, options);
  const { minutes, cycles } = options;
  reportPhase(`${minutes} minutes of streaming`, await streamContinuously(soak, minutes * 60_000));
  reportPhase(`${cycles} connections`, await cycleConnections(soak, cycles));
} finally {
  await resources.close();
}
