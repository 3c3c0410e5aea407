import type { Screens } from '../../navigation/types';
import { NewTicketScreen } from './NewTicketScreen';
import { TicketScreen } from './TicketScreen';
import { TicketsScreen } from './TicketsScreen';

export type SupportParamList = {
  Tickets: undefined;
  NewTicket: { transactionId?: string } | undefined;
  Ticket: { ticketId: string };
};

export const supportScreens: Screens<SupportParamList> = {
  Tickets: TicketsScreen,
  NewTicket: NewTicketScreen,
  Ticket: TicketScreen,
};
