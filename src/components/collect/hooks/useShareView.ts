import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { useServices } from '../../../hooks';
import { showToast } from '../../../stores';

/** Shares a picture of the view that `viewRef` is attached to. */
export function useShareView(fileName: string) {
  const { t } = useTranslation();
  const { captureView, share } = useServices();
  const viewRef = useRef<View>(null);

  async function shareView(message?: string) {
    try {
      await share.shareImage({
        dataUri: await captureView(viewRef),
        fileName,
        message,
      });
    } catch {
      showToast(t('collect.share.failed'), 'danger');
    }
  }

  return { viewRef, shareView };
}
