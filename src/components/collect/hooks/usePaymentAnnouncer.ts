import { useEffect, useMemo, useState } from 'react';
import { useServices } from '../../../hooks';
import { getLanguage } from '../../../locales';
import { usePreferencesStore } from '../../../stores';
import { createAnnouncementQueue } from '../utils/announcementQueue';
import type { Announcement } from '../utils/announcementQueue';
import { getSpeechText } from '../utils/speechText';

// A phone without a speech engine or the language's voice still gets the haptic and the banner.
function ignoreSpeechError() {}

/** Announces payments by voice and haptic, and returns the current one for PaymentBanner. */
export function usePaymentAnnouncer() {
  const { haptics, speech } = useServices();
  const isVoiceOn = usePreferencesStore((state) => state.isVoiceOn);
  const [announcement, setAnnouncement] = useState<Announcement | null>(null);

  const queue = useMemo(
    () =>
      createAnnouncementQueue((next) => {
        setAnnouncement(next);
        if (!next) {
          return;
        }
        haptics.playSuccess();
        if (usePreferencesStore.getState().isVoiceOn) {
          speech
            .speak(getSpeechText(next), getLanguage())
            .catch(ignoreSpeechError);
        }
      }),
    [haptics, speech]
  );

  useEffect(() => queue.clear, [queue]);

  useEffect(() => {
    if (!isVoiceOn) {
      speech.stop().catch(ignoreSpeechError);
    }
  }, [isVoiceOn, speech]);

  return { announcement, announcePayment: queue.enqueue };
}
