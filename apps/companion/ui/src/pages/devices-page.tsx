import { AppWindow, QrCode, ShieldX, Smartphone } from 'lucide-react';
import { useState } from 'react';

import type { DeviceSummary, SessionSummary } from '../../../src/companion-state';
import { Button } from '../components/button';
import { ConfirmDialog } from '../components/confirm-dialog';
import { getDeviceIcon } from '../components/device-icon';
import { IconTile } from '../components/icon-tile';
import { MessageView } from '../components/message-view';
import { PageHeader } from '../components/page-header';
import { Row } from '../components/row';
import { StatusLabel } from '../components/status-label';
import { getHostNoun } from '../host-status';
import type { PageProps } from '../page-props';
import { formatDate, formatDuration, formatLastSeen } from '../time-format';
import { useCurrentTime } from '../use-current-time';

const REFRESH_INTERVAL_MS = 5000;
const INTERRUPTION_LABELS = {
  blocked: 'Suspended',
  paused: 'Paused',
  disconnected: 'Reconnecting',
};

export function DevicesPage({ state, sendCommand, openPage }: PageProps) {
  const nowEpochMs = useCurrentTime(REFRESH_INTERVAL_MS);
  const [publicKeyToRevoke, setPublicKeyToRevoke] = useState<string | null>(null);
  const { devices, session } = state;
  const deviceToRevoke = devices.find(({ publicKey }) => publicKey === publicKeyToRevoke);

  return (
    <>
      <PageHeader
        title="Devices"
        subtitle={`Phones and tablets that can control ${getHostNoun(state)}.`}
      />
      {session && (
        <ul className="card live-session" aria-label="Live session">
          <Row
            leading={<IconTile icon={AppWindow} />}
            title={
              <>
                <bdi>{session.deviceName}</bdi> is viewing <bdi>{session.appName}</bdi>
              </>
            }
            detail={formatSessionDetail(session, nowEpochMs)}
          >
            <Button variant="primary" onClick={() => sendCommand({ type: 'endSession' })}>
              Disconnect
            </Button>
          </Row>
        </ul>
      )}
      {devices.length === 0 ? (
        <MessageView
          icon={Smartphone}
          tone="accent"
          title="No devices paired"
          body="Pair your phone or tablet to use your apps from anywhere at home."
        >
          <Button size="large" variant="primary" icon={QrCode} onClick={() => openPage('pair')}>
            Show pairing code
          </Button>
        </MessageView>
      ) : (
        <ul className="card" aria-label="Paired devices">
          {devices.map((device) => (
            <DeviceRow
              key={device.publicKey}
              device={device}
              nowEpochMs={nowEpochMs}
              onRevoke={() => setPublicKeyToRevoke(device.publicKey)}
            />
          ))}
        </ul>
      )}
      {deviceToRevoke && (
        <ConfirmDialog
          icon={ShieldX}
          title={
            <>
              Revoke <bdi>{deviceToRevoke.displayName}</bdi>?
            </>
          }
          body="It loses access at once. To use it again, you’ll have to pair it again."
          confirmLabel="Revoke"
          onConfirm={() =>
            sendCommand({ type: 'revokeDevice', publicKey: deviceToRevoke.publicKey })
          }
          onClose={() => setPublicKeyToRevoke(null)}
        />
      )}
    </>
  );
}

function formatSessionDetail(
  { status, startedAt, latencyMs }: SessionSummary,
  nowEpochMs: number,
): string {
  const duration = `For ${formatDuration(nowEpochMs - Date.parse(startedAt))}`;
  if (status !== 'streaming') return `${duration} · ${INTERRUPTION_LABELS[status]}`;
  return latencyMs === null ? duration : `${duration} · ${Math.round(latencyMs)} ms`;
}

interface DeviceRowProps {
  device: DeviceSummary;
  nowEpochMs: number;
  onRevoke: () => void;
}

function DeviceRow({ device, nowEpochMs, onRevoke }: DeviceRowProps) {
  const pairedDate = formatDate(Date.parse(device.approvedAt), nowEpochMs);
  return (
    <Row
      leading={<IconTile icon={getDeviceIcon(device.model)} />}
      title={<bdi>{device.displayName}</bdi>}
      detail={
        <>
          <bdi>{device.model}</bdi> · Paired {pairedDate}
        </>
      }
    >
      {device.isConnected ? (
        <StatusLabel label="Connected" tone="success" />
      ) : (
        <span className="row-value">
          Last seen {formatLastSeen(Date.parse(device.lastSeenAt), nowEpochMs)}
        </span>
      )}
      <Button variant="destructive" aria-label={`Revoke ${device.displayName}`} onClick={onRevoke}>
        Revoke
      </Button>
    </Row>
  );
}
