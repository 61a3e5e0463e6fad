import {
  INJECTOR_SIZES,
  type InjectorAdvice,
  type InjectorSize,
} from '@/features/coaching/injectors';
import { formatCompactIsk, formatCount, formatIsk, formatSp } from '@/features/format';
import { TYPE } from '@/features/gameData/ids';
import { t } from '@/i18n';
import { TypeIcon } from '../game';
import { ListRow, RowGroup, Thumbnail } from '../ui';

export function InjectorRows({ advice, neededSp }: { advice: InjectorAdvice; neededSp: number }) {
  function renderDose(size: InjectorSize) {
    const { count, sp, cost } = advice[size];
    return (
      <ListRow
        key={size}
        leading={<TypeIcon typeId={TYPE[`${size}SkillInjector`]} />}
        title={t(`coaching.injectors.${size}`, { count, amount: formatCount(count) })}
        subtitle={formatSp(sp)}
        value={cost === null ? t('coaching.injectors.noPrice') : formatCompactIsk(cost)}
        valueTone={cost === null ? undefined : 'isk'}
      />
    );
  }

  return (
    <RowGroup
      label={t('coaching.injectors.title')}
      trailing={advice.cost ? formatIsk(Math.round(advice.cost)) : undefined}
      note={t('coaching.injectors.note', { needed: formatSp(neededSp) })}
      testID="injectors">
      {advice.unallocatedSp > 0 && (
        <ListRow
          leading={<Thumbnail icon="school" />}
          title={t('coaching.injectors.unallocated')}
          subtitle={formatSp(advice.unallocatedSp)}
          value={t('coaching.injectors.free')}
        />
      )}
      {INJECTOR_SIZES.filter((size) => advice[size].count > 0).map(renderDose)}
    </RowGroup>
  );
}
