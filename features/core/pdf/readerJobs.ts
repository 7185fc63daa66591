import type { PageText } from '@/model/pageText';

import type { PdfFailure } from './PdfError';

/** What the app asks of the reader. Bytes cross a WebView's bridge as base64. */
export type ReaderJob<Bytes = Uint8Array> =
  | { kind: 'append'; bytes: Bytes; offset: number; size: number }
  | { kind: 'open' }
  | { kind: 'read'; pages: number[] };

export interface ReaderReply {
  failure?: PdfFailure;
  pageCount?: number;
  pages?: PageText[];
}

/** A line to PDFium running off the UI thread: in a WebView on phones, or in a Worker. */
export interface ReaderConnection {
  /** Jobs are answered in the order sent. */
  send(job: ReaderJob): void;
  close(): void;
}

export type ConnectReader = (onReply: (reply: ReaderReply) => void) => ReaderConnection;
