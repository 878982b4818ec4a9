import type { SessionEnd } from '@remote-mac/client';
import MonitorOff from 'lucide-react-native/icons/monitor-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import VideoOff from 'lucide-react-native/icons/video-off';

import { CONNECTION_PROBLEMS, type Problem } from '../../../ui/problems';

/** Null for the reasons after which the screen closes by itself. */
export function describeEnd(reason: SessionEnd, deviceName: string | undefined): Problem | null {
  switch (reason) {
    case 'windowClosed':
    case 'expired':
    case 'endedByUser':
      return null;
    case 'preempted':
      return {
        icon: Smartphone,
        title: `${deviceName || 'Another phone'} took over`,
        message: 'A desktop streams to one phone at a time. Reconnect to take it back.',
      };
    case 'hostBusy':
      return {
        icon: Smartphone,
        title: 'Another phone is using this desktop',
        message: 'A desktop streams to one phone at a time. Reconnect to take over.',
      };
    case 'endedByHost':
      return {
        icon: MonitorOff,
        title: 'The desktop ended this session',
        message: 'It was stopped on the desktop. Reconnect to continue.',
      };
    case 'captureFailed':
      return {
        icon: VideoOff,
        iconColor: 'warning',
        title: 'Can’t capture this window',
        message:
          'The desktop sent no picture. Check that its display is on and that no permission prompt is open.',
      };
    default:
      return CONNECTION_PROBLEMS[reason];
  }
}
