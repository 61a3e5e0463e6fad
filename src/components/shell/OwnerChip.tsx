import type { Owner, OwnerIds } from '@/features/owners';
import { useOwnerScope } from '@/hooks/ownerScope';
import { useOwners } from '@/hooks/roster';
import { t } from '@/i18n';
import { Portrait } from '../game';
import { Button, ChoiceSheet, FilterChip, useDisclosure } from '../ui';

function choiceLabel(ownerIds: OwnerIds, owners: ReadonlyMap<number, Owner>) {
  const [firstId, ...otherIds] = ownerIds ?? [];
  if (firstId === undefined) return t('shell.owners.all');
  if (otherIds.length > 0) return t('shell.owners.some', { count: otherIds.length + 1 });
  return owners.get(firstId)?.name ?? '';
}

/** Narrows a combined view by owner. On a character's own tab it draws nothing. */
export function OwnerChip({ charactersOnly }: { charactersOnly?: boolean }) {
  const { ownerIds, narrowTo } = useOwnerScope();
  const owners = useOwners();
  const [sheet, openSheet] = useDisclosure();
  if (!narrowTo) return null;

  const choice = choiceLabel(ownerIds, owners);
  const options = [...owners.values()]
    .filter(({ kind }) => kind === 'character' || !charactersOnly)
    .map(({ id, name }) => ({ value: id, label: name, leading: <Portrait id={id} /> }));

  function showEveryone() {
    narrowTo?.(null);
    sheet.onClose();
  }

  return (
    <>
      <FilterChip
        opensSheet
        icon="account-multiple"
        label={choice}
        spokenLabel={t('shell.owners.spoken', { choice })}
        isActive={ownerIds !== null}
        onPress={openSheet}
        testID="owner-chip"
      />
      <ChoiceSheet
        {...sheet}
        isMultiple
        title={t('shell.owners.title')}
        searchPlaceholder={t('shell.owners.find')}
        header={
          <Button label={t('shell.owners.showAll')} isDisabled={!ownerIds} onPress={showEveryone} />
        }
        options={options}
        value={ownerIds ?? []}
        onChange={narrowTo}
      />
    </>
  );
}
