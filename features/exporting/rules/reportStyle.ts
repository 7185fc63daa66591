import type { Column } from '@/features/breakdown/rules/columns';
import type { Paper } from '@/features/core/share/Sharing';
import { clamp } from '@/model/geometry';
import { PALETTES } from '@/theme/tokens';
import { quantile, sumBy } from '@/utils/collections';

const LETTER_REGIONS = ['US', 'CA', 'MX', 'PH', 'CL', 'CO'];

/** Landscape Letter or A4. */
export function paperFor(regionCode: string | null): Paper {
  const size = LETTER_REGIONS.includes(regionCode ?? 'US')
    ? { width: 792, height: 612 }
    : { width: 842, height: 595 };
  return { ...size, margin: 30 };
}

/** A longer word, such as a link, is broken. */
const LONGEST_WORD = 15;
const PADDING_LETTERS = 1.5;
/** As a fraction of the type size. */
const LETTER_WIDTH = 0.62;

/** Gives each column room for its longest word, and running text more. `letters` is the table's width. */
export function columnShares(
  columns: readonly Column[],
  rows: readonly string[][],
): { shares: number[]; letters: number } {
  const widths = columns.map(({ id, name, kind }, index) => {
    const cells = [...new Set(rows.map((row) => row[index]))];
    const words = [name, ...cells].flatMap((text) => text.split(/[ \n]/));
    const widest = words.reduce(
      (most, word) => Math.max(most, word.length * (/\p{Ll}|\d/u.test(word) ? 0.9 : 1.15)),
      0,
    );
    const running = kind
      ? 0
      : 2.6 *
        Math.sqrt(
          quantile(
            cells.map(({ length }) => length),
            0.8,
          ) ?? 0,
        );
    return (
      Math.max(kind ? widest : Math.min(widest, LONGEST_WORD), running) +
      PADDING_LETTERS +
      (id === 'category' ? 2 : 0)
    );
  });
  const letters = sumBy(widths, (width) => width);
  return { shares: widths.map((width) => width / letters), letters };
}

/** The type gets smaller as the table gets wider. */
export function reportStyle({ width, height, margin }: Paper, letters: number): string {
  const { ink, quiet, line, ground, accent } = PALETTES.light;
  const fontSize = clamp((width - 2 * margin) / (letters * LETTER_WIDTH), 5, 9).toFixed(1);
  return `
@page { size: ${width}pt ${height}pt; margin: ${margin}pt;
  @bottom-right { content: counter(page) " of " counter(pages); font: 7pt sans-serif; color: ${quiet}; } }
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { margin: 0; color: ${ink}; font: 9pt/1.3 -apple-system, Roboto, Helvetica, Arial, sans-serif; overflow-wrap: anywhere; }
header { margin-bottom: 10pt; padding-bottom: 8pt; border-bottom: 2pt solid ${accent}; }
h1 { margin: 0 0 6pt; font-size: 20pt; }
dl { display: flex; flex-wrap: wrap; gap: 4pt 22pt; margin: 0; }
dt { color: ${quiet}; font-size: 7pt; }
dd { margin: 0; font-weight: 600; }
p { margin: 6pt 0 0; white-space: pre-wrap; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; font-size: ${fontSize}pt; }
th, td { padding: 0.35em; text-align: left; vertical-align: top; white-space: pre-wrap; }
thead th { color: ${quiet}; border-bottom: 0.75pt solid ${ink}; vertical-align: bottom; }
tbody { border-bottom: 0.5pt solid ${line}; }
tbody, tr { break-inside: avoid; page-break-inside: avoid; }
.figure { text-align: right; }
.script { font-family: "Courier Prime", Courier, monospace; }
.group th { background: ${ground}; font-size: 1.1em; }
.count, .long b { color: ${quiet}; font-weight: 400; }
.dot { display: inline-block; width: 0.7em; height: 0.7em; margin-right: 0.4em; border-radius: 50%; }
.sum td { text-align: right; font-weight: 700; }
.grand td { border-top: 1.5pt solid ${ink}; font-size: 1.3em; }`;
}
