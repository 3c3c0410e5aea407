import { useInfiniteQuery } from '@tanstack/react-query';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useApiQueries, useRefresh } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { flattenPages, queryKeys } from '../../services';
import { Button, EmptyState, PagedList, Screen } from '../ui';
import { TicketRow } from './components/TicketRow';

export function TicketsScreen({ navigation }: ScreenProps<'Tickets'>) {
  const { t } = useTranslation();
  const query = useInfiniteQuery({
    ...useApiQueries().tickets(),
    select: flattenPages,
  });

  return (
    <Screen
      title={t('support.list.title')}
      isScrollable={false}
      footer={
        <Button
          label={t('support.newTicket.title')}
          icon={Plus}
          onPress={() => navigation.navigate('NewTicket')}
        />
      }
    >
      <PagedList
        query={query}
        items={query.data ?? []}
        getRowKey={(ticket) => ticket.id}
        renderRow={(ticket) => <TicketRow ticket={ticket} />}
        emptyState={
          <EmptyState
            icon={LifeBuoy}
            tone="info"
            title={t('support.list.emptyTitle')}
            message={t('support.list.emptyMessage')}
          />
        }
        onRefresh={useRefresh(queryKeys.tickets)}
        testID="ticket-list"
      />
    </Screen>
  );
}
