import { StyleSheet, View } from 'react-native';
import { remapNote } from '@/features/character/wording';
import { HIGHEST_REMAP, type RemapAdvice } from '@/features/coaching/remap';
import { formatCount, formatIn, formatSpan } from '@/features/format';
import { ATTRIBUTES, type Attribute } from '@/features/training/attributes';
import { t } from '@/i18n';
import {
  AppText,
  Card,
  FigureStrip,
  HStack,
  ListRow,
  Meter,
  Notice,
  RowGroup,
  SectionLabel,
  VStack,
} from '../ui';

type Remaps = Parameters<typeof remapNote>[0];

function AttributeChange({ name, advice }: { name: Attribute; advice: RemapAdvice }) {
  const [from, to] = [advice.current[name], advice.best[name]];
  const attribute = t(`character.attributes.${name}`);
  return (
    <HStack
      accessible
      role="group"
      aria-label={t('coaching.remap.change', { attribute, from, to })}
      gap="md">
      <AppText tone="soft" style={styles.name}>
        {attribute}
      </AppText>
      <VStack fills>
        <Meter
          value={[
            { value: Math.min(from, to) / HIGHEST_REMAP, tone: 'accent' },
            { value: Math.max(0, to - from) / HIGHEST_REMAP, tone: 'good' },
          ]}
        />
      </VStack>
      <AppText variant="strong">{to}</AppText>
      <AppText
        variant="detail"
        tone={to > from ? 'good' : 'muted'}
        align="right"
        style={styles.change}>
        {to === from ? t('common.noValue') : formatCount(to - from, { signed: true })}
      </AppText>
    </HStack>
  );
}

function Availability({ remaps, now }: { remaps: Remaps; now: number }) {
  const wait = remaps.bonusRemaps > 0 ? 0 : (remaps.nextRemapAt ?? now) - now;
  const subtitle = remapNote(remaps, now);
  return (
    <RowGroup>
      {wait > 0 ? (
        <ListRow
          icon="clock-outline"
          iconTone="attention"
          title={t('coaching.remap.availableIn', { when: formatIn(wait) })}
          subtitle={subtitle}
        />
      ) : (
        <ListRow
          icon="check-circle-outline"
          iconTone="good"
          title={t('coaching.remap.available')}
          subtitle={subtitle}
        />
      )}
    </RowGroup>
  );
}

interface RemapCardProps {
  advice: RemapAdvice;
  remaps: Remaps;
  now: number;
}

export function RemapCard({ advice, remaps, now }: RemapCardProps) {
  const { timeNow, timeAfter, booster, addsUp } = advice;
  if (timeAfter === timeNow)
    return <Notice tone="good" message={t('coaching.remap.alreadyBest')} />;
  const caveat = addsUp
    ? booster > 0 && t('coaching.remap.booster', { points: booster })
    : t('coaching.remap.mismatch');
  return (
    <>
      <FigureStrip
        figures={[
          { label: t('coaching.remap.timeNow'), value: formatSpan(timeNow) },
          { label: t('coaching.remap.timeAfter'), value: formatSpan(timeAfter), tone: 'accent' },
          {
            label: t('coaching.remap.saved'),
            value: formatSpan(timeNow - timeAfter),
            tone: 'good',
            testID: 'remap-saving',
          },
        ]}
      />
      <View testID="best-remap">
        <SectionLabel
          label={t('coaching.remap.title')}
          trailing={t('coaching.remap.beforeImplants')}
        />
        <Card>
          {ATTRIBUTES.map((name) => (
            <AttributeChange key={name} name={name} advice={advice} />
          ))}
          {caveat && (
            <AppText variant="caption" tone="muted">
              {caveat}
            </AppText>
          )}
        </Card>
      </View>
      <Availability remaps={remaps} now={now} />
    </>
  );
}

const styles = StyleSheet.create({ name: { minWidth: 88 }, change: { minWidth: 28 } });
