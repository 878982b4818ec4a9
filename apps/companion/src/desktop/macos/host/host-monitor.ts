import { EventEmitter } from 'node:events';
import { isDeepStrictEqual } from 'node:util';

import type { CancelTimer } from '@remote-mac/protocol';

import { coalesceCalls } from '../../../coalesce-calls';
import { runInBackground } from '../../../errors';
import { startInterval } from '../../../start-interval';
import type { DesktopEvent, DesktopStatus } from '../../desktop';
import type { BridgeEvent } from '../bridge/messages';
import type { MacContext } from '../mac-context';
import type { WindowDirectory } from '../windows/window-directory';
import { captureThumbnail } from '../windows/window-images';
import type { PermissionGrants } from './permission-grants';
import type { PowerActivity } from './power-activity';

/** macOS sends no event for a permission, or for another app's windows. */
export const POLL_INTERVAL_MS = 1_000;
const CONSENT_THUMBNAIL_WIDTH_PIXELS = 16;

interface HostMonitorOptions {
  context: MacContext;
  directory: WindowDirectory;
  grants: PermissionGrants;
  power: PowerActivity;
}

/** Reports changes of the lock, sleep, the permissions and the window list. */
export class HostMonitor extends EventEmitter<{ event: [DesktopEvent] }> {
  private isAsleep = false;
  private status: DesktopStatus | null = null;
  private readonly cancelPolling: CancelTimer;

  constructor(private readonly options: HostMonitorOptions) {
    super();
    const { bridge, clock, logger } = options.context;
    bridge.on('event', this.handleEvent);
    options.directory.on('changed', () => this.emit('event', { type: 'windowsChanged' }));
    this.cancelPolling = startInterval(clock, POLL_INTERVAL_MS, () => {
      runInBackground(logger, 'Reading the status', this.readStatus());
      runInBackground(logger, 'Reading the window list', this.checkWindows());
    });
  }

  readonly readStatus = coalesceCalls(async (): Promise<DesktopStatus> => {
    const { context, grants, power } = this.options;
    const [{ loginSession }, { systemState }] = await Promise.all([
      context.bridge.sendRequest('getLoginSession', {}),
      context.bridge.sendRequest('getSystemState', {}),
    ]);
    power.updateConditions({ isOnExternalPower: systemState.isOnExternalPower });
    if (systemState.hasScreenRecording && !grants.isRecorded('screenRecording')) {
      runInBackground(context.logger, 'Capturing the first picture', this.triggerCaptureConsent());
    }
    const status = {
      isLocked: loginSession.isLocked || !loginSession.isOnConsole,
      isAsleep: this.isAsleep,
      permissions: {
        screenRecording: grants.updateState('screenRecording', systemState.hasScreenRecording),
        accessibility: grants.updateState('accessibility', systemState.hasAccessibility),
      },
    };
    const hasChanged = this.status !== null && !isDeepStrictEqual(status, this.status);
    this.status = status;
    if (hasChanged) this.emit('event', { type: 'statusChanged' });
    return status;
  });

  readonly checkWindows = coalesceCalls(() => this.options.directory.listOnScreenWindows());

  close(): void {
    this.cancelPolling();
    this.options.context.bridge.off('event', this.handleEvent);
    this.removeAllListeners();
  }

  /** From macOS 15 the first capture asks once more. That has to happen while the owner is there. */
  private async triggerCaptureConsent(): Promise<void> {
    const { context, directory } = this.options;
    const [window] = await directory.listWindows();
    if (window) await captureThumbnail(context.bridge, window, CONSENT_THUMBNAIL_WIDTH_PIXELS);
  }

  private readonly handleEvent = ({ sleepChanged, loginSessionChanged }: BridgeEvent) => {
    if (!sleepChanged && !loginSessionChanged) return;
    this.isAsleep = sleepChanged?.isAsleep ?? this.isAsleep;
    runInBackground(this.options.context.logger, 'Reading the status', this.readStatus());
  };
}
