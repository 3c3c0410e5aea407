import { Fragment, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useRefresh } from '../../../hooks';
import { queryKeys } from '../../../services';
import { spacing } from '../../../theme';
import type { SupportTicketDetail } from '../../../types';
import { formatRelativeDay, toDay } from '../../../utils';
import { PullToRefresh, Text } from '../../ui';
import { LinkedTransaction } from './LinkedTransaction';
import { MessageBubble } from './MessageBubble';

interface MessageThreadProps {
  ticket: SupportTicketDetail;
}

export function MessageThread({ ticket }: MessageThreadProps) {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const refresh = useRefresh(queryKeys.ticket(ticket.id));
  const days = ticket.messages.map((message) => toDay(message.createdAt));

  function scrollToLatest() {
    scrollRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <ScrollView
      ref={scrollRef}
      onLayout={scrollToLatest}
      onContentSizeChange={scrollToLatest}
      refreshControl={<PullToRefresh onRefresh={refresh} />}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {ticket.transactionId && (
        <LinkedTransaction transactionId={ticket.transactionId} />
      )}
      {ticket.messages.map((message, index) => (
        <Fragment key={message.id}>
          {days[index] !== days[index - 1] && (
            <Text variant="caption" color="textSecondary" isCentered>
              {formatRelativeDay(toDay(message.createdAt))}
            </Text>
          )}
          <MessageBubble message={message} />
        </Fragment>
      ))}
      {ticket.status === 'open' && (
        <Text variant="caption" color="textSecondary" isCentered>
          {t('support.thread.awaitingReply')}
        </Text>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
    gap: spacing.md,
  },
});
