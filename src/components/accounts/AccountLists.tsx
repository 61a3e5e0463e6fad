import { xor } from 'es-toolkit';
import { useState } from 'react';
import { accountOf, nextAccountName, type Account } from '@/features/accounts/account';
import type { RosterCharacter } from '@/features/roster/character';
import { useAccountEditing } from '@/hooks/accounts';
import { useRoster } from '@/hooks/roster';
import { useNow } from '@/hooks/useNow';
import { t } from '@/i18n';
import {
  ActionBar,
  AppText,
  Button,
  GroupedList,
  useDisclosure,
  useLayout,
  type ListSection,
} from '../ui';
import { SideBySide } from '../ui/SideBySide';
import { AccountEditor } from './AccountEditor';
import { AccountNameDialog } from './AccountNameDialog';
import { AccountRow, UngroupedRow } from './AccountRows';
import { MutedAlerts } from './MutedAlerts';

type Row = Account | RosterCharacter;

export function AccountLists({ accounts }: { accounts: Account[] }) {
  const ungrouped = useRoster().filter(({ id }) => !accountOf(accounts, id));
  const { create } = useAccountEditing();
  const { isSplit } = useLayout();
  const now = useNow();
  const [tickedIds, setTickedIds] = useState<number[]>([]);
  const [editedId, setEditedId] = useState<string | null>(null);
  const [editor, openEditor] = useDisclosure();
  const [naming, askForName] = useDisclosure();
  const memberIds = tickedIds.filter((id) => ungrouped.some((each) => each.id === id));
  const edited = accounts.find(({ id }) => id === editedId);

  function edit({ id }: Account) {
    setEditedId(id);
    openEditor();
  }

  const rows = {
    keyOf: ({ id }: Row) => id,
    shapeOf: ({ id }: Row) => typeof id,
    renderRow: (row: Row) =>
      'memberIds' in row ? (
        <AccountRow account={row} now={now} onPress={() => edit(row)} />
      ) : (
        <UngroupedRow
          character={row}
          now={now}
          isTicked={memberIds.includes(row.id)}
          onPress={() => setTickedIds(xor(memberIds, [row.id]))}
        />
      ),
  };
  const toGroup: ListSection<Row> = {
    key: 'ungrouped',
    label: t('accounts.ungrouped'),
    rows: ungrouped,
  };
  const grouped: ListSection<Row> = {
    key: 'grouped',
    label: t('accounts.grouped'),
    rows: accounts,
  };
  const header = ungrouped.length > 0 && (
    <AppText variant="detail" tone="soft">
      {t('accounts.explanation')}
    </AppText>
  );
  const groupBar = ungrouped.length > 0 && (
    <ActionBar>
      <Button
        variant="primary"
        icon="account-multiple-plus"
        label={
          memberIds.length > 0
            ? t('accounts.group', { count: memberIds.length })
            : t('accounts.groupHint')
        }
        isDisabled={memberIds.length === 0}
        onPress={askForName}
      />
    </ActionBar>
  );

  return (
    <>
      {isSplit && ungrouped.length > 0 ? (
        <SideBySide
          left={
            <>
              <GroupedList {...rows} sections={[toGroup]} header={header} />
              {groupBar}
            </>
          }
          right={<GroupedList {...rows} sections={[grouped]} footer={<MutedAlerts />} />}
        />
      ) : (
        <>
          <GroupedList
            {...rows}
            sections={[toGroup, grouped]}
            header={header}
            footer={<MutedAlerts />}
          />
          {groupBar}
        </>
      )}
      <AccountNameDialog
        {...naming}
        title={t('accounts.create')}
        initialValue={nextAccountName(accounts)}
        others={accounts}
        onSubmit={(name) => create(name, memberIds).then(() => setTickedIds([]))}
      />
      {edited && <AccountEditor {...editor} account={edited} accounts={accounts} />}
    </>
  );
}
