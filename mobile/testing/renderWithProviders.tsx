import { act, render, waitFor } from '@testing-library/react-native';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { resetNavigation, useNavigationStore } from '@/app/navigation/navigationStore';
import { FeedbackHost } from '@/components/ui';
import { useFeedbackStore } from '@/components/ui/feedback/feedbackStore';
import { seedAppData, type Seed } from '@/dev/scenarios/seed';
import { i18n } from '@/locales/i18n';
import type { Services } from '@/services/types';
import { AppDataProvider } from '@/stores/AppDataProvider';

import { createTestServices, type TestServices } from './services';

const SAFE_AREA = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Renders `ui` inside the app's providers, and resolves once the stored data has loaded. */
export async function renderWithProviders<AppServices extends Services = TestServices>(
  ui: ReactElement,
  options: { services?: AppServices; seed?: Seed } = {},
) {
  const services = options.services ?? (createTestServices() as Services as AppServices);
  if (options.seed) await seedAppData(services, options.seed);
  await i18n.changeLanguage(options.seed?.settings?.locale ?? 'en');
  resetNavigation();
  useFeedbackStore.setState(useFeedbackStore.getInitialState(), true);
  const onLoaded = jest.fn();

  function Content({ children }: PropsWithChildren) {
    useEffect(() => void onLoaded(), []);
    return <FeedbackHost>{children}</FeedbackHost>;
  }

  function Providers({ children }: PropsWithChildren) {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={SAFE_AREA}>
          <AppDataProvider services={services}>
            <Content>{children}</Content>
          </AppDataProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  }

  const result = render(ui, { wrapper: Providers });
  await waitFor(() => expect(onLoaded).toHaveBeenCalled(), { timeout: 30_000 });
  await act(async () => {});
  return { ...result, services };
}

/** Returns the name and parameters of the screen that was opened last. */
export function getTopScreen() {
  const entry = useNavigationStore.getState().stack.at(-1);
  return entry && { name: entry.name, params: entry.params };
}

/** Returns the name and parameters of the latest `openTab` call. */
export function getOpenedTab() {
  const request = useNavigationStore.getState().tabRequest;
  return request && { name: request.name, params: request.params };
}
