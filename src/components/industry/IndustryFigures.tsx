import { FigureStrip } from '@/components/ui';
import { formatCount } from '@/features/format';
import { SLOT_KINDS } from '@/features/industry/activities';
import type { JobTotals } from '@/features/industry/jobs';
import { sumSlots, type CharacterSlots, type SlotCount } from '@/features/industry/slots';
import { t } from '@/i18n';

const countOf = (count?: number) =>
  count === undefined ? t('common.noValue') : formatCount(count);

function freeOf({ free, total }: SlotCount) {
  if (total === 0) return t('common.noValue');
  return t('industry.partOf', { part: formatCount(free), total: formatCount(total) });
}

export function JobFigures({ totals, slots }: { totals?: JobTotals; slots: CharacterSlots[] }) {
  return (
    <FigureStrip
      figures={[
        {
          label: t('industry.states.ready'),
          value: countOf(totals?.ready),
          tone: totals?.ready ? 'good' : 'plain',
          testID: 'jobs-ready',
        },
        {
          label: t('industry.states.running'),
          value: countOf(totals?.running),
          testID: 'jobs-running',
        },
        { label: t('industry.views.slots'), value: freeOf(sumSlots(slots)), testID: 'free-slots' },
      ]}
    />
  );
}

export function SlotFigures({ slots }: { slots: CharacterSlots[] }) {
  return (
    <FigureStrip
      figures={SLOT_KINDS.map((kind) => ({
        label: t(`industry.slotKinds.${kind}`),
        value: t('industry.freeCount', { free: formatCount(sumSlots(slots, [kind]).free) }),
      }))}
    />
  );
}
