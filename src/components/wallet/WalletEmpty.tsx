import { ReadState } from '@/components/shell';
import { EmptyState } from '@/components/ui';
import type { Read } from '@/hooks/useRead';
import { t } from '@/i18n';
import type { WalletView } from './views';

export function WalletEmpty({ read, of }: { read: Read<unknown>; of: WalletView | 'filtered' }) {
  return (
    <ReadState read={read}>
      <EmptyState
        icon={of === 'filtered' ? 'magnify' : 'wallet-outline'}
        tone={of === 'filtered' ? 'muted' : 'accent'}
        title={t(`wallet.empty.${of}.title`)}
        message={t(`wallet.empty.${of}.message`)}
      />
    </ReadState>
  );
}
