import { useQuery } from '@tanstack/react-query';
import Archive from 'lucide-react-native/icons/archive';
import Eraser from 'lucide-react-native/icons/eraser';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { useApiQueries, useIsOnline, useMe } from '../../hooks';
import { useOpenWebPage } from '../auth';
import {
  Button,
  Notice,
  QueryFallback,
  Screen,
  SkeletonList,
  Text,
} from '../ui';
import { BalanceWarning } from './components/BalanceWarning';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { user, business, isOwner } = useMe();
  const isOnline = useIsOnline();
  const serviceInfo = useQuery(useApiQueries().serviceInfo());
  const openWebPage = useOpenWebPage();
  const title = t('more.deletion.title');

  if (!serviceInfo.data) {
    return (
      <Screen title={title}>
        <QueryFallback
          query={serviceInfo}
          skeleton={<SkeletonList rowCount={3} />}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      footer={
        <Button
          label={t('more.deletion.openWebsite')}
          variant="destructive"
          icon={ExternalLink}
          isDisabled={!isOnline}
          onPress={() => openWebPage('deletionUrl')}
        />
      }
    >
      <Text>
        {t(`more.deletion.${user.role}.scope`, { name: business.displayName })}
      </Text>
      {isOwner && <BalanceWarning />}
      <Notice
        icon={Eraser}
        title={t('more.deletion.erasedTitle')}
        message={t(`more.deletion.${user.role}.erased`)}
      />
      <Notice
        icon={Archive}
        title={t('more.deletion.keptTitle', {
          count: serviceInfo.data.retentionYears,
        })}
        message={t(`more.deletion.${user.role}.kept`)}
      />
      <Text variant="label" color="textSecondary">
        {t('more.deletion.nextSteps', { username: user.username })}
      </Text>
    </Screen>
  );
}
