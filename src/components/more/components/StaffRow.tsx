import { useTranslation } from 'react-i18next';
import type { User } from '../../../types';
import { formatMobile } from '../../../utils';
import { Badge, ListRow } from '../../ui';
import { getStaffStatus } from '../utils/getStaffStatus';
import { Avatar } from './Avatar';

const statusTones = {
  active: 'success',
  invited: 'warning',
  deactivated: 'neutral',
} as const;

interface StaffRowProps {
  cashier: User;
  onPress: () => void;
}

export function StaffRow({ cashier, onPress }: StaffRowProps) {
  const { t } = useTranslation();
  const status = getStaffStatus(cashier);
  return (
    <ListRow
      left={<Avatar name={cashier.username} tone={statusTones[status]} />}
      title={cashier.username}
      subtitle={formatMobile(cashier.mobile)}
      right={
        <Badge
          tone={statusTones[status]}
          label={t(`more.staff.status.${status}`)}
        />
      }
      onPress={onPress}
    />
  );
}
