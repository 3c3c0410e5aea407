import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi, useErrorText, useServices } from '../../../hooks';
import type { PickedImage } from '../../../services';
import { MAX_PHOTO_BYTES } from '../utils/limits';

export type PhotoDraft = ReturnType<typeof usePhotoDraft>;

/** The photo of an unsent message. */
export function usePhotoDraft() {
  const { t } = useTranslation();
  const { describeFieldError } = useErrorText();
  const api = useApi();
  const { pickImage } = useServices();
  const [image, setImage] = useState<PickedImage>();
  const [error, setError] = useState<string>();
  const attachmentIds = useRef(new WeakMap<PickedImage, string>());

  async function pickPhoto() {
    setError(undefined);
    try {
      const picked = await pickImage();
      if ((picked?.sizeBytes ?? 0) > MAX_PHOTO_BYTES) {
        setError(describeFieldError('file_too_large'));
      } else if (picked) {
        setImage(picked);
      }
    } catch {
      setError(t('support.photo.pickFailed'));
    }
  }

  /** Resolves with the attachment id, or null without a photo. A retry does not upload it again. */
  async function uploadPhoto(): Promise<string | null> {
    if (!image) {
      return null;
    }
    const id =
      attachmentIds.current.get(image) ??
      (await api.uploadAttachment(image)).id;
    attachmentIds.current.set(image, id);
    return id;
  }

  return {
    image,
    error,
    pickPhoto,
    uploadPhoto,
    removePhoto: () => setImage(undefined),
  };
}
