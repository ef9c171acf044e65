import type { ReactElement } from 'react';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
  /** Called on dismissal, and before `onConfirm`. */
  onClose: () => void;
}

/** Asks before a destructive action. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactElement {
  function handleConfirm(): void {
    onClose();
    onConfirm();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="textMuted" style={{ marginBottom: 6 }}>
        {message}
      </Text>
      <Button variant="destructive" label={confirmLabel} onPress={handleConfirm} />
      <Button label={cancelLabel} onPress={onClose} />
    </Sheet>
  );
}
