import { useNavigation } from '@react-navigation/native';
import ExternalLink from 'lucide-react-native/icons/external-link';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe, useRefresh, useServices } from '../../hooks';
import { queryKeys } from '../../services';
import { colors } from '../../theme';
import { SignOutDialog, useOpenWebPage } from '../auth';
import { Card, ListRow, Screen, Text } from '../ui';
import { Avatar } from './components/Avatar';
import { BusinessSection } from './components/BusinessSection';
import { PreferencesSection } from './components/PreferencesSection';
import { SettingsSection } from './components/SettingsSection';

export function MoreScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deviceInfo } = useServices();
  const { user, business } = useMe();
  const openWebPage = useOpenWebPage();
  const refresh = useRefresh(queryKeys.me, queryKeys.staff, queryKeys.tickets);
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);

  return (
    <Screen title={t('common.tabs.More')} onRefresh={refresh}>
      <Card variant="list">
        <ListRow
          left={<Avatar name={business.displayName} size="medium" />}
          title={business.displayName}
          subtitle={`${user.username} · ${t(`more.roles.${user.role}`)}`}
          hasChevron
          onPress={() => navigation.navigate('Profile')}
        />
      </Card>
      <BusinessSection />
      <PreferencesSection />
      <SettingsSection title={t('more.sections.security')}>
        <ListRow
          icon={Lock}
          title={t('more.pin.title')}
          hasChevron
          onPress={() => navigation.navigate('ChangePin')}
        />
        <ListRow
          icon={KeyRound}
          title={t('more.password.title')}
          hasChevron
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <ListRow
          icon={Smartphone}
          title={t('more.devices.title')}
          hasChevron
          onPress={() => navigation.navigate('Devices')}
        />
        <ListRow
          icon={ShieldCheck}
          title={t('more.privacy')}
          right={<ExternalLink color={colors.textSecondary} size={18} />}
          onPress={() => openWebPage('privacyUrl')}
        />
      </SettingsSection>
      <Card variant="list">
        <ListRow
          icon={LogOut}
          title={t('auth.signOut.action')}
          color="link"
          onPress={() => setIsSignOutVisible(true)}
        />
        <ListRow
          icon={Trash2}
          title={t('more.deletion.title')}
          color="danger"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Card>
      <Text variant="caption" color="textSecondary" isCentered>
        {t('more.version', { version: deviceInfo.getAppVersion() })}
      </Text>
      <SignOutDialog
        isVisible={isSignOutVisible}
        message={t('auth.signOut.message')}
        onClose={() => setIsSignOutVisible(false)}
      />
    </Screen>
  );
}
