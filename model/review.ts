import { z } from 'zod';

import { readingSchema, scriptPositionSchema, suggestionSchema } from './scene';

/** A project's one record of Scene Review. Its id is the project's. */
export const reviewSchema = z.object({
  id: z.string(),
  projectId: z.string(),
  reading: readingSchema,
  suggestions: z.array(suggestionSchema),
  /** Dismissed suggestions, and deleted or merged scenes, which detecting again must not revive. */
  rejectedLines: z.array(scriptPositionSchema),
});
export type Review = z.infer<typeof reviewSchema>;
