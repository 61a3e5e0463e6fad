import type { RosterCharacter } from '@/features/roster/character';
import { useRemoveCharacter } from '@/hooks/character';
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
  return (
    <ConfirmDialog
      isOpen
      isDestructive
      title={t('roster.remove.title', { name })}
      message={t('roster.remove.message')}
      confirmLabel={t('common.remove')}
      onConfirm={() => remove(id).then(() => showToast(t('roster.remove.done', { name })))}
      onClose={onClose}
    />
  );
}
