import Paperclip from 'lucide-react-native/icons/paperclip';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDiscardGuard, useErrorText, useIsOnline } from '../../../hooks';
import { spacing } from '../../../theme';
import type { SupportTicket } from '../../../types';
import {
  DiscardChangesDialog,
  FormStatus,
  IconButton,
  TextField,
} from '../../ui';
import { usePhotoDraft } from '../hooks/usePhotoDraft';
import { useSendReply } from '../hooks/useSendReply';
import { PhotoPreview } from './PhotoPreview';

interface ReplyComposerProps {
  ticket: SupportTicket;
}

/** On a closed ticket it stays only while it holds a draft, which can then be copied. */
export function ReplyComposer({ ticket }: ReplyComposerProps) {
  const { t } = useTranslation();
  const { describeError } = useErrorText();
  const isOnline = useIsOnline();
  const [text, setText] = useState('');
  const photo = usePhotoDraft();
  const sendReply = useSendReply(ticket.id, photo);
  const hasDraft = text.trim() !== '' || photo.image !== undefined;
  const isClosed = ticket.status === 'closed';
  const { dialogProps } = useDiscardGuard(hasDraft);

  function handleSend() {
    sendReply.mutate(text, {
      onSuccess: () => {
        setText('');
        photo.removePhoto();
      },
    });
  }

  if (isClosed && !hasDraft) {
    return null;
  }
  const sendError = sendReply.error
    ? describeError(sendReply.error)
    : undefined;
  return (
    <>
      <PhotoPreview photo={photo} />
      <FormStatus error={sendError} offlineMessage={t('support.offline')} />
      <View style={styles.row}>
        <IconButton
          icon={Paperclip}
          label={t('support.photo.add')}
          isDisabled={sendReply.isPending}
          onPress={photo.pickPhoto}
        />
        <TextField
          label={t('support.thread.reply')}
          placeholder={t('support.thread.reply')}
          variant="filled"
          value={text}
          onChangeText={setText}
          readOnly={sendReply.isPending}
          multiline
          containerStyle={styles.field}
          style={styles.input}
        />
        <IconButton
          icon={SendHorizontal}
          label={t('support.thread.send')}
          variant="primary"
          isBusy={sendReply.isPending}
          isDisabled={!hasDraft || !isOnline || isClosed}
          onPress={handleSend}
        />
      </View>
      <DiscardChangesDialog {...dialogProps} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  field: { flex: 1 },
  input: { maxHeight: 120 },
});
