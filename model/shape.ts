import { z } from 'zod';

export const ANNOTATION_TYPES = [
  'highlight',
  'underline',
  'strikethrough',
  'rectangle',
  'freehand',
  'textNote',
] as const;
export type AnnotationType = (typeof ANNOTATION_TYPES)[number];

export const ANNOTATION_TYPE_LABELS: Record<AnnotationType, string> = {
  highlight: 'Highlight',
  underline: 'Underline',
  strikethrough: 'Strikethrough',
  rectangle: 'Rectangle',
  freehand: 'Freehand',
  textNote: 'Text note',
};

const rectSchema = z.object({
  x: z.number(),
  y: z.number(),
  w: z.number().nonnegative(),
  h: z.number().nonnegative(),
});

/** What is drawn on the page. Each ink path is one stroke, as x, y, x, y… */
export const geometrySchema = z.object({
  rects: z.array(rectSchema).min(1),
  inkPaths: z.array(z.array(z.number())).nullable(),
});
export type Geometry = z.infer<typeof geometrySchema>;

/** The shape that a mark was made as, kept so that converting back restores it. */
export const originalShapeSchema = geometrySchema.extend({
  kind: z.enum(['text', 'rectangle', 'ink', 'note']),
});
export type OriginalShape = z.infer<typeof originalShapeSchema>;
