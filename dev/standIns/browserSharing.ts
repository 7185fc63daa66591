import { FILE_TYPES, type Sharing } from '@/features/core/share/Sharing';

const downloads: string[] = [];

function download(name: string, contents: BlobPart, type: string): void {
  const href = URL.createObjectURL(new Blob([contents], { type }));
  downloads.push(href);
  Object.assign(document.createElement('a'), { href, download: name }).click();
}

/** Downloads what a phone would share. A page can't print to a file, so a report stays HTML. */
export const browserSharing: Sharing = {
  shareFile: async (name, type, bytes) =>
    download(`${name}.${type}`, bytes.slice(), FILE_TYPES[type].mimeType),
  shareReport: async (name, html) => download(`${name}.html`, html, 'text/html'),
  clearExports: async () => downloads.splice(0).forEach((href) => URL.revokeObjectURL(href)),
};
