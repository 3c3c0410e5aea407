import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useApiQueries } from '../../../hooks';
import { showToast } from '../../../stores';

/** Returns a function that opens one of the server's pages in the browser. */
export function useOpenWebPage() {
  const { t } = useTranslation();
  const { data: serviceInfo, refetch } = useQuery(
    useApiQueries().serviceInfo()
  );

  return (page: 'privacyUrl' | 'deletionUrl') => {
    if (!serviceInfo) {
      showToast(t('errors.code.network'), 'danger');
      void refetch();
      return;
    }
    const url = serviceInfo[page];
    Linking.openURL(url).catch(() =>
      showToast(t('auth.browserFailed', { url }), 'danger')
    );
  };
}
