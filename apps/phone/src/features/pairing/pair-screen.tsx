import type { Pairing, PairingStep } from '@remote-mac/client';
import { sizes } from '@remote-mac/theme';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useEffect, useState } from 'react';
import { useSnapshot } from 'valtio';

import { useClient, useServices } from '../../contexts';
import { useRootNavigation } from '../../navigation/routes';
import type { HapticKind } from '../../services';
import { BlockingState } from '../../ui/blocking-state';
import { Button } from '../../ui/button';
import { IconTile } from '../../ui/icon-tile';
import { Message } from '../../ui/message';
import { NicknameForm } from '../hosts/nickname-form';
import { PairFrame } from './pair-frame';
import { PairingFailed } from './pairing-failed';
import { AwaitingApproval, ConnectingToHost } from './pairing-progress';
import { ScanStep } from './scan-step';

const HAPTIC_BY_STEP: Partial<Record<PairingStep['type'], HapticKind>> = {
  confirmingNewKey: 'impact',
  connecting: 'impact',
  paired: 'success',
  failed: 'error',
};

export function PairScreen() {
  const client = useClient();
  const services = useServices();
  const [pairing] = useState(() => client.createPairing());
  const { step } = useSnapshot(pairing.state);

  useEffect(() => () => pairing.reset(), [pairing]);

  useEffect(() => {
    const haptic = HAPTIC_BY_STEP[step.type];
    if (haptic) services.playHaptic(haptic);
  }, [services, step.type]);

  if (step.type === 'scanning') return <ScanStep onScan={(text) => pairing.submitCode(text)} />;
  return (
    <PairFrame>
      <ScannedStep pairing={pairing} step={step} />
    </PairFrame>
  );
}

interface ScannedStepProps {
  pairing: Pairing;
  step: Exclude<PairingStep, { type: 'scanning' }>;
}

function ScannedStep({ pairing, step }: ScannedStepProps) {
  const navigation = useRootNavigation();
  // Returning to the scanner would read the same code again at once.
  const cancelButton = <Button label="Cancel" variant="tinted" onPress={navigation.goBack} />;

  switch (step.type) {
    case 'confirmingNewKey':
      return (
        <BlockingState
          icon={ShieldAlert}
          iconColor="danger"
          title="Trust a new identity?"
          message={`This code has a different key than “${step.nickname}” had. Continue only if you reinstalled or reset its companion.`}
          actions={
            <>
              <Button label="Trust and pair" onPress={() => pairing.confirmNewKey()} />
              <Button label="Cancel" variant="plain" onPress={navigation.goBack} />
            </>
          }
        />
      );
    case 'connecting':
      return <ConnectingToHost hostName={step.hostName} actions={cancelButton} />;
    case 'awaitingApproval':
      return <AwaitingApproval step={step} actions={cancelButton} />;
    case 'failed':
      return <PairingFailed reason={step.reason} onRetry={() => pairing.reset()} />;
    case 'paired':
      return (
        <NicknameForm
          hostId={step.hostId}
          shouldFocus={false}
          onSaved={() => navigation.popTo('Tabs', { screen: 'Hosts' })}
        >
          <Message
            picture={<IconTile icon={CircleCheck} color="success" size={sizes.messageIcon} />}
            title="Paired"
            message="Give this desktop a name you’ll recognize."
          />
        </NicknameForm>
      );
  }
}
