import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { FallbackProps } from 'react-error-boundary';

import { BlockingState } from '../ui/blocking-state';
import { Button } from '../ui/button';
import { Screen } from '../ui/screen';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <Screen>
      <BlockingState
        icon={TriangleAlert}
        iconColor="warning"
        title="Something went wrong"
        message="Your paired desktops and settings are safe. Restart to continue."
        actions={<Button label="Restart" icon={RotateCw} onPress={resetErrorBoundary} />}
      />
    </Screen>
  );
}
