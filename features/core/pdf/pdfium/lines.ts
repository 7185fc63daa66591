import type { TextLine } from '@/model/pageText';
import { ASCENT } from '@/model/textLine';
import { commonest, median } from '@/utils/collections';

import type { Glyph, Phrase } from './phrases';

// Distances are fractions of the font size. A Courier character is 0.6 wide.
const SAME_BASELINE = 0.35;
const WORD_GAP = 0.2;
const COLUMN_GAP = 1.5;
const COURIER_WIDTH = 0.6;

const leftOf = ({ glyphs }: Phrase): number => glyphs[0].left;
const rightOf = ({ glyphs }: Phrase): number => glyphs[glyphs.length - 1].right;
const lengthOf = ({ glyphs }: Phrase): number => glyphs.length;
const tenths = (points: number): number => Math.round(points * 10) / 10;

/** Invisible text is a leftover, unless it is most of the page: then it is a scan's OCR layer. */
function withoutLeftovers(phrases: Phrase[]): Phrase[] {
  const usualInk = commonest(phrases, ({ style }) => style.ink, lengthOf);
  return usualInk === 'invisible'
    ? phrases
    : phrases.filter(({ style }) => style.ink !== 'invisible');
}

/** Bitmap fonts give their size in units of their own, so there the letters' width tells it. */
function withTrueSize(phrase: Phrase): Phrase {
  const pitch = (rightOf(phrase) - leftOf(phrase)) / lengthOf(phrase);
  const { size } = phrase.style;
  if (pitch < 2 || (pitch < size * 2 && pitch > size / 8)) return phrase;
  return { ...phrase, style: { ...phrase.style, size: pitch / COURIER_WIDTH } };
}

function intoRows(phrases: Phrase[]): Phrase[][] {
  const rows: Phrase[][] = [];
  for (const phrase of phrases.sort((a, b) => a.style.baseline - b.style.baseline)) {
    const row = rows[rows.length - 1];
    const above = row?.[0].style;
    const { baseline, size } = phrase.style;
    if (above && baseline - above.baseline < SAME_BASELINE * Math.min(size, above.size)) {
      row.push(phrase);
    } else rows.push([phrase]);
  }
  return rows;
}

function collide(a: Glyph, b: Glyph): boolean {
  const overlap = Math.min(a.right, b.right) - Math.max(a.left, b.left);
  return overlap > 0.4 * Math.min(a.right - a.left, b.right - b.left);
}

/** Adds the phrase to the run if it continues it, fills its gaps or overprints it. */
function absorb(run: Phrase, phrase: Phrase): boolean {
  const { size, ink } = run.style;
  const gap = leftOf(phrase) - rightOf(run);
  const sizeRatio = phrase.style.size / size;
  if (phrase.style.ink !== ink || sizeRatio > 1.6 || sizeRatio < 0.6) return false;
  if (gap > COLUMN_GAP * size) return false;
  if (gap > -0.1 * size) {
    if (lengthOf(phrase) > lengthOf(run)) run.style = phrase.style;
    for (const glyph of phrase.glyphs) run.glyphs.push(glyph);
    return true;
  }
  const fresh: Glyph[] = [];
  for (const glyph of phrase.glyphs) {
    const beneath = run.glyphs.filter((other) => collide(glyph, other));
    if (beneath.length === 0) fresh.push(glyph);
    else if (!beneath.some((other) => other.character === glyph.character)) return false;
  }
  run.glyphs = run.glyphs.concat(fresh).sort((a, b) => a.left - b.left);
  return true;
}

function intoRuns(row: Phrase[]): Phrase[] {
  const runs: Phrase[] = [];
  for (const phrase of row.sort((a, b) => leftOf(a) - leftOf(b))) {
    if (!runs.some((run) => absorb(run, phrase))) runs.push(phrase);
  }
  return runs;
}

/**
 * Some OCR layers pad narrow letters with spaces to match a typewriter ("t h e"). On such a page,
 * this gives the least step from one letter to the next that is a real space.
 */
function leastWordStep(runs: Phrase[]): number {
  const steps = { all: [] as number[], spaced: [] as number[] };
  for (const { glyphs, style } of runs) {
    if (style.ink !== 'invisible') continue;
    for (let index = 1; index < glyphs.length; index++) {
      const step = glyphs[index].left - glyphs[index - 1].left;
      steps.all.push(step);
      if (isSpaced(glyphs[index], glyphs[index - 1].right, style.size)) steps.spaced.push(step);
    }
  }
  const least = 1.45 * (median(steps.all) ?? 0);
  return steps.spaced.length > 0.3 * steps.all.length ? least : 0;
}

function isSpaced(glyph: Glyph, previousEnd: number, size: number): boolean {
  return glyph.spaced || glyph.left - previousEnd > WORD_GAP * size;
}

function toLine(run: Phrase, wordStep: number): TextLine {
  const { size, baseline, ink } = run.style;
  const x = leftOf(run);
  const edges: number[] = [];
  let text = '';
  let end = x;
  for (const glyph of run.glyphs) {
    const { character, left, right } = glyph;
    if (text && isSpaced(glyph, end, size) && left - edges[edges.length - 1] >= wordStep) {
      text += ' ';
      edges.push(Math.min(end, left));
    }
    text += character;
    while (edges.length < text.length) edges.push(left);
    end = right;
  }
  edges.push(end);

  const line: TextLine = {
    text,
    x: tenths(x),
    y: tenths(baseline - ASCENT * size),
    width: tenths(end - x),
    height: tenths(size),
  };
  const pitch = (end - x) / text.length;
  if (edges.some((edge, index) => Math.abs(edge - x - index * pitch) > 0.3)) {
    line.edges = edges.map(tenths);
  }
  if (ink === 'faint') line.faint = true;
  return line;
}

/** Builds lines from where the glyphs are, whatever order the file stores them in. */
export function buildLines(phrases: Phrase[]): TextLine[] {
  const runs = intoRows(withoutLeftovers(phrases).map(withTrueSize)).flatMap(intoRuns);
  const wordStep = leastWordStep(runs);
  return runs.map((run) => toLine(run, wordStep));
}
