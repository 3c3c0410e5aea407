import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { FieldError } from './FieldError';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  error?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm: () => unknown;
  onCancel: () => void;
}

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  error,
  isDestructive,
  isBusy,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  return (
    <Dialog
      isVisible={isVisible}
      title={title}
      message={message}
      onClose={onCancel}
      footer={
        <>
          <FieldError message={error} isCentered />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            isBusy={isBusy}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="link"
            onPress={onCancel}
          />
        </>
      }
    />
  );
}
