import type { TextLine } from './pageText';

/** How far down a line its baseline is, as a fraction of its height. */
export const ASCENT = 0.75;

export function baselineOf(line: TextLine): number {
  return line.y + ASCENT * line.height;
}

/** Groups a page's lines by baseline, top to bottom, each row from left to right. */
export function linesByRow(lines: readonly TextLine[]): TextLine[][] {
  const rows: TextLine[][] = [];
  for (const line of lines) {
    const row = rows[rows.length - 1];
    const reach = row && Math.max(line.height, row[0].height) * 0.45;
    if (row && Math.abs(baselineOf(line) - baselineOf(row[0])) < reach) row.push(line);
    else rows.push([line]);
  }
  return rows.map((row) => (row.length > 1 ? row.sort((a, b) => a.x - b.x) : row));
}

/** Part of a line, as a line of its own. */
export function sliceLine(line: TextLine, start: number, end: number): TextLine {
  const x = characterEdge(line, start);
  const width = characterEdge(line, end) - x;
  const edges = line.edges?.slice(start, end + 1);
  return { text: line.text.slice(start, end), x, y: line.y, width, height: line.height, edges };
}

/** The x of the boundary before the character at `index`; `text.length` gives the line's end. */
export function characterEdge(line: TextLine, index: number): number {
  return line.edges?.[index] ?? line.x + (line.width * index) / line.text.length;
}

/** The lines without all that is not script: margin numbers, stars, headers, footers and watermarks. */
export function scriptPartsOf(lines: readonly TextLine[]): TextLine[] {
  return lines
    .map((line) => (line.scriptRange ? sliceLine(line, ...line.scriptRange) : line))
    .filter(({ text }) => text.trim());
}
