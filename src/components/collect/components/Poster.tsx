import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { colors } from '../../../theme';
import type { Business } from '../../../types';
import { Logo } from '../../ui';
import { UpiQrCode } from './UpiQrCode';

// The proportions of A4. A phone of density 2 to 3 captures it at 150 to 225 dpi.
export const POSTER_WIDTH = 620;
const POSTER_HEIGHT = 877;
const QR_SIZE = 460;
const LONG_NAME_LENGTH = 24;

interface PosterProps {
  business: Business;
}

/** A page for printing, so its text ignores the phone's font scale. */
export function Poster({ business }: PosterProps) {
  const { t } = useTranslation();
  const isNameLong = business.displayName.length > LONG_NAME_LENGTH;

  return (
    <View style={styles.page}>
      <View style={styles.header}>
        <Text allowFontScaling={false} style={styles.headline}>
          {t('collect.poster.headline')}
        </Text>
        <Text allowFontScaling={false} style={styles.subline}>
          {t('collect.poster.subline')}
        </Text>
      </View>
      <View style={styles.body}>
        <Text
          allowFontScaling={false}
          style={[styles.name, isNameLong && styles.longName]}
        >
          {business.displayName}
        </Text>
        <UpiQrCode upiUri={business.staticUpiUri} size={QR_SIZE} />
        <Text allowFontScaling={false} style={styles.vpa}>
          {t('collect.poster.upiId', { vpa: business.vpa })}
        </Text>
      </View>
      <View style={styles.footer}>
        <Logo size={36} />
        <Text allowFontScaling={false} style={styles.brand}>
          {t('common.appName')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { minHeight: POSTER_HEIGHT, backgroundColor: colors.paper },
  header: {
    paddingVertical: 28,
    alignItems: 'center',
    backgroundColor: colors.primary,
  },
  headline: {
    color: colors.textOnAccent,
    fontSize: 48,
    lineHeight: 68,
    fontWeight: '700',
  },
  subline: {
    color: colors.textOnAccent,
    fontSize: 22,
    lineHeight: 32,
    fontWeight: '500',
  },
  body: {
    flexGrow: 1,
    paddingHorizontal: 40,
    paddingTop: 24,
    alignItems: 'center',
    justifyContent: 'center',
  },
  name: {
    color: colors.ink,
    fontSize: 40,
    lineHeight: 56,
    fontWeight: '700',
    textAlign: 'center',
  },
  longName: { fontSize: 28, lineHeight: 40 },
  vpa: {
    maxWidth: '100%',
    color: colors.ink,
    fontSize: 24,
    lineHeight: 32,
    fontWeight: '500',
    textAlign: 'center',
  },
  footer: {
    paddingVertical: 28,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
  },
  brand: { color: colors.ink, fontSize: 22, fontWeight: '700' },
});
