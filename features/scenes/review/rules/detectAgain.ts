import type { Edit } from '@/features/project/contents';
import { saving } from '@/model/records';
import { type DetectedScene, type Scene, sceneFrom } from '@/model/scene';
import { groupBy } from '@/utils/collections';

import type { Detection } from '../../detection/detectScenes';
import type { Script } from '../../detection/script';
import { isSameLine, replacingScenes, type SceneState } from './sceneList';

function refreshed(scene: Scene, found: DetectedScene): Scene {
  if (scene.source === 'manual') return scene;
  const own = Object.fromEntries(scene.editedFields.map((name) => [name, scene[name]]));
  return { ...scene, ...found, number: found.numberPrinted ? found.number : scene.number, ...own };
}

const isTouched = ({ source, editedFields, settledDoubts }: Scene): boolean =>
  source === 'manual' || editedFields.length > 0 || settledDoubts.includes('maybeNotScene');

/** Takes in a new detection, and keeps all that the user has added, changed, merged or deleted. */
export function detectAgain(
  state: SceneState,
  script: Script,
  { scenes: found, suggestions, reading }: Detection,
): Edit {
  const foundByPage = groupBy(found, ({ startPage }) => startPage);
  const unmatched = new Set(found);
  const kept = state.scenes.flatMap((scene) => {
    const match = foundByPage
      .get(scene.startPage)
      ?.find((candidate) => isSameLine(candidate, scene));
    if (!match) return isTouched(scene) ? scene : [];
    unmatched.delete(match);
    return refreshed(scene, match);
  });
  const rejected = state.reviews.flatMap(({ rejectedLines }) => rejectedLines);
  const added = [...unmatched]
    .filter((scene) => !rejected.some((line) => isSameLine(line, scene)))
    .map((scene) =>
      sceneFrom({ ...scene, number: scene.numberPrinted ? scene.number : '' }, state.project.id),
    );
  return {
    scenes: replacingScenes(state, [...kept, ...added], script),
    reviews: saving(state.reviews.map((review) => ({ ...review, suggestions, reading }))),
  };
}
