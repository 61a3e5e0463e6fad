import { Icon } from './Icon';
import type { OptionValue, RichOption } from './options';
import { RowContent, rowStyles } from './RowContent';
import { Tappable } from './Tappable';

const MARKS = {
  radio: { on: 'radiobox-marked', off: 'radiobox-blank' },
  checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline' },
} as const;

interface OptionRowProps {
  option: RichOption<OptionValue>;
  role: keyof typeof MARKS;
  isChosen: boolean;
  onPress: () => void;
}

export function OptionRow({ option, role, isChosen, onPress }: OptionRowProps) {
  const { label, detail, icon, leading } = option;
  return (
    <Tappable
      role={role}
      aria-checked={isChosen}
      label={label}
      accessibilityHint={detail}
      hasHaptic
      onPress={onPress}
      style={rowStyles.row}
      pressedStyle={rowStyles.pressed}>
      <RowContent
        title={label}
        titleTone={isChosen ? 'accent' : 'plain'}
        subtitle={detail}
        leading={leading}
        icon={icon}
        iconTone={isChosen ? 'accent' : 'soft'}
      />
      <Icon
        name={isChosen ? MARKS[role].on : MARKS[role].off}
        tone={isChosen ? 'accent' : 'muted'}
      />
    </Tappable>
  );
}
