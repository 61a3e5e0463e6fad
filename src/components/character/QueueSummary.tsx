import { formatDateTime, formatSpan, formatSpRate } from '@/features/format';
import type { QueuedSkill } from '@/features/training/heldSkills';
import { spPerHour, timeLeftIn } from '@/features/training/queue';
import type { RunningTraining } from '@/features/training/standing';
import { t } from '@/i18n';
import { Timeline } from '../charts';
import { AppText, FigureStrip, HStack, Notice, VStack } from '../ui';

interface QueueSummaryProps {
  queued: readonly QueuedSkill[];
  running: RunningTraining | null;
  now: number;
}

export function QueueSummary({ queued, running, now }: QueueSummaryProps) {
  return (
    <>
      <FigureStrip
        testID="queue-totals"
        figures={[
          {
            label: t('character.queue.rate'),
            value: formatSpRate(running && spPerHour(running.current)),
          },
          {
            label: t('character.queue.length'),
            value: t('roster.training.skills', { count: queued.length }),
          },
          {
            label: t('character.queue.endsIn'),
            value: running ? formatSpan(running.queueEndsAt - now) : t('common.noValue'),
          },
        ]}
      />
      {running && (
        <VStack gap="xs">
          <Timeline
            label={t('character.queue.timeline')}
            spans={queued.map((entry) => timeLeftIn(entry, now) ?? 0)}
          />
          <HStack justify="space-between">
            <AppText variant="caption" tone="muted">
              {t('character.queue.now')}
            </AppText>
            <AppText variant="caption" tone="muted">
              {formatDateTime(running.queueEndsAt, now)}
            </AppText>
          </HStack>
        </VStack>
      )}
      {!running && queued.length > 0 && (
        <Notice
          tone="attention"
          icon="pause"
          title={t('roster.training.states.paused')}
          message={t('character.queue.paused')}
        />
      )}
    </>
  );
}
