import { CombinedScreen, Split } from '@/components/shell';
import { t } from '@/i18n';
import { CONTRACT_SECTION_IDS, ContractDetail } from './ContractDetail';
import { ContractList } from './ContractList';
import { useChosenContract } from './useChosenContract';

export function ContractsScreen() {
  const [chosenId] = useChosenContract();
  return (
    <Split
      alone={chosenId ? 'detail' : 'list'}
      list={
        <CombinedScreen
          title={t('contracts.title')}
          parent="/stats"
          sectionIds={CONTRACT_SECTION_IDS}
          testID="contracts-screen">
          <ContractList />
        </CombinedScreen>
      }
      detail={
        chosenId ? <ContractDetail key={chosenId} contractId={Number(chosenId) || 0} /> : null
      }
    />
  );
}
