import { xor } from 'es-toolkit';
import { accountOf, CHARACTERS_PER_ACCOUNT, type Account } from '@/features/accounts/account';
import { useAccountEditing } from '@/hooks/accounts';
import { useRoster } from '@/hooks/roster';
import { t } from '@/i18n';
import { Portrait } from '../game';
import { toastFailure } from '../shell';
import {
  ChoiceSheet,
  ConfirmDialog,
  ListRow,
  RowGroup,
  Sheet,
  Stepper,
  useDisclosure,
} from '../ui';
import { AccountNameDialog } from './AccountNameDialog';

interface AccountEditorProps {
  account: Account;
  accounts: readonly Account[];
  isOpen: boolean;
  onClose(): void;
}

export function AccountEditor({ account, accounts, ...sheet }: AccountEditorProps) {
  const { id, name, memberIds, trainingSlots } = account;
  const { change, move, remove } = useAccountEditing();
  const [choosing, chooseMembers] = useDisclosure();
  const [renaming, askForName] = useDisclosure();
  const [deleting, askToDelete] = useDisclosure();
  const candidates = useRoster().map((character) => ({
    value: character.id,
    label: character.name,
    detail: accountOf(accounts, character.id)?.name,
    leading: <Portrait id={character.id} />,
  }));

  const leaveFor = (open: () => void) => () => {
    sheet.onClose();
    open();
  };

  function setMembers(chosenIds: number[]) {
    for (const characterId of xor(chosenIds, memberIds)) {
      move(characterId, chosenIds.includes(characterId) ? id : null).catch(toastFailure);
    }
  }

  return (
    <>
      <Sheet {...sheet} title={name}>
        <RowGroup>
          <ListRow
            icon="school"
            title={t('accounts.slots')}
            subtitle={t(trainingSlots === 0 ? 'accounts.restingHint' : 'accounts.slotsHint')}
            controls={
              <Stepper
                label={t('accounts.slots')}
                value={trainingSlots}
                min={0}
                max={Math.max(CHARACTERS_PER_ACCOUNT, memberIds.length)}
                onChange={(slots) => change(id, { trainingSlots: slots }).catch(toastFailure)}
              />
            }
          />
          <ListRow
            hasChevron
            icon="account-multiple"
            title={t('accounts.members')}
            value={String(memberIds.length)}
            onPress={leaveFor(chooseMembers)}
          />
          <ListRow
            icon="pencil-outline"
            title={t('common.rename')}
            onPress={leaveFor(askForName)}
          />
          <ListRow
            icon="trash-can-outline"
            iconTone="bad"
            title={t('accounts.delete.action')}
            titleTone="bad"
            onPress={leaveFor(askToDelete)}
          />
        </RowGroup>
      </Sheet>
      <ChoiceSheet
        {...choosing}
        isMultiple
        title={t('accounts.membersOf', { name })}
        options={candidates}
        value={memberIds}
        onChange={setMembers}
      />
      <AccountNameDialog
        {...renaming}
        title={t('accounts.rename', { name })}
        initialValue={name}
        others={accounts.filter((other) => other.id !== id)}
        onSubmit={(newName) => change(id, { name: newName })}
      />
      <ConfirmDialog
        {...deleting}
        isDestructive
        title={t('accounts.delete.title', { name })}
        message={t('accounts.delete.message')}
        confirmLabel={t('common.delete')}
        onConfirm={() => remove(id)}
      />
    </>
  );
}
