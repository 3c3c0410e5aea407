import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { SkeletonList } from './Skeleton';

interface QueryFallbackProps {
  query: { error: unknown; refetch: () => unknown };
  skeleton?: ReactNode;
}

/** What to show while a query has no data: offline, failed with a retry, or loading. */
export function QueryFallback({
  query,
  skeleton = <SkeletonList />,
}: QueryFallbackProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <EmptyState
        icon={WifiOff}
        tone="warning"
        title={t('common.notSavedOffline.title')}
        message={t('common.notSavedOffline.message')}
      />
    );
  }
  if (query.error) {
    return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  }
  return skeleton;
}
