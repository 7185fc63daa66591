import { z } from 'zod';

/**
 * One run of text on a baseline, in page points. A wide gap starts a new run, so a margin number,
 * a revision star and each column of dual dialogue are lines of their own.
 */
export const textLineSchema = z.object({
  text: z.string(),
  x: z.number(),
  /** The top of the line. */
  y: z.number(),
  width: z.number(),
  height: z.number(),
  /** Each character's left edge, then the last one's right. Absent when they are evenly spaced. */
  edges: z.array(z.number()).optional(),
  /** Pale or see-through, as watermarks are. */
  faint: z.boolean().optional(),
  /**
   * Set by detection where not all of the text is script: the start and end of the part that is.
   * It is empty for margin numbers, stars, headers, footers and watermarks.
   */
  scriptRange: z.tuple([z.int(), z.int()]).optional(),
});
export type TextLine = z.infer<typeof textLineSchema>;

/** A page as the PDF engine reads it. Lines run top to bottom, then left to right. */
const pageTextSchema = z.object({
  /** The 1-based PDF page. */
  page: z.int().positive(),
  width: z.number().positive(),
  height: z.number().positive(),
  /** Clockwise quarter turns that stand a sideways page upright. Sizes and lines are after them. */
  turns: z.int().min(0).max(3),
  /** A picture covers much of the page, which tells a scan from a blank page. */
  hasPicture: z.boolean(),
  lines: z.array(textLineSchema),
});
export type PageText = z.infer<typeof pageTextSchema>;

/** A page as the import stores it. */
export const scriptPageSchema = pageTextSchema.extend({ id: z.string(), projectId: z.string() });
export type ScriptPage = z.infer<typeof scriptPageSchema>;

export function scriptPageId(projectId: string, page: number): string {
  return `${projectId}:${page}`;
}

export function scriptPagesOf(projectId: string, pages: readonly PageText[]): ScriptPage[] {
  return pages.map((page) => ({ ...page, id: scriptPageId(projectId, page.page), projectId }));
}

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
