import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {
  DarkTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { colors } from '../../theme';
import type { RootParamList, TabParamList } from '../../types/navigation';
import { AccountPrompts, SignInScreen } from '../account';
import { CollectScreen } from '../collect';
import { HealthScreen } from '../health';
import { HomeScreen } from '../home';
import { LedgerScreen, PartyDetailScreen } from '../ledger';
import { ReportsScreen } from '../reports';
import { ReviewScreen } from '../review';
import { ScanAndPayScreen } from '../scan';
import { SettingsScreen } from '../settings';
import { ErrorBoundary } from '../startup';
import { TransactionDetailScreen, TransactionsScreen } from '../transactions';
import { TabBar } from './TabBar';

const RootStack = createNativeStackNavigator<RootParamList>();
const Tabs = createBottomTabNavigator<TabParamList>();

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.page,
    card: colors.card,
    border: colors.border,
  },
};
const SCREEN_OPTIONS = { headerShown: false };

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;
const renderScreenLayout = ({ children }: { children: ReactNode }) => (
  <ErrorBoundary>{children}</ErrorBoundary>
);

function TabNavigator() {
  return (
    <>
      <Tabs.Navigator
        tabBar={renderTabBar}
        screenLayout={renderScreenLayout}
        screenOptions={SCREEN_OPTIONS}
      >
        <Tabs.Screen name="Home" component={HomeScreen} />
        <Tabs.Screen name="Transactions" component={TransactionsScreen} />
        <Tabs.Screen name="Ledger" component={LedgerScreen} />
        <Tabs.Screen name="Reports" component={ReportsScreen} />
        <Tabs.Screen name="Settings" component={SettingsScreen} />
      </Tabs.Navigator>
      <AccountPrompts />
    </>
  );
}

export function RootNavigator() {
  return (
    <NavigationContainer theme={NAVIGATION_THEME}>
      <RootStack.Navigator
        screenLayout={renderScreenLayout}
        screenOptions={SCREEN_OPTIONS}
      >
        <RootStack.Screen name="Tabs" component={TabNavigator} />
        <RootStack.Screen
          name="TransactionDetail"
          component={TransactionDetailScreen}
        />
        <RootStack.Screen name="PartyDetail" component={PartyDetailScreen} />
        <RootStack.Screen name="Review" component={ReviewScreen} />
        <RootStack.Screen name="Health" component={HealthScreen} />
        <RootStack.Screen name="ScanAndPay" component={ScanAndPayScreen} />
        <RootStack.Screen name="Collect" component={CollectScreen} />
        <RootStack.Screen name="SignIn" component={SignInScreen} />
      </RootStack.Navigator>
    </NavigationContainer>
  );
}
