import { characterEdge } from '@/model/textLine';

import type { Layout } from './layout';
import { locate, type Row } from './rows';
import { bareNumber, isSceneNumber, SCENE_NUMBER } from './sceneNumber';

/** A row cut into what stands before its text, the text, and what stands after. */
export interface SplitRow {
  row: Row;
  left?: string;
  /** The left number stands apart from the text or out in the margin, and is no part of a sentence. */
  leftInMargin: boolean;
  body: string;
  /** The body's offset in the row's text, and its place on the page. */
  bodyStart: number;
  bodyX: number;
  right?: string;
}

const LEADING = new RegExp(
  `^\\*? ?(?:(?:SCENES?|Scenes?|SCN?|Sc|SEQ)\\.? ?)?[#([]?${SCENE_NUMBER}(?:[.:)\\]#]{0,2}(?: ?[-–—*]+)? |[.:)-](?=\\p{L}{3}))`,
  'u',
);
const GLUED = /^\d{1,4}[A-Z]??(?=(?:INT|EXT)\b)/;
const MAX_MARGIN_TEXT = 24;

/** A short run of characters that OCR may have made of a number, such as `lOOA`. */
function mayBeNumber(text: string): boolean {
  return /^(?=.*\d).{1,7}$|^[lIOoSZ|]{1,3}[A-Z]?$/.test(text);
}

function leftLength({ lines, text, page }: Row, layout: Layout): number {
  const [first, second] = lines;
  if (second && first.text.length <= MAX_MARGIN_TEXT) {
    const isInMargin = first.x + first.width < layout.actionLeft(page);
    const bare = bareNumber(first.text);
    if (isSceneNumber(bare) || (isInMargin && mayBeNumber(bare))) return first.text.length + 1;
  }
  if (!/\d/.test(text)) return 0;
  return (GLUED.exec(text) ?? LEADING.exec(text))?.[0].length ?? 0;
}

function rightLength({ lines, page }: Row, layout: Layout): number {
  const last = lines[lines.length - 1];
  if (lines.length < 2 || last.text.length > MAX_MARGIN_TEXT) return 0;
  const isInMargin = last.x + last.width > layout.actionLeft(page) + 0.85 * layout.actionWidth;
  const bare = bareNumber(last.text);
  return isInMargin && (isSceneNumber(bare) || mayBeNumber(bare)) ? last.text.length + 1 : 0;
}

export function splitMargins(row: Row, layout: Layout): SplitRow {
  const { text } = row;
  const bodyEnd = text.length - rightLength(row, layout);
  const right = text.slice(bodyEnd + 1);
  // What stands in the right margin shows where a left number that touches the text ends.
  const isTwin = right && text.startsWith(`${right} `);
  const bodyStart = isTwin ? right.length + 1 : leftLength(row, layout);
  const { line, index } = locate(row, bodyStart);
  return {
    row,
    left: bareNumber(text.slice(0, bodyStart)) || undefined,
    leftInMargin: bodyStart > 0 && (index === 0 || row.x < layout.actionLeft(row.page) - 10),
    body: text.slice(bodyStart, bodyEnd),
    bodyStart,
    bodyX: characterEdge(line, index),
    right: bareNumber(right) || undefined,
  };
}
