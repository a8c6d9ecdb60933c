import { Button } from '@/components/base/button';
import { Sheet } from '@/components/base/sheet';

interface RemovalSheetProps {
  title: string;
  description: string;
  confirmLabel: string;
  isBusy: boolean;
  onConfirm(): void;
  onCancel(): void;
}

/** Asks for confirmation before the user's text is removed. */
export function RemovalSheet({
  title,
  description,
  confirmLabel,
  isBusy,
  onConfirm,
  onCancel,
}: RemovalSheetProps) {
  return (
    <Sheet title={title} description={description} isLocked={isBusy} onClose={onCancel}>
      <Button label={confirmLabel} variant="destructive" isBusy={isBusy} onPress={onConfirm} />
      <Button label="Keep it" variant="secondary" isDisabled={isBusy} onPress={onCancel} />
    </Sheet>
  );
}
