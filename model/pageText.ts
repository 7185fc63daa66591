import { z } from 'zod';

/**
 * One run of text on a baseline, in page points. A wide gap starts a new run, so a margin number,
 * a revision star and each column of dual dialogue are lines of their own.
 */
const textLineSchema = z.object({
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
