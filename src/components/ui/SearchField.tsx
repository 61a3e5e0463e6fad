import { t } from '@/i18n';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputWell } from './InputWell';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Says what is searched, and names the field for screen readers. */
  placeholder: string;
  /** Takes the room left in a row of buttons. */
  fills?: boolean;
  autoFocus?: boolean;
  testID?: string;
}

const LONGEST_SEARCH = 200;

export function SearchField(props: SearchFieldProps) {
  const { value, onChangeText, placeholder } = props;
  return (
    <InputWell
      role="searchbox"
      aria-label={placeholder}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={LONGEST_SEARCH}
      leading={<Icon name="magnify" tone="muted" />}
      trailing={
        value !== '' && (
          <IconButton
            variant="bare"
            icon="close-circle"
            tone="muted"
            label={t('common.clearSearch')}
            onPress={() => onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
