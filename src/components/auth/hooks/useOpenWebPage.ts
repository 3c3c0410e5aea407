import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useApiQueries } from '../../../hooks';
import { getLanguage } from '../../../locales';
import { showToast } from '../../../stores';

/** Returns a function that opens one of the server's pages in the browser, in the app's language. */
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
    const url = `${serviceInfo[page]}?lang=${getLanguage()}`;
    Linking.openURL(url).catch(() =>
      showToast(t('auth.browserFailed', { url }), 'danger')
    );
  };
}
