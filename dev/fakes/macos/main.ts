// Runs the double as a child process: the bridge on stdio, and a test's commands over IPC.
import { z } from 'zod';

import { FakeMacApp } from './fake-mac-app';

/** With `--chunk-bytes=N`, output leaves in pieces of N bytes that ignore packet boundaries. */
const chunkBytes = Number(process.argv.at(-1)?.split('--chunk-bytes=')[1] ?? Infinity);

const commandSchema = z.union([
  z.object({ type: z.literal('runProgram'), file: z.string(), args: z.array(z.string()) }),
  z.object({ type: z.enum(['crashOnClipboardRead', 'ignoreClipboardRead']) }),
]);

let unsentBytes = Buffer.alloc(0);

function writeChunk(): void {
  process.stdout.write(unsentBytes.subarray(0, chunkBytes));
  unsentBytes = unsentBytes.subarray(chunkBytes);
  if (unsentBytes.length > 0) setImmediate(writeChunk);
}

const app = new FakeMacApp(process.stdin, {
  write(packet: Buffer) {
    if (unsentBytes.length === 0) setImmediate(writeChunk);
    unsentBytes = Buffer.concat([unsentBytes, packet]);
    return true;
  },
});

process.on('message', async (message) => {
  const command = commandSchema.parse(message);
  if (command.type === 'runProgram') await app.runProgram(command.file, command.args);
  if (command.type === 'crashOnClipboardRead') app.handlers.readClipboard = () => process.exit(1);
  if (command.type === 'ignoreClipboardRead')
    app.handlers.readClipboard = () => new Promise<void>(() => undefined);
  process.send?.('done');
});
process.stdin.on('end', () => process.exit(0));
process.send?.('ready');
