import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsCompact, useIsKeyboardVisible } from '../../../hooks';
import { spacing } from '../../../theme';
import { Logo, Text } from '../../ui';
import { LanguageSwitch } from './LanguageSwitch';

/** The top of Sign-in. It shrinks to one row when the form needs the height. */
export function Brand() {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const isKeyboardVisible = useIsKeyboardVisible();

  if (isCompact || isKeyboardVisible) {
    return (
      <View style={styles.row}>
        <Logo size={40} />
        <Text role="heading" variant="title" style={styles.name}>
          {t('common.appName')}
        </Text>
        <LanguageSwitch />
      </View>
    );
  }
  return (
    <>
      <View style={styles.language}>
        <LanguageSwitch />
      </View>
      <View style={styles.hero}>
        <Logo size={80} />
        <Text role="heading" variant="display" style={styles.heroName}>
          {t('common.appName')}
        </Text>
        <Text color="textSecondary" isCentered>
          {t('auth.signIn.tagline')}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  name: { flex: 1 },
  language: { alignItems: 'flex-end', marginBottom: -spacing.xl, zIndex: 1 },
  hero: {
    flexGrow: 2,
    paddingBottom: spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
  heroName: { marginTop: spacing.md },
});
