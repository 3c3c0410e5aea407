import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../hooks';
import { Button, Screen } from '../ui';
import { NewPinEntry } from './components/NewPinEntry';
import { SignOutDialog } from './components/SignOutDialog';
import { useSetFirstPin } from './hooks/authMutations';

export function SetPinScreen() {
  const { t } = useTranslation();
  const { user } = useMe();
  const setFirstPin = useSetFirstPin();
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);

  return (
    <Screen
      headerRight={
        <Button
          label={t('auth.signOut.action')}
          variant="link"
          onPress={() => setIsSignOutVisible(true)}
        />
      }
    >
      <NewPinEntry
        title={t('auth.newPin.title')}
        message={t(`auth.newPin.purpose.${user.role}`)}
        onSubmit={setFirstPin.mutateAsync}
      />
      <SignOutDialog
        isVisible={isSignOutVisible}
        message={t('auth.signOut.beforePin', { username: user.username })}
        onClose={() => setIsSignOutVisible(false)}
      />
    </Screen>
  );
}
