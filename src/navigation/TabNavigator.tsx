import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { CollectScreen } from '../components/collect';
import { HomeScreen } from '../components/home';
import { MoreScreen } from '../components/more';
import { TransactionsScreen } from '../components/transactions';
import { WalletScreen } from '../components/wallet';
import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Collect" component={CollectScreen} />
      <Tab.Screen name="Transactions" component={TransactionsScreen} />
      <Tab.Screen name="Wallet" component={WalletScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}
