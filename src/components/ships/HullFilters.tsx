import { uniq, xor } from 'es-toolkit';
import type { BrowsedHull, HullView } from '@/features/ships/browse';
import { RACES } from '@/features/ships/races';
import { t } from '@/i18n';
import {
  Button,
  ChoiceSheet,
  FilterChip,
  HStack,
  RowGroup,
  SectionLabel,
  Sheet,
  SwitchRow,
  useDisclosure,
} from '../ui';

interface HullFiltersProps {
  hulls: readonly BrowsedHull[];
  view: HullView;
  onChange(change: Partial<HullView>): void;
  hasCharacter: boolean;
}

function ClassChip({ hulls, view: { classes }, onChange }: HullFiltersProps) {
  const [sheet, openSheet] = useDisclosure();
  const names = uniq(hulls.map(({ hull }) => hull.groupName)).sort();
  const label =
    classes.length > 1 ? t('ships.classes.some', { count: classes.length }) : classes[0];
  return (
    <>
      <FilterChip
        opensSheet
        label={label ?? t('ships.classes.any')}
        isActive={classes.length > 0}
        onPress={openSheet}
      />
      <ChoiceSheet
        {...sheet}
        isMultiple
        title={t('ships.classes.title')}
        searchPlaceholder={t('ships.classes.find')}
        header={
          <Button
            label={t('ships.classes.clear')}
            isDisabled={classes.length === 0}
            onPress={() => onChange({ classes: [] })}
          />
        }
        options={names.map((name) => ({ value: name, label: name }))}
        value={classes}
        onChange={(chosen) => onChange({ classes: chosen })}
      />
    </>
  );
}

function MoreFiltersChip({ view, onChange, hasCharacter }: HullFiltersProps) {
  const [sheet, openSheet] = useDisclosure();
  const count = view.races.length + Number(view.isOwnedOnly);
  return (
    <>
      <FilterChip
        opensSheet
        label={count > 0 ? t('ships.filters.active', { count }) : t('ships.filters.title')}
        isActive={count > 0}
        onPress={openSheet}
      />
      <Sheet {...sheet} title={t('ships.filters.title')}>
        <RowGroup>
          {hasCharacter && (
            <SwitchRow
              icon="cube-outline"
              title={t('ships.owned')}
              subtitle={t('ships.filters.ownedHint')}
              value={view.isOwnedOnly}
              onChange={(isOwnedOnly) => onChange({ isOwnedOnly })}
            />
          )}
        </RowGroup>
        <SectionLabel label={t('ships.filters.race')} />
        <HStack wraps gap="xs">
          {RACES.map((race) => (
            <FilterChip
              key={race}
              label={t(`ships.race.${race}`)}
              isActive={view.races.includes(race)}
              onPress={() => onChange({ races: xor(view.races, [race]) })}
            />
          ))}
        </HStack>
        <HStack>
          <Button
            fills
            label={t('ships.filters.clear')}
            isDisabled={count === 0}
            onPress={() => onChange({ races: [], isOwnedOnly: false })}
          />
          <Button fills variant="primary" label={t('common.done')} onPress={sheet.onClose} />
        </HStack>
      </Sheet>
    </>
  );
}

export function HullFilters(props: HullFiltersProps) {
  const { view, onChange, hasCharacter } = props;
  return (
    <>
      <ClassChip {...props} />
      <MoreFiltersChip {...props} />
      {hasCharacter && (
        <FilterChip
          label={t('ships.nearestFirst')}
          isActive={view.isNearestFirst}
          onPress={() => onChange({ isNearestFirst: !view.isNearestFirst })}
        />
      )}
    </>
  );
}
