import { StyleSheet } from 'react-native';
import { PlaceName, Portrait } from '@/components/game';
import { AppText, HStack, Icon, ListRow } from '@/components/ui';
import type { ListedContract } from '@/db/contracts';
import { headlineOf, routeOf } from '@/features/contracts/terms';
import { contractKindLabel, contractTitle } from '@/features/contracts/wording';
import { formatCompact, joinFacts } from '@/features/format';
import { partyLabel, type NamedPlace } from '@/features/names';
import { useOwnerLabel } from '@/hooks/useOwnerLabel';
import { t } from '@/i18n';
import { ContractStatus } from './ContractStatus';

interface ContractRowProps {
  contract: ListedContract;
  now: number;
  isSelected: boolean;
  onPress(): void;
}

function partiesOf(contract: ListedContract) {
  const from = partyLabel(contract.forCorporationName ?? contract.issuerName);
  if (!contract.acceptorId && !contract.assigneeId) return t('contracts.toAnyone', { from });
  return t('contracts.between', {
    from,
    to: partyLabel(contract.acceptorName ?? contract.assigneeName),
  });
}

function Stop({ place }: { place: NamedPlace }) {
  return (
    <AppText variant="caption" tone="muted" numberOfLines={1} style={styles.stop}>
      <PlaceName place={place} />
    </AppText>
  );
}

export function ContractRow({ contract, now, ...row }: ContractRowProps) {
  const owner = useOwnerLabel(contract.ownerId);
  const parties = partiesOf(contract);
  const { term, value } = headlineOf(contract);
  const { start, end } = routeOf(contract);
  return (
    <ListRow
      {...row}
      leading={<Portrait id={contract.ownerId} />}
      title={contractTitle(contract)}
      subtitle={parties}
      subtitleTone="soft"
      value={formatCompact(value)}
      valueTone={value > 0 ? 'isk' : 'muted'}
      subValue={
        contract.collateral > 0
          ? t('contracts.withCollateral', { value: formatCompact(contract.collateral) })
          : t(`contracts.${term}`)
      }
      footer={
        <>
          <HStack gap="xs">
            {start && <Stop place={start} />}
            {end && <Icon name="arrow-right" size="xs" tone="soft" />}
            {end && <Stop place={end} />}
          </HStack>
          <HStack wraps gap="xs" justify="space-between">
            <ContractStatus contract={contract} now={now} />
            <AppText variant="caption" tone="soft">
              {joinFacts(
                contract.title && contractKindLabel(contract.kind),
                owner && !parties.includes(owner) && owner
              )}
            </AppText>
          </HStack>
        </>
      }
      testID="contract-row"
    />
  );
}

const styles = StyleSheet.create({ stop: { flexShrink: 1 } });
