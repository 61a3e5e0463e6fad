import { useForgetAnswers } from '@/hooks/recovery';
import { t } from '@/i18n';
import { goTo } from '../shell/destinations';
import { Screen } from '../shell/Screen';
import { Button, EmptyState, ScrollPage } from '../ui';

const NO_SECTIONS: string[] = [];

/** Stands in for one screen that threw. The drawer and the other screens carry on. */
export function CrashedScreen({ onRetry }: { onRetry(): void }) {
  const forgetAnswers = useForgetAnswers();
  const retry = () => forgetAnswers().then(onRetry);
  return (
    <Screen title={t('shell.appName')} sectionIds={NO_SECTIONS} testID="crashed-screen">
      <ScrollPage>
        <EmptyState
          icon="alert-circle-outline"
          tone="attention"
          title={t('recovery.screen.title')}
          message={t('recovery.screen.message')}
          action={{ icon: 'refresh', label: t('common.retry'), onPress: retry }}>
          <Button
            variant="quiet"
            label={t('recovery.screen.openSettings')}
            onPress={() => goTo('/settings')}
          />
        </EmptyState>
      </ScrollPage>
    </Screen>
  );
}
