import { z } from 'zod';

export const categorySchema = z.object({
  id: z.string(),
  projectId: z.string(),
  name: z.string().trim().min(1, 'Enter a name.'),
  color: z.string().regex(/^#[0-9a-f]{6}$/i),
  department: z.string(),
  order: z.int().nonnegative(),
});
export type Category = z.infer<typeof categorySchema>;

export const CATEGORY_COLORS = {
  Red: '#E5383B',
  Orange: '#F2711C',
  Yellow: '#D4A800',
  Lime: '#7CB518',
  Green: '#30A46C',
  Cyan: '#12A5B8',
  Blue: '#2F6FED',
  Indigo: '#5B5BD6',
  Purple: '#8E4EC6',
  Pink: '#E8529C',
  Brown: '#A1734B',
  Slate: '#6B7A90',
};

/** Cast is red, Stunts orange and Props purple, as on paper breakdowns. */
export const DEFAULT_CATEGORIES: readonly Pick<Category, 'name' | 'color' | 'department'>[] = [
  { name: 'Cast', color: CATEGORY_COLORS.Red, department: 'Casting' },
  { name: 'Wardrobe', color: CATEGORY_COLORS.Cyan, department: 'Costume' },
  { name: 'Makeup/Hair', color: CATEGORY_COLORS.Pink, department: 'Makeup and Hair' },
  { name: 'Props', color: CATEGORY_COLORS.Purple, department: 'Art' },
  { name: 'Set Dressing', color: CATEGORY_COLORS.Green, department: 'Art' },
  { name: 'Location', color: CATEGORY_COLORS.Brown, department: 'Locations' },
  { name: 'VFX', color: CATEGORY_COLORS.Blue, department: 'Visual Effects' },
  { name: 'Camera', color: CATEGORY_COLORS.Slate, department: 'Camera' },
  { name: 'Grip/Electric', color: CATEGORY_COLORS.Yellow, department: 'Grip and Electric' },
  { name: 'Stunts', color: CATEGORY_COLORS.Orange, department: 'Stunts' },
];

export const CUSTOM_FIELD_TYPES = ['text', 'number', 'choice'] as const;

export const CUSTOM_FIELD_TYPE_LABELS = { text: 'Text', number: 'Number', choice: 'Choice' };

export const customFieldSchema = z.object({
  id: z.string(),
  projectId: z.string(),
  name: categorySchema.shape.name,
  type: z.enum(CUSTOM_FIELD_TYPES),
  choices: z.array(z.string()),
  order: z.int().nonnegative(),
});
export type CustomField = z.infer<typeof customFieldSchema>;
