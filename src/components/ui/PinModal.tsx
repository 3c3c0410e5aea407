import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { PinPad } from './PinPad';

interface PinModalProps {
  isVisible: boolean;
  /** Says what the PIN will authorize. */
  message: string;
  error?: string;
  /** While busy, the dialog cannot be closed. */
  isBusy?: boolean;
  onSubmit: (pin: string) => void;
  onClose: () => void;
  onHidden?: () => void;
}

export function PinModal({
  error,
  isBusy,
  onSubmit,
  onClose,
  ...dialogProps
}: PinModalProps) {
  const { t } = useTranslation();

  function handleClose() {
    if (!isBusy) {
      onClose();
    }
  }

  return (
    <Dialog
      title={t('common.enterPin')}
      onClose={handleClose}
      {...dialogProps}
      footer={
        <Button
          label={t('common.cancel')}
          variant="link"
          isDisabled={isBusy}
          onPress={onClose}
        />
      }
    >
      <PinPad onComplete={onSubmit} error={error} isBusy={isBusy} isRaised />
    </Dialog>
  );
}
