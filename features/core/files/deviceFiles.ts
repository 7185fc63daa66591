import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { type FileStore, SCRIPTS_FOLDER } from './FileStore';

export const storedFile = (path: string): File => new File(Paths.document, path);

const scriptsFolder = (): Directory => new Directory(Paths.document, SCRIPTS_FOLDER);

export function deleteIfThere(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** iOS puts its copy of a picked file in `tmp/<bundle id>-Inbox`. */
function pickerCopies(): (File | Directory)[] {
  if (Platform.OS !== 'ios') return [];
  const temporary = new Directory(Paths.document.parentDirectory, 'tmp');
  const entries = temporary.exists ? temporary.list() : [];
  return entries.flatMap((entry) =>
    entry instanceof Directory && entry.name.endsWith('-Inbox') ? entry.list() : [],
  );
}

export const deviceFiles: FileStore = {
  async copyIn(uri, path) {
    scriptsFolder().create({ idempotent: true });
    await new File(uri).copy(storedFile(path));
  },

  async size(path) {
    const file = storedFile(path);
    return file.exists ? file.size : undefined;
  },

  async read(path, offset, length) {
    const handle = storedFile(path).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },

  async list() {
    const folder = scriptsFolder();
    return folder.exists ? folder.list().map(({ name }) => `${SCRIPTS_FOLDER}/${name}`) : [];
  },

  remove: async (path) => deleteIfThere(storedFile(path)),

  clearPickerCopies: async () => pickerCopies().forEach(deleteIfThere),
};
