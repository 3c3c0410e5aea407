import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { useApiQueries, useMe } from '../../../hooks';
import { flattenPages } from '../../../services';
import { useUnreadReplyCount } from '../../support';
import { Badge, ListRow } from '../../ui';
import { SettingsSection } from './SettingsSection';

export function BusinessSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queries = useApiQueries();
  const { isOwner } = useMe();
  const staff = useInfiniteQuery({
    ...queries.staff(),
    select: flattenPages,
    enabled: isOwner,
  });
  const unreadCount = useUnreadReplyCount();

  // A count of the loaded pages alone would be too low.
  const cashierCount = staff.hasNextPage
    ? 0
    : staff.data?.filter(({ active }) => active).length;

  return (
    <SettingsSection title={t('more.sections.business')}>
      {isOwner && (
        <ListRow
          icon={Users}
          title={t('more.staff.title')}
          value={
            cashierCount
              ? t('more.staff.cashierCount', { count: cashierCount })
              : undefined
          }
          hasChevron
          onPress={() => navigation.navigate('Staff')}
        />
      )}
      <ListRow
        icon={LifeBuoy}
        title={t('more.support')}
        right={
          unreadCount ? (
            <Badge
              tone="info"
              label={t('more.unreadReplies', { count: unreadCount })}
            />
          ) : undefined
        }
        hasChevron
        onPress={() => navigation.navigate('Tickets')}
      />
    </SettingsSection>
  );
}
