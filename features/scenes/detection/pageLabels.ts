import type { PageText } from '@/model/pageText';

import type { Row } from './rows';
import { CONTINUED, saysOmitted } from './vocabulary';

export interface PageLabel {
  label: string;
  row: Row;
}

const LABEL = '([A-Z]?\\d{1,4}(?:-?[A-Za-z]{1,2})?(?:[-/]\\d{1,3}[A-Z]?)?)';
const ALONE = new RegExp(
  `^(?:P(?:age|AGE|g)?\\.? ?|p\\. ?)?[-–(\\[]? ?${LABEL} ?[-–.)\\]]?(?: of \\d+)?$`,
);
const ENDS_HEADER = new RegExp(` ${LABEL}\\.?$`);
/** How much of the page, at its top and bottom, can hold its label. */
const EDGE = 0.13;

function labelIn(row: Row, width: number): string | undefined {
  const last = row.lines[row.lines.length - 1];
  if (row.right < 0.4 * width) return undefined;
  const match =
    ALONE.exec(last.text) ?? (row.right > 0.75 * width ? ENDS_HEADER.exec(last.text) : null);
  // A number in both margins is a scene's.
  const isSceneNumber = match && !last.text.endsWith('.') && row.text.startsWith(`${match[1]} `);
  return isSceneNumber ? undefined : match?.[1];
}

function candidatesOn(
  page: PageText,
  rows: Row[],
  isHeading: (text: string) => boolean,
): PageLabel[] {
  const top = rows.slice(0, 3).filter(({ y }) => y < EDGE * page.height);
  const bottom = rows.slice(-2).filter(({ y }) => y > (1 - EDGE) * page.height);
  return [...top, ...bottom.reverse()].flatMap((row) => {
    const label = labelIn(row, page.width);
    const isScene = row.lines.some(({ text }) => isHeading(text) || saysOmitted(text));
    const isTwin =
      row.lines.length > 2 && row.text.startsWith(`${label}. `) && !CONTINUED.test(row.text);
    return label && !isScene && !isTwin ? [{ label, row }] : [];
  });
}

const valueOf = ({ label }: PageLabel): number => Number(/\d+/.exec(label)?.[0]);

/** The label printed on each page. It must follow on from a neighbour's, or be near the PDF page. */
export function findPageLabels(
  pages: readonly PageText[],
  rowsByPage: Row[][],
  isHeading: (text: string) => boolean,
): (PageLabel | undefined)[] {
  const candidates = pages.map((page, index) => candidatesOn(page, rowsByPage[index], isHeading));
  const follows = (earlier: PageLabel, later: PageLabel): boolean =>
    earlier.label !== later.label && [0, 1].includes(valueOf(later) - valueOf(earlier));
  return candidates.map(
    (options, index) =>
      options.find(
        (option) =>
          candidates[index - 1]?.some((before) => follows(before, option)) ||
          candidates[index + 1]?.some((after) => follows(option, after)),
      ) ??
      options.find(
        (option) => ALONE.test(option.row.text) && Math.abs(valueOf(option) - index) < 50,
      ),
  );
}
