import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/types';
import { Notice, QueryFallback, Screen } from '../ui';
import { MessageThread } from './components/MessageThread';
import { ReplyComposer } from './components/ReplyComposer';
import { TicketStatusBadge } from './components/TicketStatusBadge';
import { useTicket } from './hooks/useTicket';

export function TicketScreen({ navigation, route }: ScreenProps<'Ticket'>) {
  const { t } = useTranslation();
  const query = useTicket(route.params.ticketId);
  const ticket = query.data;

  if (!ticket) {
    return (
      <Screen title={t('support.list.title')}>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  const transactionId = ticket.transactionId ?? undefined;
  return (
    <Screen
      title={ticket.subject}
      headerRight={<TicketStatusBadge status={ticket.status} />}
      isScrollable={false}
      footer={
        <>
          {ticket.status === 'closed' && (
            <Notice
              message={t('support.thread.closed')}
              action={{
                label: t('support.newTicket.title'),
                onPress: () => navigation.push('NewTicket', { transactionId }),
              }}
            />
          )}
          <ReplyComposer ticket={ticket} />
        </>
      }
    >
      <MessageThread ticket={ticket} />
    </Screen>
  );
}
