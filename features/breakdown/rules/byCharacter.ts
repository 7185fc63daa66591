import type { Scene } from '@/model/scene';
import type { Filters } from '@/model/viewState';
import { compareNames } from '@/utils/compareNames';

import type { Appearances, Presence } from './appearances';
import { nameFilter, sceneFilter } from './filtering';
import { type Group, groupRows } from './grouping';
import type { Row } from './rows';

export interface CharacterScenes {
  name: string;
  /** The scenes that have rows tagged with the character, in script order. */
  tagged: Group[];
  untagged: { scene: Scene; presence: Presence }[];
}

const sceneCount = ({ tagged, untagged }: CharacterScenes): number =>
  tagged.length + untagged.length;

/** Each character of the filtered rows and of any appearances given. Leads come first, as on a cast list. */
export function byCharacter(
  rows: readonly Row[],
  filters: Filters,
  scenes: readonly Scene[],
  appearances: Appearances = new Map(),
): CharacterScenes[] {
  const groups = new Map(
    groupRows(rows, 'character').flatMap((group) => (group.isBlank ? [] : [[group.key, group]])),
  );
  const isWanted = nameFilter(filters.characters);
  const isInView = sceneFilter(filters, scenes);
  return [...new Set([...groups.keys(), ...appearances.keys()])]
    .filter((key) => isWanted([key]))
    .sort(compareNames)
    .map((key) => {
      const tagged = groupRows(groups.get(key)?.rows ?? [], 'scene');
      const taggedIds = new Set(tagged.map((group) => group.key));
      const untagged = [...(appearances.get(key) ?? [])]
        .filter(([scene]) => !taggedIds.has(scene.id) && !scene.omitted && isInView(scene))
        .map(([scene, presence]) => ({ scene, presence }))
        .sort((a, b) => a.scene.order - b.scene.order);
      return { name: key, tagged, untagged };
    })
    .filter((character) => sceneCount(character) > 0)
    .sort((a, b) => sceneCount(b) - sceneCount(a));
}
