import { type ChildProcess, execFile, spawn, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import { cp, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

import type { Size } from '@remote-mac/protocol';

import { waitUntil } from '../../../dev/fakes/wait-until';

export const ACCESSIBILITY_SERVICE_PATH = '/usr/share/dbus-1/services/org.a11y.Bus.service';

const START_TIMEOUT_MS = 30_000;
const MAX_OUTPUT_BYTES = 128 * 1024 * 1024;

interface VirtualDesktopOptions {
  screenSize?: Size;
  hasWindowManager?: boolean;
  hasSessionBus?: boolean;
}

/** An Xvfb display with openbox, a private D-Bus session and an empty home directory. */
export class VirtualDesktop {
  /** The complete environment of every process started here. */
  readonly environment: Record<string, string>;
  displayName = '';
  sessionBusAddress: string | undefined;
  private xServer: ChildProcess | null = null;
  private readonly children: ChildProcess[] = [];

  private constructor(readonly homeDirectory: string) {
    this.environment = {
      PATH: process.env.PATH ?? '',
      HOME: homeDirectory,
      XDG_RUNTIME_DIR: homeDirectory,
      XDG_SESSION_TYPE: 'x11',
      LANG: 'C.UTF-8',
      GSETTINGS_BACKEND: 'memory',
      GIO_USE_VFS: 'local',
      // Nothing started here may reach the machine's own buses.
      DBUS_SESSION_BUS_ADDRESS: `unix:path=${homeDirectory}/no-bus`,
      DBUS_SYSTEM_BUS_ADDRESS: `unix:path=${homeDirectory}/no-bus`,
    };
  }

  static async start({
    screenSize = { width: 1600, height: 1200 },
    hasWindowManager = true,
    hasSessionBus = true,
  }: VirtualDesktopOptions = {}): Promise<VirtualDesktop> {
    const desktop = new VirtualDesktop(await mkdtemp(join(tmpdir(), 'remote-mac-x11-')));
    try {
      await desktop.startXServer(screenSize);
      if (hasSessionBus) {
        desktop.sessionBusAddress = await desktop.startBus('session-bus');
        desktop.environment.DBUS_SESSION_BUS_ADDRESS = desktop.sessionBusAddress;
      }
      if (hasWindowManager) await desktop.startWindowManager();
      return desktop;
    } catch (error) {
      await desktop.close();
      throw error;
    }
  }

  /** Starts a program that `close` ends, together with its descendants. */
  startProcess(
    command: string,
    args: string[] = [],
    options: { stdio?: StdioOptions; environment?: Record<string, string> } = {},
  ): ChildProcess {
    const child = spawn(command, args, {
      env: { ...this.environment, ...options.environment },
      stdio: options.stdio ?? 'ignore',
      detached: true,
    });
    this.children.push(child);
    return child;
  }

  /** Runs a program to its end, and resolves with its standard output. */
  async runCommand(command: string, args: string[] = []): Promise<Buffer> {
    const { stdout } = await promisify(execFile)(command, args, {
      env: this.environment,
      encoding: 'buffer',
      maxBuffer: MAX_OUTPUT_BYTES,
      timeout: START_TIMEOUT_MS,
    });
    return stdout;
  }

  /** Starts a D-Bus daemon that activates no service but AT-SPI, and resolves with its address. */
  async startBus(name: string): Promise<string> {
    const directory = join(this.homeDirectory, name);
    await cp(ACCESSIBILITY_SERVICE_PATH, join(directory, basename(ACCESSIBILITY_SERVICE_PATH)));
    const configPath = join(directory, 'bus.conf');
    await writeFile(
      configPath,
      `<busconfig>
        <type>session</type>
        <listen>unix:path=${join(directory, 'socket')}</listen>
        <servicedir>${directory}</servicedir>
        <policy context="default">
          <allow send_destination="*"/><allow receive_sender="*"/><allow own="*"/>
        </policy>
      </busconfig>`,
    );
    const args = ['--nofork', '--print-address', `--config-file=${configPath}`];
    return readFirstLine(this.startServer('dbus-daemon', args));
  }

  async stopXServer(): Promise<void> {
    // SIGTERM lets Xvfb remove its socket.
    if (this.xServer) await stopProcess(this.xServer, 'SIGTERM');
  }

  async close(): Promise<void> {
    const clients = this.children.filter((child) => child !== this.xServer);
    await Promise.all(clients.map((child) => stopProcess(child)));
    await this.stopXServer();
    await rm(this.homeDirectory, { recursive: true, force: true, maxRetries: 5 });
  }

  /** The kernel ends it if this process dies, and its clients then exit too. */
  private startServer(command: string, args: string[]): ChildProcess {
    return this.startProcess('setpriv', ['--pdeathsig', 'TERM', command, ...args], {
      stdio: ['ignore', 'pipe', 'ignore'],
    });
  }

  private async startXServer({ width, height }: Size): Promise<void> {
    // With -displayfd, Xvfb takes the first free display number and prints it once it is ready.
    const args = [
      '-displayfd',
      '1',
      '-nolisten',
      'tcp',
      '-noreset',
      '-screen',
      '0',
      `${width}x${height}x24`,
    ];
    this.xServer = this.startServer('Xvfb', args);
    this.displayName = `:${await readFirstLine(this.xServer)}`;
    this.environment.DISPLAY = this.displayName;
  }

  private async startWindowManager(): Promise<void> {
    // openbox runs the startup command once it handles events.
    const args = ['--sm-disable', '--startup', 'echo ready'];
    await readFirstLine(this.startServer('openbox', args));
  }
}

/** Signals the process group of a child from `startProcess`, and waits until the child has exited. */
export async function stopProcess(child: ChildProcess, signal: NodeJS.Signals = 'SIGKILL') {
  const hasExited = () => child.exitCode !== null || child.signalCode !== null;
  if (child.pid === undefined || hasExited()) return;
  process.kill(-child.pid, signal);
  await waitUntil(`${child.spawnfile} exits`, hasExited);
}

async function readFirstLine(child: ChildProcess): Promise<string> {
  if (!child.stdout) throw new Error(`${child.spawnfile} has no output pipe`);
  const lines = createInterface({ input: child.stdout });
  await once(child, 'spawn');
  const [line] = await once(lines, 'line', { signal: AbortSignal.timeout(START_TIMEOUT_MS) });
  return line;
}
