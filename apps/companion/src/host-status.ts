import { EventEmitter } from 'node:events';
import { isDeepStrictEqual } from 'node:util';

import { selectHostAddresses, type HostBlocker } from '@remote-mac/protocol';

import { coalesceCalls } from './coalesce-calls';
import type { Context } from './context';
import type { DesktopStatus } from './desktop/desktop';
import { RefusalError } from './errors';

interface HostStatusEvents {
  /** Emitted synchronously, so that no input is injected and no frame is sent after a new blocker. */
  blockerChanged: [];
  addressesChanged: [];
}

/** Where the host can be reached, and whether it can serve a phone now. */
export class HostStatus extends EventEmitter<HostStatusEvents> {
  addresses: string[] = [];
  blocker: HostBlocker | null;
  private isPairing = false;

  constructor(
    private readonly context: Context,
    private readonly listAddresses: () => string[],
    public desktopStatus: DesktopStatus,
  ) {
    super();
    this.blocker = this.findBlocker();
    this.refreshAddresses();
  }

  readonly refreshDesktopStatus = coalesceCalls(async () => {
    this.desktopStatus = await this.context.desktop.getStatus();
    this.updateBlocker();
  });

  refreshAddresses(): void {
    const addresses = selectHostAddresses(this.listAddresses());
    if (isDeepStrictEqual(addresses, this.addresses)) return;
    this.addresses = addresses;
    this.emit('addressesChanged');
    this.context.notifyChange();
  }

  setPairing(isPairing: boolean): void {
    this.isPairing = isPairing;
    this.updateBlocker();
  }

  assertNotBlocked(): void {
    if (this.blocker) throw new RefusalError(this.blocker);
  }

  private updateBlocker(): void {
    this.context.notifyChange();
    const blocker = this.findBlocker();
    if (blocker === this.blocker) return;
    this.blocker = blocker;
    this.emit('blockerChanged');
  }

  private findBlocker(): HostBlocker | null {
    const { isAsleep, isLocked, permissions } = this.desktopStatus;
    if (isAsleep) return 'HOST_ASLEEP';
    if (isLocked) return 'HOST_LOCKED';
    if (permissions.screenRecording !== 'granted') return 'SCREEN_RECORDING_DENIED';
    if (permissions.accessibility !== 'granted') return 'ACCESSIBILITY_DENIED';
    return this.isPairing ? 'PAIRING_IN_PROGRESS' : null;
  }
}
