import { Variant } from '@jellybrick/dbus-next';
import type { Rect } from '@remote-mac/protocol';
import { z } from 'zod';

import {
  BUS_DAEMON,
  catchPeerError,
  DbusClient,
  type DbusObject,
  PROPERTIES_INTERFACE,
} from '../dbus-client';

const LAUNCHER: DbusObject = { destination: 'org.a11y.Bus', path: '/org/a11y/bus' };
const REGISTRY_ROOT: DbusObject = {
  destination: 'org.a11y.atspi.Registry',
  path: '/org/a11y/atspi/accessible/root',
};
const ACCESSIBLE_INTERFACE = 'org.a11y.atspi.Accessible';
const ACTION_INTERFACE = 'org.a11y.atspi.Action';
const COORDINATES_SCREEN = 0;

/** Bits of AtspiStateType, all in the first of its two words. */
const STATE_MASK = { checked: 1 << 4, sensitive: 1 << 24, visible: 1 << 30 };

const referencesSchema = z.array(z.tuple([z.string(), z.string()]));
const statesSchema = z.array(z.number());
const extentsSchema = z.tuple([z.number(), z.number(), z.number(), z.number()]);
const numberSchema = z.number();
const stringSchema = z.string();

/** The AT-SPI calls that menus need. An accessible is a `DbusObject`. */
export class AccessibilityBus {
  private constructor(private readonly client: DbusClient) {}

  static async connect(sessionBusAddress: string): Promise<AccessibilityBus> {
    const sessionClient = await DbusClient.connect(sessionBusAddress);
    try {
      const method = { interface: 'org.a11y.Bus', member: 'GetAddress' };
      const address = await sessionClient.callMethod(LAUNCHER, method, stringSchema);
      // Qt, Firefox and Chromium publish their widgets only while this is set.
      await sessionClient.callMethod(
        LAUNCHER,
        {
          interface: PROPERTIES_INTERFACE,
          member: 'Set',
          signature: 'ssv',
          body: ['org.a11y.Status', 'IsEnabled', new Variant('b', true)],
        },
        z.unknown(),
      );
      return new AccessibilityBus(await DbusClient.connect(address));
    } finally {
      sessionClient.close();
    }
  }

  /** The root accessibles that the process has registered. */
  async findApplications(processId: number): Promise<DbusObject[]> {
    const applications = await this.listChildren(REGISTRY_ROOT);
    const processIds = await Promise.all(
      applications.map(({ destination }) => catchPeerError(this.readProcessId(destination))),
    );
    return applications.filter((_, index) => processIds[index] === processId);
  }

  async listChildren(accessible: DbusObject): Promise<DbusObject[]> {
    const method = { interface: ACCESSIBLE_INTERFACE, member: 'GetChildren' };
    const references = await this.client.callMethod(accessible, method, referencesSchema);
    return references.map(([destination, path]) => ({ destination, path }));
  }

  // Properties are read one at a time, because GetAll crashes Qt 5 apps.
  async readName(accessible: DbusObject): Promise<string> {
    return (
      await this.client.readProperty(accessible, ACCESSIBLE_INTERFACE, 'Name', stringSchema)
    ).trim();
  }

  readChildCount(accessible: DbusObject): Promise<number> {
    return this.client.readProperty(accessible, ACCESSIBLE_INTERFACE, 'ChildCount', numberSchema);
  }

  readRole(accessible: DbusObject): Promise<number> {
    const method = { interface: ACCESSIBLE_INTERFACE, member: 'GetRole' };
    return this.client.callMethod(accessible, method, numberSchema);
  }

  async readStates(accessible: DbusObject) {
    const method = { interface: ACCESSIBLE_INTERFACE, member: 'GetState' };
    const [states = 0] = await this.client.callMethod(accessible, method, statesSchema);
    return {
      isChecked: (states & STATE_MASK.checked) !== 0,
      isEnabled: (states & STATE_MASK.sensitive) !== 0,
      isVisible: (states & STATE_MASK.visible) !== 0,
    };
  }

  async readExtents(accessible: DbusObject): Promise<Rect> {
    const method = {
      interface: 'org.a11y.atspi.Component',
      member: 'GetExtents',
      signature: 'u',
      body: [COORDINATES_SCREEN],
    };
    const [x, y, width, height] = await this.client.callMethod(accessible, method, extentsSchema);
    return { x, y, width, height };
  }

  readKeyBinding(accessible: DbusObject): Promise<string> {
    const method = {
      interface: ACTION_INTERFACE,
      member: 'GetKeyBinding',
      signature: 'i',
      body: [0],
    };
    return this.client.callMethod(accessible, method, stringSchema);
  }

  /** Waits for no reply: Qt sends it only after the dialog that the action opens has closed. */
  runAction(accessible: DbusObject): void {
    this.client.sendMethod(accessible, {
      interface: ACTION_INTERFACE,
      member: 'DoAction',
      signature: 'i',
      body: [0],
    });
  }

  close(): void {
    this.client.close();
  }

  private readProcessId(busName: string): Promise<number> {
    const method = {
      interface: BUS_DAEMON.destination,
      member: 'GetConnectionUnixProcessID',
      signature: 's',
      body: [busName],
    };
    return this.client.callMethod(BUS_DAEMON, method, numberSchema);
  }
}
