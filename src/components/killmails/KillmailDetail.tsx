import { useMemo } from 'react';
import type { KillmailReport, RankedCombatant } from '@/db/killmails/detail';
import { formatCompactIsk, formatCount } from '@/features/format';
import { baysOf, worthOf, type WreckLine } from '@/features/killmails/wreck';
import { t } from '@/i18n';
import { AppText, Button, GroupedList, type ListSection } from '../ui';
import { AttackerRow, VictimRow } from './CombatantRows';
import { KillmailSummary } from './KillmailSummary';
import { WreckRow } from './WreckRow';

type Row = { key: number } & (
  { kind: 'victim' | 'attacker'; combatant: RankedCombatant } | { kind: 'item'; line: WreckLine }
);

interface KillmailDetailProps {
  report: KillmailReport;
  hasAllAttackers: boolean;
  onShowAllAttackers(hasAll: boolean): void;
}

export function KillmailDetail({
  report,
  hasAllAttackers,
  onShowAllAttackers,
}: KillmailDetailProps) {
  const { victim, attackers, attackerCount, wreck } = report;
  const bays = useMemo(() => baysOf(wreck), [wreck]);

  const toggle = (
    <Button
      variant="quiet"
      label={t(hasAllAttackers ? 'killmails.showFewer' : 'killmails.showAll')}
      onPress={() => onShowAllAttackers(!hasAllAttackers)}
    />
  );
  const sections: ListSection<Row>[] = [
    {
      key: 'victim',
      label: t('killmails.victim'),
      rows: [{ kind: 'victim', key: 0, combatant: victim }],
    },
    {
      key: 'attackers',
      label: t('killmails.attackers', { count: attackerCount, shown: formatCount(attackerCount) }),
      trailing: hasAllAttackers || attackers.length < attackerCount ? toggle : undefined,
      rows: attackers.map((combatant) => ({ kind: 'attacker', key: combatant.rank, combatant })),
    },
    ...bays.map(({ bay, lines }) => ({
      key: bay,
      label: t(`killmails.bays.${bay}`),
      trailing: formatCompactIsk(worthOf(lines)),
      rows: lines.map((line, key): Row => ({ kind: 'item', key, line })),
    })),
  ];

  function renderRow(row: Row) {
    if (row.kind === 'item') return <WreckRow line={row.line} />;
    if (row.kind === 'victim') return <VictimRow victim={row.combatant} />;
    return <AttackerRow attacker={row.combatant} damageTaken={victim.damage} />;
  }

  return (
    <GroupedList
      testID="killmail-detail"
      header={<KillmailSummary report={report} lines={bays.flatMap(({ lines }) => lines)} />}
      sections={sections}
      keyOf={({ key }) => key}
      shapeOf={({ kind }) => kind}
      renderRow={renderRow}
      footer={
        <AppText variant="caption" tone="muted" align="center">
          {t(bays.length > 0 ? 'killmails.value.note' : 'killmails.nothingAboard')}
        </AppText>
      }
    />
  );
}
