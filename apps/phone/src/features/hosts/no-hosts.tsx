import ScanLine from 'lucide-react-native/icons/scan-line';
import { useWindowDimensions } from 'react-native';

import { useRootNavigation } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { DevicesPicture } from '../../ui/devices-picture';
import { Message } from '../../ui/message';
import { ScreenBody } from '../../ui/screen-body';
import { StepList } from '../../ui/step-list';

const STEPS = [
  { title: 'Open the companion', description: 'On the Mac you want to control' },
  { title: 'Scan its code', description: 'Then approve this phone on the Mac' },
];
const MIN_HEIGHT_WITH_PICTURE = 760;

export function NoHosts() {
  const navigation = useRootNavigation();
  const shouldShowPicture = useWindowDimensions().height >= MIN_HEIGHT_WITH_PICTURE;
  return (
    <ScreenBody
      isCentered
      actions={
        <>
          <Button
            label="Pair a desktop"
            icon={ScanLine}
            onPress={() => navigation.navigate('Pair')}
          />
          <Button
            label="Set up the companion app"
            variant="plain"
            onPress={() => navigation.navigate('Setup')}
          />
        </>
      }
    >
      <Message
        picture={shouldShowPicture && <DevicesPicture />}
        title="No desktops paired"
        message="Use any app on your Mac from this phone. No account, and no cloud in between."
      />
      <StepList steps={STEPS} />
    </ScreenBody>
  );
}
