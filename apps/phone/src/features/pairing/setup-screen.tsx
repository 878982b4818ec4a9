import ScanLine from 'lucide-react-native/icons/scan-line';

import type { RouteProps } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { ScreenBody } from '../../ui/screen-body';
import { StackHeader } from '../../ui/screen-header';
import { StepList } from '../../ui/step-list';
import { VpnHint } from '../../ui/vpn-hint';

const STEPS = [
  {
    title: 'Install the companion',
    description: 'It is free, and runs on the Mac or Linux desktop that you want to control.',
  },
  {
    title: 'Allow two permissions',
    description:
      'On a Mac, it asks for Screen Recording to show a window, and for Accessibility to click and type in it.',
  },
  {
    title: 'Join the same network',
    description: 'Put this phone and the desktop on the same Wi-Fi, or on your own VPN.',
  },
  {
    title: 'Scan its code',
    description: 'In the companion, choose Pair a phone. Scan the code, then choose Approve.',
  },
  {
    title: 'Leave the desktop on',
    description: 'It does all the work, so it has to stay awake and logged in.',
  },
];

export function SetupScreen({ navigation }: RouteProps<'Setup'>) {
  // The scanner can already be below this screen.
  const openScanner = () => navigation.navigate('Pair', undefined, { pop: true });
  return (
    <Screen>
      <StackHeader title="Set up the companion" />
      <ScreenBody actions={<Button label="Pair a desktop" icon={ScanLine} onPress={openScanner} />}>
        <StepList steps={STEPS} />
        <VpnHint />
      </ScreenBody>
    </Screen>
  );
}
