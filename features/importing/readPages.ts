import type { TextEngine } from '@/features/core/pdf/PdfEngine';
import type { PageText } from '@/model/pageText';

import { checkPageCount } from './limits';

export interface Progress {
  pagesRead: number;
  pageCount: number;
}

export async function readPages(
  pdf: TextEngine,
  path: string,
  onProgress?: (progress: Progress) => void,
): Promise<PageText[]> {
  try {
    const { pageCount } = await pdf.open(path);
    checkPageCount(pageCount);
    const pages: PageText[] = [];
    for (let page = 1; page <= pageCount; page++) {
      onProgress?.({ pagesRead: page - 1, pageCount });
      pages.push({ ...(await pdf.getPageInfo(page)), lines: await pdf.getTextLines(page) });
    }
    onProgress?.({ pagesRead: pageCount, pageCount });
    return pages;
  } finally {
    pdf.close();
  }
}
