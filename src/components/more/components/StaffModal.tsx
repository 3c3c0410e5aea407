import { useTranslation } from 'react-i18next';
import { useErrorText, useIsOnline } from '../../../hooks';
import { showToast } from '../../../stores';
import type { User } from '../../../types';
import { Button, Dialog, FormStatus } from '../../ui';
import type { ButtonVariant } from '../../ui';
import { useStaffAction } from '../hooks/staffMutations';
import type { StaffAction } from '../hooks/staffMutations';
import { getStaffStatus } from '../utils/getStaffStatus';
import type { StaffStatus } from '../utils/getStaffStatus';

const actionsByStatus: Record<StaffStatus, StaffAction[]> = {
  active: ['deactivate'],
  invited: ['invitation', 'deactivate'],
  deactivated: ['reactivate'],
};

const actionVariants: Record<StaffAction, ButtonVariant> = {
  invitation: 'primary',
  deactivate: 'destructive',
  reactivate: 'primary',
};

interface StaffModalProps {
  isVisible: boolean;
  cashier: User;
  onClose: () => void;
}

/** Explains a cashier's status and offers the actions that apply to it. */
export function StaffModal({ isVisible, cashier, onClose }: StaffModalProps) {
  const { t } = useTranslation();
  const { describeError } = useErrorText();
  const isOnline = useIsOnline();
  const {
    mutate,
    reset,
    error,
    isPending,
    variables: lastAction,
  } = useStaffAction(cashier.id);
  const status = getStaffStatus(cashier);
  const { username } = cashier;

  function handleAction(action: StaffAction) {
    mutate(action, {
      onSuccess: () => {
        onClose();
        // Deactivation voids the invitation code, so a cashier who never joined needs a new one.
        const result =
          action === 'reactivate' && !cashier.joined ? 'reinvite' : action;
        showToast(t(`more.staff.results.${result}`, { username }));
      },
    });
  }

  return (
    <Dialog
      isVisible={isVisible}
      title={username}
      message={t(`more.staff.explanations.${status}`)}
      onClose={onClose}
      onHidden={reset}
      footer={
        <>
          <FormStatus
            error={error ? describeError(error) : undefined}
            offlineMessage={t('auth.needsConnection')}
          />
          {actionsByStatus[status].map((action) => (
            <Button
              key={action}
              label={t(`more.staff.actions.${action}`)}
              variant={actionVariants[action]}
              isBusy={isPending && action === lastAction}
              isDisabled={!isOnline || (isPending && action !== lastAction)}
              onPress={() => handleAction(action)}
            />
          ))}
          <Button label={t('common.cancel')} variant="link" onPress={onClose} />
        </>
      }
    />
  );
}
