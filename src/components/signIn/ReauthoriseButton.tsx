import { useSignIn } from '@/hooks/signIn';
import { t } from '@/i18n';
import { Button } from '../ui';

export function ReauthoriseButton({ id, name }: { id: number; name: string }) {
  const { reauthorise, isBusy } = useSignIn();
  return (
    <Button
      variant="quiet"
      label={t('roster.sync.reauthorise')}
      spokenLabel={t('roster.sync.reauthoriseNamed', { name })}
      isDisabled={isBusy}
      onPress={() => reauthorise(id)}
    />
  );
}
