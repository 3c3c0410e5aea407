import { useTranslation } from 'react-i18next';
import { useHasPassed, useMe } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { QueryFallback, Screen } from '../ui';
import { CreateRequestView } from './components/CreateRequestView';
import { ExpiredView } from './components/ExpiredView';
import { PaidView } from './components/PaidView';
import { QrPanelSkeleton } from './components/QrPanel';
import { ScanView } from './components/ScanView';
import { SuspendedState } from './components/SuspendedState';
import { useCollection } from './hooks/useCollection';
import { getDeadline } from './utils/deadline';

/** One request, from its creation to its result. */
export function CollectionScreen({
  navigation,
  route,
}: ScreenProps<'Collection'>) {
  const { requestId, draft } = route.params;
  if (draft) {
    return (
      <CreateRequestView
        requestId={requestId}
        draft={draft}
        onCreated={() => navigation.setParams({ draft: undefined })}
      />
    );
  }
  return <RequestStatusView requestId={requestId} />;
}

function RequestStatusView({ requestId }: { requestId: string }) {
  const { t } = useTranslation();
  const { isSuspended } = useMe();
  const query = useCollection(requestId);
  const request = query.data;
  const isPastDeadline = useHasPassed(
    request ? getDeadline(request) : Infinity
  );

  if (
    request?.status === 'success' &&
    request.kind === 'dynamic' &&
    request.transactionId
  ) {
    return <PaidView request={request} transactionId={request.transactionId} />;
  }
  if (!request || isSuspended) {
    return (
      <Screen title={t('collect.scan.title')}>
        {isSuspended ? (
          <SuspendedState />
        ) : (
          <QueryFallback query={query} skeleton={<QrPanelSkeleton />} />
        )}
      </Screen>
    );
  }
  if (request.status === 'expired' || isPastDeadline) {
    return <ExpiredView request={request} />;
  }
  return <ScanView request={request} />;
}
