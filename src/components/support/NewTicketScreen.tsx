import ImagePlus from 'lucide-react-native/icons/image-plus';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDiscardGuard, useErrorText, useIsOnline } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { createTextValidator } from '../../utils';
import {
  Button,
  Card,
  DiscardChangesDialog,
  FormStatus,
  FormTextField,
  ListRow,
  Screen,
} from '../ui';
import { LinkedTransaction } from './components/LinkedTransaction';
import { PhotoPreview } from './components/PhotoPreview';
import { TransactionPickerModal } from './components/TransactionPickerModal';
import { useCreateTicket } from './hooks/useCreateTicket';
import { usePhotoDraft } from './hooks/usePhotoDraft';
import { MAX_MESSAGE_LENGTH, MAX_SUBJECT_LENGTH } from './utils/limits';

const validateSubject = createTextValidator(MAX_SUBJECT_LENGTH);
const validateMessage = createTextValidator(MAX_MESSAGE_LENGTH);

export function NewTicketScreen({
  navigation,
  route,
}: ScreenProps<'NewTicket'>) {
  const { t } = useTranslation();
  const { setFormErrors } = useErrorText();
  const isOnline = useIsOnline();
  const form = useForm({ defaultValues: { subject: '', message: '' } });
  const { errors, isDirty } = form.formState;
  const photo = usePhotoDraft();
  const createTicket = useCreateTicket(photo);
  const [transactionId, setTransactionId] = useState(
    route.params?.transactionId
  );
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const { allowLeaving, dialogProps } = useDiscardGuard(
    isDirty || photo.image !== undefined
  );

  const handleSubmit = form.handleSubmit(async (values) => {
    try {
      const ticket = await createTicket.mutateAsync({
        ...values,
        transactionId,
      });
      allowLeaving();
      navigation.replace('Ticket', { ticketId: ticket.id });
    } catch (error) {
      setFormErrors(form, error);
    }
  });

  function handleSelectTransaction(id: string) {
    setTransactionId(id);
    setIsPickerVisible(false);
  }

  return (
    <Screen
      title={t('support.newTicket.title')}
      footer={
        <>
          <FormStatus
            error={errors.root?.message}
            offlineMessage={t('support.offline')}
          />
          <Button
            label={t('support.newTicket.submit')}
            isDisabled={!isOnline}
            onPress={handleSubmit}
          />
        </>
      }
    >
      {transactionId && <LinkedTransaction transactionId={transactionId} />}
      <FormTextField
        control={form.control}
        name="subject"
        label={t('support.newTicket.subject')}
        requiredMessage={t('support.newTicket.subjectRequired')}
        placeholder={t('support.newTicket.subjectExample')}
        validator={validateSubject}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('message')}
      />
      <FormTextField
        control={form.control}
        name="message"
        label={t('support.newTicket.message')}
        requiredMessage={t('support.newTicket.messageRequired')}
        hint={t('support.newTicket.messageHint')}
        validator={validateMessage}
        multiline
        style={styles.message}
      />
      <PhotoPreview photo={photo} />
      <Card variant="list">
        {transactionId ? (
          <ListRow
            title={t('support.newTicket.unlinkPayment')}
            icon={Unlink}
            color="link"
            onPress={() => setTransactionId(undefined)}
          />
        ) : (
          <ListRow
            title={t('support.newTicket.linkPayment')}
            icon={ReceiptIndianRupee}
            color="link"
            onPress={() => setIsPickerVisible(true)}
          />
        )}
        {!photo.image && (
          <ListRow
            title={t('support.photo.add')}
            icon={ImagePlus}
            color="link"
            onPress={photo.pickPhoto}
          />
        )}
      </Card>
      <TransactionPickerModal
        isVisible={isPickerVisible}
        onSelect={handleSelectTransaction}
        onClose={() => setIsPickerVisible(false)}
      />
      <DiscardChangesDialog {...dialogProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  message: { minHeight: 132 },
});
