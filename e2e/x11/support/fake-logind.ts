import { once } from 'node:events';

import { Message, sessionBus, Variant } from '@jellybrick/dbus-next';

const MANAGER_PATH = '/org/freedesktop/login1';
const SESSION_PATH = '/org/freedesktop/login1/session/_32';
const SESSION_INTERFACE = 'org.freedesktop.login1.Session';

/** The part of org.freedesktop.login1 that reports locking and sleep, on a private bus. */
export async function startFakeLogind(busAddress: string) {
  const bus = sessionBus({ busAddress });
  const properties = new Map([
    [`${SESSION_PATH} LockedHint`, false],
    [`${SESSION_PATH} Active`, true],
    [`${MANAGER_PATH} PreparingForSleep`, false],
  ]);
  bus.addMethodHandler((call) => {
    const value = properties.get(`${call.path} ${call.body[1]}`);
    if (call.member === 'GetSession' && call.body[0] === 'auto') {
      bus.send(Message.newMethodReturn(call, 'o', [SESSION_PATH]));
    } else if (call.member === 'Get' && value !== undefined) {
      bus.send(Message.newMethodReturn(call, 'v', [new Variant('b', value)]));
    } else {
      return false;
    }
    return true;
  });
  await once(bus, 'connect');
  await bus.requestName('org.freedesktop.login1');

  return {
    setSessionProperty(name: 'LockedHint' | 'Active', value: boolean): void {
      properties.set(`${SESSION_PATH} ${name}`, value);
      const body = [SESSION_INTERFACE, { [name]: new Variant('b', value) }, []];
      bus.send(
        Message.newSignal(
          SESSION_PATH,
          'org.freedesktop.DBus.Properties',
          'PropertiesChanged',
          'sa{sv}as',
          body,
        ),
      );
    },
    setPreparingForSleep(value: boolean): void {
      properties.set(`${MANAGER_PATH} PreparingForSleep`, value);
      bus.send(
        Message.newSignal(MANAGER_PATH, 'org.freedesktop.login1.Manager', 'PrepareForSleep', 'b', [
          value,
        ]),
      );
    },
    close: () => bus.disconnect(),
  };
}
