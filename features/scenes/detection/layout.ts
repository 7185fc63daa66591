import { commonest, groupBy, quantile } from '@/utils/collections';

import type { Row } from './rows';

/** The margins and spacing of one document, learned from its own rows. */
export interface Layout {
  /** Where action starts on a page. A scanned or inserted page may sit apart from the rest. */
  actionLeft(page: number): number;
  /** The length of a full line of action. */
  actionWidth: number;
  /** Whether the second row is the very next line, with no blank line between. */
  isNextLine(row: Row | undefined, next: Row | undefined): boolean;
}

/** Dialogue is at most about 40 characters wide. */
const ACTION_LENGTH = 46;

function usualLeft(rows: readonly Row[]): number | undefined {
  return commonest(rows, ({ x }) => Math.round(x / 2) * 2);
}

/** The smallest step between rows that is common, as a multiple of their height. */
function lineSpacing(rows: readonly Row[]): number {
  const steps = rows
    .slice(1)
    .map((row, index) => (row.baseline - rows[index].baseline) / row.height)
    .filter((step) => step > 0.7);
  return Math.min(quantile(steps, 0.2) ?? 1, 1.35);
}

export function learnLayout(rows: readonly Row[]): Layout {
  const single = rows.filter(({ lines }) => lines.length === 1);
  const action = single.filter(({ text }) => text.length >= ACTION_LENGTH);
  const left =
    (action.length > 4
      ? usualLeft(action)
      : quantile(
          single.map(({ x }) => x),
          0,
        )) ?? 108;
  const actionByPage = groupBy(action, ({ page }) => page);
  const leftByPage = new Map(
    [...actionByPage].map(([page, onPage]) => {
      const isUsual = onPage.length < 2 || onPage.some(({ x }) => Math.abs(x - left) < 4);
      return [page, isUsual ? left : Math.min(...onPage.map(({ x }) => x))];
    }),
  );
  const reach = lineSpacing(rows) * 1.4;
  const widths = action.map(({ x, right }) => right - x);
  return {
    actionLeft: (page) => leftByPage.get(page) ?? left,
    actionWidth: (action.length > 4 ? quantile(widths, 0.9) : undefined) ?? 432,
    isNextLine: (row, next) =>
      row !== undefined &&
      row.page === next?.page &&
      next.baseline - row.baseline < reach * Math.max(row.height, next.height),
  };
}
