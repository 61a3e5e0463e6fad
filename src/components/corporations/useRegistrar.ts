import { useState } from 'react';
import { useRegistration } from '@/hooks/corporations';
import { useConnection } from '@/hooks/sync';
import { t } from '@/i18n';
import { showToast } from '../ui';

export type Registrar = ReturnType<typeof useRegistrar>;

/** One registration at a time, whichever of the screen's buttons starts it. */
export function useRegistrar() {
  const { failure, dismissFailure, register } = useRegistration();
  const { isOnline } = useConnection();
  const [isBusy, setIsBusy] = useState(false);

  return {
    failure,
    dismissFailure,
    isOnline,
    isBusy,
    async register(characterId: number, { isPrivate = false } = {}) {
      setIsBusy(true);
      const outcome = await register(characterId, isPrivate);
      setIsBusy(false);
      if (outcome.kind === 'cancelled') dismissFailure();
      if (outcome.kind === 'renewed')
        showToast(t('corporations.registered', { name: outcome.name }));
    },
  };
}
