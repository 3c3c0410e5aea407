import type { Screens } from '../../navigation/types';
import { TicketsScreen } from './TicketsScreen';
import { NewTicketScreen } from './NewTicketScreen';

export type SupportParamList = {
  Tickets: undefined;
  NewTicket: { transactionId?: string } | undefined;
};

export const supportScreens: Screens<SupportParamList> = {
  Tickets: TicketsScreen,
  NewTicket: NewTicketScreen,
};
