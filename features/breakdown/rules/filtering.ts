import type { Contents } from '@/features/project/contents';
import { characterNames, VFX_TYPE_LABELS } from '@/model/annotation';
import type { Scene } from '@/model/scene';
import type { Filters } from '@/model/viewState';
import { indexById } from '@/utils/collections';
import { nameKey } from '@/utils/text';

import type { Row } from './rows';

export type Lists = Pick<Contents, 'scenes' | 'categories'>;

/** Matches whole names, ignoring case and outer spaces. With none wanted, anything passes. */
export function nameFilter(wanted: readonly string[]): (names: readonly string[]) => boolean {
  const keys = new Set(wanted.map(nameKey));
  return (names) => keys.size === 0 || names.some((name) => keys.has(nameKey(name)));
}

/** The ends of the range in script order. An end whose scene is gone is open. */
function rangeOf(
  { fromSceneId = '', toSceneId = '' }: Filters,
  scenes: readonly Scene[],
): (Scene | undefined)[] {
  const [from, to] = [fromSceneId, toSceneId].map((id) => indexById(scenes).get(id));
  return from && to && from.order > to.order ? [to, from] : [from, to];
}

/** The filters that concern a scene: its location, and the range. */
export function sceneFilter(
  filters: Filters,
  scenes: readonly Scene[],
): (scene?: Scene) => boolean {
  const [from, to] = rangeOf(filters, scenes);
  const isAt = nameFilter(filters.locations);
  const isInRange = (scene?: Scene): boolean =>
    scene
      ? scene.order >= (from?.order ?? 0) && scene.order <= (to?.order ?? Infinity)
      : !from && !to;
  return (scene) => isInRange(scene) && isAt([scene?.location ?? '']);
}

const categoriesOf = ({ categoryIds }: Filters, { categories }: Lists): Lists['categories'] =>
  categories.filter(({ id }) => categoryIds.includes(id));

/** A row passes if it has any of the chosen values of each filter in use. */
export function filterRows(rows: readonly Row[], filters: Filters, lists: Lists): Row[] {
  const { characters, vfxTypes } = filters;
  const categories = categoriesOf(filters, lists);
  const isInScene = sceneFilter(filters, lists.scenes);
  const hasCharacter = nameFilter(characters);
  return rows.filter(
    ({ mark, scene }) =>
      (categories.length === 0 || categories.some(({ id }) => id === mark.categoryId)) &&
      (vfxTypes.length === 0 || vfxTypes.some((type) => type === mark.vfxType)) &&
      (characters.length === 0 || hasCharacter(characterNames(mark.character))) &&
      isInScene(scene),
  );
}

/** One phrase for each filter in use: "Category: VFX, Props". */
export function describeFilters(filters: Filters, lists: Lists): string[] {
  const [from, to] = rangeOf(filters, lists.scenes);
  const parts = {
    Category: categoriesOf(filters, lists).map(({ name }) => name),
    Character: filters.characters,
    Location: filters.locations,
    Scenes: (from ?? to) ? [`${from?.number ?? 'first'} to ${to?.number ?? 'last'}`] : [],
    'VFX type': filters.vfxTypes.map((type) => VFX_TYPE_LABELS[type]),
  };
  return Object.entries(parts).flatMap(([name, values]) =>
    values.length > 0 ? `${name}: ${values.join(', ')}` : [],
  );
}
