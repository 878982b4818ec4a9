import path from 'node:path';
import type { Readable, Writable } from 'node:stream';

import { systemClock } from '@remote-mac/protocol';
import { z } from 'zod';

import {
  PacketParser,
  serializePacket,
  type Packet,
} from '../../../apps/companion/src/desktop/macos/bridge/framing';
import {
  methods,
  type BridgeEvent,
  type Method,
  type Params,
} from '../../../apps/companion/src/desktop/macos/bridge/messages';
import type { RunProgram } from '../../../apps/companion/src/desktop/macos/run-program';
import { FakeDesktop } from '../desktop/fake-desktop';
import { createHandlers, type Handlers } from './create-handlers';
import { FakeAccessibility } from './fake-accessibility';
import type { FakeCapture } from './fake-capture';
import { FakeInput } from './fake-input';
import { FakePlatformError } from './fake-platform-error';
import { FakeWindowServer } from './fake-window-server';

const requestSchema = z.object({ id: z.int(), request: z.record(z.string(), z.unknown()) });

/**
 * A test double of the Swift app: it serves the bridge from a `FakeDesktop`. It behaves as macOS is
 * documented to, so it tests the TypeScript side and shows nothing about the Swift.
 */
export class FakeMacApp {
  readonly desktop = new FakeDesktop({ clock: systemClock });
  readonly server = new FakeWindowServer(this.desktop);
  readonly accessibility = new FakeAccessibility(this.server);
  readonly input = new FakeInput(this.server);
  readonly captures = new Map<number, FakeCapture>();
  /** A test can replace one. */
  readonly handlers: Handlers = createHandlers(this);
  /** Each call of `runProgram`: the file, then the arguments. */
  readonly programCalls: string[][] = [];
  isOnExternalPower = true;
  mouseDownCount = 0;
  private readonly requests: { method: Method; params: unknown }[] = [];

  constructor(
    input: Readable,
    private readonly output: Pick<Writable, 'write'>,
  ) {
    const parser = new PacketParser();
    input.on('data', (chunk: Buffer) => {
      for (const packet of parser.parseChunk(chunk)) void this.serveRequest(packet);
    });
    const { simulator } = this.desktop;
    const createRotation = (title: string, orientation: 'portrait' | 'landscape') => ({
      title,
      run: () => simulator.handleCommand({ type: 'rotate', orientation }),
    });
    const rotations = [
      createRotation('Portrait', 'portrait'),
      createRotation('Landscape Left', 'landscape'),
    ];
    const home = { title: 'Home', run: () => simulator.handleCommand({ type: 'home' }) };
    simulator.customMenus = [
      { title: 'Device', children: [home, { title: 'Orientation', children: rotations }] },
    ];
  }

  /** Stands in for the Mac's programs. It opens and kills TextEdit, and only records the rest. */
  readonly runProgram: RunProgram = async (file, args) => {
    this.programCalls.push([file, ...args]);
    const documentPath = args.find((argument) => argument.endsWith('.txt'));
    if (file === '/usr/bin/open' && documentPath) {
      const options = { appName: 'TextEdit', bundleId: 'com.apple.TextEdit' };
      this.desktop.launchEditor({ ...options, title: path.basename(documentPath) }).setText('');
    }
    if (file === '/bin/kill') {
      for (const window of this.server.listAppWindows(Number(args.at(-1)))) window.close();
    }
    return '';
  };

  listRequests<Name extends Method>(method: Name): Params<Name>[] {
    return this.requests
      .filter((request) => request.method === method)
      .map(({ params }) => methods[method].params.parse(params));
  }

  sendEvent(event: BridgeEvent): void {
    this.output.write(serializePacket({ event }));
  }

  async close(): Promise<void> {
    await Promise.all([...this.captures.values()].map((capture) => capture.stop()));
    this.captures.clear();
    await this.desktop.close();
  }

  private async serveRequest({ header, payload }: Packet): Promise<void> {
    const { id, request } = requestSchema.parse(JSON.parse(header.toString()));
    try {
      const [method = ''] = Object.keys(request);
      if (!isMethod(method)) throw new Error(`Unknown method ${method}`);
      const reply = await this.callHandler(method, request[method], payload);
      const replyPayload =
        'payload' in reply && reply.payload instanceof Uint8Array ? reply.payload : undefined;
      this.output.write(
        serializePacket({ id, result: { ...reply, payload: undefined } }, replyPayload),
      );
    } catch (error) {
      const code = error instanceof FakePlatformError ? error.code : 0;
      this.output.write(serializePacket({ id, error: { code, message: String(error) } }));
    }
  }

  private async callHandler<Name extends Method>(
    method: Name,
    params: unknown,
    payload: Buffer,
  ): Promise<object> {
    this.requests.push({ method, params });
    return (await this.handlers[method](methods[method].params.parse(params), payload)) ?? {};
  }
}

function isMethod(name: string): name is Method {
  return Object.hasOwn(methods, name);
}
