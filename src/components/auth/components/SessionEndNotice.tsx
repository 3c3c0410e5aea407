import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../../hooks';
import type { ErrorCode } from '../../../types';
import { Notice } from '../../ui';

interface SessionEndNoticeProps {
  reason: ErrorCode;
}

export function SessionEndNotice({ reason }: SessionEndNoticeProps) {
  const { t } = useTranslation();
  const title = t('auth.sessionEnded.title');
  const cause = reason === 'pin_attempts_exhausted' ? 'wrongPins' : 'revoked';
  useAnnouncement(title);
  return (
    <Notice
      tone="warning"
      icon={LogOut}
      title={title}
      message={t(`auth.sessionEnded.${cause}`)}
    />
  );
}
