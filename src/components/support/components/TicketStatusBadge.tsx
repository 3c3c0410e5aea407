import { useTranslation } from 'react-i18next';
import type { Tone } from '../../../theme';
import type { TicketStatus } from '../../../types';
import { Badge } from '../../ui';

export const statusTones: Record<TicketStatus, Tone> = {
  open: 'warning',
  answered: 'info',
  closed: 'neutral',
};

interface TicketStatusBadgeProps {
  status: TicketStatus;
}

export function TicketStatusBadge({ status }: TicketStatusBadgeProps) {
  const { t } = useTranslation();
  return (
    <Badge label={t(`support.status.${status}`)} tone={statusTones[status]} />
  );
}
