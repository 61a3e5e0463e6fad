import { useState } from 'react';

/** Runs a dialog's action, and closes the dialog only once that has succeeded. */
export function useSubmission(onClose: () => void) {
  const [status, setStatus] = useState<'idle' | 'busy' | 'failed'>('idle');

  async function submit(action: () => unknown) {
    if (status === 'busy') return;
    setStatus('busy');
    try {
      await action();
      setStatus('idle');
      onClose();
    } catch {
      setStatus('failed');
    }
  }

  return { submit, isBusy: status === 'busy', hasFailed: status === 'failed' };
}
