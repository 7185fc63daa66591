import type { Point } from '@/model/geometry';
import type { PageText } from '@/model/pageText';
import { scriptPartsOf } from '@/model/textLine';
import type { ScriptPosition } from '@/model/scene';
import { leastBy } from '@/utils/collections';

import { rowsOf } from '../../detection/rows';
import { isSameLine } from './sceneList';

export interface ScriptLine extends ScriptPosition {
  text: string;
  /** From the leftmost line, as a fraction of the page's width. */
  indent: number;
  /** A blank line comes before it. */
  isSetApart: boolean;
}

/** A page's lines for reading in a list, without its header, footer, margin numbers and watermark. */
export function scriptLinesOf({ page, lines, width }: PageText): ScriptLine[] {
  const rows = rowsOf({ page, lines: scriptPartsOf(lines) });
  const left = Math.min(...rows.map(({ x }) => x));
  return rows.map(({ text, x, y, height }, index) => ({
    text,
    startPage: page,
    startY: y,
    indent: (x - left) / width,
    isSetApart: index > 0 && y - rows[index - 1].y > 1.6 * height,
  }));
}

const LINE_HEIGHT = 12;

/** The known line under a tap or, where there is none, a line centred on the tap. */
export function placeTapped(
  page: PageText,
  lines: readonly ScriptPosition[],
  { y }: Point,
): ScriptPosition | undefined {
  if (y < 0 || y > page.height) return undefined;
  const top = Math.max(0, Math.round(y - LINE_HEIGHT / 2));
  const nearest = leastBy(lines, ({ startY }) => Math.abs(startY - top));
  return {
    startPage: page.page,
    startY: nearest && Math.abs(nearest.startY - top) < LINE_HEIGHT ? nearest.startY : top,
  };
}

const CONTEXT = { before: 2, after: 4 };

/** Joins the lines of each paragraph, so that it wraps anew on a narrow screen. */
function reflowed(lines: readonly ScriptLine[]): ScriptLine[] {
  const paragraphs: ScriptLine[] = [];
  for (const line of lines) {
    const last = paragraphs.at(-1);
    if (last && !line.isSetApart && Math.abs(line.indent - last.indent) < 0.01)
      last.text += ` ${line.text}`;
    else paragraphs.push({ ...line });
  }
  return paragraphs;
}

/** The line at a place, between the few before and after it. */
export function excerptAround(lines: readonly ScriptLine[], at: ScriptPosition): ScriptLine[] {
  const others = lines.filter((line) => !isSameLine(line, at));
  return [
    ...reflowed(others.filter(({ startY }) => startY < at.startY).slice(-CONTEXT.before)),
    ...lines.filter((line) => isSameLine(line, at)),
    ...reflowed(others.filter(({ startY }) => startY > at.startY).slice(0, CONTEXT.after)),
  ];
}
