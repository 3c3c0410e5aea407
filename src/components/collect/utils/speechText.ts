import { t } from 'i18next';
import { splitPaise } from '../../../utils';
import type { Announcement } from './announcementQueue';

/** Speech engines read "₹250.50" as "two fifty point five zero", so the units are spelled out. */
export function getSpeechText({ amountPaise, payments }: Announcement): string {
  const { rupees, paise } = splitPaise(amountPaise);
  const amount = [
    rupees > 0 && t('collect.speech.rupees', { count: rupees }),
    paise > 0 && t('collect.speech.paise', { count: paise }),
  ]
    .filter(Boolean)
    .join(' ');
  return payments.length === 1
    ? t('collect.speech.received', { amount })
    : t('collect.speech.receivedTotal', {
        amount,
        paymentCount: payments.length,
      });
}
