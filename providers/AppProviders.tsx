import { QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { AppState, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';

import { commitDrafts } from '@/components/inputs/useDraft';
import type { Services } from '@/features/core/services';
import { ServicesContext } from '@/features/core/ServicesContext';
import { PAPER_THEMES } from '@/theme/paperTheme';

/** Queries read only this device, so they never go stale, retry or wait for a network. */
function localQueryClient({ crash }: Services): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError: (error) => crash.captureError(error) }),
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: Infinity,
        gcTime: 30_000,
        structuralSharing: false,
      },
    },
  });
}

export function AppProviders({
  services,
  children,
}: {
  services: Services;
  children: ReactNode;
}): ReactElement {
  const [queryClient] = useState(() => localQueryClient(services));
  const theme = PAPER_THEMES[useColorScheme() === 'dark' ? 'dark' : 'light'];
  const { Host } = services.pdf;

  // The system may end an app in the background without warning.
  useEffect(() => {
    const subscription = AppState.addEventListener(
      'change',
      (state) => state !== 'active' && commitDrafts(),
    );
    return () => subscription.remove();
  }, []);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.palette.ground }}>
          <PaperProvider theme={theme}>{children}</PaperProvider>
          {Host && <Host />}
        </GestureHandlerRootView>
      </QueryClientProvider>
    </ServicesContext>
  );
}
