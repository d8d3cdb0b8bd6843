import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Column } from './Layout';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  /** Called on cancel, and before `onConfirm`. */
  onClose: () => void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onClose,
}: ConfirmSheetProps) {
  const { t } = useTranslation();

  function handleConfirm() {
    onClose();
    onConfirm();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Text>{message}</Text>
      <Column gap="sm">
        <Button variant={isDestructive ? 'danger' : 'primary'} label={confirmLabel} onPress={handleConfirm} />
        <Button variant="secondary" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
      </Column>
    </Sheet>
  );
}
