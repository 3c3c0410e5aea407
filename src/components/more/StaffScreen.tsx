import { useInfiniteQuery } from '@tanstack/react-query';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import {
  useApiQueries,
  useErrorText,
  useIsOnline,
  useRefresh,
} from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { flattenPages, queryKeys } from '../../services';
import type { User } from '../../types';
import {
  Button,
  Card,
  EmptyState,
  FieldError,
  QueryFallback,
  Screen,
  SkeletonList,
  Text,
} from '../ui';
import { StaffModal } from './components/StaffModal';
import { StaffRow } from './components/StaffRow';
import { useSelection } from './hooks/useSelection';

export function StaffScreen({ navigation }: ScreenProps<'Staff'>) {
  const { t } = useTranslation();
  const { describeError } = useErrorText();
  const isOnline = useIsOnline();
  const staff = useInfiniteQuery({
    ...useApiQueries().staff(),
    select: flattenPages,
  });
  const refresh = useRefresh(queryKeys.staff);
  const selection = useSelection<User>();

  function renderList() {
    if (!staff.data) {
      return (
        <QueryFallback query={staff} skeleton={<SkeletonList rowCount={3} />} />
      );
    }
    if (staff.data.length === 0) {
      return (
        <EmptyState
          icon={Users}
          title={t('more.staff.emptyTitle')}
          message={t('more.staff.permissions')}
        />
      );
    }
    return (
      <>
        <Text color="textSecondary">{t('more.staff.permissions')}</Text>
        <Card variant="list">
          {staff.data.map((cashier) => (
            <StaffRow
              key={cashier.id}
              cashier={cashier}
              onPress={() => selection.open(cashier)}
            />
          ))}
        </Card>
        {staff.isFetchNextPageError && (
          <FieldError message={describeError(staff.error)} isCentered />
        )}
        {staff.hasNextPage && (
          <Button
            label={t('more.staff.showMore')}
            variant="link"
            isDisabled={!isOnline}
            onPress={() => staff.fetchNextPage()}
          />
        )}
      </>
    );
  }

  return (
    <Screen
      title={t('more.staff.title')}
      onRefresh={refresh}
      footer={
        <Button
          label={t('more.invitation.title')}
          icon={UserPlus}
          isDisabled={!isOnline}
          onPress={() => navigation.navigate('InviteStaff')}
        />
      }
    >
      {renderList()}
      {selection.item && (
        <StaffModal
          isVisible={selection.isOpen}
          cashier={selection.item}
          onClose={selection.close}
        />
      )}
    </Screen>
  );
}
