import { z } from 'zod';

import { distinctNames } from '@/utils/text';

import { boundsOf } from './geometry';
import { ANNOTATION_TYPES, geometrySchema, originalShapeSchema } from './shape';

export const MAX_ELEMENT_TEXT = 2000;

export const VFX_TYPES = ['CG', 'greenScreen', 'cleanup', 'compositing', 'other'] as const;
export type VfxType = (typeof VFX_TYPES)[number];

export const VFX_TYPE_LABELS: Record<VfxType, string> = {
  CG: 'CG',
  greenScreen: 'Green screen',
  cleanup: 'Cleanup',
  compositing: 'Compositing',
  other: 'Other',
};

const COMPLEXITY_RULE = 'Complexity is a whole number from 1 to 5.';
const amountSchema = (name: string): z.ZodNumber =>
  z.number().nonnegative(`${name} can't be negative.`);

/** What the user fills in, in the sheet or the Table. */
export const annotationDetailsSchema = z.object({
  text: z.string().max(MAX_ELEMENT_TEXT, 'Element text can have at most 2,000 characters.'),
  note: z.string(),
  /** One or more names, separated by commas. */
  character: z.string(),
  vfxType: z.enum(VFX_TYPES).nullable(),
  complexity: z.int(COMPLEXITY_RULE).min(1, COMPLEXITY_RULE).max(5, COMPLEXITY_RULE).nullable(),
  vendor: z.string(),
  qty: amountSchema('Quantity'),
  unitCost: amountSchema('Unit cost'),
  days: amountSchema('Days'),
  custom: z.record(z.string(), z.union([z.string(), z.number()])),
});
export type AnnotationDetails = z.infer<typeof annotationDetailsSchema>;

export const BLANK_DETAILS: AnnotationDetails = {
  text: '',
  note: '',
  character: '',
  vfxType: null,
  complexity: null,
  vendor: '',
  qty: 1,
  unitCost: 0,
  days: 1,
  custom: {},
};

export const annotationSchema = z.object({
  id: z.string(),
  projectId: z.string(),
  sceneId: z.string().nullable(),
  categoryId: z.string(),
  page: z.int().positive(),
  type: z.enum(ANNOTATION_TYPES),
  ...geometrySchema.shape,
  original: originalShapeSchema,
  ...annotationDetailsSchema.shape,
  /** Once the user has edited the element text, resizing no longer recaptures it. */
  textEdited: z.boolean(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});
export type Annotation = z.infer<typeof annotationSchema>;

/** The distinct names in a Character field, as typed. Compare them by `nameKey`. */
export function characterNames(character: string): string[] {
  return character ? distinctNames(character.split(',')) : [];
}

/** Every name that the marks are tagged with. */
export function charactersIn(marks: readonly Annotation[]): string[] {
  return characterNames([...new Set(marks.map(({ character }) => character))].join());
}

/** Marks in reading order, by their original shapes so that converting one never moves it. */
export function inScriptOrder(annotations: readonly Annotation[]): Annotation[] {
  return annotations
    .map((mark) => ({ mark, corner: boundsOf(mark.original.rects), age: mark.createdAt + mark.id }))
    .sort(
      (a, b) =>
        a.mark.page - b.mark.page ||
        a.corner.y - b.corner.y ||
        a.corner.x - b.corner.x ||
        (a.age < b.age ? -1 : 1),
    )
    .map(({ mark }) => mark);
}

/** What to call a mark in a list. */
export function elementName({ text, note }: Annotation): string {
  return text || note || 'No text';
}
