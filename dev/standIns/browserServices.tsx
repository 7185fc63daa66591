import { openExpoConnection } from '@/features/core/db/expoConnection';
import type { Repository } from '@/features/core/db/Repository';
import { openSqlRepository } from '@/features/core/db/sqlRepository';
import { createTextEngine } from '@/features/core/pdf/textEngine';
import { portableServices } from '@/features/core/portableServices';
import type { Services } from '@/features/core/services';

import { browserFiles } from './browserFiles';
import { browserSharing } from './browserSharing';
import { CanvasPage } from './CanvasPage';
import { connectWorker } from './workerConnection';

export const connectToDatabase = openExpoConnection;

let repository: Repository | undefined;

export const browserServices: Services = {
  ...portableServices,
  // One repository, so that a test's reads take their turn among the app's writes.
  openRepository: async () => (repository ??= await openSqlRepository(await openExpoConnection())),
  files: browserFiles,
  pdf: {
    ...createTextEngine(browserFiles, connectWorker, navigator.hardwareConcurrency),
    renderPage: (page, view) => <CanvasPage page={page} {...view} />,
  },
  sharing: browserSharing,
  crash: { setEnabled: () => undefined, captureError: (error) => console.warn('Captured:', error) },
};
