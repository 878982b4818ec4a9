import { EventEmitter } from 'node:events';

import pTimeout from 'p-timeout';
import x11, { type Callback, type Client, type Display, type Extensions, type XEvent } from 'x11';

import { DesktopError } from '../../desktop-error';
import { type AtomName, internAtoms } from './atoms';
import { RequestTracker } from './request-tracker';

const CONNECT_TIMEOUT_MS = 10_000;

export const NONE = 0;
export const CURRENT_TIME = 0;

interface ConnectionEvents {
  event: [XEvent];
  /** The server ended the connection. Not emitted after `close`. */
  disconnect: [];
}

/** One client of an X server. The server frees every resource of a client that disconnects. */
export class XConnection extends EventEmitter<ConnectionEvents> {
  readonly root: number;

  private constructor(
    readonly client: Client,
    readonly display: Display,
    readonly extensions: Extensions,
    readonly getAtom: (name: AtomName) => number,
    private readonly requests: RequestTracker,
  ) {
    super();
    this.root = display.screen[0]?.root ?? NONE;
    client.on('event', (event) => this.emit('event', event));
    client.on('end', () => this.handleDisconnect());
    client.on('error', (error) => {
      if (isSocketError(error)) this.handleDisconnect();
    });
  }

  static async open(displayName: string): Promise<XConnection> {
    const requests = new RequestTracker();
    const { client, display } = await connectClient(displayName);
    // The library shares one atom cache among all clients, but atoms differ between servers.
    client.atoms = {};
    try {
      const [extensions, getAtom] = await Promise.all([
        loadExtensions(client, requests),
        internAtoms((name) => requests.sendRequest((done) => client.InternAtom(false, name, done))),
      ]);
      return new XConnection(client, display, extensions, getAtom, requests);
    } catch (error) {
      client.terminate();
      throw error;
    }
  }

  get isClosed(): boolean {
    return this.requests.isClosed;
  }

  /** Requests made in one tick share a round trip. */
  sendRequest<Reply>(send: (callback: Callback<Reply>) => void): Promise<Reply> {
    return this.requests.sendRequest(send);
  }

  /** Resolves once the server has processed every earlier request. */
  async synchronize(): Promise<void> {
    await this.sendRequest<unknown>((done) => this.client.GetInputFocus(done));
  }

  /** Resolves with the first non-null result of `selectValue`. Call it before causing the event. */
  waitForEvent<Value>(
    description: string,
    timeoutMs: number,
    selectValue: (event: XEvent) => Value | null,
  ): Promise<Value> {
    return new Promise((resolve, reject) => {
      const handleEvent = (event: XEvent) => {
        const value = selectValue(event);
        if (value === null) return;
        clearTimeout(timer);
        this.off('event', handleEvent);
        resolve(value);
      };
      const timer = setTimeout(() => {
        this.off('event', handleEvent);
        reject(new DesktopError('TIMEOUT', `No ${description} within ${timeoutMs} ms`));
      }, timeoutMs);
      this.on('event', handleEvent);
    });
  }

  /** A window that is never mapped, and reports changes of its properties. */
  createHiddenWindow(): number {
    const windowId = this.client.AllocID();
    this.client.CreateWindow(windowId, this.root, 0, 0, 1, 1, 0, 0, x11.InputOnly, 0, {
      eventMask: x11.eventMask.PropertyChange,
    });
    return windowId;
  }

  close(): void {
    if (this.isClosed) return;
    this.requests.close();
    this.client.terminate();
  }

  private handleDisconnect(): void {
    if (this.isClosed) return;
    this.close();
    this.emit('disconnect');
  }
}

/** Other errors answer a request without a reply, whose window may vanish at any time. */
function isSocketError(error: Error): boolean {
  return 'code' in error;
}

function connectClient(displayName: string): Promise<{ client: Client; display: Display }> {
  const connecting = new Promise<{ client: Client; display: Display }>((resolve, reject) => {
    const options = { display: displayName, bufferRequests: true, shm: false } as const;
    const client = x11.createClient(options, (error, display) => {
      if (error) reject(error);
      else resolve({ client, display });
    });
    // A refused handshake is emitted instead of passed to the callback.
    client.on('error', reject);
  });
  return pTimeout(connecting, { milliseconds: CONNECT_TIMEOUT_MS });
}

async function loadExtensions(client: Client, requests: RequestTracker): Promise<Extensions> {
  const loadExtension = <Name extends keyof Extensions>(name: Name) =>
    requests
      .sendRequest<Extensions[Name]>((done) => client.require(name, done))
      .catch((error: unknown) => {
        throw new Error(`The X server lacks the ${name} extension`, { cause: error });
      });
  const [composite, damage, render, res, screenSaver, shape, shm, xinerama, xkb, xtest] =
    await Promise.all([
      loadExtension('composite'),
      loadExtension('damage'),
      loadExtension('render'),
      loadExtension('res'),
      loadExtension('screen-saver'),
      loadExtension('shape'),
      loadExtension('shm'),
      loadExtension('xinerama'),
      loadExtension('xkb'),
      loadExtension('xtest'),
    ]);
  return {
    composite,
    damage,
    render,
    res,
    'screen-saver': screenSaver,
    shape,
    shm,
    xinerama,
    xkb,
    xtest,
  };
}
