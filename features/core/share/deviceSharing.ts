import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { deleteIfThere } from '../files/deviceFiles';
import { FILE_TYPES, type FileType, type Sharing } from './Sharing';

const exportsFolder = (): Directory => new Directory(Paths.cache, 'exports');

/** The file stays afterwards: on Android the sheet can close before the receiver has read it. */
async function share(
  name: string,
  type: FileType,
  fill: (file: File) => Promise<void> | void,
): Promise<void> {
  exportsFolder().create({ idempotent: true });
  const file = new File(exportsFolder(), `${name}.${type}`);
  deleteIfThere(file);
  await fill(file);
  await shareAsync(file.uri, { ...FILE_TYPES[type], dialogTitle: name });
}

export const deviceSharing: Sharing = {
  shareFile: (name, type, bytes) => share(name, type, (file) => file.write(bytes)),

  shareReport: (name, html, { width, height, margin }) =>
    share(name, 'pdf', async (file) => {
      // iOS takes its margins from here, and Android from the HTML's @page rule.
      const margins = { top: margin, right: margin, bottom: margin, left: margin };
      const { uri } = await printToFileAsync({ html, width, height, margins, textZoom: 100 });
      await new File(uri).move(file);
    }),

  async clearExports() {
    [exportsFolder(), new Directory(Paths.cache, 'Print')].forEach(deleteIfThere);
  },
};
