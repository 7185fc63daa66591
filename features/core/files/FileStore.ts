export interface PickedFile {
  name: string;
  uri: string;
  /** Some sources don't say. */
  size?: number;
}

/** The folder that holds the copy of each project's PDF. */
export const SCRIPTS_FOLDER = 'scripts';

/** The app's own files. Paths are relative to the document directory. */
export interface FileStore {
  copyIn(uri: string, path: string): Promise<void>;
  /** Resolves to nothing when the file is missing. */
  size(path: string): Promise<number | undefined>;
  read(path: string, offset: number, length: number): Promise<Uint8Array<ArrayBuffer>>;
  /** The paths in the scripts folder. */
  list(): Promise<string[]>;
  remove(path: string): Promise<void>;
  /** Deletes what the picker has left in the cache. */
  clearPickerCopies(): Promise<void>;
}

const CHUNK_BYTES = 2 * 1024 * 1024;

/** Reads a file piece by piece, because a whole scan would not fit in Android's heap. */
export async function forEachChunk(
  files: Pick<FileStore, 'size' | 'read'>,
  path: string,
  take: (bytes: Uint8Array<ArrayBuffer>, offset: number, size: number) => Promise<unknown>,
): Promise<void> {
  const size = (await files.size(path)) ?? 0;
  for (let offset = 0; offset < size; offset += CHUNK_BYTES) {
    await take(await files.read(path, offset, Math.min(CHUNK_BYTES, size - offset)), offset, size);
  }
}
