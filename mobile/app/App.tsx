import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { FeedbackHost } from '@/components/ui';
import type { Services } from '@/services/types';
import { AppDataProvider } from '@/stores/AppDataProvider';

import { AppContent } from './shell/AppContent';
import { ErrorBoundary } from './shell/ErrorBoundary';
import { useAppFonts } from './shell/useAppFonts';

export function App({ services }: { services: Services }): ReactElement {
  const areFontsReady = useAppFonts();
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="auto" />
        <ErrorBoundary>
          <FeedbackHost>
            <AppDataProvider services={services} fallback={null}>
              {areFontsReady && <AppContent />}
            </AppDataProvider>
          </FeedbackHost>
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
