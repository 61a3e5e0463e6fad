import { difference, isSubset, union, xor } from 'es-toolkit';
import type { Owner, OwnerIds } from '@/features/owners';
import { useOwnerScope } from '@/hooks/ownerScope';
import { useOwners } from '@/hooks/roster';
import { t } from '@/i18n';
import { useAccountOptions } from '../accounts/useAccountOptions';
import { Portrait } from '../game';
import { Button, ChoiceSheet, FilterChip, Thumbnail, useDisclosure } from '../ui';

type Wording = 'owners' | 'characters';

function choiceLabel(wording: Wording, ownerIds: OwnerIds, owners: ReadonlyMap<number, Owner>) {
  const [firstId, ...otherIds] = ownerIds ?? [];
  if (firstId === undefined) return t(`shell.${wording}.all`);
  if (otherIds.length > 0) return t(`shell.${wording}.some`, { count: otherIds.length + 1 });
  return owners.get(firstId)?.name ?? '';
}

/** Narrows a combined view by owner. On a character's own tab it draws nothing. */
export function OwnerChip({ charactersOnly }: { charactersOnly?: boolean }) {
  const { ownerIds, narrowTo } = useOwnerScope();
  const owners = useOwners();
  const accounts = useAccountOptions().filter(({ memberIds }) => memberIds.length > 0);
  const [sheet, openSheet] = useDisclosure();
  if (!narrowTo) return null;

  const wording = charactersOnly ? 'characters' : 'owners';
  const chosenIds = ownerIds ?? [];
  const wholeAccount = accounts.find(({ memberIds }) => xor(memberIds, chosenIds).length === 0);
  const choice = wholeAccount?.label ?? choiceLabel(wording, ownerIds, owners);
  const options = [
    ...accounts.map((account) => ({ ...account, leading: <Thumbnail icon="account-multiple" /> })),
    ...[...owners.values()]
      .filter(({ kind }) => kind === 'character' || !charactersOnly)
      .map(({ id, name }) => ({
        value: String(id),
        label: name,
        leading: <Portrait id={id} />,
        memberIds: [id],
      })),
  ];
  const ticked = options
    .filter(({ memberIds }) => isSubset(chosenIds, memberIds))
    .map(({ value }) => value);

  function tick(values: string[]) {
    const toggled = options.find(({ value }) => values.includes(value) !== ticked.includes(value));
    if (!toggled) return;
    const combine = values.includes(toggled.value) ? union : difference;
    narrowTo?.(combine(chosenIds, toggled.memberIds));
  }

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
        spokenLabel={t(`shell.${wording}.spoken`, { choice })}
        isActive={ownerIds !== null}
        onPress={openSheet}
        testID="owner-chip"
      />
      <ChoiceSheet
        {...sheet}
        isMultiple
        title={t(`shell.${wording}.title`)}
        searchPlaceholder={t(`shell.${wording}.find`)}
        header={
          <Button label={t('shell.showEveryone')} isDisabled={!ownerIds} onPress={showEveryone} />
        }
        options={options}
        value={ticked}
        onChange={tick}
      />
    </>
  );
}
