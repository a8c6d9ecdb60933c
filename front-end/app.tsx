import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from '@/components/base/toast-host';
import { RenderErrorScreen } from '@/components/launch/error-screens';
import { LaunchGate } from '@/components/launch/launch-gate';
import { AppLockGate } from '@/components/lock/app-lock-gate';
import { Palette } from '@/constants/theme';
import { createQueryClient } from '@/hooks/query-client';
import { ServicesContext } from '@/hooks/use-services';
import { RootNavigator } from '@/navigation/root-navigator';
import type { Services } from '@/types/services';

export function App({ services }: { services: Services }) {
  const [queryClient] = useState(createQueryClient);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <QueryClientProvider client={queryClient}>
              <StatusBar style="light" />
              <ErrorBoundary
                FallbackComponent={RenderErrorScreen}
                onReset={() => queryClient.clear()}
              >
                <LaunchGate>
                  <AppLockGate>
                    <RootNavigator />
                    <ToastHost />
                  </AppLockGate>
                </LaunchGate>
              </ErrorBoundary>
            </QueryClientProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: Palette.canvas },
});
