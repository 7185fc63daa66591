import type Big from 'big.js';

import type { ProjectState } from '@/features/project/projectStore';
import { type Annotation, inScriptOrder } from '@/model/annotation';
import type { Category } from '@/model/category';
import { lineTotal, sumOf } from '@/model/money';
import type { Scene } from '@/model/scene';
import { indexById } from '@/utils/collections';

/** One mark with all that its row shows. */
export interface Row {
  mark: Annotation;
  scene?: Scene;
  category?: Category;
  scriptPage: string;
  total: Big;
}

/** A row keeps its identity until something in it changes, so an edit redraws only that row. */
const lastRows = new WeakMap<Annotation, Row>();

/** Every mark's row, in script order. */
export function rowsOf(
  { annotations, scenes, categories }: Pick<ProjectState, 'annotations' | 'scenes' | 'categories'>,
  pageLabels: readonly string[],
): Row[] {
  const [scenesById, categoriesById] = [indexById(scenes), indexById(categories)];
  return inScriptOrder(annotations).map((mark) => {
    const scene = scenesById.get(mark.sceneId ?? '');
    const category = categoriesById.get(mark.categoryId);
    const last = lastRows.get(mark);
    if (last && last.scene === scene && last.category === category) return last;
    const row = {
      mark,
      scene,
      category,
      scriptPage: pageLabels[mark.page - 1] ?? '',
      total: lineTotal(mark),
    };
    lastRows.set(mark, row);
    return row;
  });
}

export function totalOf(rows: readonly Row[]): Big {
  return sumOf(rows.map(({ total }) => total));
}
