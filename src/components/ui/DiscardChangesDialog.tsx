import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from './ConfirmDialog';

interface DiscardChangesDialogProps {
  isVisible: boolean;
  onDiscard: () => void;
  onKeepEditing: () => void;
}

/** Takes the `dialogProps` of useDiscardGuard. */
export function DiscardChangesDialog({
  isVisible,
  onDiscard,
  onKeepEditing,
}: DiscardChangesDialogProps) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      isDestructive
      onConfirm={onDiscard}
      onCancel={onKeepEditing}
    />
  );
}
