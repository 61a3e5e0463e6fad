import { PlaceName } from '@/components/game';
import { ListRow, RowGroup } from '@/components/ui';
import type { ListedContract } from '@/db/contracts';
import { headlineOf, routeOf } from '@/features/contracts/terms';
import { formatDateTime, formatIsk, formatVolume } from '@/features/format';
import { partyLabel } from '@/features/names';
import { t } from '@/i18n';

const SUMS = ['price', 'reward', 'buyout', 'collateral'] as const;
const ROLES = ['issuer', 'forCorporation', 'assignee', 'acceptor'] as const;

interface FactsProps {
  contract: ListedContract;
}

export function ContractTerms({ contract }: FactsProps) {
  const sums = SUMS.filter((term) => contract[term] > 0 && term !== headlineOf(contract).term);
  return (
    <RowGroup>
      {sums.map((term) => (
        <ListRow
          key={term}
          title={t(`contracts.${term}`)}
          value={formatIsk(contract[term])}
          valueTone="isk"
        />
      ))}
      {contract.volume > 0 && (
        <ListRow title={t('contracts.volume')} value={formatVolume(contract.volume)} />
      )}
    </RowGroup>
  );
}

export function ContractRoute({ contract }: FactsProps) {
  const { start, end } = routeOf(contract);
  return (
    <RowGroup label={t(end ? 'contracts.route.title' : 'contracts.route.place')}>
      {start && (
        <ListRow
          icon="map-marker-outline"
          title={<PlaceName place={start} />}
          subtitle={end && t('contracts.route.start')}
        />
      )}
      {end && (
        <ListRow
          icon="flag-checkered"
          title={<PlaceName place={end} />}
          subtitle={t('contracts.route.end')}
        />
      )}
    </RowGroup>
  );
}

export function ContractParties({ contract }: FactsProps) {
  const roles = ROLES.filter((role) => contract[`${role}Id`] || role === 'assignee');
  return (
    <RowGroup label={t('contracts.parties.title')}>
      {roles.map((role) => (
        <ListRow
          key={role}
          title={t(`contracts.parties.${role}`)}
          value={
            contract[`${role}Id`] ? partyLabel(contract[`${role}Name`]) : t('contracts.anyone')
          }
        />
      ))}
    </RowGroup>
  );
}

export function ContractDates({ contract, now }: FactsProps & { now: number }) {
  const dates = [
    ['issued', contract.issuedAt],
    ['accepted', contract.acceptedAt],
    ['completed', contract.completedAt],
    [contract.acceptedAt ? 'deliverBy' : 'offerEnds', contract.dueAt],
  ] as const;
  return (
    <RowGroup label={t('contracts.dates.title')}>
      {dates.map(
        ([name, time]) =>
          time !== null && (
            <ListRow
              key={name}
              title={t(`contracts.dates.${name}`)}
              value={formatDateTime(time, now)}
            />
          )
      )}
    </RowGroup>
  );
}
