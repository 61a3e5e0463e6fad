import { EmptyState, ErrorState, Notice, ScrollPage, showToast, Skeleton } from '@/components/ui';

const onPress = () => showToast('Pressed');

export function StatesPage() {
  return (
    <ScrollPage>
      <Notice
        tone="attention"
        icon="cloud-off-outline"
        message="You are offline. Showing saved data."
      />
      <Notice
        tone="bad"
        title="Bram Teller is signed out"
        message="Their data is kept."
        action={{ label: 'Re-authorise', onPress }}
      />
      <Skeleton rows={2} />
      <EmptyState
        icon="account-group"
        title="Muster your fleet"
        message="Sign in each character once, and see them all here."
        action={{ label: 'Add your first character', icon: 'plus', onPress }}
      />
      <ErrorState onRetry={onPress} />
    </ScrollPage>
  );
}
