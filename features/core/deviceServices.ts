import { createSentryReporter } from './crash/sentryReporter';
import { openExpoConnection } from './db/expoConnection';
import { openSqlRepository } from './db/sqlRepository';
import { deviceFiles } from './files/deviceFiles';
import { createDevicePdfEngine } from './pdf/device/devicePdfEngine';
import { portableServices } from './portableServices';
import type { Services } from './services';
import { deviceSharing } from './share/deviceSharing';

export const deviceServices: Services = {
  ...portableServices,
  openRepository: async () => openSqlRepository(await openExpoConnection()),
  files: deviceFiles,
  pdf: createDevicePdfEngine(deviceFiles),
  sharing: deviceSharing,
  crash: createSentryReporter({ dsn: process.env.EXPO_PUBLIC_SENTRY_DSN }),
};
