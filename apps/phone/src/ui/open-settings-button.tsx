import Settings from 'lucide-react-native/icons/settings';

import { useServices } from '../contexts';
import { Button } from './button';

/** Opens this app's page in the system settings. */
export function OpenSettingsButton({ variant }: { variant?: 'primary' | 'tinted' }) {
  const services = useServices();
  return (
    <Button
      label="Open settings"
      icon={Settings}
      variant={variant}
      onPress={() => services.openSystemSettings()}
    />
  );
}
