import { characterNames, VFX_TYPE_LABELS, VFX_TYPES } from '@/model/annotation';
import type { Grouping } from '@/model/reportMeta';
import { sceneTitle } from '@/model/scene';
import { UNASSIGNED } from '@/model/sceneAssignment';
import type { Sort } from '@/model/viewState';
import { nameKey } from '@/utils/text';
import { compareNames } from '@/utils/compareNames';

import type { Row } from './rows';

export const GROUPING_LABELS: Record<Grouping, string> = {
  none: 'None',
  scene: 'Scene',
  location: 'Location',
  character: 'Character',
  category: 'Category',
  vfxType: 'VFX type',
  vendor: 'Vendor',
};

interface GroupName {
  key: string;
  title: string;
  color?: string;
  /** Its place in an order other than the alphabet's. */
  rank?: number;
  /** It holds the rows that have no value, and comes last. */
  isBlank?: boolean;
}

export interface Group extends GroupName {
  rows: Row[];
}

const blank = (title: string): GroupName[] => [{ key: ` ${title}`, title, isBlank: true }];
const named = (names: string[], otherwise: string): GroupName[] =>
  names.some(Boolean) ? names.map((title) => ({ key: nameKey(title), title })) : blank(otherwise);

/** A row that names several characters is in the group of each. */
const GROUPS_OF: Record<Grouping, (row: Row) => GroupName[]> = {
  none: () => blank(''),
  scene: ({ scene }) =>
    scene ? [{ key: scene.id, title: sceneTitle(scene), rank: scene.order }] : blank(UNASSIGNED),
  location: ({ scene }) => (scene ? named([scene.location], 'No location') : blank(UNASSIGNED)),
  character: ({ mark }) => named(characterNames(mark.character), 'No character'),
  category: ({ category }) =>
    category
      ? [{ key: category.id, title: category.name, color: category.color, rank: category.order }]
      : blank('No category'),
  vfxType: ({ mark: { vfxType } }) =>
    vfxType
      ? [{ key: vfxType, title: VFX_TYPE_LABELS[vfxType], rank: VFX_TYPES.indexOf(vfxType) }]
      : blank('No VFX type'),
  vendor: ({ mark }) => named([mark.vendor], 'No vendor'),
};

/** Rows keep their order within a group. Sorting by the grouped column orders the groups too. */
export function groupRows(rows: readonly Row[], grouping: Grouping, sort?: Sort): Group[] {
  const groups = new Map<string, Group>();
  for (const row of rows) {
    for (const name of GROUPS_OF[grouping](row)) {
      if (!groups.has(name.key)) groups.set(name.key, { ...name, rows: [] });
      groups.get(name.key)?.rows.push(row);
    }
  }
  const isSorted = sort?.columnId === grouping;
  const direction = isSorted && sort.descending ? -1 : 1;
  const rankOf = ({ rank = 0 }: Group): number => (isSorted && grouping !== 'scene' ? 0 : rank);
  return [...groups.values()].sort(
    (a, b) =>
      Number(a.isBlank ?? 0) - Number(b.isBlank ?? 0) ||
      direction * (rankOf(a) - rankOf(b) || compareNames(a.title, b.title)),
  );
}

/** The groups' rows in order, each once. */
export function flatRows(groups: readonly Group[]): Row[] {
  return [...new Set(groups.flatMap(({ rows }) => rows))];
}
