import { FilterChip } from './FilterChip';
import type { Option, OptionValue } from './options';

interface ChipChoiceProps<Value extends OptionValue> {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
}

/** Chips for a `FilterBar` or `ChipRow`, at most one of them on. Pressing it turns it off. */
export function ChipChoice<Value extends OptionValue>({
  options,
  value,
  onChange,
}: ChipChoiceProps<Value>) {
  return options.map((option) => (
    <FilterChip
      key={option.value}
      label={option.label}
      isActive={option.value === value}
      onPress={() => onChange(option.value === value ? null : option.value)}
    />
  ));
}
