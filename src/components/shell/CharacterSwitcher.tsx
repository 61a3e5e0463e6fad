import type { ReactNode } from 'react';
import { useRoster } from '@/hooks/roster';
import { t } from '@/i18n';
import { Portrait } from '../game';
import { Picker } from '../ui';

interface CharacterSwitcherProps {
  value: number | null | undefined;
  onChange(characterId: number): void;
  label?: string;
  opensAtRight?: boolean;
  testID?: string;
  /** What is pressed. By default, a row with the label and the choice. */
  children?: ReactNode;
}

export function CharacterSwitcher({
  label = t('shell.switchCharacter'),
  ...picker
}: CharacterSwitcherProps) {
  const options = useRoster().map(({ id, name, corporationName }) => ({
    value: id,
    label: name,
    detail: corporationName ?? undefined,
    leading: <Portrait id={id} />,
  }));
  return <Picker label={label} options={options} {...picker} />;
}
