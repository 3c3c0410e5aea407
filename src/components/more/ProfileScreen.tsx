import { useTranslation } from 'react-i18next';
import { useMe, useRefresh } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { queryKeys } from '../../services';
import { formatDayAs, formatMobile, toDay } from '../../utils';
import { VpaStatusNotice } from '../collect';
import { Badge, Card, Screen, Text } from '../ui';
import { Avatar } from './components/Avatar';
import { ProfileRow } from './components/ProfileRow';
import { SettingsSection } from './components/SettingsSection';

const verificationTones = {
  verified: 'success',
  verifying: 'warning',
  failed: 'danger',
  pending: 'warning',
} as const;

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>) {
  const { t } = useTranslation();
  const { user, business, isOwner, isSuspended } = useMe();
  const refresh = useRefresh(queryKeys.me);
  const registrationMonth = formatDayAs(toDay(business.createdAt), 'MMMM yyyy');

  function renderBadge(status: keyof typeof verificationTones) {
    return (
      <Badge
        tone={verificationTones[status]}
        label={t(`more.verification.${status}`)}
      />
    );
  }

  return (
    <Screen title={t('more.profile.title')} onRefresh={refresh}>
      <Card variant="hero">
        <Avatar name={business.displayName} size="large" />
        <Text variant="heading" isCentered>
          {business.displayName}
        </Text>
        <Text variant="label" color="textSecondary" isCentered>
          {t('more.profile.since', { month: registrationMonth })}
        </Text>
      </Card>
      <VpaStatusNotice />
      <SettingsSection title={t('more.sections.business')}>
        <ProfileRow
          label={t('auth.fields.displayName')}
          value={business.displayName}
          onPress={
            isOwner ? () => navigation.navigate('ChangeDisplayName') : undefined
          }
        />
        <ProfileRow
          label={t('auth.fields.vpa')}
          value={business.vpa}
          badge={renderBadge(business.vpaStatus)}
          onPress={
            isOwner && !isSuspended
              ? () => navigation.navigate('ChangeVpa')
              : undefined
          }
        />
        <ProfileRow
          label={t('auth.fields.legalName')}
          value={business.legalName}
        />
      </SettingsSection>
      <SettingsSection title={t('more.profile.signInSection')}>
        <ProfileRow
          label={t('auth.fields.username')}
          value={user.username}
          badge={<Badge tone="neutral" label={t(`more.roles.${user.role}`)} />}
        />
        <ProfileRow
          label={t('auth.fields.mobile')}
          value={formatMobile(user.mobile)}
          badge={renderBadge(user.mobileVerified ? 'verified' : 'pending')}
          onPress={() =>
            navigation.navigate(
              user.mobileVerified ? 'ChangeMobile' : 'VerifyMobile'
            )
          }
        />
      </SettingsSection>
    </Screen>
  );
}
