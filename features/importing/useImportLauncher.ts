import { router } from 'expo-router';
import { create } from 'zustand';

import { notify } from '@/components/overlays/notices';
import type { PickedFile } from '@/features/core/files/FileStore';
import { useServices } from '@/features/core/ServicesContext';

/** The file goes to the import screen in memory, so that no link can name one to import. */
export const useChosenFile = create<{ file?: PickedFile }>(() => ({}));

interface ImportLauncher {
  pickFile(): Promise<void>;
  openSample(): Promise<void>;
}

export function useImportLauncher(): ImportLauncher {
  const services = useServices();
  async function launch(choice: Promise<PickedFile | undefined>): Promise<void> {
    services.pdf.prepare();
    try {
      const file = await choice;
      if (!file) return services.pdf.close();
      useChosenFile.setState({ file });
      router.navigate('/import');
    } catch (error) {
      services.pdf.close();
      services.crash.captureError(error);
      notify('The file could not be fetched. Save it to this device and try again.');
    }
  }
  return {
    pickFile: () => launch(services.pickPdf()),
    openSample: () => launch(services.samplePdf()),
  };
}
