import { z } from 'zod';

export const GROUPINGS = [
  'none',
  'scene',
  'location',
  'character',
  'category',
  'vfxType',
  'vendor',
] as const;
export type Grouping = (typeof GROUPINGS)[number];

export const reportMetaSchema = z.object({
  /** While empty, the project's title stands in. */
  productionTitle: z.string(),
  draft: z.string(),
  /** While empty, the day of the export stands in. */
  date: z.string(),
  preparedBy: z.string(),
  department: z.string(),
  notes: z.string(),
  groupBy: z.enum(GROUPINGS),
  /** Column ids. Empty until the user chooses, which means the report's usual columns. */
  columns: z.array(z.string()),
  subtotals: z.boolean(),
});
export type ReportMeta = z.infer<typeof reportMetaSchema>;

export const BLANK_REPORT_META: ReportMeta = {
  productionTitle: '',
  draft: '',
  date: '',
  preparedBy: '',
  department: '',
  notes: '',
  groupBy: 'scene',
  columns: [],
  subtotals: true,
};
