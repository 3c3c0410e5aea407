import type {
  NavigatorScreenParams,
  RouteProp,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { PinSetupParamList, SignedOutParamList } from '../components/auth';
import type { CollectParamList, CollectTabParams } from '../components/collect';
import type { MoreParamList } from '../components/more';
import type { SupportParamList } from '../components/support';
import type { TransactionsParamList } from '../components/transactions';
import type { WalletParamList } from '../components/wallet';

export type TabParamList = {
  Home: undefined;
  Collect: CollectTabParams | undefined;
  /** `showToday` replaces the filters once, and is then cleared. */
  Transactions: { showToday?: boolean } | undefined;
  Wallet: undefined;
  More: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & SignedOutParamList &
  PinSetupParamList &
  CollectParamList &
  TransactionsParamList &
  WalletParamList &
  SupportParamList &
  MoreParamList;

export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;

export interface ScreenProps<Name extends keyof RootStackParamList> {
  navigation: NativeStackNavigationProp<RootStackParamList, Name>;
  route: RouteProp<RootStackParamList, Name>;
}

/** A feature's screens by route name: one for each entry of its parameter list. */
export type Screens<ParamList> = {
  [Name in keyof ParamList & keyof RootStackParamList]: ComponentType<
    ScreenProps<Name>
  >;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
