import { NotFoundScreen, ReadState, Screen } from '@/components/shell';
import { AppText, Card, Figure, ScrollPage } from '@/components/ui';
import type { ListedContract } from '@/db/contracts';
import { headlineOf } from '@/features/contracts/terms';
import { contractKindLabel } from '@/features/contracts/wording';
import { formatAmount } from '@/features/format';
import { useContract } from '@/hooks/contracts';
import { useNow } from '@/hooks/useNow';
import { t } from '@/i18n';
import { ContractDates, ContractParties, ContractRoute, ContractTerms } from './ContractFacts';
import { ContractItems } from './ContractItems';
import { ContractStatus } from './ContractStatus';

export const CONTRACT_SECTION_IDS = ['contracts'];

const PARENT = '/stats/contracts';

function ContractBody({ contract }: { contract: ListedContract }) {
  const now = useNow();
  const { term, value } = headlineOf(contract);
  return (
    <>
      <Card>
        {contract.title ? <AppText variant="strong">{contract.title}</AppText> : null}
        <Figure
          label={t(`contracts.${term}`)}
          value={formatAmount(value)}
          unit={t('common.unit.isk')}
        />
        <ContractStatus contract={contract} now={now} />
      </Card>
      <ContractTerms contract={contract} />
      <ContractRoute contract={contract} />
      <ContractItems contract={contract} />
      <ContractParties contract={contract} />
      <ContractDates contract={contract} now={now} />
    </>
  );
}

export function ContractDetail({ contractId }: { contractId: number }) {
  const read = useContract(contractId);
  const contract = read.data;
  if (contract === null) return <NotFoundScreen parent={PARENT} />;
  return (
    <Screen
      title={contractKindLabel(contract?.kind ?? '')}
      parent={PARENT}
      sectionIds={CONTRACT_SECTION_IDS}
      ownerIds={contract && [contract.ownerId]}
      testID="contract-detail">
      <ScrollPage>
        {contract ? <ContractBody contract={contract} /> : <ReadState read={read} />}
      </ScrollPage>
    </Screen>
  );
}
