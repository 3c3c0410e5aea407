import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Logo, QueryFallback } from '../components/ui';
import { spacing } from '../theme';

interface ProfileFallbackProps {
  query: UseQueryResult;
}

/** Shown between sign-in and the first answer of GET /me. */
export function ProfileFallback({ query }: ProfileFallbackProps) {
  const { t } = useTranslation();
  const logo = (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <Logo size={80} />
    </View>
  );
  return (
    <View style={styles.screen}>
      <QueryFallback query={query} skeleton={logo} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    padding: spacing.screen,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
