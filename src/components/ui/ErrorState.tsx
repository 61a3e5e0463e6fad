import { t } from '@/i18n';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry?: () => void;
}

export function ErrorState({
  title = t('common.loadFailed'),
  message = t('common.loadFailedHint'),
  onRetry,
}: ErrorStateProps) {
  return (
    <EmptyState icon="alert-circle-outline" tone="bad" title={title} message={message}>
      {onRetry && <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />}
    </EmptyState>
  );
}
