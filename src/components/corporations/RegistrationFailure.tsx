import { failureWords } from '@/features/corporations/wording';
import { useOwners } from '@/hooks/roster';
import { t } from '@/i18n';
import { Button, Dialog } from '../ui';
import type { Registrar } from './useRegistrar';

export function RegistrationFailure({ registrar }: { registrar: Registrar }) {
  const { failure, dismissFailure, register, isBusy } = registrar;
  const owners = useOwners();
  const name = failure && owners.get(failure.characterId)?.name;
  if (!failure || !name) return null;

  // The browser remembers the last account, whose page may not list the director at all.
  const wasSomeoneElse = failure.obstacle && 'returnedName' in failure.obstacle;
  return (
    <Dialog
      isOpen
      onClose={dismissFailure}
      {...failureWords(failure, name)}
      buttons={
        <>
          <Button fills label={t('common.close')} onPress={dismissFailure} />
          {wasSomeoneElse && (
            <Button
              fills
              variant="primary"
              label={t('common.retry')}
              isBusy={isBusy}
              onPress={() => register(failure.characterId, { isPrivate: true })}
            />
          )}
        </>
      }
    />
  );
}
