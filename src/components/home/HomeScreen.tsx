import { useNavigation } from '@react-navigation/native';
import QrCode from 'lucide-react-native/icons/qr-code';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { useIsOnline, useMe, useRefresh } from '../../hooks';
import { queryKeys } from '../../services';
import { formatMobile } from '../../utils';
import { VpaStatusNotice } from '../collect';
import { Button, ButtonRow, Notice, Screen } from '../ui';
import { BankAccountPrompt, WithdrawButton } from '../wallet';
import { RecentTransactions } from './components/RecentTransactions';
import { ShopIdentity } from './components/ShopIdentity';
import { TodayBalance } from './components/TodayBalance';
import { VoiceToggle } from './components/VoiceToggle';

export function HomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user, isOwner, isSuspended } = useMe();
  const isOnline = useIsOnline();
  const handleRefresh = useRefresh(
    queryKeys.me,
    queryKeys.wallet,
    queryKeys.transactions({}),
    queryKeys.bankAccounts
  );

  function openCollect(mode: 'amount' | 'shopQr') {
    navigation.navigate('Tabs', { screen: 'Collect', params: { mode } });
  }

  return (
    <Screen
      title={<ShopIdentity />}
      headerRight={<VoiceToggle />}
      onRefresh={handleRefresh}
    >
      <TodayBalance onRetry={handleRefresh} />
      <ButtonRow>
        <Button
          icon={QrCode}
          label={t('home.collect')}
          isDisabled={!isOnline || isSuspended}
          onPress={() => openCollect('amount')}
        />
        {isOwner && <WithdrawButton />}
      </ButtonRow>
      {!isOnline && !isSuspended && (
        <Notice
          icon={QrCode}
          message={t('home.offline.message')}
          action={{
            label: t('home.offline.action'),
            onPress: () => openCollect('shopQr'),
          }}
        />
      )}
      {isOwner && <BankAccountPrompt />}
      <VpaStatusNotice />
      {!user.mobileVerified && isOnline && (
        <Notice
          icon={Smartphone}
          message={t('home.verifyMobile.message', {
            mobile: formatMobile(user.mobile),
          })}
          action={{
            label: t('home.verifyMobile.action'),
            onPress: () => navigation.navigate('VerifyMobile'),
          }}
        />
      )}
      <RecentTransactions />
    </Screen>
  );
}
