import { spawn, type ChildProcess, type Serializable } from 'node:child_process';
import { once } from 'node:events';

import type { ChannelOptions } from 'birpc';

/** `command` ends with the Node executable. The child runs `entryPath` through tsx. */
export function spawnNodeProcess(
  entryPath: string,
  [executable, ...commandArguments]: [string, ...string[]],
  environment: NodeJS.ProcessEnv = {},
): ChildProcess {
  return spawn(executable, [...commandArguments, '--import', 'tsx', entryPath], {
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
    serialization: 'advanced',
  });
}

export async function killProcess(child: ChildProcess): Promise<void> {
  if (child.exitCode !== null || child.signalCode !== null) return;
  child.kill('SIGKILL');
  await once(child, 'exit');
}

export function createChannelToChild(child: ChildProcess): ChannelOptions {
  return {
    // With a callback, a message to a killed child is dropped instead of raising an error event.
    post: (message: Serializable) => child.send(message, () => undefined),
    on: (listener) => child.on('message', listener),
  };
}

/** Also makes this process exit with its parent. */
export function createChannelToParent(): ChannelOptions {
  process.on('disconnect', () => process.exit(1));
  return {
    post: (message) => process.send?.(message),
    on: (listener) => process.on('message', listener),
  };
}
