import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { colors, radius } from '../../../theme';
import { Card, FieldError, IconButton, ListRow } from '../../ui';
import type { PhotoDraft } from '../hooks/usePhotoDraft';

interface PhotoPreviewProps {
  photo: PhotoDraft;
}

/** The photo about to be sent, or why it could not be added. */
export function PhotoPreview({ photo }: PhotoPreviewProps) {
  const { t } = useTranslation();
  return (
    <>
      {photo.image && (
        <Card variant="list">
          <ListRow
            title={t('support.photo.attached')}
            left={
              <Image
                source={{ uri: photo.image.uri }}
                aria-hidden
                style={styles.thumbnail}
              />
            }
            right={
              <IconButton
                icon={X}
                label={t('support.photo.remove')}
                variant="plain"
                onPress={photo.removePhoto}
              />
            }
          />
        </Card>
      )}
      <FieldError message={photo.error} />
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 44,
    height: 44,
    borderRadius: radius.badge,
    backgroundColor: colors.surfaceRaised,
  },
});
