import { joinFacts } from '@/features/format';
import { useUnregistered } from '@/hooks/corporations';
import { t } from '@/i18n';
import { Portrait } from '../game';
import { AppText, ChoiceSheet } from '../ui';

interface DirectorPickerProps {
  isOpen: boolean;
  onClose: () => void;
  onPick: (characterId: number) => void;
}

export function DirectorPicker({ onPick, ...sheet }: DirectorPickerProps) {
  const options = useUnregistered().map(({ id, name, isDirector, corporationName }) => ({
    value: id,
    label: name,
    detail: joinFacts(isDirector === 1 && t('corporations.picker.director'), corporationName),
    leading: <Portrait id={id} />,
  }));
  return (
    <ChoiceSheet
      {...sheet}
      title={t('corporations.picker.title')}
      searchPlaceholder={t('corporations.picker.find')}
      header={
        <AppText variant="detail" tone="soft">
          {t(options.length > 0 ? 'corporations.picker.hint' : 'corporations.everyoneRegistered')}
        </AppText>
      }
      options={options}
      value={null}
      onChange={onPick}
    />
  );
}
