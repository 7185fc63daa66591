import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { StatusView } from '@/components/StatusView';
import { useServices } from '@/features/core/ServicesContext';
import { goToLibrary } from '@/features/project/routes';
import { usePalette } from '@/theme/usePalette';

function CrashView({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <StatusView
      isError
      title="This screen ran into a problem"
      message="Your projects and edits are not affected."
      actions={[
        { label: 'Try again', onPress: resetErrorBoundary },
        { label: 'Back to Library', onPress: goToLibrary },
      ]}
    />
  );
}

/** A stack in which a crash takes down one screen only. */
export function ScreenStack(): ReactElement {
  const { crash } = useServices();
  const { ground } = usePalette();
  return (
    <Stack
      // On iOS 26 a swipe anywhere goes back, which would take over every stroke to the right.
      screenOptions={{
        headerShown: false,
        fullScreenGestureEnabled: false,
        contentStyle: { backgroundColor: ground },
      }}
      screenLayout={({ children }) => (
        <ErrorBoundary FallbackComponent={CrashView} onError={(error) => crash.captureError(error)}>
          {children}
        </ErrorBoundary>
      )}
    />
  );
}
