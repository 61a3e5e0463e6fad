import { CombinedScreen } from '@/components/shell';
import { t } from '@/i18n';
import { WALLET_SECTION_IDS, WalletList } from './WalletList';

export function WalletScreen() {
  return (
    <CombinedScreen
      title={t('wallet.title')}
      parent="/stats"
      sectionIds={WALLET_SECTION_IDS}
      testID="wallet-screen">
      <WalletList />
    </CombinedScreen>
  );
}
