import { xor } from 'es-toolkit';
import { ALERT_KINDS, type AlertKind } from '@/features/agenda/kinds';
import { formatList } from '@/features/format';
import { useMutes } from '@/hooks/accounts';
import { useOwners } from '@/hooks/roster';
import { t } from '@/i18n';
import { KIND_ICONS } from '../agenda/kindIcons';
import { Portrait } from '../game';
import { toastFailure } from '../shell';
import { ChoiceSheet, ListRow, RowGroup, useDisclosure } from '../ui';

function MutedKind({ kind }: { kind: AlertKind }) {
  const owners = [...useOwners().values()];
  const { mutedIds, setMuted } = useMutes();
  const [sheet, openSheet] = useDisclosure();
  const ids = mutedIds(kind);
  const names = formatList(owners.filter(({ id }) => ids.includes(id)).map(({ name }) => name));
  const title = t(`agenda.kinds.${kind}`);

  function mute(chosenIds: number[]) {
    for (const id of xor(chosenIds, ids))
      setMuted(id, kind, chosenIds.includes(id)).catch(toastFailure);
  }

  return (
    <>
      <ListRow
        hasChevron
        icon={KIND_ICONS[kind]}
        title={title}
        subtitle={names ? t('accounts.mutes.some', { names }) : t('accounts.mutes.nobody')}
        onPress={openSheet}
      />
      <ChoiceSheet
        {...sheet}
        isMultiple
        title={t('accounts.mutes.choose', { kind: title })}
        options={owners.map(({ id, name }) => ({
          value: id,
          label: name,
          leading: <Portrait id={id} />,
        }))}
        value={ids}
        onChange={mute}
      />
    </>
  );
}

/** Every mute in one place, corporations' too. */
export function MutedAlerts() {
  return (
    <RowGroup label={t('accounts.mutes.title')} note={t('accounts.mutes.note')}>
      {ALERT_KINDS.map((kind) => (
        <MutedKind key={kind} kind={kind} />
      ))}
    </RowGroup>
  );
}
