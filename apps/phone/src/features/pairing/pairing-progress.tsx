import type { PairingStep } from '@remote-mac/client';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { useClient } from '../../contexts';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { IconTile } from '../../ui/icon-tile';
import { Message } from '../../ui/message';
import { Row } from '../../ui/row';
import { ScreenBody } from '../../ui/screen-body';
import { Spinner } from '../../ui/spinner';
import { getDeviceIcon } from '../hosts/host-presentation';
import { ApprovalCountdown } from './approval-countdown';

export function ConnectingToHost({ hostName, actions }: { hostName: string; actions: ReactNode }) {
  return (
    <ScreenBody isCentered actions={actions}>
      <Message
        picture={<Spinner size="large" />}
        title="Connecting…"
        message={`Looking for “${hostName}” on your network.`}
      />
    </ScreenBody>
  );
}

interface AwaitingApprovalProps {
  step: Extract<PairingStep, { type: 'awaitingApproval' }>;
  actions: ReactNode;
}

export function AwaitingApproval({ step, actions }: AwaitingApprovalProps) {
  const { displayName } = useClient().settings.state;
  return (
    <ScreenBody isCentered actions={actions}>
      <Message
        picture={<ApprovalCountdown deadlineEpochMs={step.deadlineEpochMs} />}
        title="Waiting for approval on your desktop"
        message={`Choose Approve when it asks about “${displayName}”.`}
      />
      <Card>
        <Row
          title={step.hostName}
          description={step.address}
          isProminent
          leading={<IconTile icon={getDeviceIcon(step.hostName)} />}
          trailing={<Icon icon={ShieldCheck} color="success" />}
        />
      </Card>
    </ScreenBody>
  );
}
