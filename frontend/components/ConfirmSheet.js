import { Button } from './Button';
import { ErrorText } from './ErrorText';
import { Sheet } from './Sheet';

/** Asks before a destructive action. */
export function ConfirmSheet({
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onClose,
  isBusy,
  error,
  ...props
}) {
  return (
    <Sheet onClose={onClose} {...props}>
      <ErrorText message={error} />
      <Button label={confirmLabel} variant="danger" isBusy={isBusy} onPress={onConfirm} />
      <Button label={cancelLabel} variant="outline" onPress={onClose} />
    </Sheet>
  );
}
