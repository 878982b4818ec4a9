import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { systemClock } from '@remote-mac/protocol';
import { destination, pino } from 'pino';

import { Bridge } from '../desktop/macos/bridge/bridge';
import type { MacContext } from '../desktop/macos/mac-context';
import { openMacDesktop, type MacDesktop } from '../desktop/macos/mac-desktop';
import { runProgram } from '../desktop/macos/run-program';
import { FileStore } from '../storage/file-store';

/** What the build script puts beside the bundled scripts. */
export const RESOURCE_NAMES = { uiDirectory: 'ui', signatureId: 'signature-id' };

/** For a process that the Swift app started. Standard output is the bridge, so logs avoid it. */
export function createProcessContext(): MacContext {
  return {
    bridge: new Bridge(process.stdin, process.stdout, systemClock),
    runProgram,
    clock: systemClock,
    logger: pino({ base: null }, destination({ dest: process.stderr.fd, sync: true })),
  };
}

export async function openBundledDesktop(
  context: MacContext,
  resourceDirectory: string,
  dataDirectory: string,
): Promise<MacDesktop> {
  const signatureId = await readFile(
    path.join(resourceDirectory, RESOURCE_NAMES.signatureId),
    'utf8',
  );
  return openMacDesktop(context, new FileStore(dataDirectory), signatureId);
}
