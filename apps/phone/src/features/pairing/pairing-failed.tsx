import type { PairingFailure } from '@remote-mac/protocol';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import CircleX from 'lucide-react-native/icons/circle-x';
import Globe from 'lucide-react-native/icons/globe';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Hourglass from 'lucide-react-native/icons/hourglass';
import QrCode from 'lucide-react-native/icons/qr-code';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TimerOff from 'lucide-react-native/icons/timer-off';

import { BlockingState } from '../../ui/blocking-state';
import { Button } from '../../ui/button';
import { OpenSettingsButton } from '../../ui/open-settings-button';
import { CONNECTION_PROBLEMS, type Problem } from '../../ui/problems';
import { VpnHint } from '../../ui/vpn-hint';

const PAIRING_PROBLEMS: Record<PairingFailure, Problem> = {
  notOurCode: {
    icon: QrCode,
    title: 'That isn’t a Remote Mac code',
    message: 'In the companion on your desktop, choose Pair a phone and scan the code it shows.',
  },
  newerVersion: {
    icon: CircleArrowUp,
    title: 'Update Remote Mac',
    message: 'This code comes from a newer companion. Update this app, then scan it again.',
  },
  expired: {
    icon: TimerOff,
    title: 'Code expired, refresh on desktop',
    message: 'A code works once, and for two minutes. Show a new one in the companion.',
  },
  publicAddress: {
    icon: Globe,
    iconColor: 'danger',
    title: 'This code has a public address',
    message: 'Remote Mac connects only over your home network or your own VPN. Nothing was sent.',
  },
  unreachable: {
    ...CONNECTION_PROBLEMS.unreachable,
    message: 'Check that this phone and the desktop are on the same network.',
  },
  noNetwork: CONNECTION_PROBLEMS.noNetwork,
  localNetworkDenied: CONNECTION_PROBLEMS.localNetworkDenied,
  identityChanged: {
    ...CONNECTION_PROBLEMS.identityChanged,
    message:
      'The desktop that answered did not make this code, so nothing was sent. Scan a new one.',
  },
  busy: {
    icon: Smartphone,
    title: 'Another phone is waiting',
    message: 'Approve or reject it on the desktop, then scan a new code.',
  },
  rejected: {
    icon: CircleX,
    iconColor: 'danger',
    title: 'Pairing rejected',
    message:
      'The desktop turned this phone down. To try again, scan a new code and choose Approve.',
  },
  timedOut: {
    icon: Hourglass,
    title: 'Approval timed out',
    message: 'Nobody answered on the desktop within a minute. Scan a new code and choose Approve.',
  },
  saveFailed: {
    icon: HardDrive,
    iconColor: 'danger',
    title: 'Couldn’t save this desktop',
    message: 'Check that the phone has free storage, then scan a new code.',
  },
};

export function PairingFailed({ reason, onRetry }: { reason: PairingFailure; onRetry(): void }) {
  const needsSettings = reason === 'localNetworkDenied';
  return (
    <BlockingState
      iconColor="warning"
      {...PAIRING_PROBLEMS[reason]}
      actions={
        <>
          {needsSettings && <OpenSettingsButton />}
          <Button
            label="Try again"
            icon={ScanLine}
            variant={needsSettings ? 'plain' : 'primary'}
            onPress={onRetry}
          />
        </>
      }
    >
      {(reason === 'unreachable' || reason === 'noNetwork') && <VpnHint />}
    </BlockingState>
  );
}
