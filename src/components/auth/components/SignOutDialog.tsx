import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../ui';
import { useSignOut } from '../hooks/useSignOut';

interface SignOutDialogProps {
  isVisible: boolean;
  title?: string;
  message: string;
  onClose: () => void;
}

export function SignOutDialog({
  isVisible,
  title,
  message,
  onClose,
}: SignOutDialogProps) {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={title ?? t('auth.signOut.title')}
      message={message}
      confirmLabel={t('auth.signOut.action')}
      isDestructive
      onConfirm={signOut}
      onCancel={onClose}
    />
  );
}
