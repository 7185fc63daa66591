import type { PageText, TextLine } from '@/model/pageText';
import { commonest, groupBy } from '@/utils/collections';

interface Placed {
  line: TextLine;
  page: PageText;
}

const LARGE = 1.5;

function crosses(a: TextLine, b: TextLine): boolean {
  const across = Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x);
  const down = Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y);
  return a.text !== b.text && across > a.height && down > Math.min(a.height, b.height) / 3;
}

function crossesText({ line, page }: Placed): boolean {
  return page.lines.some((other) => crosses(line, other));
}

/** Pale or large text is a watermark if it recurs or lies across the script. Else it is a title. */
function conspicuousMarks(placed: Placed[]): Placed[] {
  const solid = placed.filter(({ line }) => !line.faint);
  const isScriptFaint = new Set(solid.slice(0, 50).map(({ line }) => line.text)).size < 3;
  const usualHeight = commonest(isScriptFaint ? placed : solid, ({ line }) => line.height) ?? 12;
  const suspects = placed.filter(
    ({ line }) => line.height > LARGE * usualHeight || (line.faint && !isScriptFaint),
  );
  const marks = [...groupBy(suspects, ({ line }) => line.text)]
    .filter(([text, uses]) => /\p{L}{3}/u.test(text) && (uses.length > 1 || crossesText(uses[0])))
    .map(([text]) => text)
    .join('\n');
  // Tiles are cut off at the page's edge.
  return suspects.filter(({ line }) => /\p{L}/u.test(line.text) && marks.includes(line.text));
}

/** Text in the script's own type is a stamp if it stands in one spot while the pages around it change. */
function stamps(placed: Placed[], pageCount: number): Placed[] {
  const least = Math.max(2, 0.6 * pageCount);
  const fixed = [...groupBy(placed, ({ line }) => line.text).values()]
    .filter((uses) => uses.length >= least)
    .flatMap((uses) => [
      ...groupBy(uses, ({ line }) => `${Math.round(line.x)} ${Math.round(line.y)}`).values(),
    ])
    .filter((uses) => uses.length >= least);
  const pagesChange = pageCount > 4 && fixed.flat().length < placed.length / 4;
  return fixed
    .filter((uses) => pagesChange || uses.some((use) => use.page.hasPicture || crossesText(use)))
    .flat();
}

/** Level and tiled watermarks. The PDF engine has already left out slanted ones. */
export function findWatermarks(
  pages: readonly PageText[],
  isHeading: (text: string) => boolean,
): Set<TextLine> {
  const placed = pages.flatMap((page) => page.lines.map((line) => ({ line, page })));
  const conspicuous = new Set(conspicuousMarks(placed));
  const plain = conspicuous.size > 0 ? placed.filter((use) => !conspicuous.has(use)) : placed;
  const lines = [...conspicuous, ...stamps(plain, pages.length)].map(({ line }) => line);
  return new Set(lines.filter(({ text }) => /\p{L}{2}|^\D/u.test(text) && !isHeading(text)));
}
