import { del, get, keys, set } from 'idb-keyval';

import type { FileStore } from '@/features/core/files/FileStore';

export async function storedBlob(path: string): Promise<Blob> {
  const blob = await get<Blob>(path);
  if (!blob) throw new Error('No such file');
  return blob;
}

/** Keeps files in IndexedDB, so that they survive a reload. */
export const browserFiles: FileStore = {
  copyIn: async (uri, path) => set(path, new Blob([await (await fetch(uri)).arrayBuffer()])),
  size: async (path) => (await get<Blob>(path))?.size,
  read: async (path, offset, length) =>
    new Uint8Array(await (await storedBlob(path)).slice(offset, offset + length).arrayBuffer()),
  list: () => keys<string>(),
  remove: (path) => del(path),
  // A browser's picker makes no copy.
  clearPickerCopies: async () => undefined,
};
