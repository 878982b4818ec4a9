import { EventEmitter } from 'node:events';
import type { Readable, Writable } from 'node:stream';

import { ProtocolError, type CancelTimer, type Clock } from '@remote-mac/protocol';

import { DesktopError } from '../../desktop-error';
import { PacketParser, serializePacket, type Packet } from './framing';
import {
  methods,
  parseAppMessage,
  type BridgeEvent,
  type Method,
  type Params,
  type Result,
} from './messages';
import { PlatformError } from './platform-error';

export const REQUEST_TIMEOUT_MS = 5_000;
/** A request past it is refused. */
export const MAX_PENDING_REQUEST_COUNT = 256;
/** A request is refused while the app has not read this much. */
const MAX_UNREAD_BYTES = 8 * 1024 * 1024;

interface Reply {
  result: unknown;
  payload: Buffer;
}

interface PendingRequest {
  method: Method;
  resolve(reply: Reply): void;
  reject(error: DesktopError): void;
  cancelTimeout: CancelTimer;
}

/** Requests to the Swift app and events from it, over a pair of pipes. */
export class Bridge extends EventEmitter<{ event: [BridgeEvent]; closed: [DesktopError] }> {
  private readonly parser = new PacketParser();
  private readonly pendingRequests = new Map<number, PendingRequest>();
  private latestId = 0;
  private closeError: DesktopError | null = null;

  constructor(
    input: Readable,
    private readonly output: Writable,
    private readonly clock: Clock,
  ) {
    super();
    input.on('data', (chunk: Buffer) => this.handleChunk(chunk));
    input.on('end', () => this.close('the app closed its pipe'));
    input.on('error', (error) => this.close(error.message));
    output.on('error', (error) => this.close(error.message));
  }

  /** Rejects with `PlatformError` if macOS refuses, and with `DesktopError` if the bridge fails. */
  async sendRequest<Name extends Method>(
    method: Name,
    params: Params<Name>,
    payload?: Uint8Array,
  ): Promise<Result<Name> & { payload: Buffer }> {
    const reply = await this.exchangePackets(method, params, payload);
    const parsed = methods[method].result.safeParse(reply.result);
    if (!parsed.success) throw new DesktopError('INTERNAL', `Result of ${method} is malformed`);
    return { ...parsed.data, payload: reply.payload };
  }

  private exchangePackets(method: Method, params: object, payload?: Uint8Array): Promise<Reply> {
    if (this.closeError) throw this.closeError;
    if (
      this.pendingRequests.size >= MAX_PENDING_REQUEST_COUNT ||
      this.output.writableLength > MAX_UNREAD_BYTES
    ) {
      throw new DesktopError('HOST_BUSY', `${method} refused because the bridge's queue is full`);
    }
    this.latestId += 1;
    const id = this.latestId;
    return new Promise((resolve, reject) => {
      const cancelTimeout = this.clock.startTimer(REQUEST_TIMEOUT_MS, () => {
        this.pendingRequests.delete(id);
        reject(new DesktopError('TIMEOUT', `${method} had no reply in ${REQUEST_TIMEOUT_MS} ms`));
      });
      this.pendingRequests.set(id, { method, resolve, reject, cancelTimeout });
      this.output.write(serializePacket({ id, request: { [method]: params } }, payload));
    });
  }

  private handleChunk(chunk: Buffer): void {
    if (this.closeError) return;
    try {
      for (const packet of this.parser.parseChunk(chunk)) this.handlePacket(packet);
    } catch (error) {
      if (!(error instanceof ProtocolError)) throw error;
      this.close(error.message);
    }
  }

  private handlePacket({ header, payload }: Packet): void {
    const message = parseAppMessage(header);
    if ('event' in message) {
      this.emit('event', message.event);
      return;
    }
    const request = this.pendingRequests.get(message.id);
    // It has timed out.
    if (!request) return;
    this.pendingRequests.delete(message.id);
    request.cancelTimeout();
    if ('result' in message) request.resolve({ result: message.result, payload });
    else
      request.reject(new PlatformError(request.method, message.error.code, message.error.message));
  }

  private close(reason: string): void {
    if (this.closeError) return;
    this.closeError = new DesktopError('INTERNAL', `The bridge is closed: ${reason}`);
    for (const request of this.pendingRequests.values()) {
      request.cancelTimeout();
      request.reject(this.closeError);
    }
    this.pendingRequests.clear();
    this.emit('closed', this.closeError);
  }
}
