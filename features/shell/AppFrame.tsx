import { CourierPrime_400Regular } from '@expo-google-fonts/courier-prime/400Regular';
import { CourierPrime_700Bold } from '@expo-google-fonts/courier-prime/700Bold';
import { useQuery } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { NoticeHost } from '@/components/overlays/notices';
import { QuestionHost } from '@/components/overlays/QuestionHost';
import { StatusView } from '@/components/StatusView';
import { useServices } from '@/features/core/ServicesContext';
import { throwAsStorageError } from '@/features/core/StorageError';
import { SaveBanner } from '@/features/project/SaveBanner';
import { openWorkspace } from '@/features/project/workspace';
import { WorkspaceContext } from '@/features/project/WorkspaceContext';
import { FONTS } from '@/theme/tokens';

import { ScreenStack } from './ScreenStack';

/** Opens the user's data behind the splash screen, then shows the screens. */
export function AppFrame(): ReactNode {
  const services = useServices();
  const [hasFonts, fontError] = useFonts({
    [FONTS.script]: CourierPrime_400Regular,
    [FONTS.slug]: CourierPrime_700Bold,
  });
  const {
    data: workspace,
    error,
    isPending,
    refetch,
  } = useQuery({
    queryKey: ['workspace'],
    queryFn: () => openWorkspace(services).catch(throwAsStorageError),
    gcTime: Infinity,
  });
  const isReady = !isPending && (hasFonts || fontError !== null);
  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  if (!workspace) {
    return (
      <StatusView
        isError
        title="Your projects can't be opened"
        message={`${error?.message} Nothing has been changed or deleted.`}
        actions={[{ label: 'Retry', onPress: refetch }]}
      />
    );
  }
  return (
    <WorkspaceContext value={workspace}>
      <StatusBar />
      <SaveBanner />
      {/* Screens measure their insets from beneath the banner. */}
      <SafeAreaProvider>
        <ScreenStack />
        <NoticeHost />
      </SafeAreaProvider>
      <QuestionHost />
    </WorkspaceContext>
  );
}
