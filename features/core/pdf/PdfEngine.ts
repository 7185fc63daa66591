import type { ComponentType, ReactElement } from 'react';

import type { Size } from '@/model/geometry';
import type { PageText, TextLine } from '@/model/pageText';

/** Reads the text of one PDF at a time. Its methods reject with a `PdfError`. */
export interface TextEngine {
  /** Starts up ahead of `open`, while the user is still choosing a file. */
  prepare(): void;
  open(path: string): Promise<{ pageCount: number }>;
  getTextLines(page: number): Promise<TextLine[]>;
  getPageInfo(page: number): Promise<Omit<PageText, 'lines'>>;
  /** Frees the document, and ends any call that is under way. */
  close(): void;
}

export interface PageView extends Size {
  path: string;
  /** How wide the file's widest page is at this scale. */
  widestWidth: number;
  onError(): void;
}

export interface PdfEngine extends TextEngine {
  /** A picture of the page that takes no touches. */
  renderPage(page: number, view: PageView): ReactElement;
  /** What the engine needs mounted at the app's root in order to work. */
  Host?: ComponentType;
}
