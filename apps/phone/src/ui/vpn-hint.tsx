import Shield from 'lucide-react-native/icons/shield';

import { Notice } from './notice';

export function VpnHint() {
  return (
    <Notice
      icon={Shield}
      title="Away from home?"
      message="Turn on your VPN, such as Tailscale, on this phone and on the desktop."
    />
  );
}
