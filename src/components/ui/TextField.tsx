import { AppText } from './AppText';
import { InputWell, type InputProps } from './InputWell';
import { VStack } from './Stacks';

interface TextFieldProps extends InputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  hint?: string;
  error?: string | null;
}

export function TextField({ label, hint, error, ...props }: TextFieldProps) {
  return (
    <VStack gap="xs">
      <AppText variant="detail" tone="soft" aria-hidden>
        {label}
      </AppText>
      <InputWell aria-label={label} isInvalid={Boolean(error)} {...props} />
      {error ? (
        <AppText role="alert" aria-live="polite" variant="detail" tone="bad">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" tone="muted">
          {hint}
        </AppText>
      ) : null}
    </VStack>
  );
}
