import { xor } from 'es-toolkit';
import { SP_AN_EXTRACTION, SP_NEVER_EXTRACTED, surveyFarms } from '@/features/coaching/farming';
import { formatCount, formatSp, formatSpan } from '@/features/format';
import { useFarmIds, useMarkFarm } from '@/hooks/coaching';
import { useOwnerScope } from '@/hooks/ownerScope';
import { useRoster } from '@/hooks/roster';
import { useNow } from '@/hooks/useNow';
import { t } from '@/i18n';
import { Portrait } from '../game';
import { OwnerChipRow, ReadState, toastFailure } from '../shell';
import {
  ActionBar,
  AppText,
  Button,
  ChoiceSheet,
  EmptyState,
  FigureStrip,
  GroupedList,
  NoMatches,
  useDisclosure,
} from '../ui';
import { FarmRow } from './FarmRow';

export function FarmList() {
  const roster = useRoster();
  const { ownerIds } = useOwnerScope();
  const now = useNow();
  const read = useFarmIds();
  const markFarm = useMarkFarm();
  const [sheet, askWhich] = useDisclosure();
  const farmIds = read.data ?? [];
  const marked = roster.filter(({ id }) => farmIds.includes(id));
  const inView = marked.filter(({ id }) => ownerIds?.includes(id) ?? true);
  const { farms, ready, nextAt } = surveyFarms(inView, now);
  const hasFarms = marked.length > 0;
  const choose = { icon: 'sprout', label: t('coaching.farms.choose'), onPress: askWhich } as const;

  function mark(chosenIds: number[]) {
    for (const id of xor(farmIds, chosenIds))
      markFarm(id, chosenIds.includes(id)).catch(toastFailure);
  }

  const header = (
    <>
      <FigureStrip
        figures={[
          {
            label: t('coaching.farms.readyLabel'),
            value: formatCount(ready),
            tone: ready > 0 ? 'good' : 'plain',
            testID: 'extractions-ready',
          },
          {
            label: t('coaching.farms.nextLabel'),
            value: nextAt === null ? t('common.noValue') : formatSpan(nextAt - now),
            tone: 'accent',
            testID: 'next-extraction',
          },
          { label: t('coaching.farms.farms'), value: formatCount(farms.length) },
        ]}
      />
      <OwnerChipRow charactersOnly />
    </>
  );
  const rule = (
    <AppText variant="caption" tone="muted">
      {t('coaching.farms.note', {
        each: formatSp(SP_AN_EXTRACTION),
        floor: formatSp(SP_NEVER_EXTRACTED),
      })}
    </AppText>
  );

  return (
    <>
      <GroupedList
        header={hasFarms && header}
        footer={hasFarms && rule}
        sections={[{ key: 'farms', rows: farms }]}
        keyOf={({ character }) => character.id}
        renderRow={(farm) => <FarmRow farm={farm} now={now} />}
        empty={
          <ReadState read={read}>
            {hasFarms ? (
              <NoMatches />
            ) : (
              <EmptyState
                icon="sprout-outline"
                title={t('coaching.farms.none.title')}
                message={t('coaching.farms.none.message')}
                action={choose}
              />
            )}
          </ReadState>
        }
      />
      {hasFarms && (
        <ActionBar>
          <Button {...choose} />
        </ActionBar>
      )}
      <ChoiceSheet
        {...sheet}
        isMultiple
        title={t('coaching.farms.title')}
        options={roster.map(({ id, name }) => ({
          value: id,
          label: name,
          leading: <Portrait id={id} />,
        }))}
        value={farmIds}
        onChange={mark}
      />
    </>
  );
}
