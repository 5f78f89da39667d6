import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Home: undefined;
  Transactions: undefined;
  Ledger: undefined;
  Reports: undefined;
  Settings: undefined;
};

export type RootParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  TransactionDetail: { rowId: string };
  PartyDetail: { partyId: string };
  Review: undefined;
  Health: undefined;
  ScanAndPay: undefined;
  Collect: undefined;
  SignIn: undefined;
};

export type RootScreenProps<Route extends keyof RootParamList> =
  NativeStackScreenProps<RootParamList, Route>;
