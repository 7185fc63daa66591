import type { Size } from '@/model/geometry';

export const FILE_TYPES = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
};
export type FileType = keyof typeof FILE_TYPES;

/** In points. */
export interface Paper extends Size {
  margin: number;
}

/** Hands exports to the system's share sheet. Cancelling the sheet is not an error. */
export interface Sharing {
  /** The name has no extension, and only letters, digits, spaces, `-` and `_`. */
  shareFile(name: string, type: FileType, bytes: Uint8Array): Promise<void>;
  /** Prints the HTML to a PDF and shares that. */
  shareReport(name: string, html: string, paper: Paper): Promise<void>;
  /** Deletes the files of earlier exports. */
  clearExports(): Promise<void>;
}
