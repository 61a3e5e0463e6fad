import { router } from 'expo-router';
import type { Agenda } from '@/features/agenda/agenda';
import { useSetting } from '@/hooks/core';
import { useNotificationPermission } from '@/hooks/notifications';
import { t } from '@/i18n';
import { toastFailure } from '../shell';
import { Card } from '../ui';
import { Advice } from './Advice';

// What one full account looks like before it is grouped.
const MANY_IDLE = 2;

interface SuggestionProps extends Pick<Agenda, 'waiting'> {
  hasAccounts: boolean;
  hasComing: boolean;
}

/** The one thing most worth setting up, until the player does it or declines. */
export function Suggestion({ waiting, hasAccounts, hasComing }: SuggestionProps) {
  const { permission, ask } = useNotificationPermission();
  const [dismissed, setDismissed] = useSetting('dismissedSuggestions');
  const idle = waiting.filter(({ alerts }) => alerts.some(({ topic }) => topic === 'queue'));

  const suggestions = [
    {
      name: 'accounts',
      icon: 'account-multiple-outline',
      applies: !hasAccounts && idle.length >= MANY_IDLE,
      accept: () => router.push('/accounts'),
    },
    {
      name: 'notifications',
      icon: 'bell-ring-outline',
      applies: hasComing && permission === 'unasked',
      accept: () => void ask().catch(toastFailure),
    },
  ] as const;
  const suggestion = suggestions.find(({ name, applies }) => applies && !dismissed.includes(name));
  if (!suggestion) return null;

  const { name, icon, accept } = suggestion;
  return (
    <Card isFlush variant="selected" testID="agenda-suggestion">
      <Advice
        icon={icon}
        title={t(`agenda.suggestions.${name}.title`)}
        message={t(`agenda.suggestions.${name}.message`)}
        action={{ label: t(`agenda.suggestions.${name}.action`), onPress: accept }}
        onDismiss={() => setDismissed([...dismissed, name])}
      />
    </Card>
  );
}
