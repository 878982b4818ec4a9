import { OFFER_LIFETIME_MS } from '@remote-mac/protocol';
import { RefreshCw, ScanLine, TimerOff } from 'lucide-react';

import type { CompanionState } from '../../../src/companion-state';
import { Button } from '../components/button';
import { IconTile } from '../components/icon-tile';
import { QrCodeImage } from '../components/qr-code-image';
import { Row } from '../components/row';
import { formatCountdown } from '../time-format';
import { useRemainingSeconds } from '../use-current-time';

const STEPS = [
  { title: 'Open Remote Mac', detail: 'On your phone or tablet' },
  { title: 'Tap Pair a desktop', detail: 'Point the camera at this code' },
  { title: 'Approve it here', detail: 'You can revoke it at any time' },
];

interface PairingPanelProps {
  state: CompanionState;
  refreshOffer: () => void;
}

export function PairingPanel({ state, refreshOffer }: PairingPanelProps) {
  const { offer, session } = state;
  return (
    <div className="pairing-panel">
      {offer.type === 'valid' && (
        <>
          <QrCodeImage text={offer.code} />
          <OfferCountdown key={offer.code} expiresAtEpochMs={offer.expiresAtEpochMs} />
        </>
      )}
      {offer.type === 'expired' && (
        <div className="code-placeholder" role="status">
          <IconTile icon={TimerOff} tone="warning" size="large" />
          <h2>Code expired</h2>
          <Button size="large" variant="primary" icon={RefreshCw} onClick={refreshOffer}>
            Refresh
          </Button>
        </div>
      )}
      {offer.type === 'used' && (
        <div className="code-placeholder">
          <IconTile icon={ScanLine} tone="accent" size="large" />
          <h2>Code scanned</h2>
        </div>
      )}
      {offer.type === 'none' && <div className="code-placeholder skeleton" />}
      <div className="pairing-steps">
        <ol className="card">
          {STEPS.map((step, index) => (
            <Row
              key={step.title}
              leading={<span className="step-number">{index + 1}</span>}
              {...step}
            />
          ))}
        </ol>
        {session && offer.type === 'valid' && (
          <p className="footnote">
            <bdi>{session.deviceName}</bdi> is paused while this code is showing.
          </p>
        )}
      </div>
    </div>
  );
}

function OfferCountdown({ expiresAtEpochMs }: { expiresAtEpochMs: number }) {
  const remainingSeconds = useRemainingSeconds(expiresAtEpochMs);
  return (
    <div className="offer-countdown">
      <progress max={OFFER_LIFETIME_MS} value={remainingSeconds * 1000} aria-hidden />
      <p className="countdown" role="timer">
        Expires in {formatCountdown(remainingSeconds)}
      </p>
    </div>
  );
}
