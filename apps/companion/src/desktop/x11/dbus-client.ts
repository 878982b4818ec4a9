import type { EventEmitter } from 'node:events';

import {
  DBusError,
  Message,
  type MessageBus,
  MessageFlag,
  MessageType,
  NameFlag,
  RequestNameReply,
  sessionBus,
} from '@jellybrick/dbus-next';
import pTimeout from 'p-timeout';
import { z } from 'zod';

import { DesktopError } from '../desktop-error';

/** Includes the wait behind earlier calls, of which reading a menu bar sends thousands. */
const CALL_TIMEOUT_MS = 10_000;
const variantSchema = z.object({ value: z.unknown() });

export const PROPERTIES_INTERFACE = 'org.freedesktop.DBus.Properties';
export const BUS_DAEMON: DbusObject = {
  destination: 'org.freedesktop.DBus',
  path: '/org/freedesktop/DBus',
};

export interface DbusObject {
  destination: string;
  path: string;
}

interface DbusMethod {
  interface: string;
  member: string;
  signature?: string;
  body?: unknown[];
}

/** A D-Bus connection whose calls time out and whose replies are validated. */
export class DbusClient {
  private constructor(private readonly bus: MessageBus) {}

  static async connect(busAddress: string): Promise<DbusClient> {
    const bus = sessionBus({ busAddress });
    const connecting = new Promise<void>((resolve, reject) => {
      bus.once('connect', resolve);
      // The library's types omit this event. After a later socket error, calls time out.
      const emitter: EventEmitter = bus;
      emitter.on('error', reject);
    });
    try {
      await pTimeout(connecting, { milliseconds: CALL_TIMEOUT_MS });
    } catch (error) {
      bus.disconnect();
      throw error;
    }
    return new DbusClient(bus);
  }

  /** Resolves with the reply's first value. Rejects with `DBusError` when the peer does. */
  async callMethod<Reply>(object: DbusObject, method: DbusMethod, schema: z.ZodType<Reply>) {
    // Not pTimeout, which builds an error for each of the thousands of calls that read a menu bar.
    let timer: NodeJS.Timeout | undefined;
    const reply = await new Promise<Message | null>((resolve, reject) => {
      timer = setTimeout(() => {
        reject(
          new DesktopError('TIMEOUT', `No reply to ${method.member} in ${CALL_TIMEOUT_MS} ms`),
        );
      }, CALL_TIMEOUT_MS);
      this.bus.call(createMessage(object, method)).then(resolve, reject);
    }).finally(() => clearTimeout(timer));
    return schema.parse(reply?.body[0]);
  }

  /** Calls a method without asking for a reply. */
  sendMethod(object: DbusObject, method: DbusMethod): void {
    this.bus.send(createMessage(object, method, MessageFlag.NO_REPLY_EXPECTED));
  }

  async readProperty<Value>(
    object: DbusObject,
    interfaceName: string,
    name: string,
    schema: z.ZodType<Value>,
  ): Promise<Value> {
    const method = {
      interface: PROPERTIES_INTERFACE,
      member: 'Get',
      signature: 'ss',
      body: [interfaceName, name],
    };
    const variant = await this.callMethod(object, method, variantSchema);
    return schema.parse(variant.value);
  }

  /** Calls `listener` for each signal `member` that `object` emits. */
  async subscribeToSignal(object: DbusObject, member: string, listener: () => void) {
    this.bus.on('message', (message) => {
      const isMatch = message.type === MessageType.SIGNAL && message.path === object.path;
      if (isMatch && message.member === member) listener();
    });
    const rule = `type='signal',sender='${object.destination}',path='${object.path}',member='${member}'`;
    const method = {
      interface: BUS_DAEMON.destination,
      member: 'AddMatch',
      signature: 's',
      body: [rule],
    };
    await this.callMethod(BUS_DAEMON, method, z.unknown());
  }

  /** Resolves with false when another client owns `name`. */
  async acquireName(name: string): Promise<boolean> {
    const requesting = this.bus.requestName(name, NameFlag.DO_NOT_QUEUE);
    const reply = await pTimeout(requesting, { milliseconds: CALL_TIMEOUT_MS });
    return reply === RequestNameReply.PRIMARY_OWNER;
  }

  /** Calls `handler` for each call of `method`, and sends an empty reply. */
  serveMethod(method: DbusMethod, handler: () => void): void {
    this.bus.addMethodHandler((message) => {
      if (message.interface !== method.interface || message.member !== method.member) return false;
      handler();
      this.bus.send(Message.newMethodReturn(message));
      return true;
    });
  }

  close(): void {
    this.bus.disconnect();
  }
}

function createMessage({ destination, path }: DbusObject, method: DbusMethod, flags = 0): Message {
  const { member, signature, body } = method;
  return new Message({
    destination,
    path,
    interface: method.interface,
    member,
    signature,
    body,
    flags,
  });
}

/** Resolves with null when the peer answers with an error, as for an object that no longer exists. */
export async function catchPeerError<Value>(promise: Promise<Value>): Promise<Value | null> {
  try {
    return await promise;
  } catch (error) {
    if (error instanceof DBusError) return null;
    throw error;
  }
}
