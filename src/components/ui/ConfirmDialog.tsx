import { t } from '@/i18n';
import { Button } from './Button';
import { Dialog, type DialogProps } from './Dialog';
import { Notice } from './Notice';
import { useSubmission } from './useSubmission';

interface ConfirmDialogProps extends DialogProps {
  confirmLabel: string;
  /** May return a promise. The dialog waits, then closes itself or shows the failure. */
  onConfirm: () => unknown;
  isDestructive?: boolean;
}

export function ConfirmDialog(props: ConfirmDialogProps) {
  return props.isOpen ? <OpenConfirmation {...props} /> : null;
}

function OpenConfirmation({
  confirmLabel,
  onConfirm,
  isDestructive,
  ...dialog
}: ConfirmDialogProps) {
  const { submit, isBusy, hasFailed } = useSubmission(dialog.onClose);
  return (
    <Dialog
      {...dialog}
      buttons={
        <>
          <Button fills label={t('common.cancel')} isDisabled={isBusy} onPress={dialog.onClose} />
          <Button
            fills
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            isBusy={isBusy}
            onPress={() => submit(onConfirm)}
          />
        </>
      }>
      {hasFailed && <Notice tone="bad" message={t('common.actionFailed')} />}
    </Dialog>
  );
}
