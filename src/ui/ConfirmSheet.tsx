import { commonStrings } from '@/i18n/common';

import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps extends SheetProps {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
}

/** Stays open after `onConfirm`, so that the caller can close it when the request succeeds. */
export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = commonStrings.cancel,
  onConfirm,
  isDestructive = false,
  isLoading = false,
  ...sheet
}: ConfirmSheetProps) {
  return (
    <Sheet {...sheet}>
      <Text color="secondary" className="mb-2">
        {message}
      </Text>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant="secondary" onPress={sheet.onClose} />
    </Sheet>
  );
}
