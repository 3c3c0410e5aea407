import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { useAnnouncement, useSecondsUntil } from '../../../hooks';
import { formatTime } from '../../../utils';
import { Notice } from '../../ui';

interface LockNoticeProps {
  lockedUntil: string;
}

/** Shows when a sign-in lock ends, and disappears at that time. */
export function LockNotice({ lockedUntil }: LockNoticeProps) {
  const { t } = useTranslation();
  const secondsLeft = useSecondsUntil(Date.parse(lockedUntil));
  const title = t('auth.signIn.lockedUntil', { time: formatTime(lockedUntil) });
  useAnnouncement(title);

  if (secondsLeft === 0) {
    return null;
  }
  return (
    <Notice
      tone="danger"
      icon={Lock}
      title={title}
      message={t('auth.signIn.lockedMessage', {
        count: Math.max(1, Math.round(secondsLeft / 60)),
      })}
    />
  );
}
