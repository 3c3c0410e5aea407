import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Linking, Pressable, StyleSheet } from 'react-native';
import { useApiQueries, useCopyToClipboard } from '../../../hooks';
import { PRESSED_OPACITY, sizes } from '../../../theme';
import { Text } from '../../ui';
import { buildContactUrl } from '../utils/buildContactUrl';

/** The way to reach support for a user who cannot sign in. */
export function SupportContact() {
  const { t } = useTranslation();
  const copyToClipboard = useCopyToClipboard();
  const contact = useQuery(useApiQueries().serviceInfo()).data?.supportContact;

  function openContact(address: string) {
    // A phone without a mail app, or a tablet without a dialler, rejects the URL.
    Linking.openURL(buildContactUrl(address)).catch(() =>
      copyToClipboard(address)
    );
  }

  if (!contact) {
    return null;
  }
  return (
    <Pressable
      role="link"
      onPress={() => openContact(contact)}
      style={({ pressed }) => [styles.link, pressed && styles.pressed]}
    >
      <Text variant="label" color="textSecondary" isCentered>
        {t('auth.needHelp')}{' '}
        <Text variant="labelMedium" color="link">
          {contact}
        </Text>
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pressed: { opacity: PRESSED_OPACITY },
});
