import { z } from 'zod';

import { VFX_TYPES } from './annotation';
import { GROUPINGS } from './reportMeta';
import { TOOLS } from './settings';

const filtersSchema = z.object({
  categoryIds: z.array(z.string()),
  characters: z.array(z.string()),
  locations: z.array(z.string()),
  vfxTypes: z.array(z.enum(VFX_TYPES)),
  /** The ends of the scene range, as ids because numbers may repeat. */
  fromSceneId: z.string().optional(),
  toSceneId: z.string().optional(),
});
export type Filters = z.infer<typeof filtersSchema>;

export const NO_FILTERS: Filters = { categoryIds: [], characters: [], locations: [], vfxTypes: [] };

const sortSchema = z.object({ columnId: z.string(), descending: z.boolean() });
export type Sort = z.infer<typeof sortSchema>;

/** Where the user left off in a project. These are preferences: not undone, and not exported. */
export const viewStateSchema = z.object({
  page: z.int().positive().default(1),
  categoryId: z.string().optional(),
  /** The last tool, and the Settings default at the time. A new default overrides it. */
  tool: z.object({ chosen: z.enum(TOOLS), insteadOf: z.enum(TOOLS) }).optional(),
  penOnly: z.boolean().default(false),
  filters: filtersSchema.default(NO_FILTERS),
  sort: sortSchema.optional(),
  groupBy: z.enum(GROUPINGS).default('none'),
  hiddenColumns: z.array(z.string()).default([]),
  includeUntagged: z.boolean().default(false),
});
export type ViewState = z.infer<typeof viewStateSchema>;
