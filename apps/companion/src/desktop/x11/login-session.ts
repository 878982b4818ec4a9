import { EventEmitter } from 'node:events';

import { z } from 'zod';

import { DbusClient, type DbusObject } from './dbus-client';

const LOGIND = 'org.freedesktop.login1';
const MANAGER: DbusObject = { destination: LOGIND, path: '/org/freedesktop/login1' };
const MANAGER_INTERFACE = 'org.freedesktop.login1.Manager';
const SESSION_INTERFACE = 'org.freedesktop.login1.Session';

/** Follows the lock and sleep state of the user's session in logind. */
export class LoginSession extends EventEmitter<{ change: [] }> {
  isLocked = false;
  isAsleep = false;

  private constructor(
    private readonly client: DbusClient,
    private readonly session: DbusObject,
  ) {
    super();
  }

  /** Rejects when the system bus, logind or the session does not exist. */
  static async open(systemBusAddress: string): Promise<LoginSession> {
    const client = await DbusClient.connect(systemBusAddress);
    try {
      // "auto" is the caller's session, else the user's graphical one.
      const method = {
        interface: MANAGER_INTERFACE,
        member: 'GetSession',
        signature: 's',
        body: ['auto'],
      };
      const path = await client.callMethod(MANAGER, method, z.string());
      const loginSession = new LoginSession(client, { destination: LOGIND, path });
      await loginSession.subscribeToSignals();
      return loginSession;
    } catch (error) {
      client.close();
      throw error;
    }
  }

  close(): void {
    this.client.close();
  }

  private async subscribeToSignals(): Promise<void> {
    // The values are read back, because any client of the bus can send a signal to this one.
    const handleSignal = () => {
      this.readState().catch(() => this.setState(true, this.isAsleep));
    };
    await this.client.subscribeToSignal(MANAGER, 'PrepareForSleep', handleSignal);
    await this.client.subscribeToSignal(this.session, 'PropertiesChanged', handleSignal);
    await this.readState();
  }

  private async readState(): Promise<void> {
    const [isLockedHint, isActive, isAsleep] = await Promise.all([
      this.client.readProperty(this.session, SESSION_INTERFACE, 'LockedHint', z.boolean()),
      this.client.readProperty(this.session, SESSION_INTERFACE, 'Active', z.boolean()),
      this.client.readProperty(MANAGER, MANAGER_INTERFACE, 'PreparingForSleep', z.boolean()),
    ]);
    // An inactive session is behind the login screen or another user's session.
    this.setState(isLockedHint || !isActive, isAsleep);
  }

  private setState(isLocked: boolean, isAsleep: boolean): void {
    if (isLocked === this.isLocked && isAsleep === this.isAsleep) return;
    this.isLocked = isLocked;
    this.isAsleep = isAsleep;
    this.emit('change');
  }
}
