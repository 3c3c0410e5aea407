import { useQuery } from '@tanstack/react-query';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  Image,
  Pressable,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import { useApiQueries } from '../../../hooks';
import { colors, PRESSED_OPACITY, radius, spacing } from '../../../theme';
import { Button, Dialog, Text } from '../../ui';

const FULL_VIEW_HEIGHT_RATIO = 0.6;

interface AttachmentImageProps {
  attachmentId: string;
}

export function AttachmentImage({ attachmentId }: AttachmentImageProps) {
  const { t } = useTranslation();
  const query = useQuery(useApiQueries().attachment(attachmentId));
  const [isOpen, setIsOpen] = useState(false);
  const height = useWindowDimensions().height * FULL_VIEW_HEIGHT_RATIO;

  if (!query.data) {
    return (
      <Pressable
        role="button"
        aria-label={t('support.photo.reload')}
        onPress={() => query.refetch()}
        style={styles.frame}
      >
        {query.isFetching ? (
          <ActivityIndicator color={colors.textSecondary} />
        ) : (
          <>
            <ImageOff color={colors.textSecondary} />
            <Text variant="caption" color="textSecondary" isCentered>
              {t('support.photo.reload')}
            </Text>
          </>
        )}
      </Pressable>
    );
  }
  const source = { uri: query.data };
  return (
    <>
      <Pressable
        role="button"
        aria-label={t('support.photo.open')}
        onPress={() => setIsOpen(true)}
        style={({ pressed }) => [styles.frame, pressed && styles.pressed]}
      >
        <Image source={source} style={StyleSheet.absoluteFill} />
      </Pressable>
      <Dialog
        isVisible={isOpen}
        title={t('support.photo.title')}
        onClose={() => setIsOpen(false)}
        footer={
          <Button
            label={t('common.done')}
            variant="link"
            onPress={() => setIsOpen(false)}
          />
        }
      >
        <Image source={source} resizeMode="contain" style={{ height }} />
      </Dialog>
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    minWidth: 180,
    height: 140,
    marginVertical: spacing.xs,
    padding: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radius.badge,
    backgroundColor: colors.background,
    overflow: 'hidden',
  },
  pressed: { opacity: PRESSED_OPACITY },
});
