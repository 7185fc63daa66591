import { nameKey } from '@/utils/text';

import type { Layout } from './layout';
import type { Row } from './rows';
import { TRANSITION } from './vocabulary';
import { blankBrackets } from './wording';

/** A speaker's name above their dialogue. */
export interface Cue {
  name: string;
  page: number;
  y: number;
}

const CUE_INDENT = 60;
const MAX_CUE_LENGTH = 50;
const EXTENSION = /\s(V\.? ?O\.?|O\.? ?[SC]\.?|V\/O|CONT['’.]?D\.?)$/i;

/** `MAYA (V.O.)` and `MAYA (CONT'D)` are both MAYA. */
export function speakerName(cue: string): string {
  const name = nameKey(blankBrackets(cue)).replace(EXTENSION, '');
  return name.replace(/('S|') VOICE$|\s*[:*^]+$/, '');
}

function isName(text: string): boolean {
  if (text.length > MAX_CUE_LENGTH || /^[^(]*[a-z]{3}/.test(text)) return false;
  const name = blankBrackets(text).trim();
  return (
    /^[\p{Lu}\p{N}#]/u.test(name) &&
    /\p{Lu}/u.test(name) &&
    !/[!?,–—-]$|\p{L}{4}\.$|\.\.|\p{Ll}\W*$/u.test(name) &&
    !TRANSITION.test(name)
  );
}

/** Finds who speaks where. Dual dialogue gives two cues on one row. */
export function findCues(rows: readonly Row[], layout: Layout): Cue[] {
  const cues = rows.flatMap((row, index) => {
    const { page, y, lines } = row;
    const margin = layout.actionLeft(page);
    const below = rows[index + 1];
    if (lines[lines.length - 1].x < margin + CUE_INDENT || !layout.isNextLine(row, below))
      return [];
    const isShouting = layout.isNextLine(rows[index - 1], row) && rows[index - 1].x > row.x - 4;
    const names = lines.filter(({ text }) => !text.startsWith('('));
    if (isShouting || (below.x > row.x - 4 && !below.text.startsWith('('))) return [];
    if (names.length > 2 || !names.every(({ text }) => isName(text))) return [];
    return names.map(({ text }) => ({ name: speakerName(text), page, y }));
  });
  // MAYA AND TOM is two people if each also speaks alone.
  const known = new Set(cues.map(({ name }) => name));
  return cues.flatMap((cue) => {
    const names = cue.name.split(/ ?[/&,+] ?| AND /);
    return names.length > 1 && names.every((name) => known.has(name))
      ? names.map((name) => ({ ...cue, name }))
      : cue;
  });
}
