import type { Reading } from '@/model/scene';

/** "3, 7–9, 12". */
function pageRanges(pages: readonly number[]): string {
  const ranges: [number, number][] = [];
  for (const page of pages) {
    const last = ranges.at(-1);
    if (last?.[1] === page - 1) last[1] = page;
    else ranges.push([page, page]);
  }
  return ranges.map(([from, to]) => (from === to ? from : `${from}–${to}`)).join(', ');
}

/** What to tell the user when there was little to read. */
export function readingMessage({ outcome, unreadPages }: Reading): string | undefined {
  const pages = `${unreadPages.length === 1 ? 'page' : 'pages'} ${pageRanges(unreadPages)}`;
  return {
    complete: undefined,
    noText: 'No text found; add scenes manually.',
    garbled:
      'The text in this PDF is garbled, so its headings can’t be read. Add scenes by tapping the page, or import a fresh export of the script.',
    partlyScanned: `This PDF is partly scanned: no text could be read on ${pages}. Add any scenes that start there by tapping the page.`,
    noHeadings:
      'This PDF has text but no scene headings. Pick the lines that start scenes, or add its heading keywords in Settings and detect again.',
  }[outcome];
}
