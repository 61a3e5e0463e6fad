import type { ListedKillmail } from '@/db/killmails/list';
import { formatList, formatShortDate } from '@/features/format';
import { valueLabel } from '@/features/killmails/wording';
import { typeLabel } from '@/features/names';
import { useOwners } from '@/hooks/roster';
import { t } from '@/i18n';
import { PlaceName, TypeIcon } from '../game';
import { ListRow, Toned } from '../ui';

interface KillmailRowProps {
  killmail: ListedKillmail;
  /** Names the player's own characters. Otherwise a kill names its victim. */
  showsOwners: boolean;
  isSelected: boolean;
  onPress(): void;
}

export function KillmailRow({ killmail, showsOwners, ...row }: KillmailRowProps) {
  const owners = useOwners();
  const { isLoss, time, victimName, characterIds } = killmail;

  function people() {
    if (!showsOwners) return isLoss ? null : victimName;
    const names = characterIds.flatMap((id) => owners.get(id)?.name ?? []);
    return isLoss ? victimName : formatList(names, 1);
  }
  const who = people();
  const tone = isLoss ? 'bad' : 'good';
  // The month's label above gives the year.
  const day = formatShortDate(time, time);

  return (
    <ListRow
      {...row}
      testID="killmail-row"
      leading={<TypeIcon typeId={killmail.shipTypeId} icon="rocket-outline" />}
      title={typeLabel(killmail.shipName)}
      subtitle={
        <>
          <PlaceName place={killmail} />
          {who && ` · ${who}`}
        </>
      }
      value={valueLabel(killmail.value, Boolean(killmail.isEstimate))}
      valueTone={tone}
      subValue={
        <>
          <Toned tone={tone}>{t(isLoss ? 'killmails.loss' : 'killmails.kill')}</Toned> · {day}
        </>
      }
    />
  );
}
