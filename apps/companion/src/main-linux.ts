// The companion on Linux: `npm run companion`.
import { isIP } from 'node:net';
import { inspect } from 'node:util';

import { Command, InvalidArgumentError } from 'commander';
import { pino } from 'pino';

import { DEFAULT_PORT } from './defaults';
import { logFailure } from './errors';
import { openInBrowser } from './linux/open-in-browser';
import { getDisplayName } from './linux/session-environment';
import { SingleInstance } from './linux/single-instance';
import { startLinuxCompanion } from './linux/start-linux-companion';
import { StartupError } from './linux/startup-error';

const MAX_PORT = 65_535;

const options = new Command('npm run companion --')
  .description('Lets paired phones view and control one window of this X11 desktop.')
  .option('--port <number>', 'the port that phones connect to', parsePort, DEFAULT_PORT)
  .option('--listen-host <address>', 'listen on this IP address only', parseAddress)
  .option('--no-open', 'do not open the companion window in the browser')
  .parse()
  .opts<{ port: number; listenHost?: string; open: boolean }>();

const logger = pino({ level: 'warn', base: null }, process.stderr);
const cleanups: (() => void | Promise<void>)[] = [];
let isStopping = false;

function parsePort(text: string): number {
  if (/^\d+$/.test(text) && Number(text) <= MAX_PORT) return Number(text);
  throw new InvalidArgumentError(`Expected a number from 0 to ${MAX_PORT}.`);
}

function parseAddress(text: string): string {
  if (isIP(text)) return text;
  throw new InvalidArgumentError('Expected an IP address.');
}

async function stopCompanion(exitCode: number): Promise<void> {
  if (isStopping) return;
  isStopping = true;
  for (const cleanup of cleanups.reverse()) {
    try {
      await cleanup();
    } catch (error) {
      logFailure(logger, 'Stopping', error);
    }
  }
  // An unanswered keyring prompt holds a thread, which would keep the process alive.
  process.exit(exitCode);
}

function stopWithMessage(message: string): Promise<void> {
  console.error(message);
  return stopCompanion(1);
}

async function main(): Promise<void> {
  // Checked first, because on Wayland or over SSH every later message would mislead.
  getDisplayName(process.env);
  const instance = await SingleInstance.connect(process.env);
  cleanups.push(() => instance.close());
  if (!(await instance.acquireName())) {
    console.log('The companion is already running.');
    if (options.open) await instance.requestWindow();
    return stopCompanion(0);
  }

  const windowUrl = await startLinuxCompanion({
    port: options.port,
    listenHost: options.listenHost,
    logger,
    onDisplayLost: () =>
      stopWithMessage('The X server closed the connection, so the companion stopped.'),
    addCleanup: (cleanup) => cleanups.push(cleanup),
  });
  const openWindow = () =>
    openInBrowser(windowUrl).catch(() =>
      console.error(`Cannot run xdg-open. Open this in your browser: ${windowUrl}`),
    );
  instance.onWindowRequested(openWindow);
  if (options.open) openWindow();
  console.log(`The companion is running. Press Ctrl-C to stop it.\nIts window: ${windowUrl}`);
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stopCompanion(0));

await main().catch((error: unknown) => {
  return stopWithMessage(error instanceof StartupError ? error.message : inspect(error));
});
