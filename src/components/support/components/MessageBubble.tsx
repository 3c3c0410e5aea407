import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../../../theme';
import type { TicketMessage } from '../../../types';
import { formatTime } from '../../../utils';
import { Text } from '../../ui';
import { AttachmentImage } from './AttachmentImage';

interface MessageBubbleProps {
  message: TicketMessage;
}

export function MessageBubble({ message }: MessageBubbleProps) {
  const { t } = useTranslation();
  return (
    <View
      style={[styles.bubble, styles[message.author]]}
      testID="ticket-message"
    >
      {message.author === 'agent' && (
        <Text variant="captionStrong" color="link">
          {t('support.thread.agent')}
        </Text>
      )}
      {message.attachmentId && (
        <AttachmentImage attachmentId={message.attachmentId} />
      )}
      {message.body ? <Text selectable>{message.body}</Text> : null}
      <Text variant="caption" color="textSecondary" style={styles.time}>
        {formatTime(message.createdAt)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '84%',
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.sm + 2,
    borderRadius: radius.control + 4,
  },
  merchant: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.primarySurface,
  },
  agent: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: spacing.xs,
    backgroundColor: colors.surface,
  },
  time: { alignSelf: 'flex-end' },
});
