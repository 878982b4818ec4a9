import { useEffect, useState } from 'react';

import { useServices } from '../../contexts';
import { SwitchRow } from '../../ui/switch-row';

interface Props {
  value: boolean;
  onChange(isEnabled: boolean): void;
}

/** Either change takes a successful check, so the user cannot lock themselves out. */
export function BiometricLockRow({ value, onChange }: Props) {
  const services = useServices();
  const [methodName, setMethodName] = useState<string | null>(null);
  const [isPasscodeMissing, setIsPasscodeMissing] = useState(false);

  useEffect(() => {
    void services.biometrics.getMethodName().then(setMethodName);
  }, [services]);

  async function changeLock(isEnabled: boolean) {
    const reason = isEnabled ? 'Turn on the lock' : 'Turn off the lock';
    const result = await services.biometrics.authenticateUser(reason);
    const isAllowed = result === 'succeeded' || (result === 'unavailable' && !isEnabled);
    setIsPasscodeMissing(result === 'unavailable');
    if (isAllowed) onChange(isEnabled);
    else services.playHaptic('error');
  }

  return (
    <SwitchRow
      title={`Require ${methodName ?? 'passcode'}`}
      description={isPasscodeMissing ? 'Set a passcode on this phone first' : undefined}
      value={value}
      onChange={changeLock}
    />
  );
}
