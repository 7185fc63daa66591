import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

import type { CrashReporter } from './crash/CrashReporter';
import type { Repository } from './db/Repository';
import type { FileStore, PickedFile } from './files/FileStore';
import type { PdfEngine } from './pdf/PdfEngine';
import type { Sharing } from './share/Sharing';

/** Everything that the app needs from the device. Each entry point hands in its own. */
export interface Services {
  openRepository(): Promise<Repository>;
  preferences: Pick<AsyncStorageStatic, 'getItem' | 'setItem' | 'removeItem' | 'getAllKeys'>;
  files: FileStore;
  /** Resolves to nothing when the user cancels. */
  pickPdf(): Promise<PickedFile | undefined>;
  samplePdf(): Promise<PickedFile>;
  sha256(bytes: Uint8Array<ArrayBuffer>): Promise<Uint8Array>;
  pdf: PdfEngine;
  sharing: Sharing;
  crash: CrashReporter;
}
