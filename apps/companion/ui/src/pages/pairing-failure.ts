import { ShieldX, TimerOff, TriangleAlert, Unplug, WifiOff } from 'lucide-react';

import type { CompanionState } from '../../../src/companion-state';
import type { Message } from '../components/message-view';
import { getHostNoun } from '../host-status';

const MESSAGES_BY_RESULT = {
  rejected: {
    icon: ShieldX,
    tone: 'danger',
    title: 'Phone rejected',
    body: 'It has no access, and the code it scanned no longer works.',
  },
  timedOut: {
    icon: TimerOff,
    tone: 'warning',
    title: 'The request timed out',
    body: 'The phone wasn’t approved within a minute. Scan a new code to pair it.',
  },
  abandoned: {
    icon: Unplug,
    tone: 'warning',
    title: 'The phone stopped waiting',
    body: 'It canceled or lost its connection. Scan a new code to pair it.',
  },
  failed: {
    icon: TriangleAlert,
    tone: 'danger',
    title: 'The phone wasn’t paired',
    body: 'Your approval couldn’t be saved. Unlock your keychain, then scan a new code.',
  },
} satisfies Record<string, Message>;

export function getPairingFailure(state: CompanionState): Message | null {
  if (state.offer.type === 'noNetwork') {
    return {
      icon: WifiOff,
      tone: 'warning',
      title: 'No private network',
      body: `Connect ${getHostNoun(state)} to your home network or your VPN. Public addresses are never used.`,
    };
  }
  const result = state.pairingOutcome?.result;
  return result && result !== 'accepted' ? MESSAGES_BY_RESULT[result] : null;
}
