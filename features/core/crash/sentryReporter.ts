import * as Sentry from '@sentry/react-native';
import { Platform } from 'react-native';

import { APP_VERSION } from '../appVersion';
import { allowedEvent, type Build } from './allowedEvent';
import type { CrashReporter } from './CrashReporter';

const BUILD: Build = {
  appVersion: APP_VERSION,
  os: { name: Platform.OS, version: String(Platform.Version) },
};

/** Sentry starts only when the build has a DSN and the user's switch is on. */
export function createSentryReporter(
  destination: Pick<Sentry.ReactNativeOptions, 'dsn' | 'transport'>,
): CrashReporter {
  let isOn = false;
  let hasStarted = false;
  return {
    setEnabled(enabled) {
      isOn = enabled && Boolean(destination.dsn);
      if (!isOn || hasStarted) return;
      hasStarted = true;
      Sentry.init({
        ...destination,
        // The native layer bypasses beforeSend, and stores events to send later.
        enableNative: false,
        enableNativeNagger: false,
        enableAutoSessionTracking: false,
        enableAutoPerformanceTracing: false,
        sendClientReports: false,
        sendDefaultPii: false,
        maxBreadcrumbs: 0,
        defaultIntegrations: false,
        integrations: [Sentry.reactNativeErrorHandlersIntegration(), Sentry.dedupeIntegration()],
        beforeSend: (event) => (isOn ? allowedEvent(event, BUILD) : null),
      });
    },
    captureError(error) {
      if (isOn) Sentry.captureException(error);
    },
  };
}
