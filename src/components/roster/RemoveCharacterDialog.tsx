import type { RosterCharacter } from '@/features/roster/character';
import { useRemoveCharacter } from '@/hooks/character';
import { useCorporations } from '@/hooks/corporations';
import { t } from '@/i18n';
import { ConfirmDialog, showToast } from '../ui';

interface RemoveCharacterDialogProps {
  character: RosterCharacter;
  onClose(): void;
}

export function RemoveCharacterDialog({
  character: { id, name },
  onClose,
}: RemoveCharacterDialogProps) {
  const remove = useRemoveCharacter();
  const message = t('roster.remove.message');
  const leftWithoutDirector = useCorporations().data?.find(
    ({ directors }) => directors.length === 1 && directors[0]?.characterId === id
  );
  return (
    <ConfirmDialog
      isOpen
      isDestructive
      title={t('roster.remove.title', { name })}
      message={
        leftWithoutDirector
          ? t('roster.remove.lastDirector', { message, corporation: leftWithoutDirector.name })
          : message
      }
      confirmLabel={t('common.remove')}
      onConfirm={() => remove(id).then(() => showToast(t('roster.remove.done', { name })))}
      onClose={onClose}
    />
  );
}
