import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageCircleMore from 'lucide-react-native/icons/message-circle-more';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../../hooks';
import type { SupportTicket } from '../../../types';
import { formatRecentTime } from '../../../utils';
import { Badge, IconCircle, ListRow } from '../../ui';
import { statusTones, TicketStatusBadge } from './TicketStatusBadge';

interface TicketRowProps {
  ticket: SupportTicket;
}

export function TicketRow({ ticket }: TicketRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useMe();
  const time = formatRecentTime(ticket.updatedAt);

  return (
    <ListRow
      title={ticket.subject}
      subtitle={
        ticket.userId === user.id ? time : `${ticket.username} · ${time}`
      }
      left={
        ticket.hasUnreadReply ? (
          <IconCircle icon={MessageCircleMore} tone="success" />
        ) : (
          <IconCircle icon={MessageCircle} tone={statusTones[ticket.status]} />
        )
      }
      right={
        ticket.hasUnreadReply ? (
          <Badge label={t('support.list.newReply')} tone="success" />
        ) : (
          <TicketStatusBadge status={ticket.status} />
        )
      }
      onPress={() => navigation.navigate('Ticket', { ticketId: ticket.id })}
    />
  );
}
