import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { HealthProvider } from './components/health';
import { LockGate } from './components/lock';
import { PrefetchProvider, RootNavigator } from './components/navigation';
import { OnboardingGate } from './components/onboarding';
import { ErrorBoundary, ServicesProvider } from './components/startup';
import { ToastProvider } from './components/ui';
import { DeviceViewsContext } from './hooks/useDeviceViews';
import type { Runtime } from './services/runtime';
import { colors } from './theme';
import type { DeviceViews } from './types/device';

interface AppProps {
  runtime: Runtime;
  views: DeviceViews;
}

export function App({ runtime, views }: AppProps) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider>
        <DeviceViewsContext value={views}>
          <ServicesProvider runtime={runtime}>
            <ErrorBoundary>
              <HealthProvider>
                <LockGate>
                  <ToastProvider>
                    <OnboardingGate>
                      <PrefetchProvider>
                        <RootNavigator />
                      </PrefetchProvider>
                    </OnboardingGate>
                  </ToastProvider>
                </LockGate>
              </HealthProvider>
            </ErrorBoundary>
          </ServicesProvider>
        </DeviceViewsContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.page },
});
