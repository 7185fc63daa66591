import { z } from 'zod';

import { reportMetaSchema } from './reportMeta';

export const projectSchema = z.object({
  id: z.string(),
  title: z.string().trim().min(1, 'Enter a title.'),
  /** The name that the file had when it was picked. */
  fileName: z.string(),
  /** Relative to the document directory, because iOS moves that directory. */
  pdfPath: z.string(),
  pdfHash: z.string(),
  pageCount: z.int().positive(),
  /** The label printed on each page (`44A`), or '' where there is none. Index 0 is PDF page 1. */
  pageLabels: z.array(z.string()),
  /** In points, before any turn. Android's page view scales every page against it. */
  widestPage: z.number().positive(),
  /** Kept by the change function, so that the Library need not load any scenes. */
  sceneCount: z.int().nonnegative(),
  scenesConfirmed: z.boolean(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  reportMeta: reportMetaSchema,
});
export type Project = z.infer<typeof projectSchema>;

/** "Page 45", with the printed label where it differs: "Page 45 (script 44A)". */
export function pageName({ pageLabels }: Pick<Project, 'pageLabels'>, page: number): string {
  const label = pageLabels[page - 1];
  return label && label !== String(page) ? `Page ${page} (script ${label})` : `Page ${page}`;
}
