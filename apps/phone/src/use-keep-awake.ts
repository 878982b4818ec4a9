import { useEffect } from 'react';

import { useServices } from './contexts';

/** Keeps the screen on while `isEnabled`. Only one caller is enabled at a time. */
export function useKeepAwake(isEnabled: boolean): void {
  const services = useServices();
  useEffect(() => {
    if (!isEnabled) return;
    services.setKeepAwake(true);
    return () => services.setKeepAwake(false);
  }, [services, isEnabled]);
}
