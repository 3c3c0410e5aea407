import type { InitialState } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { pinSetupScreens, signedOutScreens } from '../components/auth';
import { collectScreens } from '../components/collect';
import { moreScreens } from '../components/more';
import { supportScreens } from '../components/support';
import { transactionsScreens } from '../components/transactions';
import { walletScreens } from '../components/wallet';
import { useApiQueries } from '../hooks';
import { MeContext } from '../hooks/useMe';
import { useSessionStore } from '../stores';
import { ProfileFallback } from './ProfileFallback';
import { ScreenStack } from './ScreenStack';
import { SignedInLayout } from './SignedInLayout';
import { TabNavigator } from './TabNavigator';

const signedInScreens = {
  Tabs: TabNavigator,
  ...collectScreens,
  ...transactionsScreens,
  ...walletScreens,
  ...supportScreens,
  ...moreScreens,
};

interface RootNavigatorProps {
  initialState?: InitialState;
}

export function RootNavigator({ initialState }: RootNavigatorProps) {
  const isSignedIn = useSessionStore((state) => state.token !== null);
  const meQuery = useQuery({ ...useApiQueries().me(), enabled: isSignedIn });
  const me = meQuery.data;

  if (!isSignedIn) {
    return (
      <ScreenStack screens={signedOutScreens} initialState={initialState} />
    );
  }
  if (!me) {
    return <ProfileFallback query={meQuery} />;
  }
  return (
    <MeContext value={me}>
      {me.user.pinSet ? (
        <ScreenStack
          key="signedIn"
          screens={signedInScreens}
          initialState={initialState}
          layout={({ children }) => <SignedInLayout>{children}</SignedInLayout>}
        />
      ) : (
        <ScreenStack key="pinSetup" screens={pinSetupScreens} />
      )}
    </MeContext>
  );
}
