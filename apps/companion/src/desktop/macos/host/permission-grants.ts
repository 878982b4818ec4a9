import { z } from 'zod';

import type { KeyValueStore } from '../../../storage/key-value-store';
import { openStoredRecord, type StoredRecord } from '../../../storage/stored-record';
import type { Permission, PermissionState } from '../../desktop';
import { BUNDLE_ID, type MacContext } from '../mac-context';

const SETTINGS_URL = 'x-apple.systempreferences:com.apple.preference.security?Privacy_';
/** The name that both `tccutil` and System Settings use. */
const SERVICE_NAMES: Record<Permission, string> = {
  screenRecording: 'ScreenCapture',
  accessibility: 'Accessibility',
};

/** The signature that last held each permission. */
const grantsSchema = z.object({
  screenRecording: z.string().nullable(),
  accessibility: z.string().nullable(),
});
type Grants = z.infer<typeof grantsSchema>;

/**
 * macOS ties a grant to the app's signature. After a rebuild with another one, System Settings still
 * shows the switch as on while access is denied, and only a reset repairs that.
 */
export class PermissionGrants {
  constructor(
    private readonly context: MacContext,
    private readonly record: StoredRecord<Grants>,
    private readonly signatureId: string,
  ) {}

  /** Whether this build has held the permission before. */
  isRecorded(permission: Permission): boolean {
    return this.record.value[permission] === this.signatureId;
  }

  updateState(permission: Permission, isGranted: boolean): PermissionState {
    if (!isGranted) {
      return this.record.value[permission] === null || this.isRecorded(permission)
        ? 'denied'
        : 'stale';
    }
    if (!this.isRecorded(permission)) {
      this.record.setValueInBackground({ ...this.record.value, [permission]: this.signatureId });
    }
    return 'granted';
  }

  async requestPermission(permission: Permission, action: 'request' | 'reset'): Promise<void> {
    const { bridge, runProgram } = this.context;
    const serviceName = SERVICE_NAMES[permission];
    if (action === 'reset') {
      await runProgram('/usr/bin/tccutil', ['reset', serviceName, BUNDLE_ID]);
      this.record.setValueInBackground({ ...this.record.value, [permission]: null });
    }
    await bridge.sendRequest('requestPermission', { permission });
    // macOS shows its prompt only once, so the settings page opens as well.
    await runProgram('/usr/bin/open', [SETTINGS_URL + serviceName]);
  }

  close(): Promise<void> {
    return this.record.close();
  }
}

export async function openPermissionGrants(
  context: MacContext,
  store: KeyValueStore,
  signatureId: string,
): Promise<PermissionGrants> {
  const record = await openStoredRecord(
    { ...context, notifyChange: () => undefined },
    { store, name: 'permission-grants' },
    grantsSchema,
    { screenRecording: null, accessibility: null },
  );
  return new PermissionGrants(context, record, signatureId);
}
