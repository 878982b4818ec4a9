import { useState } from 'react';

import { useServices } from '../contexts';

export const SAVE_FAILED_MESSAGE =
  'Couldn’t save this change. Check that the phone has free storage, then try again.';

/** Runs a write to storage. `errorMessage` is set from a failed write until the next one. */
export function useSaveAction() {
  const services = useServices();
  const [status, setStatus] = useState<'idle' | 'saving' | 'failed'>('idle');

  /** Resolves with whether `save` succeeded. */
  async function runSave(save: () => Promise<unknown>): Promise<boolean> {
    setStatus('saving');
    try {
      await save();
      setStatus('idle');
      return true;
    } catch {
      services.playHaptic('error');
      setStatus('failed');
      return false;
    }
  }

  return {
    runSave,
    isSaving: status === 'saving',
    errorMessage: status === 'failed' ? SAVE_FAILED_MESSAGE : undefined,
  };
}
