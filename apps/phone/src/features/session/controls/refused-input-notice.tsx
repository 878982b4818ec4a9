import type { Session } from '@remote-mac/client';
import type { ErrorCode } from '@remote-mac/protocol';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '../../../contexts';
import { Notice } from '../../../ui/notice';
import { FOCUS_FAILED_MESSAGE } from '../../../ui/problems';
import { FloatingSurface } from '../floating-surface';

const NOTICE_VISIBLE_MS = 5_000;
const MESSAGES: Partial<Record<ErrorCode, string>> = {
  FOCUS_FAILED: FOCUS_FAILED_MESSAGE,
  INPUT_QUEUE_FULL: 'The desktop couldn’t keep up. Check what arrived, then continue.',
  UNSUPPORTED: 'This window doesn’t support that action.',
};
const DEFAULT_MESSAGE = 'The desktop didn’t accept it. Check what arrived, then try again.';

export function RefusedInputNotice({ session }: { session: Session }) {
  const services = useServices();
  const [refusal, setRefusal] = useState<{ code: ErrorCode } | null>(null);

  useEffect(
    () =>
      session.subscribeToEvents((event) => {
        if (event.type !== 'inputRefused') return;
        services.playHaptic('error');
        setRefusal({ code: event.code });
      }),
    [services, session],
  );

  useEffect(() => {
    if (refusal) return services.clock.startTimer(NOTICE_VISIBLE_MS, () => setRefusal(null));
  }, [services, refusal]);

  if (!refusal) return null;
  return (
    <FloatingSurface shape="card" style={styles.notice}>
      <Notice
        tone="warning"
        title="Input not delivered"
        message={MESSAGES[refusal.code] ?? DEFAULT_MESSAGE}
      />
    </FloatingSurface>
  );
}

const styles = StyleSheet.create({ notice: { alignSelf: 'stretch', pointerEvents: 'none' } });
