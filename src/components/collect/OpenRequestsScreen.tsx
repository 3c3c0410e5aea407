import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { useIsOnline, useRefresh } from '../../hooks';
import { queryKeys } from '../../services';
import { Button, Card, EmptyState, QueryFallback, Screen, Text } from '../ui';
import { OpenRequestRow } from './components/OpenRequestRow';
import { useOpenRequests } from './hooks/useOpenRequests';
import { useReturnToCollect } from './hooks/useReturnToCollect';

export function OpenRequestsScreen() {
  const { t } = useTranslation();
  const { query, requests } = useOpenRequests();
  const isOnline = useIsOnline();
  const returnToCollect = useReturnToCollect();
  const handleRefresh = useRefresh(queryKeys.openCollections);

  return (
    <Screen title={t('collect.open.title')} onRefresh={handleRefresh}>
      {!requests && <QueryFallback query={query} />}
      {requests?.length === 0 && (
        <EmptyState
          icon={CircleCheck}
          title={t('collect.open.emptyTitle')}
          message={t('collect.open.emptyMessage')}
          action={{
            label: t('collect.newCollection'),
            onPress: () => returnToCollect('amount'),
          }}
        />
      )}
      {requests && requests.length > 0 && (
        <>
          <Text color="textSecondary">{t('collect.open.hint')}</Text>
          <Card variant="list">
            {requests.map((request) => (
              <OpenRequestRow key={request.id} request={request} />
            ))}
          </Card>
          {query.hasNextPage && isOnline && (
            <Button
              variant="link"
              label={t('collect.open.loadMore')}
              onPress={() => query.fetchNextPage()}
            />
          )}
        </>
      )}
    </Screen>
  );
}
