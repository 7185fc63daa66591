import { z } from 'zod';

import { DEFAULT_KEYWORDS } from './defaultKeywords';
import { INTERIOR_EXTERIOR } from './scene';
import { ANNOTATION_TYPE_LABELS, ANNOTATION_TYPES } from './shape';

export const TOOLS = ['select', ...ANNOTATION_TYPES] as const;
export type Tool = (typeof TOOLS)[number];

export const TOOL_LABELS: Record<Tool, string> = { select: 'Select', ...ANNOTATION_TYPE_LABELS };

const headingKeywordSchema = z.object({
  keyword: z.string().min(1),
  ie: z.enum(INTERIOR_EXTERIOR),
});
export type HeadingKeyword = z.infer<typeof headingKeywordSchema>;

export const settingsSchema = z.object({
  id: z.string(),
  currency: z.string(),
  headingKeywords: z.array(headingKeywordSchema),
  defaultTool: z.enum(TOOLS),
  crashReports: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  id: 'settings',
  currency: '$',
  headingKeywords: DEFAULT_KEYWORDS,
  defaultTool: 'highlight',
  crashReports: true,
};
