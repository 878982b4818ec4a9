import { MousePointerClick, QrCode, ScreenShare } from 'lucide-react';

import type { Permission } from '../../../src/desktop/desktop';
import { Button } from '../components/button';
import { IconTile } from '../components/icon-tile';
import { KeepAwakeCard } from '../components/keep-awake-card';
import { PageHeader } from '../components/page-header';
import { Row } from '../components/row';
import { StatusLabel } from '../components/status-label';
import { hasAllPermissions } from '../host-status';
import type { PageProps } from '../page-props';

const PERMISSION_TEXTS = {
  screenRecording: {
    icon: ScreenShare,
    titles: { macos: 'Screen Recording', linux: 'Window capture' },
    purpose: 'Shows the window that you pick on your phone.',
  },
  accessibility: {
    icon: MousePointerClick,
    titles: { macos: 'Accessibility', linux: 'Input and menus' },
    purpose: 'Turns your touches into clicks and typing.',
  },
};

const SUBTITLES = {
  macos: 'Remote Mac needs both to show and control your apps.',
  linux: 'An X11 desktop allows both without asking.',
};

const STATUS_LABELS = {
  granted: { label: 'Allowed', tone: 'success' },
  denied: { label: 'Not allowed', tone: 'warning' },
  stale: { label: 'Out of date', tone: 'warning' },
} as const;

const STALE_EXPLANATION =
  'System Settings shows it as on, but for an earlier build of Remote Mac. Reset it, then allow it again.';

export function PermissionsPage(props: PageProps) {
  const { state, openPage } = props;
  const isGranted = hasAllPermissions(state);
  return (
    <>
      <PageHeader title="Permissions" subtitle={SUBTITLES[state.platform]} />
      <ul className="card" aria-label="Permissions">
        <PermissionRow permission="screenRecording" {...props} />
        <PermissionRow permission="accessibility" {...props} />
      </ul>
      {!isGranted && state.platform === 'macos' && (
        <p className="footnote">
          In System Settings, under Privacy &amp; Security, turn on Remote Mac. If macOS asks to
          quit and reopen it, agree.
        </p>
      )}
      {state.devices.length > 0 && <KeepAwakeCard {...props} />}
      {state.devices.length === 0 && (
        <div className="page-footer">
          <p>{isGranted ? 'Everything is ready.' : 'Next, you’ll pair your phone.'}</p>
          <Button
            size="large"
            variant="primary"
            icon={QrCode}
            disabled={!isGranted}
            onClick={() => openPage('pair')}
          >
            Show pairing code
          </Button>
        </div>
      )}
    </>
  );
}

function PermissionRow({ permission, state, sendCommand }: PageProps & { permission: Permission }) {
  const { icon, titles, purpose } = PERMISSION_TEXTS[permission];
  const title = titles[state.platform];
  const permissionState = state.desktopStatus.permissions[permission];
  const status = STATUS_LABELS[permissionState];
  const isStale = permissionState === 'stale';
  const actionLabel = isStale ? 'Reset' : 'Allow';
  return (
    <Row
      leading={<IconTile icon={icon} tone={status.tone} />}
      title={title}
      detail={isStale ? STALE_EXPLANATION : purpose}
    >
      <StatusLabel {...status} />
      {permissionState !== 'granted' && (
        <Button
          variant="primary"
          aria-label={`${actionLabel} ${title}`}
          onClick={() =>
            sendCommand({
              type: 'requestPermission',
              permission,
              action: isStale ? 'reset' : 'request',
            })
          }
        >
          {actionLabel}
        </Button>
      )}
    </Row>
  );
}
