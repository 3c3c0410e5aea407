import { useTranslation } from 'react-i18next';
import { useErrorText, useMe } from '../../hooks';
import { normalizeVpa } from '../../utils';
import { FormScreen, useAccountFields, usePinConfirmedForm } from '../auth';
import { Card, FormTextField, Notice, PinModal } from '../ui';
import { ProfileRow } from './components/ProfileRow';
import { useChangeVpa } from './hooks/profileMutations';
import { useEditScreen } from './hooks/useEditScreen';

export function ChangeVpaScreen() {
  const { t } = useTranslation();
  const { describeFieldError } = useErrorText();
  const { business } = useMe();
  const fields = useAccountFields();
  const changeVpa = useChangeVpa();
  const form = usePinConfirmedForm({ vpa: '' }, handleConfirm);
  const { closeWithToast, discardDialog } = useEditScreen(form.isDirty);

  async function handleConfirm({ vpa }: { vpa: string }, pin: string) {
    await changeVpa.mutateAsync({ vpa, pin });
    closeWithToast(t('more.vpa.saved'));
  }

  function validateChange(vpa: string) {
    // Submitting a failed UPI ID again asks the provider for another verification.
    const isUnchanged =
      normalizeVpa(vpa) === business.vpa && business.vpaStatus !== 'failed';
    return isUnchanged ? describeFieldError('unchanged') : undefined;
  }

  return (
    <FormScreen
      title={t('more.vpa.title')}
      form={form}
      submitLabel={t('auth.continue')}
      discardDialog={discardDialog}
    >
      <Card variant="list">
        <ProfileRow label={t('more.vpa.current')} value={business.vpa} />
      </Card>
      <FormTextField
        control={form.control}
        name="vpa"
        validate={validateChange}
        autoFocus
        {...fields.vpa}
        {...form.submitOnReturn}
        label={t('more.vpa.new')}
      />
      <Notice
        message={t(
          business.vpaStatus === 'verified'
            ? 'more.vpa.printedQrs'
            : 'more.vpa.reprintQrs'
        )}
      />
      <PinModal
        message={t('more.vpa.pinMessage', {
          vpa: normalizeVpa(form.getValues('vpa')),
        })}
        {...form.pinModalProps}
      />
    </FormScreen>
  );
}
