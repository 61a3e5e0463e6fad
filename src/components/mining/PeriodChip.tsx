import { ChoiceSheet, FilterChip, useDisclosure } from '@/components/ui';
import { MINING_PERIODS, USUAL_PERIOD, type MiningPeriod } from '@/features/mining/ledger';
import { t } from '@/i18n';

interface PeriodChipProps {
  value: MiningPeriod;
  onChange: (period: MiningPeriod) => void;
}

const labelOf = (period: MiningPeriod) => t(`mining.periods.${period}`);

export function PeriodChip({ value, onChange }: PeriodChipProps) {
  const [sheet, openSheet] = useDisclosure();
  return (
    <>
      <FilterChip
        opensSheet
        icon="calendar-range"
        label={labelOf(value)}
        spokenLabel={t('common.labelled', { label: t('mining.period'), value: labelOf(value) })}
        isActive={value !== USUAL_PERIOD}
        onPress={openSheet}
        testID="mining-period"
      />
      <ChoiceSheet
        {...sheet}
        title={t('mining.period')}
        options={MINING_PERIODS.map((period) => ({ value: period, label: labelOf(period) }))}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
