import { router } from 'expo-router';
import { accountOf } from '@/features/accounts/account';
import { ALERT_KINDS } from '@/features/agenda/kinds';
import { useAccountEditing, useAccounts, useMutes } from '@/hooks/accounts';
import { t } from '@/i18n';
import { KIND_ICONS } from '../agenda/kindIcons';
import { toastFailure } from '../shell';
import { ListRow, RowGroup, SwitchRow, useDisclosure } from '../ui';
import { AccountSheet } from './AccountSheet';

/** One character's account, and a switch for each kind of alert. */
export function CharacterAlerts({ characterId }: { characterId: number }) {
  const accounts = useAccounts();
  const { move } = useAccountEditing();
  const { mutedIds, setMuted } = useMutes();
  const [sheet, openSheet] = useDisclosure();
  const account = accountOf(accounts, characterId);
  return (
    <>
      <RowGroup label={t('accounts.mutes.character')} note={t('accounts.mutes.characterNote')}>
        <ListRow
          hasChevron
          icon="account-multiple"
          title={t('accounts.account')}
          value={account?.name ?? t('accounts.none')}
          onPress={accounts.length > 0 ? openSheet : () => router.push('/accounts')}
          testID="character-account"
        />
        {ALERT_KINDS.map((kind) => (
          <SwitchRow
            key={kind}
            icon={KIND_ICONS[kind]}
            title={t(`agenda.kinds.${kind}`)}
            value={!mutedIds(kind).includes(characterId)}
            onChange={(isOn) => setMuted(characterId, kind, !isOn).catch(toastFailure)}
          />
        ))}
      </RowGroup>
      <AccountSheet
        {...sheet}
        title={t('accounts.account')}
        noneLabel={t('accounts.none')}
        value={account?.id ?? null}
        onChange={(accountId) => move(characterId, accountId).catch(toastFailure)}
      />
    </>
  );
}
