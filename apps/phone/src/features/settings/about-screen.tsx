import Activity from 'lucide-react-native/icons/activity';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';

import { useServices } from '../../contexts';
import type { RouteProps } from '../../navigation/routes';
import { DevicesPicture } from '../../ui/devices-picture';
import { Icon } from '../../ui/icon';
import { Message } from '../../ui/message';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { ScreenBody } from '../../ui/screen-body';
import { StackHeader } from '../../ui/screen-header';
import { Section } from '../../ui/section';
import { Touchable } from '../../ui/touchable';

const PRIVACY_FACTS = [
  {
    icon: CloudOff,
    title: 'No account, no cloud',
    description: 'This phone talks straight to your desktop, over your own network or VPN.',
  },
  {
    icon: LockKeyhole,
    title: 'Always encrypted',
    description: 'Every connection gets new keys, and only your desktop can read it.',
  },
  {
    icon: KeyRound,
    title: 'Trust stays on this phone',
    description: 'Pairings are kept in secure storage, and are never synced or backed up.',
  },
  {
    icon: Activity,
    title: 'Diagnostics are optional',
    description:
      'They hold session lengths, layouts, pairing errors and crashes under a random ID.',
  },
];

export function AboutScreen({ navigation }: RouteProps<'About'>) {
  const { appVersion } = useServices();
  return (
    <Screen>
      <StackHeader title="About" />
      <ScreenBody>
        <Message
          picture={<DevicesPicture />}
          title="Remote Mac"
          message={`Version ${appVersion}`}
        />
        <Section>
          {PRIVACY_FACTS.map(({ icon, ...labels }) => (
            <Row
              key={labels.title}
              {...labels}
              isProminent
              leading={<Icon icon={icon} color="accent" />}
            />
          ))}
        </Section>
        <Section>
          <Touchable onPress={() => navigation.navigate('Setup')}>
            <Row title="Set up the companion app" trailing={<Icon icon={ChevronRight} />} />
          </Touchable>
        </Section>
      </ScreenBody>
    </Screen>
  );
}
