import type { Contents, Edit } from '@/features/project/contents';
import type { Annotation } from '@/model/annotation';
import { type Category, categorySchema } from '@/model/category';
import { checked, type Parsed } from '@/model/parsed';
import { deleting, saving } from '@/model/records';
import { nameKey } from '@/utils/text';

/** A name that is not empty and that none of the others has, ignoring case and spaces. */
export function parseName(typed: string, otherNames: readonly string[]): Parsed<string> {
  const taken = new Set(otherNames.map(nameKey));
  const unique = categorySchema.shape.name.refine(
    (name) => !taken.has(nameKey(name)),
    'That name is already in use.',
  );
  return checked(unique, typed);
}

export function nextOrder(records: readonly { order: number }[]): number {
  return (records.at(-1)?.order ?? -1) + 1;
}

export function moveCategory({ categories }: Contents, category: Category, step: -1 | 1): Edit {
  const neighbour = categories[categories.findIndex(({ id }) => id === category.id) + step];
  if (!neighbour) return {};
  return {
    categories: saving([
      { ...category, order: neighbour.order },
      { ...neighbour, order: category.order },
    ]),
  };
}

export function marksIn({ annotations }: Contents, category: Category): Annotation[] {
  return annotations.filter(({ categoryId }) => categoryId === category.id);
}

export function deleteCategory(
  contents: Contents,
  category: Category,
  replacementId: string,
): Edit {
  const moved = marksIn(contents, category).map((mark) => ({ ...mark, categoryId: replacementId }));
  return { categories: deleting([category]), annotations: saving(moved) };
}
