import { fork } from 'node:child_process';
import { once } from 'node:events';
import { PassThrough } from 'node:stream';

import { systemClock, type Clock } from '@remote-mac/protocol';
import { pino } from 'pino';

import { Bridge } from '../../../apps/companion/src/desktop/macos/bridge/bridge';
import type { MacContext } from '../../../apps/companion/src/desktop/macos/mac-context';
import { openMacDesktop } from '../../../apps/companion/src/desktop/macos/mac-desktop';
import { MemorySecretStore } from '../companion/memory-secret-store';
import { FakeMacApp } from './fake-mac-app';

const logger = pino({ level: 'silent' });

interface TestMacOptions {
  clock?: Clock;
  store?: MemorySecretStore;
  signatureId?: string;
  /** Runs before the desktop opens. */
  prepareApp?(app: FakeMacApp): void;
}

/** A `MacDesktop` and its double in this process, so that a test can reach into both. */
export async function startTestMac(options: TestMacOptions = {}) {
  const { clock = systemClock, store = new MemorySecretStore(), signatureId = 'build 1' } = options;
  const [appInput, appOutput] = [new PassThrough(), new PassThrough()];
  const app = new FakeMacApp(appInput, appOutput);
  options.prepareApp?.(app);
  const bridge = new Bridge(appOutput, appInput, clock);
  const context: MacContext = { bridge, runProgram: app.runProgram, clock, logger };
  const desktop = await openMacDesktop(context, store, signatureId);
  async function closeMac(): Promise<void> {
    await desktop.close();
    await app.close();
  }
  return { app, context, desktop, close: closeMac };
}

/** A `MacDesktop` whose double is a child process, reached over real pipes. */
export async function startTestMacProcess(clock: Clock = systemClock, args: string[] = []) {
  const child = fork(new URL('main.ts', import.meta.url), args, {
    execArgv: ['--import', 'tsx'],
    stdio: ['pipe', 'pipe', 'inherit', 'ipc'],
  });
  const exit = once(child, 'exit');
  if (!child.stdout || !child.stdin) throw new Error('The child process has no pipes');
  await once(child, 'message');

  async function sendCommand(command: object): Promise<void> {
    child.send(command);
    await once(child, 'message');
  }
  const context: MacContext = {
    bridge: new Bridge(child.stdout, child.stdin, clock),
    runProgram: (file, args) => sendCommand({ type: 'runProgram', file, args }).then(() => ''),
    clock,
    logger,
  };
  const desktop = await openMacDesktop(context, new MemorySecretStore(), 'build 1');
  async function closeMac(): Promise<void> {
    await desktop.close();
    child.kill();
    await exit;
  }
  return { context, desktop, sendCommand, close: closeMac };
}
