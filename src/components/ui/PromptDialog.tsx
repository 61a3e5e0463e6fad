import { useState } from 'react';
import { t } from '@/i18n';
import { Button } from './Button';
import { Dialog, type DialogProps } from './Dialog';
import { TextField } from './TextField';
import { useSubmission } from './useSubmission';

interface PromptDialogProps extends DialogProps {
  label: string;
  initialValue?: string;
  placeholder?: string;
  submitLabel?: string;
  /** Says what is wrong with the text, or returns nothing. */
  validate?: (text: string) => string | null | undefined;
  /** Gets trimmed, valid text, and may return a promise. If that fails, the text stays. */
  onSubmit: (text: string) => unknown;
}

export function PromptDialog(props: PromptDialogProps) {
  return props.isOpen ? <OpenPrompt {...props} /> : null;
}

function OpenPrompt({
  label,
  initialValue = '',
  placeholder,
  submitLabel = t('common.save'),
  validate,
  onSubmit,
  ...dialog
}: PromptDialogProps) {
  const [text, setText] = useState(initialValue);
  const [hasTried, setHasTried] = useState(false);
  const { submit, isBusy, hasFailed } = useSubmission(dialog.onClose);
  const problem = validate?.(text.trim());

  function save() {
    setHasTried(true);
    if (!problem) void submit(() => onSubmit(text.trim()));
  }

  return (
    <Dialog
      {...dialog}
      buttons={
        <>
          <Button fills label={t('common.cancel')} isDisabled={isBusy} onPress={dialog.onClose} />
          <Button fills variant="primary" label={submitLabel} isBusy={isBusy} onPress={save} />
        </>
      }>
      <TextField
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        submitBehavior="submit"
        label={label}
        placeholder={placeholder}
        value={text}
        onChangeText={setText}
        onSubmitEditing={save}
        error={(hasTried && problem) || (hasFailed ? t('common.saveFailed') : null)}
      />
    </Dialog>
  );
}
